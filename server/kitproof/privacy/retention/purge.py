"""Deletes expired rows in short transactions. Its audit entries hold counts, never the deleted content."""

import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from kitproof.accounts.models import Organisation, User
from kitproof.audit_chain.models import AuditCheckpoint
from kitproof.audit_chain.selectors import ChainLink, get_chain_checkpoint, get_entries_in_range
from kitproof.entities.declarations import get_retention_rules
from kitproof.entities.retention import RetentionPolicy
from kitproof.media.models import MediaLink
from kitproof.privacy.erasure import erase_user
from kitproof.privacy.media_deletion import delete_media, delete_pending_files
from kitproof.privacy.retention import expiry
from kitproof.sync.services import prune_changes
from kitproof.verification.attestations import store_attestation_digests
from kitproof.verification.baselines import declare_purged_records, delete_obsolete_baselines, store_baselines
from kitproof.verification.checkpoints import attest_checkpoint
from kitproof.verification.services import is_chain_prefix_valid
from kitproof.writes.transaction import Write, begin_system_write

ROWS_PER_BATCH = 500

logger = logging.getLogger(__name__)


def purge_organisation(organisation_id: UUID) -> None:
    organisation = Organisation.unscoped.get(pk=organisation_id)
    policy = RetentionPolicy(organisation_id, organisation.retention_years, timezone.now())
    for model in expiry.list_purged_models():
        purge_rows(policy, expiry.get_expired_records(model, policy), delete_records)
    purge_rows(policy, expiry.get_expired_borrowers(policy), erase_borrowers)
    purge_rows(policy, expiry.get_replaced_reference_photos(policy), delete_media)
    purge_rows(policy, expiry.get_unlinked_media(policy), delete_media)
    purge_audit_entries(policy)
    delete_obsolete_baselines(organisation_id)
    delete_pending_files()
    store_attestation_digests(organisation_id)


def purge_audit_entries(policy: RetentionPolicy) -> None:
    entries = expiry.get_expired_audit_entries(policy).order_by("sequence")
    if not entries.exists():
        return
    if is_chain_prefix_valid(policy.organisation_id, entry_count=entries.count()):
        purge_rows(policy, entries, delete_audit_prefix)
    else:
        logger.error(
            "Organisation %s keeps its expired audit entries, which did not verify.", policy.organisation_id
        )


def purge_rows(
    policy: RetentionPolicy, expired_rows: QuerySet[Any], delete_batch: Callable[[Write, list[Any]], None]
) -> None:
    """Search for each batch outside the write lock, then check by id under it that it is still expired."""
    while row_ids := list(expired_rows.values_list("pk", flat=True)[:ROWS_PER_BATCH]):
        with begin_system_write(policy.organisation_id) as write:
            organisation = Organisation.unscoped.get(pk=policy.organisation_id)
            if organisation.retention_years > policy.years:
                return  # An Admin has lengthened the period since the purge started.
            if batch := list(expired_rows.filter(pk__in=row_ids)):
                delete_batch(write, batch)
                summary = {"recordType": expired_rows.model._meta.verbose_name, "recordCount": len(batch)}
                write.audit_action(organisation, "records_purged", after=summary)


def delete_records(write: Write, records: list[Any]) -> None:
    model = type(records[0])
    record_ids = [record.id for record in records]
    declare_purged_records(write, model, record_ids)
    if prepare_deletion := get_retention_rules()[model].prepare_deletion:
        prepare_deletion(write, records)
    MediaLink.objects.filter(model_label=model._meta.label_lower, row_id__in=record_ids).delete()
    prune_changes(write.organisation_id, model.entity_name, record_ids)
    model.unscoped.filter(pk__in=record_ids).delete()


def erase_borrowers(write: Write, borrowers: list[User]) -> None:
    for borrower in borrowers:
        erase_user(write, borrower)


def delete_audit_prefix(write: Write, entries: list[Any]) -> None:
    """`entries` directly follow the checkpoint, in order. A trigger refuses deletion above it."""
    previous_checkpoint = get_chain_checkpoint(write.organisation_id)
    checkpoint = ChainLink(entries[-1].sequence, entries[-1].hash)
    store_baselines(write, [(entry.entity, entry.entity_id) for entry in entries])
    AuditCheckpoint.unscoped.update_or_create(
        organisation_id=write.organisation_id, defaults=checkpoint._asdict()
    )
    attest_checkpoint(write.organisation_id, checkpoint)
    get_entries_in_range(write.organisation_id, previous_checkpoint.sequence, checkpoint.sequence).delete()
