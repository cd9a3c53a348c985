import re
from datetime import timedelta

import pytest

from kitproof.accounts.models import User
from kitproof.api.organisation_limits import hold_slot
from kitproof.api_keys.models import ApiKey
from kitproof.api_keys.tests.factories import create_api_key, create_key_client, request_register
from kitproof.assets.tests.factories import create_asset
from kitproof.audit_chain.models import AuditPayload
from kitproof.certificates.tests.factories import get_day, get_day_start
from kitproof.privacy.tests.factories import post_erasure
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf_text
from tests.access import ANONYMOUS, load_access_cases


def list_keys(tenant):
    return tenant.admin_client.get("/api-keys").json()["results"]


def test_new_key_reads_only_its_own_organisation(tenant, other_tenant):
    create_asset(tenant, name="Ladder")
    create_asset(other_tenant, name="Drill")

    secret = tenant.admin_client.post("/api-keys", {"name": "Excel"}).json()["key"]

    assert [row["Name"] for row in download_csv_rows(create_key_client(secret), "assets")] == ["Ladder"]


def test_key_authenticates_only_report_operations(tenant):
    client = create_key_client(create_api_key(tenant).secret)
    operations = [case.operation for case in load_access_cases() if case.minimum_role != ANONYMOUS]

    def is_authenticated(operation):
        method, path = re.sub(r"{\w+}", str(tenant.site.id), operation.replace("{version}", "1")).split()
        return client.generic(method, path).status_code != 401

    assert sorted(filter(is_authenticated, operations)) == [
        "GET /reports/{type}.csv",
        "GET /reports/{type}.pdf",
        "GET /reports/{type}.xlsx",
        "GET /reports/{type}/count",
    ]


def test_secret_is_neither_stored_nor_listed(tenant):
    secret = create_api_key(tenant).secret

    stored_values = [list(ApiKey.unscoped.values()), list(AuditPayload.unscoped.values()), list_keys(tenant)]

    assert secret.partition(".")[2] not in str(stored_values)


def test_wrong_secret_with_a_known_prefix_is_refused(tenant):
    response = request_register(f"{create_api_key(tenant).api_key.prefix}.{'a' * 32}")

    assert (response.status_code, response.json()["code"]) == (401, "api_key_invalid")


def test_revoked_key_is_refused(tenant):
    api_key, secret = create_api_key(tenant)

    tenant.admin_client.post(f"/api-keys/{api_key.id}/revoke")

    assert request_register(secret).status_code == 401


def test_repeated_revocation_changes_nothing(tenant):
    path = f"/api-keys/{create_api_key(tenant).api_key.id}/revoke"

    assert tenant.admin_client.post(path).json() == tenant.admin_client.post(path).json()


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
def test_key_is_valid_to_the_end_of_its_expiry_date(tenant, time_machine, offset_seconds, expected_status):
    secret = create_api_key(tenant, expires_on=get_day(1)).secret

    time_machine.move_to(get_day_start(2) + timedelta(seconds=offset_seconds), tick=False)

    assert request_register(secret).status_code == expected_status


def test_past_expiry_date_is_refused(tenant):
    response = tenant.admin_client.post("/api-keys", {"name": "Excel", "expiresOn": get_day(-1)})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["expiresOn"])


def test_export_sets_the_last_use(tenant, time_machine):
    time_machine.move_to("2030-07-01T08:30Z", tick=False)

    request_register(create_api_key(tenant).secret)

    assert [row["lastUsedAt"] for row in list_keys(tenant)] == ["2030-07-01T08:30:00Z"]


def test_export_is_audited_in_the_name_of_the_key(tenant):
    request_register(create_api_key(tenant).secret)

    entry = tenant.admin_client.get("/audit-entries").json()["results"][0]

    assert entry["sentence"] == "Kitproof exported a report for the API key “Power BI”"


def test_pdf_names_the_key_as_its_author(tenant):
    client = create_key_client(create_api_key(tenant).secret)

    assert "by the API key “Power BI”" in download_pdf_text(client, "/reports/loans.pdf")


def test_each_key_has_its_own_rate_limit(tenant, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"requests_per_api_key": "1/hour"}
    first, second = create_api_key(tenant).secret, create_api_key(tenant).secret

    assert [request_register(secret).status_code for secret in (first, first, second)] == [200, 429, 200]


def test_key_shares_the_concurrency_limit_of_its_organisation(tenant, settings):
    settings.ORGANISATION_CONCURRENCY = 1
    secret = create_api_key(tenant).secret

    with hold_slot(tenant.organisation.id, 1):
        assert request_register(secret).json()["code"] == "organisation_busy"


class TestCreator:
    @pytest.fixture
    def creator(self, tenant):
        return tenant.create_user(role="admin")

    @pytest.mark.parametrize(
        ("changes", "expected_status"),
        [({"role": "supervisor"}, "revoked"), ({"active": False}, "revoked"), ({"name": "Alex"}, "active")],
    )
    def test_key_is_revoked_once_they_are_no_active_admin(self, tenant, creator, changes, expected_status):
        create_api_key(tenant, actor=creator)

        tenant.admin_client.patch(f"/users/{creator.id}", changes)

        assert [row["status"] for row in list_keys(tenant)] == [expected_status]

    def test_unrevoked_key_of_a_former_admin_is_refused(self, tenant, creator):
        secret = create_api_key(tenant, actor=creator).secret

        User.unscoped.filter(pk=creator.pk).update(role="supervisor")

        assert request_register(secret).status_code == 401

    def test_erasure_revokes_and_renames_the_key(self, tenant, creator):
        create_api_key(tenant, actor=creator, name="Zofia's laptop")

        post_erasure(tenant, creator)

        assert [(row["name"], row["status"]) for row in list_keys(tenant)] == [
            ("Former user's key", "revoked")
        ]

    def test_used_key_still_verifies_after_erasure(self, tenant, creator):
        request_register(create_api_key(tenant, actor=creator).secret)

        post_erasure(tenant, creator)

        assert tenant.admin_client.get("/audit-entries/verify").json()["mismatches"] == []
