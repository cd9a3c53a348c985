from rest_framework import serializers

from kitproof.api.fields import OptionalTextField, RelatedIdField
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    IdempotentInputSerializer,
    OutputSerializer,
)
from kitproof.assets.models import Category, IntervalUnit
from kitproof.assets.schedule_list_field import ScheduleListField
from kitproof.core.limits import MAX_NAME_LENGTH


class DefaultScheduleSerializer(DocumentSerializer):
    template_id = serializers.UUIDField()
    interval_count = serializers.IntegerField()
    interval_unit = serializers.ChoiceField(IntervalUnit.choices)
    is_use_based = serializers.BooleanField()
    team_id = serializers.UUIDField(allow_null=True)


class CategorySerializer(OutputSerializer):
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
            "is_starter",
        ]


class CategoryInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    schedules = ScheduleListField(allow_empty=True, help_text="The defaults of its assets, primary first.")
    icon = OptionalTextField(
        max_length=MAX_NAME_LENGTH,
        help_text="A Material Design icon name. The app shows a generic icon for one that it does not offer.",
    )


class NewCategorySerializer(CategoryInputSerializer, IdempotentInputSerializer):
    pass


class CategoryEditSerializer(CategoryInputSerializer):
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


class CategoryMergeSerializer(CamelCaseSerializer):
    target_category_id = RelatedIdField(Category, source="target", help_text="The category that remains.")
