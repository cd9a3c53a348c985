"""An entity that is missing from the audit trail, the data export or retention fails one of these tests."""

import json

import pytest
from django.apps import apps
from django.conf import settings
from django.db import models

from kitproof.accounts.models import User
from kitproof.audit_trail.values import get_audit_value
from kitproof.core.models import Entity, FieldRecord
from kitproof.core.naming import convert_to_camel_case
from kitproof.entities.audit_values import AuditValue, ReferenceValue
from kitproof.entities.declarations import get_audit_rules, get_entity_declarations, get_retention_rules
from kitproof.privacy.export import list_export_sections
from kitproof.privacy.retention.expiry import list_purged_models
from kitproof.privacy.tests.references import list_user_foreign_keys

ENTITY_MODELS = [model for model in apps.get_models() if issubclass(model, Entity)]
VISIBLE_MODELS = [
    declaration.model for declaration in get_entity_declarations().values() if declaration.audit.minimum_role
]


def find_filtered_columns(condition):
    for child in condition.children:
        yield from find_filtered_columns(child) if isinstance(child, models.Q) else [child[0]]


def needs_formatting(field):
    value_field = getattr(field, "base_field", field)
    return value_field.choices or isinstance(
        value_field, models.DateField | models.JSONField | models.UUIDField
    )


def test_every_entity_is_declared():
    assert {model.entity_name for model in ENTITY_MODELS} == get_entity_declarations().keys()


@pytest.mark.parametrize("model", VISIBLE_MODELS)
def test_no_enum_date_id_or_json_column_is_shown_as_plain_text(model):
    payload_keys = [
        convert_to_camel_case(field.attname)
        for field in model._meta.concrete_fields
        if needs_formatting(field) and not field.primary_key and field.attname not in model.unaudited_fields
    ]

    assert [key for key in payload_keys if type(get_audit_value(model.entity_name, key)) is AuditValue] == []


def test_every_referenced_entity_has_a_name_expression():
    audit_values = [value for rules in get_audit_rules().values() for value in rules.values.values()]
    referenced_entities = {value.entity_name for value in audit_values if isinstance(value, ReferenceValue)}

    assert [entity for entity in referenced_entities if not get_audit_rules()[entity].name_expression] == []


def test_every_foreign_key_to_a_user_selects_exported_rows():
    exported_columns = {
        (section.model, name)
        for _, section in list_export_sections()
        for name in find_filtered_columns(section.build_filter(User()))
    }

    assert {(field.model, field.name) for field in list_user_foreign_keys()} - exported_columns == set()


def test_export_section_names_are_unique():
    names = [name for name, _ in list_export_sections()]

    assert len(names) == len(set(names))


def test_every_field_record_expires():
    record_models = {model for model in ENTITY_MODELS if issubclass(model, FieldRecord)}

    assert record_models - get_retention_rules().keys() == set()


def test_every_model_that_protects_an_expiring_row_expires():
    protecting_models = {
        model
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if field.related_model in get_retention_rules() and field.remote_field.on_delete is models.PROTECT
    }

    assert protecting_models - get_retention_rules().keys() == set()


def test_app_has_a_label_for_every_count_of_the_retention_preview():
    translations_path = settings.BASE_DIR.parent / "src" / "Translations" / "en" / "privacy.json"
    labels = json.loads(translations_path.read_bytes())["retention"]["counts"]

    assert {f"{model.entity_name}Count" for model in list_purged_models()} - labels.keys() == set()
