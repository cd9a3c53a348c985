from django.db.models import Q

from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, ChoiceValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ErasureRules, ExportSection, PersonalFields, match_any_column
from kitproof.entities.retention import RetentionRules
from kitproof.privacy.models import DataRequest

DATA_REQUEST = EntityDeclaration(
    model=DataRequest,
    audit=AuditRules(
        minimum_role=Role.ADMIN,
        record_phrase="a data request",
        action_phrases={"withdrawn": "withdrew {record}"},
        values={
            "decidedById": ReferenceValue("Decided by", "user"),
            "decisionReason": AuditValue("Reason"),
            "kind": ChoiceValue("Kind"),
            "recordedById": ReferenceValue("Recorded by", "user"),
        },
    ),
    export_sections={
        "dataRequests": ExportSection(
            model=DataRequest, build_filter=match_any_column("user"), ordering="requested_at"
        ),
        "handledDataRequests": ExportSection(
            model=DataRequest,
            build_filter=lambda user: match_any_column("recorded_by", "decided_by")(user) & ~Q(user=user.id),
            ordering="requested_at",
            columns=["id", "kind", "status", "requested_at", "decided_at"],
        ),
    },
    erasure=ErasureRules(
        personal_fields=PersonalFields(user_field_name="user", field_names=["note", "decision_reason"])
    ),
    retention=RetentionRules(build_expiry_filter=lambda policy: Q(decided_at__lt=policy.cutoff)),
)

ENTITIES = [DATA_REQUEST]
