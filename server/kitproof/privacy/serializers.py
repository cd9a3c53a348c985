from rest_framework import serializers

from kitproof.accounts.models import User
from kitproof.accounts.serializers import RetentionYearsField
from kitproof.api.fields import InstantField, OptionalTextField, RelatedIdField, ReplacedClientIdsField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.core.limits import MAX_TEXT_LENGTH
from kitproof.privacy.models import DataRequest, DataRequestKind
from kitproof.privacy.retention.expiry import list_purged_models


class DataRequestSerializer(OutputSerializer):
    class Meta:
        model = DataRequest
        fields = [
            "id",
            "user_id",
            "kind",
            "status",
            "note",
            "recorded_by_id",
            "requested_at",
            "due_at",
            "decided_by_id",
            "decided_at",
            "decision_reason",
        ]


class DataRequestInputSerializer(IdempotentInputSerializer):
    replaced_client_ids = ReplacedClientIdsField()
    kind = serializers.ChoiceField(DataRequestKind.choices, default=DataRequestKind.ERASURE.value)
    user_id = RelatedIdField(
        User, source="user", required=False, help_text="Admin only. Defaults to the current user."
    )
    requested_at = InstantField(required=False, help_text="Admin only. The deadline runs from this time.")
    note = OptionalTextField()


class DataRequestDeclineSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class RetentionQuerySerializer(CamelCaseSerializer):
    retention_years = RetentionYearsField()


class RetentionPreviewSerializer(CamelCaseSerializer):
    cutoff_at = serializers.DateTimeField()

    def get_fields(self) -> dict[str, serializers.Field]:
        entity_names = [*(model.entity_name for model in list_purged_models()), "borrower", "auditEntry"]
        count_fields = {
            f"{name}Count": serializers.IntegerField(source=f"counts.{name}") for name in entity_names
        }
        return super().get_fields() | count_fields
