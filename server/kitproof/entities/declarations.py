from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from kitproof.core.discovery import import_app_modules
from kitproof.core.models import Entity, TenantEntity
from kitproof.entities.audit import AuditRules
from kitproof.entities.personal_data import ErasureRules, ExportSection
from kitproof.entities.retention import RetentionRules


@dataclass(frozen=True, kw_only=True)
class EntityDeclaration:
    """No attribute has a default, so a new entity cannot omit a decision."""

    model: type[Entity]
    audit: AuditRules
    # The lists that the entity adds to a user's personal data export, by JSON key.
    export_sections: Mapping[str, ExportSection]
    # None if erasing a user leaves the rows unchanged.
    erasure: ErasureRules | None
    # None if the rows never expire, or are deleted with the row that they belong to.
    retention: RetentionRules | None


@cache
def get_entity_declarations() -> dict[str, EntityDeclaration]:
    """Return the `ENTITIES` of every app by entity name, in INSTALLED_APPS order."""
    return {
        declaration.model.entity_name: declaration
        for module in import_app_modules("entities")
        for declaration in module.ENTITIES
    }


@cache
def get_audit_rules() -> dict[str, AuditRules]:
    return {entity: declaration.audit for entity, declaration in get_entity_declarations().items()}


@cache
def get_retention_rules() -> dict[type[TenantEntity], RetentionRules]:
    return {
        declaration.model: declaration.retention
        for declaration in get_entity_declarations().values()
        if declaration.retention and issubclass(declaration.model, TenantEntity)
    }
