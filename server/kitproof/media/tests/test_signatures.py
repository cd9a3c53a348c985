import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.factories import build_loan_body, build_return_body, create_loan
from kitproof.media.tests.factories import build_image_file, build_signature_file


def upload_signature(tenant, file, **fields):
    response = tenant.supervisor_client.post(
        "/media", {"file": file, "kind": "signature"} | fields, format="multipart"
    )
    assert response.status_code == 201, response.content
    return response.json()["key"]


def post_loan(tenant, signature_file, **fields):
    key = upload_signature(tenant, signature_file)
    body = build_loan_body(create_asset(tenant), tenant.staff, outSignatureKey=key, **fields)
    return tenant.supervisor_client.post("/loans", body)


@pytest.mark.parametrize(
    ("colour", "ink_colour"),
    [("white", "white"), ("white", "#fafafa"), ("#0000", "#0000"), ("black", "black")],
    ids=["white", "invisible ink", "transparent", "black"],
)
def test_online_loan_with_a_blank_signature_is_refused(tenant, colour, ink_colour):
    response = post_loan(tenant, build_signature_file(colour=colour, ink_colour=ink_colour))

    assert (response.status_code, response.json()["code"]) == (400, "signature_blank")


def test_online_return_with_a_blank_signature_is_refused(tenant):
    body = build_return_body(returnSignatureKey=upload_signature(tenant, build_image_file(colour="white")))

    response = tenant.supervisor_client.post(f"/loans/{create_loan(tenant).id}/return", body)

    assert (response.status_code, response.json()["code"]) == (400, "signature_blank")


def test_signature_on_a_transparent_background_is_not_flagged(tenant):
    assert post_loan(tenant, build_signature_file(colour="#0000")).json()["flags"] == []


def test_offline_loan_with_a_blank_signature_is_flagged(tenant):
    response = post_loan(tenant, build_image_file(colour="white"), recordedOffline=True)

    assert response.json()["flags"] == ["signature_blank"]


def test_blank_signature_that_arrives_after_its_loan_flags_it(tenant):
    loan = create_loan(tenant)

    upload_signature(tenant, build_image_file(colour="white"), clientId=loan.out_signature_key)

    loan.refresh_from_db()
    assert loan.flags == ["signature_blank"]
