from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import MAX_BARCODE_COUNT, MAX_REFERENCE_PHOTO_COUNT, Asset
from kitproof.assets.photos import link_reference_photos
from kitproof.core.errors import ConflictError
from kitproof.recognition.tasks import enqueue_missing_embeddings
from kitproof.writes.transaction import begin_write


def add_reference_photo(*, actor: User, asset: Asset, photo_key: UUID) -> Asset:
    """Append `photo_key` under the lock, so that a photo added by another user at the same time is kept."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if photo_key in asset.photo_keys:
            return asset
        if len(asset.photo_keys) >= MAX_REFERENCE_PHOTO_COUNT:
            message = f"Asset {asset.id} already has {MAX_REFERENCE_PHOTO_COUNT} reference photos."
            raise ConflictError("reference_photos_full", message)
        write.update_row(asset, photo_keys=[*asset.photo_keys, photo_key])
        link_reference_photos(write, asset, actor)
        enqueue_missing_embeddings(asset)
    return asset


def link_barcode(*, actor: User, asset: Asset, barcode: str) -> Asset:
    """Append `barcode` under the lock, so that one linked by another user at the same time is kept."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if barcode in asset.barcodes:
            return asset
        if len(asset.barcodes) >= MAX_BARCODE_COUNT:
            raise ConflictError(
                "barcodes_full", f"Asset {asset.id} already has {MAX_BARCODE_COUNT} barcodes."
            )
        write.update_row(asset, barcodes=[*asset.barcodes, barcode])
    return asset
