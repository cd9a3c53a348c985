import pytest

from kitproof.certificates.models import Certificate
from kitproof.certificates.tests.factories import build_certificate_body, create_certificate, get_day
from kitproof.certificates.tests.queries import fetch_json, get_status, list_codes, list_urgent_titles
from kitproof.loans.tests.factories import create_loan
from kitproof.media.tests.factories import create_document, create_media


def void_certificate(tenant, certificate, reason="Wrong asset"):
    return tenant.supervisor_client.post(f"/certificates/{certificate.id}/void", {"reason": reason})


def test_certificate_without_a_document_unblocks_the_asset(tenant, asset, certificate_type):
    response = tenant.supervisor_client.post("/certificates", build_certificate_body(asset, certificate_type))

    assert (response.status_code, response.json()["documentKeys"]) == (201, [])
    assert (get_status(tenant, asset), list_codes(tenant, asset)) == ("available", [])


def test_unblocked_asset_gets_its_recurring_assignment(tenant, asset, certificate_type):
    create_certificate(tenant, asset, certificate_type)

    assignments = tenant.supervisor_client.get("/assignments", {"assetId": asset.id}).json()["results"]
    assert [assignment["status"] for assignment in assignments] == ["pending"]


def test_repeated_request_stores_one_certificate(tenant, asset, certificate_type):
    body = build_certificate_body(asset, certificate_type)

    statuses = [tenant.supervisor_client.post("/certificates", body).status_code for _ in range(2)]

    assert (statuses, Certificate.unscoped.count()) == ([201, 200], 1)


def test_latest_examination_counts_whatever_the_order_of_entry(tenant, asset, certificate_type):
    create_certificate(tenant, asset, certificate_type, examined_on=get_day(-5), expires_on=get_day(-1))

    create_certificate(tenant, asset, certificate_type, examined_on=get_day(-6), expires_on=get_day(170))

    assert list_codes(tenant, asset) == ["certificate_expired"]


@pytest.mark.parametrize(
    ("examined_offset", "expires_offset", "expected_code"),
    [(1, 170, "examined_in_future"), (-1, -2, "expires_before_examination")],
)
def test_impossible_dates_are_refused(
    tenant, asset, certificate_type, examined_offset, expires_offset, expected_code
):
    body = build_certificate_body(
        asset, certificate_type, examinedOn=get_day(examined_offset), expiresOn=get_day(expires_offset)
    )

    response = tenant.supervisor_client.post("/certificates", body)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_staff_can_open_the_document_of_a_certificate(tenant):
    document = create_document(tenant.supervisor)

    create_certificate(tenant, document_keys=[document.id])

    assert fetch_json(tenant, f"/media/{document.id}")["contentType"] == "application/pdf"


def test_signature_cannot_be_attached_as_a_document(tenant, asset, certificate_type):
    signature = create_media(tenant.supervisor, "signature")
    body = build_certificate_body(asset, certificate_type, documentKeys=[signature.id])

    assert tenant.supervisor_client.post("/certificates", body).json()["code"] == "media_key_invalid"


def test_void_makes_the_previous_certificate_count(tenant, asset, certificate_type):
    create_certificate(tenant, asset, certificate_type, examined_on=get_day(-200), expires_on=get_day(-20))

    void_certificate(tenant, create_certificate(tenant, asset, certificate_type))

    assert (get_status(tenant, asset), list_codes(tenant, asset)) == (
        "out_of_service",
        ["certificate_expired"],
    )


def test_repeated_void_warns_the_holder_once(tenant, asset, certificate_type):
    certificate = create_certificate(tenant, asset, certificate_type)
    create_loan(tenant, asset)

    reasons = [
        void_certificate(tenant, certificate, reason).json()["voidReason"] for reason in ("First", "Second")
    ]

    assert reasons == ["First", "First"]
    assert list_urgent_titles(tenant.staff) == ["Do not use Scissor lift"]


def test_devices_replicate_only_the_current_certificate(tenant, asset, certificate_type):
    create_certificate(tenant, asset, certificate_type, examined_on=get_day(-200))
    current = create_certificate(tenant, asset, certificate_type)

    changes = fetch_json(tenant, "/sync")["changes"]

    assert [change["id"] for change in changes if change["entity"] == "certificate"] == [str(current.id)]


def test_voided_certificate_passes_verification(tenant, asset, certificate_type):
    document_keys = [create_document(tenant.supervisor).id]
    void_certificate(tenant, create_certificate(tenant, asset, certificate_type, document_keys=document_keys))

    assert tenant.admin_client.get("/audit-entries/verify").json()["mismatches"] == []
