from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import OutputSerializer
from kitproof.assets.models import MAX_INTERVAL_DAYS, Asset
from kitproof.assets.restrictions import Readiness
from kitproof.checklists.models import Template
from kitproof.imports.assets.readiness import predict_readiness
from kitproof.imports.request_serializers import ImportSerializer
from kitproof.imports.result_serializers import ImportResultSerializer, PreviewRowSerializer

DEFAULT_INTERVAL_DAYS = 7


class AssetImportSerializer(ImportSerializer):
    template_id = RelatedIdField(Template, source="template", required=False)
    interval_days = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_DAYS, default=DEFAULT_INTERVAL_DAYS
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "template" in attrs and attrs["template"].archived_at:
            raise serializers.ValidationError({"templateId": "The template is archived."})
        return attrs


class AssetPreviewSerializer(OutputSerializer):
    category = serializers.CharField(source="category_name", read_only=True)

    class Meta:
        model = Asset
        fields = [
            "name",
            "asset_tag",
            "category",
            "serial",
            "site_id",
            "template_id",
            "interval_days",
            "last_check_at",
            "status",
        ]


class AssetPreviewRowSerializer(PreviewRowSerializer):
    record = AssetPreviewSerializer()
    readiness = serializers.SerializerMethodField(
        help_text="After the import. Null if the row changes the schedule of an asset that is not blocked."
    )

    @extend_schema_field(serializers.ChoiceField(Readiness.choices, allow_null=True))
    def get_readiness(self, preview_row: dict[str, Any]) -> Readiness | None:
        return predict_readiness(preview_row["planned_row"], at=timezone.now())


class AssetImportResultSerializer(ImportResultSerializer):
    preview = AssetPreviewRowSerializer(many=True)
