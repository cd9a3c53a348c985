"""Base serializers for the models in `core.documented_records`."""

from datetime import date
from typing import Any

from rest_framework import serializers

from kitproof.api.fields import MediaKeysField, OptionalTextField, ReplacedClientIdsField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.core.documented_records import MAX_INTERVAL_MONTHS
from kitproof.core.limits import MAX_INSTANT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MIN_INSTANT

RECORD_TYPE_FIELDS = ["id", "name", "interval_months", "basis", "starter_key", "is_archived"]
DOCUMENTED_RECORD_FIELDS = [
    "id",
    "client_id",
    "reference",
    "document_keys",
    "recorded_by",
    "received_at",
    "voided_at",
    "voided_by",
    "void_reason",
]


class CalendarDateField(serializers.DateField):
    """A date within a range where date arithmetic cannot overflow."""

    def to_internal_value(self, value: Any) -> date:
        day = super().to_internal_value(value)
        if not MIN_INSTANT.year <= day.year < MAX_INSTANT.year:
            message = f"The year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}."
            raise serializers.ValidationError(message)
        return day


class RecordTypeInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    interval_months = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_MONTHS, allow_null=True, required=False
    )
    basis = OptionalTextField(max_length=MAX_NAME_LENGTH)
    is_archived = serializers.BooleanField(required=False)


class NewRecordTypeSerializer(RecordTypeInputSerializer, IdempotentInputSerializer):
    pass


class DocumentedRecordSerializer(OutputSerializer):
    client_id = serializers.UUIDField(source="id", read_only=True)
    recorded_by = serializers.UUIDField(source="author_id", read_only=True)
    voided_by = serializers.UUIDField(source="voided_by_id", read_only=True, allow_null=True)


class DocumentedRecordInputSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField(help_text="A repeat stores nothing and gives 200.")
    replaced_client_ids = ReplacedClientIdsField()
    reference = OptionalTextField(max_length=MAX_NAME_LENGTH)
    document_keys = MediaKeysField(default=list, help_text="Uploaded media of the kind `document`.")


class VoidSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)
