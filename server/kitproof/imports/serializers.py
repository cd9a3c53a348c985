from typing import Any

import orjson
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.assets.models import MAX_INTERVAL_DAYS, Asset
from kitproof.assets.restrictions import Readiness
from kitproof.checklists.models import Template
from kitproof.imports.asset_readiness import predict_readiness
from kitproof.imports.dates import DateOrder
from kitproof.imports.plans import Action
from kitproof.imports.problems import MESSAGES_BY_CODE
from kitproof.imports.progress import ImportStage
from kitproof.shifts.models import Shift

DEFAULT_INTERVAL_DAYS = 7


class JsonObjectField(serializers.CharField):
    """A JSON object inside a multipart field."""

    def to_internal_value(self, data: Any) -> Any:
        try:
            value = orjson.loads(super().to_internal_value(data))
        except orjson.JSONDecodeError:
            value = None
        if not isinstance(value, dict):
            raise serializers.ValidationError("The value must be a JSON object.")
        return value


class ShiftImportSerializer(CamelCaseSerializer):
    file = serializers.FileField(allow_empty_file=True)
    dry_run = serializers.BooleanField(default=False)
    date_order = serializers.ChoiceField(
        DateOrder.choices, default=DateOrder.DAY_FIRST, help_text="Applies if the file fits both orders."
    )
    sheet_name = serializers.CharField(required=False)
    column_mapping = JsonObjectField(
        required=False, help_text="A JSON object from field name to column index (from 0), header or null."
    )
    site_id = RelatedIdField(Site, source="site", required=False)
    progress_id = serializers.UUIDField(required=False, help_text="A new UUID, for `GET /imports/progress`.")


class AssetImportSerializer(ShiftImportSerializer):
    template_id = RelatedIdField(Template, source="template", required=False)
    interval_days = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_DAYS, default=DEFAULT_INTERVAL_DAYS
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "template" in attrs and attrs["template"].archived_at:
            raise serializers.ValidationError({"templateId": "The template is archived."})
        return attrs


class ImportProgressQuerySerializer(CamelCaseSerializer):
    progress_id = serializers.UUIDField()


class ImportProgressSerializer(CamelCaseSerializer):
    stage = serializers.ChoiceField(ImportStage.choices)
    row_count = serializers.IntegerField(allow_null=True, help_text="Null while the file is being read.")
    completed_row_count = serializers.IntegerField()


class ImportProblemSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    column = serializers.CharField()
    code = serializers.ChoiceField(list(MESSAGES_BY_CODE))
    value = serializers.CharField()
    message = serializers.CharField()


class ImportColumnSerializer(CamelCaseSerializer):
    header = serializers.CharField()
    example = serializers.CharField()


class ImportResultSerializer(CamelCaseSerializer):
    is_imported = serializers.BooleanField(help_text="False for a dry run, or if any row has an error.")
    row_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    error_count = serializers.IntegerField()
    errors = ImportProblemSerializer(many=True)  # type: ignore[assignment]
    sheet_name = serializers.CharField(allow_null=True)
    sheet_names = serializers.ListField(child=serializers.CharField())
    columns = ImportColumnSerializer(many=True)
    column_mapping = serializers.DictField(child=serializers.IntegerField(allow_null=True))
    date_order = serializers.ChoiceField(DateOrder.choices)
    ambiguous_date = serializers.CharField(
        allow_null=True, help_text="An example, if every date in the file fits both orders."
    )


class PreviewRowSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    action = serializers.ChoiceField(Action.choices)


class ShiftPreviewSerializer(OutputSerializer):
    class Meta:
        model = Shift
        fields = ["user_id", "site_id", "start", "end"]


class ShiftPreviewRowSerializer(PreviewRowSerializer):
    record = ShiftPreviewSerializer()


class ShiftImportResultSerializer(ImportResultSerializer):
    preview = ShiftPreviewRowSerializer(many=True)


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
