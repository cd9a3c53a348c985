"""No endpoint that decodes an image can be made to use much memory or time."""

import os
import re
import struct
import zlib
from pathlib import Path

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from kitproof.media.tests.factories import build_image_file

FIELD_NAMES_BY_PATH = {"/media": "file", "/recognise": "photo", "/assess": "photos"}
MAX_ADDED_KILOBYTES = 250 * 1000
FRAME_MARKER, SCAN_MARKER = b"\xff\xc0", b"\xff\xda"


def build_webp_with_dimensions(edge_px):
    content = bytearray(build_image_file(image_format="WEBP", lossless=True).read())
    content[21:25] = struct.pack("<I", (edge_px - 1) | (edge_px - 1) << 14)
    return bytes(content)


def build_jpeg_with_separate_component_scans(edge_px):
    """It is not progressive, but libjpeg must still hold all of its coefficients."""
    content = bytearray(build_image_file(subsampling=0).read())
    size_index, scan_index = content.index(FRAME_MARKER) + 5, content.index(SCAN_MARKER)
    content[size_index : size_index + 4] = struct.pack(">HH", edge_px, edge_px)
    content[scan_index : scan_index + 14] = SCAN_MARKER + b"\x00\x08\x01\x01\x00\x00\x3f\x00"
    return bytes(content)


def build_jpeg_with_repeated_scans():
    content = build_image_file(progressive=True).read()
    return content[:-2] + content[content.rindex(SCAN_MARKER) : -2] * 1000 + content[-2:]


def build_jpeg_with_empty_segments():
    content = build_image_file().read()
    return content[:2] + b"\xff\xe5\x00\x02" * 1_000_000 + content[2:]


def build_png_with_empty_chunks():
    content = build_image_file(image_format="PNG").read()
    return content[:33] + (b"\0\0\0\0prVt" + struct.pack(">I", zlib.crc32(b"prVt"))) * 500_000 + content[33:]


REFUSED_IMAGES = {
    "large WebP": (lambda: build_webp_with_dimensions(10_000), "image_too_large"),
    "large PNG": (lambda: build_image_file((4001, 4000), 0, "PNG", "1").read(), "image_too_large"),
    "large progressive JPEG": (
        lambda: build_image_file((5001, 5000), 0, mode="L", progressive=True).read(),
        "image_too_large",
    ),
    "separate scans": (lambda: build_jpeg_with_separate_component_scans(8000), "image_invalid"),
    "repeated scans": (build_jpeg_with_repeated_scans, "image_invalid"),
    "empty segments": (build_jpeg_with_empty_segments, "image_invalid"),
    "empty chunks": (build_png_with_empty_chunks, "image_invalid"),
}
LARGEST_ACCEPTED_IMAGES = {
    "200-megapixel JPEG": {"size": (16_320, 12_240), "mode": "L"},
    "progressive JPEG": {"size": (5000, 5000), "progressive": True, "subsampling": 0},
    "PNG": {"size": (4000, 4000), "image_format": "PNG", "mode": "RGBA", "compress_level": 1},
    "WebP": {"size": (4096, 3072), "colour": "#f808", "image_format": "WEBP", "mode": "RGBA", "method": 0},
}


def post_image(tenant, path, content):
    body = {FIELD_NAMES_BY_PATH[path]: SimpleUploadedFile("photo", content), "kind": "evidence"}
    return tenant.staff_client.post(path, body, format="multipart")


def read_memory_kilobytes(name):
    return int(re.search(rf"{name}:\s+(\d+)", Path("/proc/self/status").read_text())[1])


@pytest.mark.parametrize("path", FIELD_NAMES_BY_PATH)
@pytest.mark.parametrize("image_name", REFUSED_IMAGES)
def test_costly_image_is_refused(tenant, path, image_name):
    build_content, expected_code = REFUSED_IMAGES[image_name]

    assert post_image(tenant, path, build_content()).json()["code"] == expected_code


@pytest.mark.skipif(not os.access("/proc/self/clear_refs", os.W_OK), reason="Peak memory is read from /proc.")
@pytest.mark.parametrize("path", FIELD_NAMES_BY_PATH)
@pytest.mark.parametrize("image_name", LARGEST_ACCEPTED_IMAGES)
def test_largest_accepted_image_adds_under_250_megabytes(tenant, path, image_name):
    content = build_image_file(**LARGEST_ACCEPTED_IMAGES[image_name]).read()
    Path("/proc/self/clear_refs").write_text("5")  # Resets VmHWM, the peak of VmRSS.
    initial_kilobytes = read_memory_kilobytes("VmRSS")

    response = post_image(tenant, path, content)

    assert response.status_code not in (400, 413)
    assert read_memory_kilobytes("VmHWM") - initial_kilobytes < MAX_ADDED_KILOBYTES
