"""Flags the records whose photos or signatures have not arrived."""

from datetime import timedelta

from django.apps import apps
from django.utils import timezone

from kitproof.core.models import FieldRecord, RecordFlag
from kitproof.media.models import Media, MediaLink
from kitproof.writes.transaction import Write, begin_system_write

UPLOAD_TIMEOUT = timedelta(hours=24)


def mark_missing_media() -> None:
    overdue_media = Media.unscoped.filter(
        uploaded_at=None, is_missing=False, created_at__lt=timezone.now() - UPLOAD_TIMEOUT
    )
    for key, organisation_id in overdue_media.values_list("id", "organisation_id"):
        with begin_system_write(organisation_id) as write:
            if media := overdue_media.filter(pk=key).first():
                write.update_row(media, action="marked_missing", is_missing=True)
                update_missing_flags(write, media)


def update_missing_flags(write: Write, media: Media) -> None:
    """Set or clear MEDIA_MISSING on each field record that names `media`."""
    for link in media.links.all():
        model = apps.get_model(link.model_label)
        if not issubclass(model, FieldRecord):
            continue
        record = model.unscoped.get(pk=link.row_id)
        flags = [flag for flag in record.flags if flag != RecordFlag.MEDIA_MISSING]
        if MediaLink.objects.filter(row_id=link.row_id, media__is_missing=True).exists():
            flags.append(RecordFlag.MEDIA_MISSING)
        write.update_row(record, action="flags_changed", flags=flags)
