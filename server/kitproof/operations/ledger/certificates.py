"""These kinds only ever restrict an asset. A Supervisor enters a lost renewal again."""

from django.db.models import Exists, OuterRef, Q

from kitproof.assets.categories import CategoryLookup
from kitproof.assets.models import Asset, Category
from kitproof.assets.timed_blocks import merge_requirements
from kitproof.certificates.blocks import apply_block_effects
from kitproof.certificates.models import Certificate, CertificateType
from kitproof.certificates.requirements import store_requirements
from kitproof.certificates.services import mark_certificate_voided, store_certificates
from kitproof.issues.models import Issue
from kitproof.issues.summaries import refresh_issue_summaries
from kitproof.operations.ledger.base import LedgerKind
from kitproof.operations.ledger.qualifications import QUALIFICATION_REQUIREMENT
from kitproof.operations.ledger.record_types import build_record_type_kind, find_or_create_category
from kitproof.workflows.asset_categories import change_categories
from kitproof.writes.transaction import Write


def replay_requirements(write: Write, recorded: Category, restored: Category | None) -> None:
    category = restored or find_or_create_category(write, recorded)
    requirements = [*category.certificate_requirements, *recorded.certificate_requirements]
    store_requirements(write, category, merge_requirements(requirements))


def replay_asset_category(write: Write, recorded: Asset, restored: Asset | None) -> None:
    if restored and restored.category_id != recorded.category_id:
        categories = Category.get_organisation_rows(write.organisation_id).filter(Q(pk=recorded.category_id))
        lookup = CategoryLookup(write.organisation_id)
        if category := categories.first() or lookup.find_category(recorded.category_name):
            change_categories(write, {restored: category})


def replay_void(write: Write, recorded: Certificate, restored: Certificate | None) -> None:
    if restored and restored.voided_at is None:
        mark_certificate_voided(write, restored, reason=recorded.void_reason)


def replay_shorter_certificate(write: Write, recorded: Certificate, restored: Certificate | None) -> None:
    """Without it, an earlier certificate that expires later would count again. Its documents are lost."""
    if restored is None and (asset := Asset.unscoped.filter(pk=recorded.asset_id).first()):
        recorded.asset, recorded.site_id = asset, asset.site_id
        store_certificates(write, [recorded])


def replay_timed_defect(write: Write, recorded: Issue, restored: Issue | None) -> None:
    if restored is None and (asset := Asset.unscoped.filter(pk=recorded.asset_id).first()):
        recorded.asset, recorded.site_id = asset, asset.site_id
        with apply_block_effects(write, [asset]):
            write.create_row(recorded)
            write.update_row(asset, has_history=True)
            refresh_issue_summaries(write, [asset])


CERTIFICATE_TYPE = build_record_type_kind("certificate_type", CertificateType)

CERTIFICATE_REQUIREMENTS = LedgerKind(
    name="certificate_requirements",
    model=Category,
    condition=~Q(certificate_requirements=[]),
    field_names=["name", "icon", "certificate_requirements"],
    replay_row=replay_requirements,
)

ASSET_CATEGORY = LedgerKind(
    name="asset_category",
    model=Asset,
    condition=Q(
        category__in=Category.unscoped.filter(
            CERTIFICATE_REQUIREMENTS.condition | QUALIFICATION_REQUIREMENT.condition
        )
    ),
    field_names=["category_id", "category_name"],
    replay_row=replay_asset_category,
)

VOIDED_CERTIFICATE = LedgerKind(
    name="voided_certificate",
    model=Certificate,
    condition=Q(voided_at__isnull=False),
    field_names=["void_reason"],
    replay_row=replay_void,
)

LONGER_CERTIFICATES = Certificate.unscoped.filter(
    asset=OuterRef("asset"),
    certificate_type=OuterRef("certificate_type"),
    expires_on__gt=OuterRef("expires_on"),
    voided_at=None,
)

SHORTER_CERTIFICATE = LedgerKind(
    name="shorter_certificate",
    model=Certificate,
    condition=Q(Exists(LONGER_CERTIFICATES), is_current=True),
    field_names=[
        "asset_id",
        "author_id",
        "certificate_type_id",
        "examined_on",
        "expires_on",
        "examiner_name",
        "examiner_company",
        "reference",
        "received_at",
    ],
    replay_row=replay_shorter_certificate,
)

TIMED_DEFECT = LedgerKind(
    name="timed_defect",
    model=Issue,
    condition=Q(fix_by__isnull=False, resolved_at=None),
    field_names=["asset_id", "author_id", "severity", "is_blocking", "fix_by", "description", "reported_at"],
    replay_row=replay_timed_defect,
)
