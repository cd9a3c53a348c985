from datetime import UTC, datetime
from threading import Event

import pytest

from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.hr import tasks
from kitproof.hr.tests.factories import list_shift_values, run_sync, save_connection
from kitproof.hr.tests.https_server import Reply
from kitproof.shifts.tests.factories import create_shift

HEADER = "Shift ID,Name,Email,Start,End\n"
ROW = "S1,Sam Reed,sam@example.com,2027-01-11 07:00,15:00\n"


@pytest.fixture(autouse=True)
def connect_source(tenant, hr_server):
    tenant.create_user(name="Sam Reed", email="sam@example.com")
    save_connection(tenant, f"{hr_server.url}/shifts.csv?team=yard")
    hr_server.set_reply(HEADER + ROW)


def run_hourly_syncs(monkeypatch):
    monkeypatch.setattr(tasks, "enqueue_task", lambda task, *arguments: task(*arguments))
    tasks.enqueue_hourly_syncs()


def test_request_has_the_url_and_bearer_token(tenant, hr_server):
    run_sync(tenant)

    request = hr_server.requests[0]
    assert (request.path, request.headers["Authorization"]) == (
        "/shifts.csv?team=yard",
        "Bearer bearer-secret",
    )


def test_moved_shift_is_updated_in_place(tenant, hr_server):
    run_sync(tenant)
    hr_server.set_reply(HEADER + ROW.replace("01-11", "01-12"))

    result = run_sync(tenant)

    assert (result["updatedCount"], list_shift_values(tenant, "start")) == (1, ["2027-01-12T07:00:00Z"])


@pytest.mark.parametrize("row", [ROW, ROW.replace("S1", "")], ids=["with-id", "without-id"])
def test_unchanged_hourly_sync_audits_nothing(tenant, hr_server, monkeypatch, row):
    hr_server.set_reply(HEADER + row)
    run_sync(tenant)
    entry_count = AuditEntry.unscoped.count()

    run_hourly_syncs(monkeypatch)

    assert (len(hr_server.requests), AuditEntry.unscoped.count()) == (2, entry_count)


def test_hourly_sync_can_be_turned_off(tenant, hr_server, monkeypatch):
    tenant.admin_client.patch("/hr-connection", {"isHourly": False})

    run_hourly_syncs(monkeypatch)

    assert hr_server.requests == []


def test_empty_source_removes_only_unfinished_hr_shifts(tenant, hr_server):
    run_sync(tenant)
    create_shift(tenant, start=datetime(2027, 1, 7, 22, tzinfo=UTC), source="hr", external_id="overnight")
    create_shift(tenant, start=datetime(2027, 1, 9, 7, tzinfo=UTC), source="manual")
    create_shift(tenant, start=datetime(2027, 1, 10, 7, tzinfo=UTC), source="csv")
    hr_server.set_reply(HEADER)

    run_sync(tenant)

    assert list_shift_values(tenant, "source") == ["hr", "manual", "csv"]


def test_hr_shift_replaces_an_identical_imported_shift(tenant, hr_server):
    create_shift(tenant, start=datetime(2027, 1, 11, 7, tzinfo=UTC), source="csv")
    hr_server.set_reply(HEADER + ROW.replace("sam@example.com", tenant.staff.email))

    run_sync(tenant)

    assert list_shift_values(tenant, "source") == ["hr"]


def test_grid_with_a_day_off_is_synchronised(tenant, hr_server):
    hr_server.set_reply("Name,11/01/2027,12/01/2027,13/01/2027\nSam Reed,OFF,07:00-15:00,Holiday")

    run_sync(tenant)

    assert list_shift_values(tenant, "start") == ["2027-01-12T07:00:00Z"]


def test_shift_beyond_eight_weeks_is_ignored(tenant, hr_server):
    hr_server.set_reply(HEADER + ROW.replace("01-11", "03-05"))

    assert run_sync(tenant)["shiftCount"] == 0


def test_namesake_with_another_address_is_unmatched(tenant, hr_server):
    hr_server.set_reply(HEADER + ROW.replace("sam@", "other.sam@"))

    result = run_sync(tenant)

    assert (result["shiftCount"], result["unmatchedPeople"]) == (0, ["Sam Reed"])


def test_unmatched_user_is_not_audited(tenant, hr_server):
    hr_server.set_reply(f"{HEADER}S2,Joanna Bloggs,,2027-01-11 07:00,15:00")

    run_sync(tenant)

    assert AuditPayload.unscoped.filter(content__contains="Bloggs").count() == 0


FAILED_REPLIES = {
    "401": (Reply(status=401), "hr_unauthorised"),
    "429": (Reply(status=429, headers={"Retry-After": "3600"}), "hr_rate_limited"),
    "500": (Reply(status=500), "hr_server_error"),
    "redirect": (Reply(status=302, headers={"Location": "/elsewhere"}), "hr_redirected"),
    "no-body": (Reply(""), "hr_response_invalid"),
    "sign-in-page": (Reply("<html>Sign in</html>"), "hr_response_invalid"),
    "truncated": (Reply(HEADER, headers={"Content-Length": 999}), "hr_unreachable"),
    "invalid-row": (Reply(HEADER + ROW.replace("07:00", "early")), "hr_row_invalid"),
    "repeated-id": (Reply(HEADER + ROW + ROW.replace("01-11", "01-12")), "hr_response_invalid"),
    "oversized": (Reply("x" * (10 * 1024 * 1024 + 1)), "hr_response_too_large"),
}


@pytest.mark.parametrize("case", FAILED_REPLIES)
def test_failed_read_keeps_every_shift(tenant, hr_server, case):
    reply, expected_code = FAILED_REPLIES[case]
    run_sync(tenant)
    hr_server.build_reply = lambda request: reply

    result = run_sync(tenant)

    assert (result["failureCode"], list_shift_values(tenant, "externalId")) == (expected_code, ["S1"])


def test_short_rate_limit_is_retried(tenant, hr_server):
    replies = iter([Reply(status=429, headers={"Retry-After": "0"}), Reply(HEADER + ROW)])
    hr_server.build_reply = lambda request: next(replies)

    assert run_sync(tenant)["createdCount"] == 1


def test_silent_server_times_out(tenant, hr_server, monkeypatch):
    monkeypatch.setattr("kitproof.hr.client.TOTAL_TIMEOUT_SECONDS", 0.3)
    sync_finished = Event()
    hr_server.build_reply = lambda request: sync_finished.wait() and Reply()

    result = run_sync(tenant)
    sync_finished.set()

    assert result["failureCode"] == "hr_timeout"


def test_loopback_server_gets_no_request_unless_allowed(tenant, hr_server, settings):
    settings.HR_ALLOWED_HOSTS = []

    assert (run_sync(tenant)["failureCode"], hr_server.requests) == ("hr_address_blocked", [])


def test_certificate_for_another_host_gets_no_request(tenant, hr_server, settings):
    settings.HR_ALLOWED_HOSTS = ["other.invalid"]
    save_connection(tenant, f"https://other.invalid:{hr_server.server_port}")

    assert (run_sync(tenant)["failureCode"], hr_server.requests) == ("hr_unreachable", [])


def test_proxy_variable_is_ignored(tenant, hr_server, monkeypatch):
    # The test server does not implement CONNECT, so a proxied request would fail.
    monkeypatch.setenv("https_proxy", f"http://127.0.0.1:{hr_server.server_port}")

    assert run_sync(tenant)["createdCount"] == 1
