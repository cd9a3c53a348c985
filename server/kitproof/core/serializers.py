"""Base serializers. Fields are declared in snake_case and exposed in camelCase."""

from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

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


class OutputSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    """A read-only model representation. List a foreign key in `Meta.fields` as `<name>_id`."""

    def build_field(self, field_name: str, info: Any, model_class: Any, nested_depth: int) -> Any:
        relation = info.forward_relations.get(field_name.removesuffix("_id"))
        if relation and field_name.endswith("_id"):
            return serializers.UUIDField, {"read_only": True, "allow_null": relation.model_field.null}
        field_class, field_kwargs = super().build_field(field_name, info, model_class, nested_depth)
        return field_class, self.include_extra_kwargs(field_kwargs, {"read_only": True})


class DocumentSerializer(CamelCaseSerializer):
    """Describes the content of a JSON column, which is stored exactly as the API returns it."""

    def run_validation(self, data: Any = empty) -> Any:
        validated_data = super().run_validation(data)
        return None if validated_data is None else super().to_representation(validated_data)

    def to_representation(self, instance: Any) -> Any:
        return instance


class FieldRecordInputSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField()
    recorded_offline = serializers.BooleanField(default=False)


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
