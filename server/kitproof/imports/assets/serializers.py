from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.assets.models import MAX_INTERVAL_DAYS, Asset, IntervalUnit
from kitproof.assets.restrictions import Readiness
from kitproof.checklists.models import Template
from kitproof.imports.assets.matches import DuplicateDecision
from kitproof.imports.assets.readiness import predict_readiness
from kitproof.imports.request_serializers import ImportSerializer, JsonObjectField
from kitproof.imports.result_serializers import ImportResultSerializer, PreviewRowSerializer

DEFAULT_INTERVAL_DAYS = 7


class DuplicateDecisionsField(JsonObjectField):
    def to_internal_value(self, data: Any) -> Any:
        parse_row_number = serializers.IntegerField().run_validation
        return {parse_row_number(key): decision for key, decision in super().to_internal_value(data).items()}


class AssetImportSerializer(ImportSerializer):
    template_id = RelatedIdField(Template, source="template", required=False)
    interval_days = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_DAYS, default=DEFAULT_INTERVAL_DAYS
    )
    duplicate_decisions = DuplicateDecisionsField(
        serializers.ChoiceField(DuplicateDecision.choices),
        help_text="A JSON object from the `row` of one of `duplicates` to `same` or `different`.",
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
            "make",
            "model",
            "serial",
            "barcodes",
            "site_id",
            "location",
            "custom_fields",
            "template_id",
            "interval_days",
            "last_check_at",
            "status",
        ]


class SchedulePreviewSerializer(CamelCaseSerializer):
    template_id = serializers.UUIDField()
    interval_count = serializers.IntegerField()
    interval_unit = serializers.ChoiceField(IntervalUnit.choices)


class AssetPreviewRowSerializer(PreviewRowSerializer):
    record = AssetPreviewSerializer()
    schedules = SchedulePreviewSerializer(
        source="planned_row.schedules", many=True, help_text="Those that the import adds or changes."
    )
    readiness = serializers.SerializerMethodField(
        help_text="After the import. Null if it depends on a changed schedule, category or certificate."
    )

    @extend_schema_field(serializers.ChoiceField(Readiness.choices, allow_null=True))
    def get_readiness(self, preview_row: dict[str, Any]) -> Readiness | None:
        return predict_readiness(preview_row["planned_row"], at=timezone.now())


class AssetIdentitySerializer(CamelCaseSerializer):
    name = serializers.CharField()
    asset_tag = serializers.CharField()
    category = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    serial = serializers.CharField()
    site_id = serializers.UUIDField(allow_null=True)
    location = serializers.CharField()


class DuplicateSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    code = serializers.CharField(help_text="The error that the row has until it is decided.")
    decision = serializers.ChoiceField(DuplicateDecision.choices, allow_null=True)
    record = AssetIdentitySerializer()
    other_record = AssetIdentitySerializer()
    other_row = serializers.IntegerField(
        allow_null=True, help_text="Null if `otherRecord` is a stored asset."
    )


class AssetImportResultSerializer(ImportResultSerializer):
    preview = AssetPreviewRowSerializer(many=True)
    duplicate_count = serializers.IntegerField()
    duplicates = DuplicateSerializer(many=True, help_text="The undecided ones come first.")
    blocked_count = serializers.IntegerField(help_text="Assets that get a blocking issue.")
    unenforced_expiry_count = serializers.IntegerField(
        help_text="Expired certificates that block nothing, because the category does not require their type."
    )
