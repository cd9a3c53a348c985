import pytest


def test_unknown_path_has_error_body(client):
    response = client.get("/unknown")

    assert response.json() == {
        "code": "not_found",
        "message": "No route matches the path.",
        "fieldErrors": {},
    }


@pytest.mark.parametrize("body", ["{", "[]", '{"lat": NaN}', '{"a":' * 2000 + "1" + "}" * 2000], ids=len)
def test_malformed_json_is_refused(tenant, body):
    response = tenant.staff_client.post("/inspections", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_oversized_json_is_refused(tenant):
    response = tenant.staff_client.post("/issues", {"description": "x" * 3_000_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_invalid_filter_names_the_parameter(tenant):
    response = tenant.staff_client.get("/assets", {"siteId": "1"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["siteId"])
