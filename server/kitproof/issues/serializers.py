from uuid import UUID

from rest_framework import serializers

from kitproof.api.fields import InstantField, MediaKeysField, OptionalTextField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, FieldRecordInputSerializer, OutputSerializer
from kitproof.assets.models import Asset
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from kitproof.issues.models import Issue, Severity

MAX_REPAIR_COST_PENCE = 100_000_000


class IssueSerializer(OutputSerializer):
    client_id = serializers.UUIDField(source="id", read_only=True)
    reported_by = serializers.UUIDField(source="author_id", read_only=True)
    acknowledged_by = serializers.UUIDField(source="acknowledged_by_id", read_only=True, allow_null=True)
    resolved_by = serializers.UUIDField(source="resolved_by_id", read_only=True, allow_null=True)
    repair_cost_pence = serializers.SerializerMethodField(help_text="Null for Staff.")
    job_sheet_keys = serializers.SerializerMethodField(help_text="Empty for Staff.")

    class Meta:
        model = Issue
        fields = [
            "id",
            "client_id",
            "asset_id",
            "site_id",
            "inspection_id",
            "item_id",
            "certificate_id",
            "fix_by",
            "severity",
            "is_blocking",
            "description",
            "photo_keys",
            "status",
            "reported_by",
            "reported_at",
            "received_at",
            "recorded_offline",
            "flags",
            "acknowledged_by",
            "acknowledged_at",
            "resolved_by",
            "resolved_at",
            "resolution_note",
            "resolution_photo_keys",
            "repaired_by",
            "repair_cost_pence",
            "job_sheet_keys",
        ]

    def get_repair_cost_pence(self, issue: Issue) -> int | None:
        return issue.repair_cost_pence if self.context["request"].user.is_supervisor else None

    def get_job_sheet_keys(self, issue: Issue) -> list[UUID]:
        return issue.job_sheet_keys if self.context["request"].user.is_supervisor else []


class IssueInputSerializer(FieldRecordInputSerializer):
    asset_id = RelatedIdField(Asset, source="asset")
    severity = serializers.ChoiceField(Severity.choices)
    description = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    photo_keys = MediaKeysField(required=False)
    reported_at = InstantField(required=False, help_text="Device time. Defaults to the time of receipt.")


class ResolutionSerializer(CamelCaseSerializer):
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    photo_keys = MediaKeysField(required=False)
    repaired_by = OptionalTextField(max_length=MAX_NAME_LENGTH)
    repair_cost_pence = serializers.IntegerField(min_value=0, max_value=MAX_REPAIR_COST_PENCE, required=False)
    job_sheet_keys = MediaKeysField(required=False, help_text="Uploaded media of the kind `document`.")
