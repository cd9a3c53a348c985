from kitproof.assets.tests.factories import create_asset
from kitproof.recognition.tasks import embed_asset
from kitproof.recognition.tests.photos import build_upload, render_reference_view
from kitproof.workflows.uploads import receive_upload


def upload_reference(tenant, item_number, key=None):
    file = build_upload(render_reference_view(item_number))
    media, _ = receive_upload(actor=tenant.supervisor, file=file, kind="reference", client_id=key)
    return media


def create_embedded_asset(tenant, item_number):
    asset = create_asset(tenant, photo_keys=[upload_reference(tenant, item_number).id])
    embed_asset(asset.id)
    return asset


def post_photo(tenant, photo):
    return tenant.staff_client.post("/recognise", {"photo": build_upload(photo)}, format="multipart")


def get_listed_ids(tenant, photo):
    """Return the asset ids that the app would list for `photo`."""
    return [item["assetId"] for item in post_photo(tenant, photo).json() if item["confidence"] >= 0.6]
