from datetime import date
from typing import Any
from uuid import UUID

from rest_framework import serializers

from kitproof.api.documented_records import CalendarDateField
from kitproof.api.fields import (
    ExpectedListsField,
    IdListField,
    OptionalTextField,
    RelatedIdField,
    ReplacedListField,
)
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    IdempotentInputSerializer,
    OutputSerializer,
)
from kitproof.assets.models import Category, IntervalUnit
from kitproof.assets.schedule_list_field import ScheduleListField
from kitproof.core.limits import MAX_NAME_LENGTH

MAX_REQUIREMENT_COUNT = 10


class DefaultScheduleSerializer(DocumentSerializer):
    template_id = serializers.UUIDField()
    interval_count = serializers.IntegerField()
    interval_unit = serializers.ChoiceField(IntervalUnit.choices)
    is_use_based = serializers.BooleanField()
    team_id = serializers.UUIDField(allow_null=True)


class CertificateRequirementSerializer(DocumentSerializer):
    certificate_type_id = serializers.UUIDField()
    required_from = serializers.DateField()


class CertificateRequirementInputSerializer(CamelCaseSerializer):
    certificate_type_id = serializers.UUIDField()
    required_from = CalendarDateField(
        default=None, allow_null=True, help_text="Defaults to the type's stored date, or else to today."
    )


class CertificateRequirementListField(ReplacedListField):
    def to_internal_value(self, data: Any) -> dict[UUID, date | None]:  # type: ignore[override]
        items = super().to_internal_value(data)
        start_dates = {item["certificate_type_id"]: item["required_from"] for item in items}
        if len(start_dates) < len(items):
            raise serializers.ValidationError("Each certificateTypeId must occur only once.")
        return start_dates


class CategorySerializer(OutputSerializer):
    certificate_requirements = CertificateRequirementSerializer(many=True, read_only=True)
    schedules = DefaultScheduleSerializer(
        many=True, read_only=True, help_text="The primary schedule is first."
    )

    class Meta:
        model = Category
        fields = [
            "id",
            "org_id",
            "name",
            "former_names",
            "icon",
            "schedules",
            "certificate_requirements",
            "qualification_type_ids",
            "is_starter",
        ]


class CategoryInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    schedules = ScheduleListField(allow_empty=True, help_text="The defaults of its assets, primary first.")
    icon = OptionalTextField(
        max_length=MAX_NAME_LENGTH,
        help_text="A Material Design icon name. The app shows a generic icon for one that it does not offer.",
    )
    certificate_requirements = CertificateRequirementListField(
        child=CertificateRequirementInputSerializer(),
        source="certificate_start_dates",
        max_length=MAX_REQUIREMENT_COUNT,
        required=False,
    )
    qualification_type_ids = IdListField(
        max_length=MAX_REQUIREMENT_COUNT, required=False, help_text="Any one suffices."
    )


class NewCategorySerializer(CategoryInputSerializer, IdempotentInputSerializer):
    pass


class CategoryEditSerializer(CategoryInputSerializer):
    expected_lists = ExpectedListsField()
    resets_assets = serializers.BooleanField(
        required=False, help_text="Gives every asset exactly the default schedules."
    )


class CategoryPreviewInputSerializer(CamelCaseSerializer):
    schedules = ScheduleListField(allow_empty=True, help_text="Defaults to the stored ones.")


class CategoryPreviewSerializer(CamelCaseSerializer):
    affected_asset_count = serializers.IntegerField(help_text="Those whose schedules would change.")
    differing_asset_count = serializers.IntegerField(
        help_text="Those that would then differ from the defaults."
    )
    reset_asset_count = serializers.IntegerField(help_text="Those that would change with `resetsAssets`.")


class MergePreviewSerializer(CamelCaseSerializer):
    moved_asset_count = serializers.IntegerField()
    affected_asset_count = serializers.IntegerField(
        help_text="Those of either category that gain a schedule."
    )
    blocked_asset_count = serializers.IntegerField(
        help_text="Those of either category that a gained certificate requirement blocks at once."
    )


class CategoryMergeSerializer(CamelCaseSerializer):
    target_category_id = RelatedIdField(Category, source="target", help_text="The category that remains.")
