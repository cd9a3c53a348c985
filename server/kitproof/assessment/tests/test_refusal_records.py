"""What an inspection, a handover and a return record when their photo was refused."""

import pytest

from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import build_condition, build_return_body, create_loan
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.reports.formatting import describe_condition


def build_refused_condition(reason="photo_unrelated"):
    return build_condition() | {"aiScore": None, "refusalReason": reason}


def post_refused_return(tenant, reason="photo_unrelated", **overrides):
    body = build_return_body(returnCondition=build_refused_condition(reason), **overrides)
    return tenant.staff_client.post(f"/loans/{create_loan(tenant).id}/return", body).json()


@pytest.mark.parametrize(
    ("reason", "expected_notes"),
    [
        ("photo_dark", "Photo too dark for the AI"),
        ("photo_blurred", "Photo too blurred for the AI"),
        ("photo_unrelated", "Photo does not look like this asset"),
    ],
)
def test_notes_give_refusal_reason(tenant, reason, expected_notes):
    assert post_refused_return(tenant, reason)["returnCondition"]["notes"] == expected_notes


@pytest.mark.parametrize("is_offline", [False, True])
def test_return_with_unrelated_photo_needs_review(tenant, is_offline):
    loan = post_refused_return(tenant, recordedOffline=is_offline)

    assert (loan["flags"], loan["needsReview"]) == (["photo_unrelated"], True)


def test_return_with_unrelated_photo_notifies_supervisors(tenant):
    post_refused_return(tenant)

    assert list_notification_titles(tenant.admin, read_at=None) == ["Check what came back: Circular saw"]


def test_return_with_dark_photo_needs_no_review(tenant):
    loan = post_refused_return(tenant, "photo_dark")

    assert (loan["flags"], loan["needsReview"]) == ([], False)


def test_handover_with_unrelated_photo_is_flagged(tenant):
    assert create_loan(tenant, out_condition=build_refused_condition()).flags == ["photo_unrelated"]


def test_inspection_with_unrelated_photo_needs_review(tenant):
    inspection = create_inspection(tenant, aiCondition={"score": 4, "refusalReason": "photo_unrelated"})

    assert (inspection.flags, inspection.needs_review) == (["photo_unrelated"], True)


def test_report_gives_refusal_reason(tenant):
    condition = post_refused_return(tenant)["returnCondition"]

    assert describe_condition(condition) == "4 of 5, Good\nPhoto does not look like this asset"


def test_audit_entry_gives_refusal_reason(tenant):
    post_refused_return(tenant, "photo_dark")

    assert "4 of 5, Good. Photo too dark for the AI" in tenant.admin_client.get("/audit-entries").text
