from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest
from django.db import connection

from kitproof.api.organisation_limits import hold_slot
from kitproof.core.import_marker import mark_import_running

pytestmark = pytest.mark.django_db(transaction=True)


def create_team_on_other_connection(client):
    def send_request():
        with closing(connection):
            return client.post("/teams", {"name": "Yard"})

    with ThreadPoolExecutor(1) as executor:
        return executor.submit(send_request).result()


class TestConcurrencyLimit:
    @pytest.fixture(autouse=True)
    def allow_one_request(self, settings):
        settings.ORGANISATION_CONCURRENCY = 1

    def test_request_beyond_the_limit_is_told_to_retry(self, tenant):
        with hold_slot(tenant.organisation.id, 1):
            response = tenant.admin_client.get("/me")

        assert (response.status_code, response["Retry-After"]) == (429, "2")
        assert response.json()["code"] == "organisation_busy"

    def test_other_organisation_is_served(self, tenant, other_tenant):
        with hold_slot(tenant.organisation.id, 1):
            assert other_tenant.admin_client.get("/me").status_code == 200

    def test_failed_request_releases_its_slot(self, tenant):
        tenant.admin_client.post("/teams", {})

        assert tenant.admin_client.get("/me").status_code == 200

    def test_unfinished_download_holds_its_slot(self, tenant):
        with closing(tenant.admin_client.get("/me/export")):
            assert tenant.admin_client.get("/me").status_code == 429

    def test_finished_download_releases_its_slot(self, tenant):
        download = tenant.admin_client.get("/me/export")
        download.getvalue()

        assert tenant.admin_client.get("/me").status_code == 200


class TestLimitDuringImport:
    @pytest.fixture(autouse=True)
    def occupy_only_slot(self, settings, tenant):
        settings.ORGANISATION_CONCURRENCY_DURING_IMPORT = 1
        with hold_slot(tenant.organisation.id, 1):
            yield

    def test_limit_applies_during_own_import(self, tenant):
        client = tenant.admin_client

        with mark_import_running(tenant.organisation.id):
            assert create_team_on_other_connection(client).status_code == 429

    def test_limit_does_not_apply_during_another_organisations_import(self, tenant, other_tenant):
        client = tenant.admin_client

        with mark_import_running(other_tenant.organisation.id):
            assert create_team_on_other_connection(client).status_code == 201
