import logging

from django.core.files.uploadedfile import UploadedFile

from kitproof.assessment.analysis import Reference, UnusablePhotoError, assess_images, describe_reference
from kitproof.assessment.notes import build_notes
from kitproof.assets.models import Asset
from kitproof.core.errors import UnprocessableError
from kitproof.media.images import THUMBNAIL_MAX_EDGE_PX, decode_image, decode_upload
from kitproof.media.models import Media
from kitproof.media.storage import STORAGE_ERRORS, get_media_storage

logger = logging.getLogger(__name__)


def suggest_condition(*, photos: list[UploadedFile], asset: Asset | None = None) -> dict[str, int | str]:
    """Return `score` and `notes`. Nothing is stored until the user confirms a score in a record."""
    images = [
        decode_upload(photo, max_edge_px=THUMBNAIL_MAX_EDGE_PX, field_name=f"photos.{index}")
        for index, photo in enumerate(photos)
    ]
    references = load_references(asset) if asset else []
    try:
        assessment = assess_images(images, references, asset.condition_score if asset else None)
    except UnusablePhotoError as error:
        field_name = f"photos.{error.photo_index}"
        raise UnprocessableError(f"photo_{error.reason}", str(error), field_name=field_name) from error
    return {"score": assessment.score, "notes": build_notes(assessment)}


def load_references(asset: Asset) -> list[Reference]:
    uploaded_media = Media.get_organisation_rows(asset.organisation_id).exclude(uploaded_at=None)
    references = []
    for media in uploaded_media.filter(pk__in=asset.photo_keys):
        try:
            references.append(load_reference(media))
        except STORAGE_ERRORS:
            logger.exception("The file of reference photo %s is missing or unreadable.", media.id)
    return references


def load_reference(media: Media) -> Reference:
    with get_media_storage().open(media.thumbnail_storage_name) as image_file:
        image = decode_image(image_file, max_edge_px=THUMBNAIL_MAX_EDGE_PX, field_name="assetId")
    return describe_reference(image)
