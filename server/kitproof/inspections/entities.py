from django.db.models import Exists, OuterRef, Q

from kitproof.assets.models import Asset, Schedule
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import (
    AuditValue,
    ChoiceValue,
    ConditionValue,
    LengthValue,
    MetresValue,
    ReferenceValue,
)
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ASSET_COLUMNS, SITE_COLUMNS, ExportSection, match_any_column
from kitproof.entities.retention import RetentionPolicy, RetentionRules
from kitproof.inspections.models import Inspection
from kitproof.inspections.serializers import POSITION_KEYS
from kitproof.writes.transaction import Write


def build_expiry_filter(policy: RetentionPolicy) -> Q:
    """`received_at` is server time, so a device with a wrong clock cannot make a record expire early."""
    later_inspections = Inspection.unscoped.filter(
        asset=OuterRef("asset"), checked_at__gt=OuterRef("checked_at")
    )
    # An interval can be longer than the retention period, and its pass is the evidence that it is in date.
    schedules_in_date = Schedule.unscoped.filter(
        asset=OuterRef("asset"),
        template=OuterRef("template"),
        last_passed_at__lte=OuterRef("checked_at"),
    ).exclude(next_due_at__lt=policy.now)
    is_superseded = Q(Exists(later_inspections), ~Exists(schedules_in_date))
    is_obsolete = is_superseded | Q(asset__archived_at__isnull=False)
    return is_obsolete & Q(checked_at__lt=policy.cutoff, received_at__lt=policy.cutoff)


def clear_inspection_summaries(write: Write, inspections: list[Inspection]) -> None:
    """An archived asset loses its latest inspection too, and must not keep the summary of it."""
    assets = Asset.get_organisation_rows(write.organisation_id).filter(
        pk__in={inspection.asset_id for inspection in inspections},
        last_check__inspectionId__in=[str(inspection.id) for inspection in inspections],
    )
    write.update_rows((asset, {"last_check": None, "last_check_at": None}) for asset in assets)


INSPECTION = EntityDeclaration(
    model=Inspection,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        supervisor_only_keys=POSITION_KEYS,
        record_phrase="a check of {asset}",
        cause_phrases={
            "reading_accepted": "accepted a meter reading",
            "reviewed": "reviewed a check",
            "submitted": "submitted a check",
        },
        action_phrases={"reading_accepted": "accepted a meter reading of {asset}"},
        values={
            "accuracyM": MetresValue("Accuracy"),
            "aiCondition": ConditionValue("Condition"),
            "answers": LengthValue("Items answered"),
            "assessedItemCount": None,
            "checkedAt": None,
            "distanceM": MetresValue("Distance from site"),
            "failedItemLabels": AuditValue("Failed items"),
            "isRejected": AuditValue("Rejected"),
            "itemIssues": None,
            "lat": AuditValue("Latitude"),
            "lng": AuditValue("Longitude"),
            "locationReason": AuditValue("Why the location was not verified"),
            "meterReading": AuditValue("Meter reading"),
            "meterUnit": None,
            "meterUsage": None,
            "previousMeterReading": None,
            "readingAcceptance": ChoiceValue("Meter reading accepted as"),
            "result": ChoiceValue("Result"),
            "reviewedById": ReferenceValue("Reviewed by", "user"),
            "reviewedFlags": ChoiceValue("Flags reviewed"),
        },
    ),
    export_sections={
        "inspections": ExportSection(
            model=Inspection,
            build_filter=match_any_column("author"),
            ordering="checked_at",
            extra_columns=ASSET_COLUMNS | SITE_COLUMNS,
        ),
        # The other columns hold the author's coordinates.
        "inspectionReviews": ExportSection(
            model=Inspection,
            build_filter=match_any_column("reviewed_by"),
            ordering="reviewed_at",
            columns=["id", "reviewed_at", "reviewed_flags"],
            extra_columns=ASSET_COLUMNS,
        ),
    },
    erasure=None,
    retention=RetentionRules(
        build_expiry_filter=build_expiry_filter, prepare_deletion=clear_inspection_summaries
    ),
)

ENTITIES = [INSPECTION]
