from hashlib import sha256
from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from kitproof.issues.tests.factories import create_issue
from kitproof.media.models import Media
from kitproof.media.services import upload_media
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import create_media
from kitproof.verification.tests.requests import get_verification, list_mismatches
from kitproof.verification.tests.tampering import delete_row, overwrite_file, overwrite_row
from kitproof.writes.transaction import begin_write

FILE_ATTRIBUTES = ["storage_name", "thumbnail_storage_name"]


@pytest.fixture
def photo(tenant):
    return create_media(tenant.staff)


@pytest.fixture
def photo_without_thumbnail_hash(tenant):
    """A picture with fine detail, stored as version 1.1.0 stored it."""
    content = BytesIO()
    Image.effect_mandelbrot((1999, 1333), (-2, -1, 1, 1), 30).convert("1").save(content, "PNG")
    file = SimpleUploadedFile("photo.png", content.getvalue())
    media, _ = upload_media(actor=tenant.staff, file=file, kind="evidence")
    with begin_write(tenant.staff) as write:
        return write.update_row(media, thumbnail_sha256="")


def test_untouched_photo_is_valid(tenant, photo):
    assert list_mismatches(tenant) == []


@pytest.mark.parametrize("attribute_name", FILE_ATTRIBUTES)
def test_overwritten_file_is_reported(tenant, photo, attribute_name):
    overwrite_file(getattr(photo, attribute_name))

    assert list_mismatches(tenant) == [("media", "file_changed")]


@pytest.mark.parametrize("attribute_name", FILE_ATTRIBUTES)
def test_deleted_file_is_reported(tenant, photo, attribute_name):
    get_media_storage().delete(getattr(photo, attribute_name))

    assert list_mismatches(tenant) == [("media", "file_missing")]


def test_file_overwritten_together_with_its_hash_is_reported(tenant, photo):
    overwrite_file(photo.storage_name, b"forged")
    overwrite_row(photo, sha256=sha256(b"forged").hexdigest())

    assert list_mismatches(tenant) == [("media", "changed")]


@pytest.mark.parametrize("storage_name", ["", "../outside.jpg"])
def test_invalid_storage_name_is_reported(tenant, photo, storage_name):
    overwrite_row(photo, storage_name=storage_name)

    assert list_mismatches(tenant) == [("media", "file_missing")]


def test_deleted_media_row_is_reported(tenant, photo):
    delete_row(photo)

    assert list_mismatches(tenant) == [("media", "deleted")]


def test_file_attached_to_a_reserved_key_is_reported(tenant, photo):
    [key] = create_issue(tenant, photo_keys=[uuid4()]).photo_keys
    Media.unscoped.filter(pk=key).update(
        storage_name=photo.storage_name, sha256=photo.sha256, uploaded_at=photo.uploaded_at
    )

    assert list_mismatches(tenant) == [("media", "changed")]


def test_mismatch_of_a_photo_names_the_asset_of_its_record(tenant, photo):
    issue = create_issue(tenant, photo_keys=[photo.id])
    overwrite_file(photo.storage_name)

    assert get_verification(tenant)["mismatches"][0]["assetId"] == str(issue.asset_id)


def test_untouched_thumbnail_without_a_hash_is_valid(tenant, photo_without_thumbnail_hash):
    assert list_mismatches(tenant) == []


def test_retouched_thumbnail_without_a_hash_is_reported(tenant, photo_without_thumbnail_hash):
    path = get_media_storage().path(photo_without_thumbnail_hash.thumbnail_storage_name)
    thumbnail = Image.open(path)
    thumbnail.paste("white", (10, 10, 20, 20))
    thumbnail.save(path)

    assert list_mismatches(tenant) == [("media", "file_changed")]


def test_unavailable_storage_is_not_reported_as_tampering(tenant, photo, monkeypatch):
    def raise_timeout(*arguments):
        raise TimeoutError

    monkeypatch.setattr("django.core.files.storage.FileSystemStorage.open", raise_timeout)

    assert tenant.admin_client.get("/audit-entries/verify").status_code == 503
