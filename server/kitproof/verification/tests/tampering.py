"""What someone with access to the database or the media storage can do."""

from uuid import uuid4

from django.core.files.base import ContentFile
from django.db import connection

from kitproof.audit_chain.models import AuditCheckpoint, AuditEntry
from kitproof.core.models import WriteCounter
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import build_image_file


def execute_without_triggers(statement):
    with connection.cursor() as cursor:
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
        cursor.execute("DROP FUNCTION IF EXISTS reject_audit_update, reject_audit_delete CASCADE")
        cursor.execute("SET CONSTRAINTS ALL DEFERRED")
        cursor.execute(statement)
        cursor.execute(
            "DELETE FROM audit_auditpayload WHERE entry_id NOT IN (SELECT id FROM audit_auditentry)"
        )


def overwrite_row(row, **values):
    type(row).unscoped.filter(pk=row.pk).update(**values)


def delete_row(row):
    type(row).unscoped.filter(pk=row.pk).delete()


def insert_copy(row):
    copy = type(row).unscoped.get(pk=row.pk)
    copy.id = uuid4()
    copy.save()
    return copy


def overwrite_file(storage_name, content=None):
    """By default, the file becomes another photo of the same size."""
    get_media_storage().delete(storage_name)
    get_media_storage().save(storage_name, ContentFile(content or build_image_file(colour="navy").read()))


def shorten_chain(last_sequence):
    last_hash = AuditEntry.unscoped.get(sequence=last_sequence).hash
    execute_without_triggers(f"DELETE FROM audit_auditentry WHERE sequence > {last_sequence}")
    WriteCounter.objects.update(audit_sequence=last_sequence, audit_head_hash=last_hash)


def remove_entries_up_to(tenant, sequence):
    link = {"sequence": sequence, "hash": AuditEntry.unscoped.get(sequence=sequence).hash}
    AuditCheckpoint.unscoped.update_or_create(organisation=tenant.organisation, defaults=link)
    AuditEntry.unscoped.filter(sequence__lte=sequence).delete()
