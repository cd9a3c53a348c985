"""Base serializers. Fields are declared in snake_case and exposed in camelCase."""

from datetime import UTC
from typing import Any

from rest_framework import serializers

from kitproof.core.naming import convert_to_camel_case


class CamelCaseSerializer(serializers.Serializer):
    """`validated_data` keeps snake_case keys. Use `validators=` in place of `validate_<field>` methods."""

    def get_fields(self) -> dict[str, serializers.Field]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name:
                field.source = field.source or name
            renamed_fields[json_name] = field
        return renamed_fields

    def to_internal_value(self, data: Any) -> Any:
        """Null in an optional field means that it is absent, unless the field has `allow_null`."""
        if isinstance(data, dict) and None in data.values():
            names = {name for name, field in self.fields.items() if not (field.required or field.allow_null)}
            data = {name: value for name, value in data.items() if not (value is None and name in names)}
        return super().to_internal_value(data)


class OutputSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    """A read-only model representation. List a foreign key in `Meta.fields` as `<name>_id`."""

    def build_field(self, field_name: str, info: Any, model_class: Any, nested_depth: int) -> Any:
        if field_name == "org_id":
            return serializers.UUIDField, {"read_only": True, "source": "organisation_id"}
        relation = info.forward_relations.get(field_name.removesuffix("_id"))
        if relation and field_name.endswith("_id"):
            return serializers.UUIDField, {"read_only": True, "allow_null": relation.model_field.null}
        field_class, field_kwargs = super().build_field(field_name, info, model_class, nested_depth)
        if field_class is serializers.DateTimeField:
            # Without it, DRF looks up the active time zone for every value.
            field_kwargs["default_timezone"] = UTC
        return field_class, self.include_extra_kwargs(field_kwargs, {"read_only": True})


class DocumentSerializer(CamelCaseSerializer):
    """Describes the content of a JSON column, which is stored exactly as the API returns it."""

    def to_internal_value(self, data: Any) -> Any:
        """Return the stored form, so `validate` receives camelCase keys and JSON values."""
        return super().to_representation(super().to_internal_value(data))

    def to_representation(self, instance: Any) -> Any:
        return instance


class FieldRecordInputSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField()
    recorded_offline = serializers.BooleanField(default=False)


class IdempotentInputSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField(
        required=False, help_text="Becomes `id`. A repeat returns the stored row with 200."
    )


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
