import pytest

from kitproof.assessment.tests.factories import build_upload, create_photographed_asset, draw_item


@pytest.fixture
def asset(tenant):
    return create_photographed_asset(tenant, draw_item())


@pytest.fixture
def post_photos(tenant):
    def send_request(*photos, asset=None, **fields):
        body = {"photos": [build_upload(photo) for photo in photos], **fields}
        if asset:
            body["assetId"] = str(asset.id)
        return tenant.staff_client.post("/assess", body, format="multipart")

    return send_request
