from rest_framework import serializers

from kitproof.api.fields import OptionalTextField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.assets.models import Category
from kitproof.core.limits import MAX_NAME_LENGTH


class CategorySerializer(OutputSerializer):
    class Meta:
        model = Category
        fields = [
            "id",
            "org_id",
            "name",
            "former_names",
            "icon",
            "is_starter",
        ]


class CategoryInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    icon = OptionalTextField(
        max_length=MAX_NAME_LENGTH,
        help_text="A Material Design icon name. The app shows a generic icon for one that it does not offer.",
    )


class NewCategorySerializer(CategoryInputSerializer, IdempotentInputSerializer):
    pass


class CategoryMergeSerializer(CamelCaseSerializer):
    target_category_id = RelatedIdField(Category, source="target", help_text="The category that remains.")
