"""Flags the records whose photos or signatures have not arrived, or whose signature is blank."""

from datetime import timedelta

from django.apps import apps
from django.db.models import Q
from django.utils import timezone

from kitproof.core.models import FieldRecord, RecordFlag
from kitproof.media.models import Media
from kitproof.writes.transaction import Write, begin_system_write

UPLOAD_TIMEOUT = timedelta(hours=24)
# A record has a flag while any of its media matches the flag's filter.
MEDIA_FILTERS_BY_FLAG = {
    RecordFlag.MEDIA_MISSING: Q(is_missing=True),
    RecordFlag.SIGNATURE_BLANK: Q(is_blank_signature=True),
}


def mark_missing_media() -> None:
    overdue_media = Media.unscoped.filter(
        uploaded_at=None, is_missing=False, created_at__lt=timezone.now() - UPLOAD_TIMEOUT
    )
    for key, organisation_id in overdue_media.values_list("id", "organisation_id"):
        with begin_system_write(organisation_id) as write:
            if media := overdue_media.filter(pk=key).first():
                write.update_row(media, action="marked_missing", is_missing=True)
                update_flags_of_linked_records(write, media)


def update_flags_of_linked_records(write: Write, media: Media) -> None:
    for link in media.links.all():
        model = apps.get_model(link.model_label)
        if issubclass(model, FieldRecord):
            update_media_flags(write, model.unscoped.get(pk=link.row_id))


def update_media_flags(write: Write, record: FieldRecord) -> None:
    linked_media = Media.unscoped.filter(links__row_id=record.id)
    flags = [flag for flag in record.flags if flag not in MEDIA_FILTERS_BY_FLAG]
    flags += [
        flag for flag, condition in MEDIA_FILTERS_BY_FLAG.items() if linked_media.filter(condition).exists()
    ]
    write.update_row(record, action="flags_changed", flags=flags)
