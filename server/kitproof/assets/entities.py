from datetime import date
from typing import Any

from django.db.models import Q, Value
from django.db.models.functions import Concat

from kitproof.assets.formatting import format_interval
from kitproof.assets.models import (
    ArchiveReason,
    Asset,
    Category,
    DueReason,
    MissingReport,
    Schedule,
)
from kitproof.core.roles import Role
from kitproof.documents.formatting import describe_score, format_date
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import (
    AuditValue,
    FormattedValue,
    InstantValue,
    LengthValue,
    ReferenceValue,
    ValueContext,
)
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ExportSection, match_any_column
from kitproof.entities.retention import RetentionRules


class CustomFieldsValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return "; ".join(f"{field['label']}: {field['value']}" for field in value)


class DefaultSchedulesValue(ReferenceValue):
    def list_ids(self, value: Any) -> list[str]:
        return [row["templateId"] for row in value]

    def describe_value(self, value: Any, context: ValueContext) -> str:
        return "; ".join(describe_default_schedule(row, context) for row in value)


def describe_default_schedule(schedule: dict[str, Any], context: ValueContext) -> str:
    interval = format_interval(schedule["intervalCount"], schedule["intervalUnit"])
    suffix = " when in use" if schedule["isUseBased"] else ""
    return f"{context.get_name(schedule['templateId'])}, {interval}{suffix}"


class CertificateRequirementsValue(ReferenceValue):
    def list_ids(self, value: Any) -> list[str]:
        return [row["certificateTypeId"] for row in value]

    def describe_value(self, value: Any, context: ValueContext) -> str:
        return "; ".join(describe_certificate_requirement(row, context) for row in value)


def describe_certificate_requirement(requirement: dict[str, str], context: ValueContext) -> str:
    start_date = date.fromisoformat(requirement["requiredFrom"])
    return f"{context.get_name(requirement['certificateTypeId'])} from {format_date(start_date)}"


CATEGORY = EntityDeclaration(
    model=Category,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the category {name}",
        cause_phrases={
            "merged": "merged two categories",
            "requirements_changed": "changed the required certificates",
            "updated": "edited a category",
        },
        name_expression="name",
        action_phrases={
            "deleted": "deleted a category",
            "merged": "merged another category into {name}",
            "requirements_changed": "changed the certificates that {name} must have",
        },
        values={
            "qualificationTypeIds": ReferenceValue("Accepted qualifications", "qualificationType"),
            "certificateRequirements": CertificateRequirementsValue(
                "Required certificates", "certificateType"
            ),
            "isStarter": None,
            "schedules": DefaultSchedulesValue("Default checks", "template"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

ASSET = EntityDeclaration(
    model=Asset,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        # The actor of these entries would reveal another user's loan, or where they were.
        private_actor_actions=["condition_changed", "moved", "moved_out", "status_changed"],
        secondary_actions=["checked", "meter_read"],
        automatic_actions=[
            "checked",
            "condition_changed",
            "meter_read",
            "returned_to_service",
            "status_changed",
            "undeleted",
        ],
        cascading_actions=["archived", "marked_missing"],
        record_phrase="{asset}",
        cause_phrases={
            "archived": "archived the asset",
            "created": "added the asset",
            "deleted": "deleted the asset",
            "marked_found": "marked the asset as found",
            "restored": "restored the asset",
            "updated": "edited the asset",
        },
        name_expression=Concat("name", Value(" ("), "asset_tag", Value(")")),
        action_phrases={
            "checked": "updated the check dates of {asset}",
            "condition_changed": "recorded the condition of {asset}",
            "exported": "exported the evidence pack of {asset}",
            "meter_read": "updated the meter reading of {asset}",
            "marked_found": "marked {asset} as found",
            "marked_missing": "marked {asset} as missing",
            "moved_out": "sent {asset} to another site",
            "rescheduled": "moved the next check of {asset}",
            "returned_to_service": "returned {asset} to service",
            "state_exported": "exported {asset} as it stood at an earlier time",
            "status_changed": "changed the status of {asset}",
            "undeleted": "brought back the deleted asset {asset}",
        },
        values={
            "archiveReason": FormattedValue("Reason", lambda reason: ArchiveReason(reason).label),
            "asItStoodAt": InstantValue("As it stood at"),
            "assetTag": AuditValue("Tag"),
            "categoryId": ReferenceValue("Category", "category"),
            "customFields": CustomFieldsValue("Other details"),
            "conditionScore": FormattedValue("Condition", describe_score),
            "fromSiteId": ReferenceValue("From", "site"),
            "toSiteId": ReferenceValue("To", "site"),
            "intervalDays": AuditValue("Days between checks"),
            "meterReadAt": InstantValue("Meter read"),
            "missingSince": InstantValue("Missing since"),
            "serial": AuditValue("Serial number"),
            "nextDueAt": InstantValue("Next check due"),
            "responsibleTeamId": ReferenceValue("Responsible team", "team"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

DUE_REASON_LABELS: dict[str, str] = {
    DueReason.FIRST_CHECK: "First check",
    DueReason.INTERVAL: "Regular check",
    DueReason.RESCHEDULED: "Moved by a supervisor",
    DueReason.LAPSED: "Moved when already overdue",
    DueReason.REINSPECTION: "Re-check after repair",
    DueReason.METER_REACHED: "Meter reading reached",
}

SCHEDULE = EntityDeclaration(
    model=Schedule,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        secondary_actions=["created", "meter_read", "reinspection_required", "renewed"],
        automatic_actions=["meter_read", "reinspection_required", "renewed", "rescheduled"],
        record_phrase="the regular check of {asset}",
        cause_phrases={
            "added": "added a regular check",
            "deleted": "removed a regular check",
            "updated": "changed a regular check",
        },
        action_phrases={
            "added": "added a regular check to {asset}",
            "created": "set up {record}",
            "deleted": "removed a regular check from {asset}",
            "meter_read": "updated {record} from its meter",
            "reinspection_required": "made a re-check of {asset} due",
            "rescheduled": "moved the next check of {asset}",
            "updated": "changed {record}",
        },
        values={
            "dueReason": FormattedValue("Why it is due", lambda due_reason: DUE_REASON_LABELS[due_reason]),
            "interval": FormattedValue("Interval", lambda interval: format_interval(**interval)),
            "intervalCount": None,
            "intervalUnit": None,
            "isPrimary": None,
            "isUseBased": AuditValue("Only when in use"),
            "lastPassedAt": InstantValue("Last passed"),
            "lastPassedReading": AuditValue("Counted from meter reading"),
            "nextDueAt": InstantValue("Next check due"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

MISSING_REPORT = EntityDeclaration(
    model=MissingReport,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="a report of missing equipment",
        cause_phrases={"created": "reported missing equipment"},
        action_phrases={"created": "reported equipment that they could not find"},
        values={"assetIds": LengthValue("Assets")},
    ),
    export_sections={
        "missingReports": ExportSection(
            model=MissingReport, build_filter=match_any_column("author"), ordering="reported_at"
        )
    },
    erasure=None,
    retention=RetentionRules(build_expiry_filter=lambda policy: Q(received_at__lt=policy.cutoff)),
)

ENTITIES = [CATEGORY, ASSET, SCHEDULE, MISSING_REPORT]
