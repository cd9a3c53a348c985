import errno
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest
import time_machine
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import OperationalError
from django.utils import timezone

from kitproof.issues.tests.factories import create_issue
from kitproof.media.flags import mark_missing_media
from kitproof.media.tests.factories import build_image_file, create_media


def post_media(client, file=None, **fields):
    return client.post(
        "/media", {"file": file or build_image_file(), "kind": "evidence"} | fields, format="multipart"
    )


@pytest.fixture
def issue_with_reserved_key(tenant):
    return create_issue(tenant, photo_keys=[uuid4()])


@pytest.fixture
def issue_with_missing_media(issue_with_reserved_key):
    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        mark_missing_media()
    issue_with_reserved_key.refresh_from_db()
    return issue_with_reserved_key


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7", b"<svg xmlns='http://www.w3.org/2000/svg'/>", build_image_file((900, 900)).read()[:2000]],
    ids=["pdf", "svg", "truncated jpeg"],
)
def test_non_image_is_refused(tenant, content):
    response = post_media(tenant.staff_client, SimpleUploadedFile("photo.jpg", content))

    assert (response.status_code, response.json()["code"]) == (400, "image_invalid")


def test_file_over_25_megabytes_is_refused(tenant):
    response = post_media(tenant.staff_client, SimpleUploadedFile("photo.jpg", bytes(25 * 1024 * 1024 + 1)))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


def list_stored_files(settings):
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]


def test_full_disk_leaves_no_partial_file(tenant, settings, monkeypatch):
    def yield_chunk_then_fail(file):
        yield file.read(100)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("django.core.files.base.ContentFile.chunks", yield_chunk_then_fail)

    assert (post_media(tenant.staff_client).status_code, list_stored_files(settings)) == (503, [])


def test_database_failure_leaves_no_file(tenant, settings, monkeypatch):
    def raise_operational_error(**arguments):
        raise OperationalError

    monkeypatch.setattr("kitproof.writes.transaction.append_audit_entries", raise_operational_error)

    assert (post_media(tenant.staff_client).status_code, list_stored_files(settings)) == (503, [])


def test_reserved_key_is_reported_as_pending(tenant, issue_with_reserved_key):
    response = tenant.admin_client.get(f"/media/{issue_with_reserved_key.photo_keys[0]}")

    assert (response.status_code, response.json()["code"]) == (404, "media_pending")


def test_reserved_key_cannot_be_uploaded_by_another_user(tenant, issue_with_reserved_key):
    response = post_media(tenant.admin_client, clientId=issue_with_reserved_key.photo_keys[0])

    assert (response.status_code, response.json()["code"]) == (409, "client_id_conflict")


def test_media_missing_after_24_hours_flags_record(issue_with_missing_media):
    assert issue_with_missing_media.flags == ["media_missing"]


def test_late_upload_clears_missing_flag(tenant, issue_with_missing_media):
    post_media(tenant.staff_client, clientId=issue_with_missing_media.photo_keys[0])

    issue_with_missing_media.refresh_from_db()
    assert issue_with_missing_media.flags == []


def test_staff_cannot_read_signature_of_another_user(tenant):
    signature = create_media(tenant.supervisor, "signature")

    assert tenant.staff_client.get(f"/media/{signature.id}").status_code == 404
