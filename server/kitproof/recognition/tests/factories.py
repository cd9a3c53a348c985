from kitproof.assets.tests.factories import create_asset
from kitproof.recognition.tasks import embed_asset
from kitproof.recognition.tests.photos import build_upload, render_reference_view
from kitproof.workflows.uploads import receive_upload


def upload_reference(tenant, item_number, key=None):
    file = build_upload(render_reference_view(item_number))
    media, _ = receive_upload(actor=tenant.supervisor, file=file, kind="reference", client_id=key)
    return media


def create_embedded_asset(tenant, item_number, **overrides):
    asset = create_asset(tenant, photo_keys=[upload_reference(tenant, item_number).id], **overrides)
    embed_asset(asset.id)
    return asset


def post_photo(tenant, photo, **fields):
    body = {"photo": build_upload(photo), **fields}
    return tenant.staff_client.post("/recognise", body, format="multipart")


def get_confidences(tenant, photo, **fields):
    """Return the confidences by asset id, best first."""
    candidates = post_photo(tenant, photo, **fields).json()
    return {candidate["assetId"]: candidate["confidence"] for candidate in candidates}


def get_listed_ids(tenant, photo, **fields):
    """Return the asset ids that the app would list for `photo`."""
    confidences = get_confidences(tenant, photo, **fields)
    return [asset_id for asset_id, confidence in confidences.items() if confidence >= 0.6]
