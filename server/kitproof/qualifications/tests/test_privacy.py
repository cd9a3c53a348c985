from datetime import date

import orjson
import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.audit_chain.models import AuditPayload
from kitproof.certificates.tests.factories import build_certificate_body, create_certificate_type
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import create_media
from kitproof.privacy.retention.purge import purge_organisation
from kitproof.privacy.tests.factories import post_erasure
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.tests.factories import (
    build_qualification_body,
    create_qualification,
    void_qualification,
)
from tests.tenant import create_client


@pytest.fixture
def photo(tenant):
    return create_media(tenant.supervisor, "document")


@pytest.fixture
def qualification(tenant, photo):
    return create_qualification(tenant, document_keys=[photo.id])


@pytest.fixture
def colleague_client(tenant):
    return create_client(tenant.create_user())


def list_replicated_ids(client):
    return [
        change["id"]
        for change in client.get("/sync").json()["changes"]
        if change["entity"] == "qualification"
    ]


@pytest.mark.parametrize("role", ["staff", "supervisor"])
def test_holder_and_supervisor_replicate_a_qualification(tenant, qualification, role):
    assert list_replicated_ids(create_client(getattr(tenant, role))) == [str(qualification.id)]


def test_voided_qualification_is_not_replicated(tenant, qualification):
    void_qualification(tenant, qualification)

    assert list_replicated_ids(tenant.supervisor_client) == []


def test_colleague_replicates_no_qualification(qualification, colleague_client):
    assert list_replicated_ids(colleague_client) == []


def test_colleague_cannot_filter_by_the_holder(qualification, colleague_client):
    assert colleague_client.get("/qualifications", {"userId": qualification.user_id}).status_code == 403


def test_holder_opens_the_photo(tenant, qualification, photo):
    assert tenant.staff_client.get(f"/media/{photo.id}").status_code == 200


def test_colleague_cannot_open_the_photo(qualification, photo, colleague_client):
    assert colleague_client.get(f"/media/{photo.id}").status_code == 404


def test_photo_cannot_be_attached_for_another_user(tenant, qualification, photo):
    body = build_qualification_body(tenant, userId=tenant.create_user().id, documentKeys=[photo.id])

    assert tenant.supervisor_client.post("/qualifications", body).json()["code"] == "media_key_invalid"


def test_photo_cannot_be_shared_through_a_certificate(tenant, qualification, photo):
    body = build_certificate_body(
        create_asset(tenant), create_certificate_type(tenant), documentKeys=[photo.id]
    )

    assert tenant.supervisor_client.post("/certificates", body).json()["code"] == "media_key_invalid"


def download_export(tenant, user):
    return orjson.loads(tenant.admin_client.get(f"/users/{user.id}/export").getvalue())


def test_export_holds_the_users_qualification(tenant, qualification):
    [exported] = download_export(tenant, tenant.staff)["qualifications"]

    assert (exported["typeName"], exported["reference"]) == ("IPAF PAL card", "OP-204518")


def test_export_holds_the_users_card_photo(tenant, qualification, photo):
    assert [row["id"] for row in download_export(tenant, tenant.staff)["qualificationDocuments"]] == [
        str(photo.id)
    ]


def test_export_of_the_author_holds_no_card_number(tenant, qualification):
    assert "OP-204518" not in str(download_export(tenant, tenant.supervisor))


def test_erasure_removes_the_card_number_from_the_row_and_the_audit_trail(tenant, qualification):
    post_erasure(tenant, tenant.staff)

    qualification.refresh_from_db()
    assert qualification.reference == ""
    assert not AuditPayload.unscoped.filter(content__contains="OP-204518").exists()


def test_erasure_deletes_the_photo(tenant, qualification, photo, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_erasure(tenant, tenant.staff)

    assert not get_media_storage().exists(photo.storage_name)


def test_records_verify_after_an_erasure(tenant, qualification):
    void_qualification(tenant, qualification)
    post_erasure(tenant, tenant.staff)

    assert tenant.admin_client.get("/audit-entries/verify").json()["mismatches"] == []


def test_erased_user_gets_no_new_qualification(tenant):
    post_erasure(tenant, tenant.staff)

    assert (
        tenant.supervisor_client.post("/qualifications", build_qualification_body(tenant)).status_code == 409
    )


@pytest.mark.parametrize(("expires_on", "is_retained"), [(date(2010, 1, 1), False), (None, True)])
def test_retention_counts_from_the_expiry(tenant, expires_on, is_retained):
    create_qualification(tenant, expires_on=expires_on)

    purge_organisation(tenant.organisation.id)

    assert Qualification.unscoped.exists() == is_retained
