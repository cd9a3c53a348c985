import logging
from collections.abc import Sequence
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from kitproof.accounts.models import User
from kitproof.assessment.analysis import Analysis, UnusablePhotoError, analyse_photos
from kitproof.assessment.photos import Photo
from kitproof.assessment.suggestions import Suggestion
from kitproof.assets.models import Asset
from kitproof.core.errors import UnprocessableError
from kitproof.loans.models import Loan
from kitproof.media.images import THUMBNAIL_MAX_EDGE_PX, decode_image, decode_upload
from kitproof.media.models import Media
from kitproof.media.storage import STORAGE_ERRORS, get_media_storage

logger = logging.getLogger(__name__)


def suggest_condition(
    *, actor: User, photos: list[UploadedFile], asset: Asset | None = None, loan_id: UUID | None = None
) -> Suggestion:
    """Nothing is stored until the user confirms a score in a record."""
    if asset is None:
        return Suggestion(analyse_uploads(photos, references=[]))
    handover_references = load_handover_references(actor, asset, loan_id) if loan_id else []
    return Suggestion(
        analysis=analyse_uploads(photos, [*handover_references, *load_references(asset, asset.photo_keys)]),
        confirmed_score=asset.condition_score,
        is_repaired=is_repaired_since_scored(asset),
        has_handover_references=bool(handover_references),
    )


def analyse_uploads(uploads: list[UploadedFile], references: list[Photo]) -> Analysis:
    photos = [
        Photo(decode_upload(upload, max_edge_px=THUMBNAIL_MAX_EDGE_PX, field_name=f"photos.{index}"))
        for index, upload in enumerate(uploads)
    ]
    try:
        return analyse_photos(photos, references)
    except UnusablePhotoError as error:
        field_name = f"photos.{error.photo_index}"
        raise UnprocessableError(f"photo_{error.reason}", str(error), field_name=field_name) from error


def is_repaired_since_scored(asset: Asset) -> bool:
    """A repair is a resolved issue. It is complete once no blocking issue remains."""
    return (
        asset.condition_assessed_at is not None
        and asset.issues.filter(resolved_at__gte=asset.condition_assessed_at).exists()
        and not asset.issues.filter(is_blocking=True, resolved_at=None).exists()
    )


def load_handover_references(actor: User, asset: Asset, loan_id: UUID) -> list[Photo]:
    """An unknown `loan_id` is not an error, because the handover may still be in the device's outbox."""
    loan = Loan.get_visible_rows(actor).filter(pk=loan_id, asset=asset).first()
    if loan is None or "refusalReason" in loan.out_condition:
        return []
    return load_references(asset, loan.out_condition["photoKeys"])


def load_references(asset: Asset, media_keys: Sequence[UUID | str]) -> list[Photo]:
    uploaded_media = Media.get_organisation_rows(asset.organisation_id).exclude(uploaded_at=None)
    references = []
    for media in uploaded_media.filter(pk__in=media_keys):
        try:
            references.append(load_reference(media))
        except STORAGE_ERRORS:
            logger.exception("The file of reference photo %s is missing or unreadable.", media.id)
    return references


def load_reference(media: Media) -> Photo:
    with get_media_storage().open(media.thumbnail_storage_name) as image_file:
        return Photo(decode_image(image_file, max_edge_px=THUMBNAIL_MAX_EDGE_PX, field_name="assetId"))
