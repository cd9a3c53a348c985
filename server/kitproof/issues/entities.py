from django.db.models import Q

from kitproof.core.roles import Role
from kitproof.documents.formatting import format_pence
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import (
    AuditValue,
    ChoiceValue,
    DateValue,
    FormattedValue,
    LengthValue,
    PhotosValue,
    ReferenceValue,
)
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ASSET_COLUMNS, ExportSection, match_any_column
from kitproof.entities.retention import RetentionRules
from kitproof.issues.models import Issue

ISSUE = EntityDeclaration(
    model=Issue,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        supervisor_only_keys=["jobSheetKeys", "repairCostPence"],
        record_phrase="an issue with {asset}",
        cause_phrases={"created": "reported an issue", "resolved": "resolved an issue"},
        action_phrases={"created": "reported {record}"},
        values={
            "acknowledgedById": ReferenceValue("Acknowledged by", "user"),
            "fixBy": DateValue("Repair by"),
            "isBlocking": AuditValue("Takes it out of service"),
            "itemId": None,
            "jobSheetKeys": LengthValue("Job sheet documents"),
            "repairCostPence": FormattedValue("Repair cost", format_pence),
            "resolutionNote": AuditValue("Resolution"),
            "resolutionPhotoKeys": PhotosValue("Resolution photos"),
            "resolvedById": ReferenceValue("Resolved by", "user"),
            "severity": ChoiceValue("Severity"),
        },
    ),
    export_sections={
        "issues": ExportSection(
            model=Issue,
            build_filter=match_any_column("author", "acknowledged_by", "resolved_by"),
            ordering="reported_at",
            excluded_columns=["job_sheet_keys", "repair_cost_pence"],
            extra_columns=ASSET_COLUMNS,
        )
    },
    erasure=None,
    retention=RetentionRules(
        build_expiry_filter=lambda policy: Q(resolved_at__lt=policy.cutoff),
        retaining_field_names=["inspection"],
    ),
)

ENTITIES = [ISSUE]
