from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from kitproof.accounts.models import User
from kitproof.media.models import Media, MediaKind
from kitproof.media.services import upload_media
from kitproof.recognition.tasks import enqueue_photo_embeddings


def receive_upload(
    *, actor: User, file: UploadedFile, kind: str, client_id: UUID | None = None
) -> tuple[Media, bool]:
    """Return the media and whether this call stored it. An asset can name a photo before its upload."""
    media, is_created = upload_media(actor=actor, file=file, kind=kind, client_id=client_id)
    if is_created and kind == MediaKind.REFERENCE:
        enqueue_photo_embeddings(media)
    return media, is_created
