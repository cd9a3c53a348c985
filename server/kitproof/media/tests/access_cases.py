from kitproof.media.tests.factories import build_image_file, create_media
from tests.access import AccessCase, Call


def build_upload_call(tenant, actor):
    return Call(body={"file": build_image_file(), "kind": "evidence"}, body_format="multipart")


ACCESS_CASES = [
    AccessCase("POST /media", "staff", build_upload_call),
    AccessCase(
        "GET /media/{key}", "staff", lambda tenant, actor: Call({"key": create_media(tenant.admin).id})
    ),
]
