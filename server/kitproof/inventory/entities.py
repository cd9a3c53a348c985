from django.db.models import Q

from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import LengthValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import SITE_COLUMNS, ExportSection, match_any_column
from kitproof.entities.retention import RetentionRules
from kitproof.inventory.models import Stocktake, Transfer

RETENTION = RetentionRules(build_expiry_filter=lambda policy: Q(received_at__lt=policy.cutoff))


def build_export_section(model: type[Transfer | Stocktake]) -> ExportSection:
    return ExportSection(
        model=model,
        build_filter=match_any_column("author"),
        ordering="received_at",
        extra_columns=SITE_COLUMNS,
    )


TRANSFER = EntityDeclaration(
    model=Transfer,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="a move of equipment",
        cause_phrases={"created": "recorded a move"},
        action_phrases={"created": "recorded {record}"},
        values={"assetIds": LengthValue("Assets"), "origins": None},
    ),
    export_sections={"transfers": build_export_section(Transfer)},
    erasure=None,
    retention=RETENTION,
)

STOCKTAKE = EntityDeclaration(
    model=Stocktake,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="a stocktake",
        action_phrases={"created": "finished {record}"},
        values={
            "foundAssetIds": LengthValue("Found"),
            "missingAssetIds": LengthValue("Not found"),
            "onLoanAssetIds": LengthValue("On loan"),
            "unexpectedAssetIds": LengthValue("Unexpected"),
        },
    ),
    export_sections={"stocktakes": build_export_section(Stocktake)},
    erasure=None,
    retention=RETENTION,
)

ENTITIES = [TRANSFER, STOCKTAKE]
