from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import ChoiceValue, FormattedValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.imports.models import ImportMapping, StatusMeaning


def describe_status_meanings(meanings: dict[str, str]) -> str:
    return ", ".join(
        f"“{value}”: {'Can be used' if meaning == StatusMeaning.USABLE else 'Do not use'}"
        for value, meaning in meanings.items()
    )


IMPORT_MAPPING = EntityDeclaration(
    model=ImportMapping,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the saved choices for imports",
        values={
            "kind": ChoiceValue("Import of"),
            "statusMeanings": FormattedValue("Statuses", describe_status_meanings),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

ENTITIES = [IMPORT_MAPPING]
