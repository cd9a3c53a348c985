import struct
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone
from PIL import ExifTags, Image, TiffTags

from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import build_image_file, create_media
from tests.s3 import configure_s3


def get_signed_url(tenant, key, size="full"):
    return tenant.staff_client.get(f"/media/{key}", {"size": size}).json()["url"]


def download_image(download_url, tenant, key, size="full"):
    return Image.open(BytesIO(download_url(get_signed_url(tenant, key, size)).content))


def create_rotated_media(tenant):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Model] = "Phone"
    return create_media(tenant.staff, size=(4000, 3000), exif=exif, comment="Private")


def build_exif(*entries):
    """Each entry is a tag, a type, a value count and a value of at most four bytes."""
    packed_entries = b"".join(struct.pack("<HHII", *entry) for entry in entries)
    return b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries)) + packed_entries + bytes(4)


def test_exif_orientation_is_applied(tenant, download_url):
    assert download_image(download_url, tenant, create_rotated_media(tenant).id).size == (1500, 2000)


@pytest.mark.parametrize("numeric_tag", [ExifTags.Base.YResolution, ExifTags.Base.YCbCrPositioning])
def test_orientation_is_applied_when_a_numeric_tag_holds_text(tenant, download_url, numeric_tag):
    exif = build_exif(
        (ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6), (numeric_tag, TiffTags.ASCII, 2, ord("x"))
    )

    media = create_media(tenant.staff, size=(64, 48), exif=exif)

    assert download_image(download_url, tenant, media.id).size == (48, 64)


def test_metadata_is_stripped(tenant, download_url):
    image = download_image(download_url, tenant, create_rotated_media(tenant).id)

    assert image.info.keys() & {"exif", "comment"} == set()


def test_download_forbids_caching(tenant, download_url):
    response = download_url(get_signed_url(tenant, create_media(tenant.staff).id))

    assert response.headers["Cache-Control"] == "no-store"


def test_thumbnail_is_400_pixels(tenant, download_url):
    thumbnail = download_image(download_url, tenant, create_rotated_media(tenant).id, "thumbnail")

    assert thumbnail.size == (300, 400)


def test_transparent_pixels_become_white(tenant, download_url):
    media = create_media(tenant.staff, mode="RGBA", colour=(0, 0, 0, 0), image_format="PNG")

    assert download_image(download_url, tenant, media.id).getpixel((0, 0)) == (255, 255, 255)


def test_repeated_upload_keeps_first_bytes(tenant, download_url):
    body = {"kind": "evidence", "clientId": uuid4()}
    tenant.staff_client.post("/media", body | {"file": build_image_file((10, 10))}, format="multipart")

    tenant.staff_client.post("/media", body | {"file": build_image_file((20, 20))}, format="multipart")

    assert download_image(download_url, tenant, body["clientId"]).size == (10, 10)


def test_tampered_url_is_refused(tenant, download_url):
    url = get_signed_url(tenant, create_media(tenant.staff).id)

    assert download_url(url[:-8] + "00000000").status_code == 403


def test_expired_url_is_refused(tenant, download_url):
    media = create_media(tenant.staff)
    with time_machine.travel(timezone.now() - timedelta(minutes=11)):
        url = get_signed_url(tenant, media.id)

    assert download_url(url).status_code in (400, 403)


def test_s3_upload_requests_server_side_encryption(tenant, settings):
    configure_s3(settings)
    requests = []
    events = get_media_storage().bucket.meta.client.meta.events
    events.register("before-send.s3.PutObject", lambda request, **kwargs: requests.append(request), "test")

    create_media(tenant.staff)

    events.unregister("before-send.s3.PutObject", unique_id="test")
    assert [request.headers["x-amz-server-side-encryption"] for request in requests] == [b"AES256"] * 2
