"""These kinds only ever restrict a user. A Supervisor enters a lost qualification again."""

from django.db.models import Q

from kitproof.assets.models import Category
from kitproof.operations.ledger.base import LedgerKind
from kitproof.operations.ledger.record_types import build_record_type_kind, find_or_create_category
from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.writes.transaction import Write

VOID_FIELD_NAMES = ["voided_at", "voided_by_id", "void_reason"]


def replay_requirement(write: Write, recorded: Category, restored: Category | None) -> None:
    category = restored or find_or_create_category(write, recorded)
    write.update_row(category, qualification_type_ids=recorded.qualification_type_ids)


def replay_void(write: Write, recorded: Qualification, restored: Qualification | None) -> None:
    if restored and restored.voided_at is None:
        write.update_row(
            restored, action="voided", **{name: getattr(recorded, name) for name in VOID_FIELD_NAMES}
        )


QUALIFICATION_TYPE = build_record_type_kind("qualification_type", QualificationType)

QUALIFICATION_REQUIREMENT = LedgerKind(
    name="qualification_requirement",
    model=Category,
    condition=~Q(qualification_type_ids=[]),
    field_names=["name", "icon", "qualification_type_ids"],
    replay_row=replay_requirement,
)

VOIDED_QUALIFICATION = LedgerKind(
    name="voided_qualification",
    model=Qualification,
    condition=Q(voided_at__isnull=False),
    field_names=VOID_FIELD_NAMES,
    replay_row=replay_void,
)
