from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.audit_chain.models import AuditPayload
from kitproof.hr.models import HrConnection
from kitproof.hr.tests.factories import build_connection_body, list_shift_values, run_sync, save_connection
from kitproof.shifts.tests.factories import create_shift


@pytest.mark.parametrize(
    "url",
    ["http://hr.invalid", "hr.invalid", "https://", "https://a:b@hr.invalid", "https://hr.invalid:70000"],
)
def test_url_must_be_plain_https(tenant, url):
    assert save_connection(tenant, url).json()["code"] == "hr_url_invalid"


def test_token_cannot_add_a_header(tenant):
    assert save_connection(tenant, "https://hr.invalid", token="a\r\nHost: b").status_code == 400


def test_secrets_are_not_stored_in_plain_text_returned_or_audited(tenant):
    response = save_connection(tenant, "https://hr.invalid/shifts?key=link-secret", token="bearer-secret")

    texts = [
        response.text,
        tenant.admin_client.get("/hr-connection").text,
        str(HrConnection.unscoped.values().get()),
        *AuditPayload.unscoped.values_list("content", flat=True),
    ]
    assert [text for text in texts if "-secret" in text] == []


def test_replacement_does_not_reuse_the_stored_token(tenant, hr_server):
    save_connection(tenant, hr_server.url)
    save_connection(tenant, f"{hr_server.url}/other", token="")

    run_sync(tenant)

    assert hr_server.requests[0].headers["Authorization"] is None


def test_connection_test_stores_nothing(tenant, hr_server):
    hr_server.set_reply(f"Email,Start,End\n{tenant.staff.email},2027-01-11 07:00,15:00")

    body = {"connection": build_connection_body(tenant, hr_server.url)}
    result = tenant.admin_client.post("/hr-connection/test", body).json()

    assert (result["shiftCount"], list_shift_values(tenant, "id"), HrConnection.unscoped.count()) == (
        1,
        [],
        0,
    )


def test_undecryptable_credentials_are_reported(tenant, hr_server):
    save_connection(tenant, hr_server.url)
    HrConnection.unscoped.update(encrypted_credentials="from another key")

    assert run_sync(tenant)["failureCode"] == "hr_credentials_unreadable"


def test_disconnecting_deletes_only_future_hr_shifts(tenant):
    tomorrow = timezone.now() + timedelta(days=1)
    save_connection(tenant, "https://hr.invalid")
    create_shift(tenant, source="hr", external_id="started")
    create_shift(tenant, source="hr", external_id="future", start=tomorrow)
    create_shift(tenant, start=tomorrow)

    tenant.admin_client.delete("/hr-connection")

    assert list_shift_values(tenant, "externalId") == ["started", None]
