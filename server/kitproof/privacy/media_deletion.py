"""Deletes media: first the rows, and after their transaction has committed the files."""

from kitproof.core.models import BULK_BATCH_SIZE
from kitproof.media.models import Media
from kitproof.media.services import delete_stored_files
from kitproof.privacy.models import PendingFileDeletion
from kitproof.verification.baselines import declare_purged_records
from kitproof.writes.transaction import Write


def delete_media(write: Write, media_rows: list[Media]) -> None:
    media_ids = [media.id for media in media_rows]
    declare_purged_records(write, Media, media_ids)
    PendingFileDeletion.objects.bulk_create(
        PendingFileDeletion(storage_name=media.storage_name) for media in media_rows if media.storage_name
    )
    Media.unscoped.filter(pk__in=media_ids).delete()


def delete_pending_files() -> None:
    """After a crash or a storage error the remaining rows stay, and the next purge deletes their files."""
    while deletions := list(PendingFileDeletion.objects.all()[:BULK_BATCH_SIZE]):
        for deletion in deletions:
            delete_stored_files(deletion.storage_name)
        PendingFileDeletion.objects.filter(pk__in=[deletion.pk for deletion in deletions]).delete()
