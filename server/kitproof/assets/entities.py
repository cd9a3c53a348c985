from django.db.models import Value
from django.db.models.functions import Concat

from kitproof.assets.models import Asset
from kitproof.core.roles import Role
from kitproof.documents.formatting import describe_score
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, FormattedValue, InstantValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration

ASSET = EntityDeclaration(
    model=Asset,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        # A handover or return writes these entries, so their actor would reveal another user's loan.
        private_actor_actions=["condition_changed", "status_changed"],
        secondary_actions=["checked"],
        record_phrase="{asset}",
        name_expression=Concat("name", Value(" ("), "asset_tag", Value(")")),
        action_phrases={
            "checked": "updated the check dates of {asset}",
            "condition_changed": "recorded the condition of {asset}",
            "exported": "exported the evidence pack of {asset}",
            "rescheduled": "moved the next check of {asset}",
            "returned_to_service": "returned {asset} to service",
            "status_changed": "changed the status of {asset}",
            "undeleted": "sent a record that brought back the deleted asset {asset}",
        },
        values={
            "assetTag": AuditValue("Tag"),
            "conditionScore": FormattedValue("Condition", describe_score),
            "intervalDays": AuditValue("Days between checks"),
            "serial": AuditValue("Serial number"),
            "nextDueAt": InstantValue("Next check due"),
            "responsibleTeamId": ReferenceValue("Responsible team", "team"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

ENTITIES = [ASSET]
