from typing import Any

from rest_framework import serializers

from kitproof.api.fields import FiniteFloatField, OptionalTextField
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    IdempotentInputSerializer,
    OutputSerializer,
)
from kitproof.checklists.models import ITEM_DEFAULTS, MAX_ITEM_COUNT, ItemType, Template, TemplateVersion
from kitproof.core.limits import MAX_NAME_LENGTH


class TemplateItemSerializer(DocumentSerializer):
    id = serializers.UUIDField()
    label = serializers.CharField(max_length=300)  # type: ignore[assignment]
    type = serializers.ChoiceField(ItemType.choices)
    critical = serializers.BooleanField(default=False)
    min = FiniteFloatField(allow_null=True, default=None)
    max = FiniteFloatField(allow_null=True, default=None)
    unit = OptionalTextField(max_length=20)
    is_meter = serializers.BooleanField(
        default=False, help_text="The answer is the asset's meter reading. At most one number item has it."
    )
    guidance = OptionalTextField(help_text="Shown while the item is answered.")

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        return ITEM_DEFAULTS | instance

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        limits = [limit for limit in (attrs["min"], attrs["max"]) if limit is not None]
        if limits and attrs["type"] != ItemType.NUMBER:
            raise serializers.ValidationError({"type": "min and max apply only to the type number."})
        if limits != sorted(limits):
            raise serializers.ValidationError({"max": "max must not be less than min."})
        if attrs["isMeter"] and attrs["type"] != ItemType.NUMBER:
            raise serializers.ValidationError({"isMeter": "isMeter applies only to the type number."})
        return attrs


def validate_unique_item_ids(items: list[dict[str, Any]]) -> None:
    if len({item["id"] for item in items}) != len(items):
        raise serializers.ValidationError("Item ids must be unique.")


def validate_single_meter(items: list[dict[str, Any]]) -> None:
    if sum(item["isMeter"] for item in items) > 1:
        raise serializers.ValidationError("At most one item may have isMeter.")


def build_items_field(*, required: bool) -> serializers.ListSerializer[Any]:
    return serializers.ListSerializer(
        child=TemplateItemSerializer(),
        required=required,
        min_length=1,
        max_length=MAX_ITEM_COUNT,
        validators=[validate_unique_item_ids, validate_single_meter],
    )


class TemplateInputSerializer(IdempotentInputSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    items = build_items_field(required=True)


class TemplateEditSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    items = build_items_field(required=False)
    version = serializers.IntegerField(
        source="base_version",
        min_value=1,
        required=False,
        help_text="The version that the edit started from. Without it the save is unconditional.",
    )


class TemplateSerializer(OutputSerializer):
    items = TemplateItemSerializer(many=True, read_only=True)

    class Meta:
        model = Template
        fields = ["id", "org_id", "name", "version", "items", "needs_review", "archived_at"]


class TemplateVersionSerializer(OutputSerializer):
    items = TemplateItemSerializer(many=True, read_only=True)

    class Meta:
        model = TemplateVersion
        fields = ["id", "template_id", "version", "name", "items", "author_id", "created_at"]
