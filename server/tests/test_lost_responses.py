"""A form is submitted again, unchanged or corrected, because the response to its first attempt was lost."""

from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from kitproof.accounts.models import Organisation
from kitproof.accounts.tests.factories import UserFactory, build_user_body
from kitproof.accounts.tests.requests import post_login, post_registration
from kitproof.api_keys.tests.factories import request_register
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import build_bulk_body, import_assets
from kitproof.certificates.tests.factories import (
    build_certificate_body,
    build_visit_body,
    create_certificate_type,
    get_day,
)
from kitproof.loans.tests.factories import create_loan_request
from kitproof.media.tests.factories import create_document
from kitproof.qualifications.tests.factories import build_qualification_body
from kitproof.workflows.registration import RETRY_PERIOD


def post_with_correction(client, path, body, **corrections):
    """Post `body`, then its replacement, and return the second response's body."""
    first_id = str(uuid4())
    assert client.post(path, body | {"clientId": first_id}).status_code == 201
    client_ids = {"clientId": str(uuid4()), "replacedClientIds": [first_id]}
    return client.post(path, body | corrections | client_ids).json()


def list_values(client, path, field_name, **query):
    return [record[field_name] for record in client.get(path, query).json()["results"]]


def build_booking_body(tenant, **overrides):
    return {"assetId": create_asset(tenant).id, "dueAt": timezone.now() + timedelta(days=1)} | overrides


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/users", build_user_body()),
        ("/teams", {"name": "Yard crew"}),
        ("/sites", {"name": "York", "lat": 53.9, "lng": -1.1}),
        ("/data-requests", {"kind": "access"}),
    ],
)
def test_repeated_client_id_returns_the_stored_record(tenant, path, fields):
    body = fields | {"clientId": str(uuid4())}
    tenant.admin_client.post(path, body)

    response = tenant.admin_client.post(path, body)

    assert (response.status_code, response.json()["id"]) == (200, body["clientId"])


class TestCertificate:
    @pytest.fixture
    def body(self, tenant):
        return build_certificate_body(create_asset(tenant), create_certificate_type(tenant))

    def test_correction_with_an_earlier_date_is_current(self, tenant, body):
        certificate = post_with_correction(
            tenant.admin_client, "/certificates", body, examinedOn=get_day(-20)
        )

        assert certificate["isCurrent"] is True

    def test_unchanged_defect_keeps_its_one_issue(self, tenant, body):
        body["defects"] = [{"description": "Cracked hook", "kind": "dangerous"}]

        certificate = post_with_correction(tenant.admin_client, "/certificates", body, reference="R-2")

        assert list_values(tenant.admin_client, "/issues", "id") == [certificate["defects"][0]["issueId"]]

    def test_certificate_of_another_author_is_not_replaced(self, tenant, body):
        stored_id = tenant.supervisor_client.post("/certificates", body).json()["id"]

        tenant.admin_client.post(
            "/certificates", body | {"clientId": uuid4(), "replacedClientIds": [stored_id]}
        )

        assert tenant.admin_client.get(f"/certificates/{stored_id}").json()["voidedAt"] is None


def test_corrected_visit_voids_the_certificate_of_a_removed_asset(tenant):
    kept_asset, removed_asset = import_assets(tenant, 2)
    body = build_visit_body([kept_asset, removed_asset], create_certificate_type(tenant))

    post_with_correction(
        tenant.admin_client, "/certificate-visits", body, assets=[{"assetId": kept_asset.id}]
    )

    assert tenant.admin_client.get(f"/assets/{removed_asset.id}").json()["certificates"] == []


class TestQualificationWithCorrectedHolder:
    @pytest.fixture
    def qualification(self, tenant):
        body = build_qualification_body(tenant, documentKeys=[create_document(tenant.admin).id])
        return post_with_correction(tenant.admin_client, "/qualifications", body, userId=tenant.supervisor.id)

    def test_first_record_is_voided(self, tenant, qualification):
        assert tenant.staff.qualifications.get().void_reason == "Replaced by a corrected entry"

    def test_first_holder_cannot_open_the_document(self, tenant, qualification):
        assert tenant.staff_client.get(f"/media/{qualification['documentKeys'][0]}").status_code == 404


def test_corrected_assignments_replace_those_of_the_first_attempt(tenant):
    kept_asset, removed_asset = import_assets(tenant, 2)
    body = build_bulk_body(tenant, [kept_asset, removed_asset])

    post_with_correction(tenant.admin_client, "/assignments/bulk", body, assetIds=[kept_asset.id])

    assert list_values(tenant.staff_client, "/assignments", "assetId", isOpen=True) == [str(kept_asset.id)]


def test_corrected_booking_replaces_the_first_reservation(tenant):
    body = build_booking_body(tenant, borrowerUserId=tenant.staff.id)

    post_with_correction(tenant.admin_client, "/loan-requests", body, note="For the roof")

    assert list_values(tenant.admin_client, "/loan-requests", "note", status="approved") == ["For the roof"]


def test_staff_cannot_replace_a_colleagues_loan_request(tenant):
    loan_request = create_loan_request(tenant, actor=tenant.create_user())

    tenant.staff_client.post(
        "/loan-requests", build_booking_body(tenant, replacedClientIds=[loan_request.id])
    )

    loan_request.refresh_from_db()
    assert loan_request.cancelled_at is None


def test_corrected_data_request_withdraws_the_first(tenant):
    body = {"userId": tenant.supervisor.id}

    post_with_correction(tenant.admin_client, "/data-requests", body, userId=tenant.staff.id)

    assert list_values(tenant.admin_client, "/data-requests", "userId", isOpen=True) == [str(tenant.staff.id)]


class TestApiKey:
    @pytest.fixture
    def first_key(self, tenant):
        return tenant.admin_client.post("/api-keys", {"clientId": uuid4(), "name": "Exel"}).json()

    def repeat_request(self, tenant, first_key):
        return tenant.admin_client.post("/api-keys", {"clientId": first_key["id"], "name": "Excel"}).json()

    def test_repeat_leaves_one_key_with_the_corrected_name(self, tenant, first_key):
        self.repeat_request(tenant, first_key)

        assert list_values(tenant.admin_client, "/api-keys", "name") == ["Excel"]

    def test_repeat_replaces_the_secret(self, tenant, first_key):
        second_key = self.repeat_request(tenant, first_key)

        assert [request_register(key["key"]).status_code for key in (first_key, second_key)] == [401, 200]

    def test_revoked_key_is_not_reissued(self, tenant, first_key):
        tenant.admin_client.post(f"/api-keys/{first_key['id']}/revoke")

        assert self.repeat_request(tenant, first_key)["code"] == "client_id_conflict"


@pytest.mark.django_db
class TestRegistration:
    @pytest.fixture
    def retry_secret(self):
        secret = uuid4()
        assert post_registration(retrySecret=secret, organisationName="Nortern Plant").status_code == 201
        return secret

    def test_repeat_leaves_one_organisation_with_the_corrected_name(self, retry_secret):
        post_registration(retrySecret=retry_secret, organisationName="Northern Plant")

        assert list(Organisation.unscoped.values_list("name", flat=True)) == ["Northern Plant"]

    def test_admin_signs_in_with_the_corrected_credentials(self, retry_secret):
        credentials = {"email": "corrected@example.com", "password": "three-random-words"}

        post_registration(retrySecret=retry_secret, **credentials)

        assert post_login(**credentials).status_code == 200

    def test_repeat_is_refused_after_the_retry_period(self, retry_secret, time_machine):
        time_machine.move_to(timezone.now() + RETRY_PERIOD)

        assert post_registration(retrySecret=retry_secret).json()["code"] == "registration_complete"

    def test_repeat_is_refused_after_a_user_is_added(self, retry_secret):
        UserFactory(organisation=Organisation.unscoped.get())

        assert post_registration(retrySecret=retry_secret).json()["code"] == "registration_complete"

    def test_organisation_id_is_not_a_retry_secret(self, retry_secret):
        organisation_id = Organisation.unscoped.get().id

        post_registration(retrySecret=organisation_id, organisationName="Other Plant")

        assert Organisation.unscoped.get(pk=organisation_id).name == "Nortern Plant"
