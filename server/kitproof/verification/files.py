"""Compares stored files with the hashes in their rows."""

from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from kitproof.media.models import Media
from kitproof.media.verified_files import READER_THREAD_COUNT, FileChangedError, verify_stored_files
from kitproof.verification.records import Mismatch, MismatchReason


def verify_files(organisation_id: UUID, media_ids: Collection[UUID]) -> list[Mismatch]:
    uploaded_media = Media.get_organisation_rows(organisation_id).exclude(uploaded_at=None).order_by("id")
    media_rows = list(uploaded_media.filter(pk__in=media_ids))
    with ThreadPoolExecutor(READER_THREAD_COUNT) as executor:
        mismatches = {row.entity_id: row for row in executor.map(find_file_mismatch, media_rows) if row}
    # Retention may have deleted a row and its files meanwhile.
    return [mismatches[media.id] for media in uploaded_media.filter(pk__in=mismatches)]


def find_file_mismatch(media: Media) -> Mismatch | None:
    try:
        verify_stored_files(media)
    except (FileChangedError, FileNotFoundError) as error:
        return build_file_mismatch(media, error)
    return None


def build_file_mismatch(media: Media, error: FileChangedError | FileNotFoundError) -> Mismatch:
    reason = (
        MismatchReason.FILE_CHANGED if isinstance(error, FileChangedError) else MismatchReason.FILE_MISSING
    )
    return Mismatch(media.entity_name, media.id, reason)
