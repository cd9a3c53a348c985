import zlib
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from kitproof.certificates.tests.factories import create_certificate
from kitproof.core.limits import MEGABYTE
from kitproof.media import preparation
from kitproof.media.documents import render_document_pages
from kitproof.media.models import Media
from kitproof.media.tests.factories import build_image_file, build_pdf, create_document, create_media
from kitproof.media.verified_files import verify_stored_files


def upload_document(tenant, content):
    body = {"kind": "document", "file": SimpleUploadedFile("report", content)}
    return tenant.supervisor_client.post("/media", body, format="multipart")


def download_media(tenant, key, **query):
    return tenant.staff_client.get(tenant.supervisor_client.get(f"/media/{key}", query).json()["url"])


def build_pdf_with_content_size(megabyte_count):
    compressor = zlib.compressobj(1)
    chunks = [compressor.compress(b" " * MEGABYTE) for _ in range(megabyte_count)]
    stream = b"".join(chunks) + compressor.flush()
    return (
        b"%%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n"
        b"2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n"
        b"3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>>endobj\n"
        b"4 0 obj<</Filter/FlateDecode/Length %d>>stream\n%b\nendstream endobj\n"
        b"trailer<</Root 1 0 R>>\n%%%%EOF"
    ) % (len(stream), stream)


def test_pdf_is_served_unchanged(tenant):
    content = build_pdf(page_count=200)
    key = upload_document(tenant, content).json()["key"]

    response = download_media(tenant, key)

    assert (response["Content-Type"], response.content) == ("application/pdf", content)


@pytest.mark.parametrize("content", [build_pdf(), build_image_file().read()], ids=["pdf", "photo"])
def test_document_is_served_as_a_download(tenant, content):
    key = upload_document(tenant, content).json()["key"]

    assert download_media(tenant, key)["Content-Disposition"].startswith("attachment;")


def test_thumbnail_of_a_pdf_is_its_first_page(tenant):
    response = download_media(tenant, create_document(tenant.supervisor).id, size="thumbnail")

    assert Image.open(BytesIO(response.content)).size == (283, 400)


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        (lambda: build_pdf()[:-400], 400, "document_invalid"),
        (lambda: b"%PDF-1.7\nnot a document\n%%EOF", 400, "document_invalid"),
        (lambda: b"Report of thorough examination", 400, "document_invalid"),
        (lambda: build_pdf(password="secret"), 400, "document_password_protected"),
        (lambda: build_pdf(page_count=201), 413, "document_too_many_pages"),
        (lambda: build_pdf() + bytes(25 * MEGABYTE), 413, "document_too_large"),
        (lambda: build_pdf_with_content_size(900), 400, "document_invalid"),
    ],
    ids=["truncated", "damaged", "text", "password", "page count", "file size", "memory"],
)
def test_unusable_document_is_refused(tenant, build_content, expected_status, expected_code):
    response = upload_document(tenant, build_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert not Media.unscoped.exists()


def test_pdf_within_the_memory_limit_is_stored(tenant):
    assert upload_document(tenant, build_pdf_with_content_size(5)).status_code == 201


def test_pdf_that_exceeds_the_timeout_is_refused(tenant, monkeypatch):
    monkeypatch.setattr(preparation, "PDF_VALIDATION_TIMEOUT_SECONDS", 0.001)

    assert upload_document(tenant, build_pdf()).json()["code"] == "document_too_complex"


def test_each_page_is_rendered(tenant):
    pages = render_document_pages(create_document(tenant.supervisor, page_count=3))

    assert [Image.open(BytesIO(page)).height for page in pages] == [1600, 1600, 1600]


def test_stored_pdf_passes_verification(tenant):
    assert verify_stored_files(create_document(tenant.supervisor)) is None


def test_staff_cannot_open_a_document_that_no_record_shares(tenant):
    document = create_document(tenant.supervisor)

    assert tenant.staff_client.get(f"/media/{document.id}").status_code == 404


@pytest.mark.parametrize(
    ("kind", "expected"), [("evidence", True), ("signature", False), ("document", False)]
)
def test_only_a_photo_is_shared_by_its_kind(tenant, kind, expected):
    media = create_media(tenant.supervisor, kind)

    assert tenant.supervisor_client.get(f"/media/{media.id}").json()["isShared"] is expected


def test_document_of_a_certificate_is_shared(tenant):
    document = create_document(tenant.supervisor)

    create_certificate(tenant, document_keys=[document.id])

    assert tenant.supervisor_client.get(f"/media/{document.id}").json()["isShared"] is True
