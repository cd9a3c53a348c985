"""Media of the kind `document`: a PDF, or a photo of one page."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from kitproof.core.errors import NotFoundError, RequestError
from kitproof.core.models import BULK_BATCH_SIZE, Entity
from kitproof.media.models import Media, MediaKind, MediaLink
from kitproof.media.pdfs import render_pdf
from kitproof.media.verified_files import read_verified_file
from kitproof.writes.transaction import Write

# An A4 page at about 140 dpi.
PAGE_MAX_EDGE_PX = 1600
PAGE_RENDERING_TIMEOUT_SECONDS = 60


def link_documents(
    write: Write, keys_by_row: Mapping[Entity, Sequence[UUID]], *, field_name: str, is_shared: bool
) -> None:
    """Record that each row names its keys. Unlike a photo, a document must be uploaded first."""
    keys = {key for row_keys in keys_by_row.values() for key in row_keys}
    if not keys:
        return
    media_by_key = Media.get_organisation_rows(write.organisation_id).in_bulk(keys)
    for key in keys:
        if key not in media_by_key:
            raise NotFoundError("not_found", f"No media has the key {key}.", field_name=field_name)
        if media_by_key[key].kind != MediaKind.DOCUMENT:
            message = f"Media {key} has the kind {media_by_key[key].kind}; expected document."
            raise RequestError("media_key_invalid", message, field_name=field_name)
        if is_shared and media_by_key[key].signer_id:
            message = f"Media {key} is private to the holder of a qualification."
            raise RequestError("media_key_invalid", message, field_name=field_name)
    links = [
        MediaLink(media_id=key, model_label=row._meta.label_lower, row_id=row.pk, is_shared=is_shared)
        for row, row_keys in keys_by_row.items()
        for key in row_keys
    ]
    MediaLink.objects.bulk_create(links, batch_size=BULK_BATCH_SIZE, ignore_conflicts=True)


def render_document_pages(
    media: Media, *, timeout_seconds: float = PAGE_RENDERING_TIMEOUT_SECONDS
) -> list[bytes]:
    """Return a JPEG of each page. Raises the errors of `read_verified_file` and of `render_pdf`."""
    content = read_verified_file(media.storage_name, media.sha256)
    if media.content_type == "image/jpeg":
        return [content]
    return render_pdf(content, max_edge_px=PAGE_MAX_EDGE_PX, timeout_seconds=timeout_seconds).page_jpegs
