"""The conventions in docs/api.md that hold for several resources."""

from uuid import uuid4

import pytest

from kitproof.accounts.tests.factories import build_user_body
from kitproof.assets.tests.factories import build_asset_body, create_asset
from kitproof.assignments.tests.factories import create_assignment
from kitproof.checklists.tests.factories import build_item
from kitproof.inspections.tests.factories import build_inspection_body
from kitproof.loans.tests.factories import build_loan_body

BODY_BUILDERS = {
    "/assets": build_asset_body,
    "/inspections": lambda tenant: build_inspection_body(create_asset(tenant)),
    "/issues": lambda tenant: {
        "clientId": uuid4(),
        "assetId": create_asset(tenant).id,
        "severity": "low",
        "description": "Scratched",
    },
    "/loans": lambda tenant: build_loan_body(create_asset(tenant), tenant.staff),
    "/sites": lambda tenant: {"name": "Depot", "lat": 53.8, "lng": -1.55},
    "/teams": lambda tenant: {"name": "Night shift"},
    "/templates": lambda tenant: {"name": "Saw", "items": [build_item()]},
    "/users": lambda tenant: build_user_body(),
}


def post_resource(tenant, path, **overrides):
    return tenant.admin_client.post(path, BODY_BUILDERS[path](tenant) | overrides)


@pytest.mark.parametrize(
    ("path", "field_names"),
    [
        ("/assets", ["clientId", "assetTag", "responsibleTeamId"]),
        ("/inspections", ["assignmentId", "photoKeys", "locationReason", "recordedOffline"]),
        ("/issues", ["photoKeys", "reportedAt", "recordedOffline"]),
        ("/loans", ["loanRequestId", "recordedOffline"]),
        ("/sites", ["radiusM", "timeZone", "address"]),
        ("/users", ["teamIds", "temporaryPassword"]),
    ],
)
def test_optional_fields_may_be_null(tenant, path, field_names):
    assert post_resource(tenant, path, **dict.fromkeys(field_names)).status_code == 201


def test_null_in_a_nested_optional_field_takes_the_default(tenant):
    body = build_inspection_body(create_asset(tenant))
    body["answers"][0] |= {"note": None, "photoKeys": None}

    [answer] = tenant.staff_client.post("/inspections", body).json()["answers"]

    assert (answer["note"], answer["photoKeys"]) == ("", [])


def test_null_template_version_starts_the_newest_version(tenant):
    path = f"/assignments/{create_assignment(tenant).id}/start"

    assert tenant.staff_client.post(path, {"templateVersion": None}).json()["templateVersion"] == 1


def test_null_in_a_required_field_is_refused(tenant):
    response = tenant.admin_client.patch(f"/sites/{tenant.site.id}", {"name": None})

    assert list(response.json()["fieldErrors"]) == ["name"]


@pytest.mark.parametrize("path", ["/assets", "/templates"])
def test_repeated_client_id_returns_the_stored_row(tenant, path):
    client_id = str(uuid4())
    post_resource(tenant, path, clientId=client_id)

    response = post_resource(tenant, path, clientId=client_id)

    assert (response.status_code, response.json()["id"]) == (200, client_id)


@pytest.mark.parametrize("path", ["/assets", "/templates"])
def test_client_id_of_another_organisation_is_a_conflict(tenant, other_tenant, path):
    client_id = post_resource(other_tenant, path).json()["id"]

    assert post_resource(tenant, path, clientId=client_id).json()["code"] == "client_id_conflict"


@pytest.mark.parametrize("path", ["/assets", "/sites", "/teams", "/templates", "/users"])
def test_row_names_its_organisation(tenant, path):
    assert post_resource(tenant, path).json()["orgId"] == str(tenant.organisation.id)


@pytest.mark.parametrize(
    ("reader", "expected_values"),
    [("staff", (False, ["token"])), ("supervisor", (None, None)), ("admin", (False, None))],
)
def test_device_fields_of_a_user_depend_on_the_reader(tenant, reader, expected_values):
    tenant.staff_client.put("/me/push-token", {"token": "token"})

    body = getattr(tenant, f"{reader}_client").get(f"/users/{tenant.staff.id}").json()

    assert (body["biometricEnabled"], body["pushTokens"]) == expected_values
