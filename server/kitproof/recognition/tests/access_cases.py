from kitproof.assets.tests.factories import create_asset
from kitproof.media.tests.factories import create_media
from kitproof.recognition.tests.factories import create_embedded_asset
from kitproof.recognition.tests.photos import build_upload, render_other_view
from tests.access import AccessCase, Call


def build_recognition_call(tenant, actor):
    create_embedded_asset(tenant, 1)
    return Call(body={"photo": build_upload(render_other_view(1))}, body_format="multipart")


def build_reference_photo_call(tenant, actor):
    photo_key = str(create_media(tenant.supervisor, "reference").id)
    return Call({"id": create_asset(tenant).id}, {"photoKey": photo_key})


def build_barcode_call(tenant, actor):
    return Call({"id": create_asset(tenant).id}, {"barcode": "HIRE-77"})


ACCESS_CASES = [
    AccessCase("POST /recognise", "staff", build_recognition_call, unaudited_reason="It stores nothing."),
    AccessCase("POST /assets/{id}/reference-photos", "supervisor", build_reference_photo_call),
    AccessCase("POST /assets/{id}/barcodes", "supervisor", build_barcode_call),
]
