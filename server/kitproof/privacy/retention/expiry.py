"""Defines which rows have expired. The preview counts these querysets and the purge deletes them."""

from datetime import timedelta
from graphlib import TopologicalSorter
from typing import Any

from django.db.models import Exists, Func, OuterRef, Q, QuerySet, UUIDField

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import get_chain_checkpoint, get_chain_head, get_entries_in_range
from kitproof.core.models import TenantEntity
from kitproof.entities.declarations import get_retention_rules
from kitproof.entities.retention import RetentionPolicy
from kitproof.media.models import Media, MediaKind, MediaLink

UNLINKED_MEDIA_LIFETIME = timedelta(days=30)


def list_referrers(model: type[TenantEntity]) -> list[tuple[type[TenantEntity], str]]:
    """Return each model with retention rules that has a foreign key to `model`, and the key's name."""
    return [
        (referrer, field.name)
        for referrer in get_retention_rules()
        for field in referrer._meta.concrete_fields
        if field.related_model is model
    ]


def list_purged_models() -> list[type[TenantEntity]]:
    """Return the models in deletion order: each comes before the models that it refers to."""
    rules_by_model = get_retention_rules()
    referrers_by_model = {
        model: [referrer for referrer, _ in list_referrers(model)] for model in rules_by_model
    }
    ordered_models = TopologicalSorter(referrers_by_model).static_order()
    return [model for model in ordered_models if not rules_by_model[model].is_deleted_by_cascade]


def has_retained_referrer(expired_referrers: QuerySet[Any], foreign_key: str) -> Exists:
    """Match a row that a row outside `expired_referrers`, of the same model, refers to by `foreign_key`."""
    referrers = expired_referrers.model.unscoped.filter(**{foreign_key: OuterRef("pk")})
    return Exists(referrers.filter(~Exists(expired_referrers.filter(pk=OuterRef("pk")))))


def get_unreferenced_rows(model: Any, policy: RetentionPolicy) -> QuerySet[Any]:
    """Return the rows that no retained row refers to."""
    rows: QuerySet[Any] = model.get_organisation_rows(policy.organisation_id)
    for referrer, foreign_key in list_referrers(model):
        rows = rows.filter(~has_retained_referrer(get_unreferenced_old_rows(referrer, policy), foreign_key))
    return rows


def get_unreferenced_old_rows(model: Any, policy: RetentionPolicy) -> QuerySet[Any]:
    expiry_filter = get_retention_rules()[model].build_expiry_filter(policy)
    return get_unreferenced_rows(model, policy).filter(expiry_filter)


def get_expired_borrowers(policy: RetentionPolicy) -> QuerySet[User]:
    """Return the users without a sign-in who have no retained record. The purge erases their details."""
    users = get_unreferenced_rows(User, policy)
    return users.filter(can_sign_in=False, erased_at=None, created_at__lt=policy.cutoff)


def get_expired_records(model: type[TenantEntity], policy: RetentionPolicy) -> QuerySet[Any]:
    rows = get_unreferenced_old_rows(model, policy)
    for field_name in get_retention_rules()[model].retaining_field_names:
        old_targets = get_unreferenced_old_rows(model._meta.get_field(field_name).related_model, policy)
        rows = rows.filter(Q(**{field_name: None}) | Exists(old_targets.filter(pk=OuterRef(field_name))))
    return rows


def get_replaced_reference_photos(policy: RetentionPolicy) -> QuerySet[Media]:
    assets = Asset.get_organisation_rows(policy.organisation_id)
    current_keys = assets.values(key=Func("photo_keys", function="unnest", output_field=UUIDField()))
    photos = Media.get_organisation_rows(policy.organisation_id).filter(kind=MediaKind.REFERENCE)
    return photos.filter(created_at__lt=policy.cutoff).exclude(pk__in=current_keys)


def get_unlinked_media(policy: RetentionPolicy) -> QuerySet[Media]:
    """Return abandoned uploads, and media whose records are all purged."""
    return Media.get_organisation_rows(policy.organisation_id).filter(
        ~Exists(MediaLink.objects.filter(media=OuterRef("pk"))),
        created_at__lt=policy.now - UNLINKED_MEDIA_LIFETIME,
    )


def get_expired_audit_entries(policy: RetentionPolicy) -> QuerySet[AuditEntry]:
    """Return the longest prefix of the chain in which every entry is older than the cutoff."""
    checkpoint, head = get_chain_checkpoint(policy.organisation_id), get_chain_head(policy.organisation_id)
    chain = get_entries_in_range(policy.organisation_id, checkpoint.sequence, head.sequence)
    first_retained_entry = chain.filter(at__gte=policy.cutoff).order_by("sequence").first()
    return chain.filter(sequence__lt=first_retained_entry.sequence) if first_retained_entry else chain


def count_expired_rows(policy: RetentionPolicy) -> dict[str, int]:
    """Return the counts by entity name."""
    counts = {model.entity_name: get_expired_records(model, policy).count() for model in list_purged_models()}
    return counts | {
        "borrower": get_expired_borrowers(policy).count(),
        "auditEntry": get_expired_audit_entries(policy).count(),
    }
