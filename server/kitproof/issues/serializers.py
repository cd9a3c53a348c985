from rest_framework import serializers

from kitproof.api.fields import InstantField, MediaKeysField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, FieldRecordInputSerializer, OutputSerializer
from kitproof.assets.models import Asset
from kitproof.core.limits import MAX_TEXT_LENGTH
from kitproof.issues.models import Issue, Severity


class IssueSerializer(OutputSerializer):
    client_id = serializers.UUIDField(source="id", read_only=True)
    reported_by = serializers.UUIDField(source="author_id", read_only=True)
    acknowledged_by = serializers.UUIDField(source="acknowledged_by_id", read_only=True, allow_null=True)
    resolved_by = serializers.UUIDField(source="resolved_by_id", read_only=True, allow_null=True)

    class Meta:
        model = Issue
        fields = [
            "id",
            "client_id",
            "asset_id",
            "site_id",
            "inspection_id",
            "item_id",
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
        ]


class IssueInputSerializer(FieldRecordInputSerializer):
    asset_id = RelatedIdField(Asset, source="asset")
    severity = serializers.ChoiceField(Severity.choices)
    description = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    photo_keys = MediaKeysField(required=False)
    reported_at = InstantField(required=False, help_text="Device time. Defaults to the time of receipt.")


class ResolutionSerializer(CamelCaseSerializer):
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    photo_keys = MediaKeysField(required=False)
