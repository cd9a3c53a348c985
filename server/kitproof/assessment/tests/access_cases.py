from kitproof.assessment.tests.factories import build_upload, create_photographed_asset, draw_item
from tests.access import AccessCase, Call


def build_assessment_call(tenant, actor):
    photo = draw_item()
    body = {"photos": [build_upload(photo)], "assetId": str(create_photographed_asset(tenant, photo).id)}
    return Call(body=body, body_format="multipart")


ACCESS_CASES = [
    AccessCase("POST /assess", "staff", build_assessment_call, unaudited_reason="It stores nothing."),
]
