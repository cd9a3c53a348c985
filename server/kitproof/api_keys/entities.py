from kitproof.accounts.entities import REPORT_AUDIT_VALUES
from kitproof.api_keys.models import ApiKey
from kitproof.api_keys.services import revoke_user_api_keys
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, DateValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ErasureRules, ExportSection, PersonalFields, match_any_column

API_KEY = EntityDeclaration(
    model=ApiKey,
    audit=AuditRules(
        minimum_role=Role.ADMIN,
        cascading_actions=["revoked"],
        record_phrase="the API key “{name}”",
        name_expression="name",
        action_phrases={"created": "made {record}", "report_exported": "exported a report for {record}"},
        values={
            **REPORT_AUDIT_VALUES,
            "expiresOn": DateValue("Valid to"),
            "prefix": AuditValue("Starts with"),
            "revokedAt": None,
        },
    ),
    export_sections={
        "apiKeys": ExportSection(
            model=ApiKey,
            build_filter=match_any_column("created_by", "revoked_by"),
            ordering="created_at",
            excluded_columns=["hashed_key"],
        )
    },
    erasure=ErasureRules(
        personal_fields=PersonalFields(user_field_name="created_by", field_names=["name"]),
        apply_erasure=revoke_user_api_keys,
    ),
    retention=None,
)

ENTITIES = [API_KEY]
