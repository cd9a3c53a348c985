from django.db.models import Q

from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, ChoiceValue, PhotosValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ASSET_COLUMNS, ExportSection, match_any_column
from kitproof.entities.retention import RetentionRules
from kitproof.issues.models import Issue

ISSUE = EntityDeclaration(
    model=Issue,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        record_phrase="an issue with {asset}",
        action_phrases={"created": "reported {record}"},
        values={
            "acknowledgedById": ReferenceValue("Acknowledged by", "user"),
            "isBlocking": AuditValue("Takes it out of service"),
            "itemId": None,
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
