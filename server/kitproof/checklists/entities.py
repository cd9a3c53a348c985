from typing import Any

from kitproof.checklists.formatting import describe_item_with_guidance
from kitproof.checklists.models import ITEM_DEFAULTS, Template, TemplateVersion
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, ValueContext
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ExportSection, match_any_column


class ItemsValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return "; ".join(map(describe_item_with_guidance, value))

    def select_difference(self, before: Any, after: Any) -> tuple[Any, Any]:
        """Return the items that differ, or all of them if only their order changed."""
        before, after = ([ITEM_DEFAULTS | item for item in items] for items in (before, after))
        removed_items = [item for item in before if item not in after]
        added_items = [item for item in after if item not in before]
        return (removed_items, added_items) if removed_items or added_items else (before, after)


TEMPLATE = EntityDeclaration(
    model=Template,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the template {name}",
        name_expression="name",
        values={"items": ItemsValue("Items")},
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

TEMPLATE_VERSION = EntityDeclaration(
    model=TemplateVersion,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        is_secondary=True,
        record_phrase="a version of the template {name}",
        values={"items": ItemsValue("Items")},
    ),
    export_sections={
        "templateVersions": ExportSection(
            model=TemplateVersion, build_filter=match_any_column("author"), ordering="created_at"
        )
    },
    erasure=None,
    retention=None,
)

ENTITIES = [TEMPLATE, TEMPLATE_VERSION]
