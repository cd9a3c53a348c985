from typing import Any

from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.api.fields import IdListField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assets.models import Asset
from kitproof.labels.layouts import LAYOUTS_BY_SIZE, LabelSize
from kitproof.labels.selectors import MAX_LABEL_COUNT


class LabelOptionsSerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(LabelSize.choices, default=LabelSize.STANDARD.value)
    start_position = serializers.IntegerField(
        min_value=1, default=1, help_text="On the first sheet, counted along the rows from the top left."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        label_count = LAYOUTS_BY_SIZE[attrs["size"]].label_count
        if attrs["start_position"] > label_count:
            message = f"startPosition must be at most {label_count} for the size {attrs['size']}."
            raise serializers.ValidationError({"startPosition": message})
        return attrs


class LabelQuerySerializer(LabelOptionsSerializer):
    site_id = RelatedIdField(Site, source="site", required=False)
    asset_id = RelatedIdField(Asset, source="asset", required=False)


class LabelSelectionSerializer(LabelOptionsSerializer):
    asset_ids = IdListField(MAX_LABEL_COUNT, min_length=1)
