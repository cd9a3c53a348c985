from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.workflows.starter_categories import STARTER_NAMES


class StarterCategorySerializer(CamelCaseSerializer):
    name = serializers.CharField()
    icon = serializers.CharField()
    template_names = serializers.ListField(child=serializers.CharField())


class StarterSelectionSerializer(CamelCaseSerializer):
    names = serializers.ListField(
        child=serializers.ChoiceField(STARTER_NAMES), min_length=1, max_length=len(STARTER_NAMES)
    )
