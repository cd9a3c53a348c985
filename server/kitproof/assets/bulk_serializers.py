from typing import Any

from rest_framework import serializers

from kitproof.accounts.models import Team
from kitproof.api.fields import IdListField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assets.models import MAX_INTERVAL_DAYS
from kitproof.assets.serializers import AssetArchiveSerializer
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_BULK_ASSET_COUNT, MAX_NAME_LENGTH


class AssetChangesSerializer(CamelCaseSerializer):
    """An absent field keeps each asset's own value."""

    category = serializers.CharField(
        source="category_name", max_length=MAX_NAME_LENGTH, allow_blank=True, required=False
    )
    make = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)
    model = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)
    template_id = RelatedIdField(Template, source="template", required=False)
    interval_days = serializers.IntegerField(min_value=1, max_value=MAX_INTERVAL_DAYS, required=False)
    responsible_team_id = RelatedIdField(Team, source="responsible_team", allow_null=True, required=False)


class BulkAssetEditSerializer(CamelCaseSerializer):
    asset_ids = IdListField(MAX_BULK_ASSET_COUNT, min_length=1)
    changes = AssetChangesSerializer()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["changes"]:
            raise serializers.ValidationError({"changes": "changes must have at least 1 field."})
        return attrs


class BulkAssetArchiveSerializer(AssetArchiveSerializer):
    asset_ids = IdListField(MAX_BULK_ASSET_COUNT, min_length=1)


class AssetRefusalSerializer(CamelCaseSerializer):
    code = serializers.CharField(help_text="`asset_archived`, `asset_on_loan` or `interval_not_in_days`.")
    asset_ids = serializers.ListField(child=serializers.UUIDField())


class BulkAssetResultSerializer(CamelCaseSerializer):
    accepted_count = serializers.IntegerField(help_text="Includes assets that were already as requested.")
    refusals = AssetRefusalSerializer(many=True, help_text="These assets are unchanged.")
