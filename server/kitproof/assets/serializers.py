from typing import Any

from rest_framework import serializers

from kitproof.accounts.models import Site, Team
from kitproof.api.fields import MediaKeysField, OptionalTextField, RelatedIdField
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    IdempotentInputSerializer,
    OutputSerializer,
)
from kitproof.assets.models import MAX_ASSET_TAG_LENGTH, MAX_INTERVAL_DAYS, MAX_REFERENCE_PHOTO_COUNT, Asset
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH

AI_UNAVAILABLE_NOTE = "AI unavailable"


class ConditionSerializer(DocumentSerializer):
    score = serializers.IntegerField(min_value=1, max_value=5, help_text="The user's final value.")
    ai_score = serializers.IntegerField(min_value=1, max_value=5, allow_null=True, default=None)
    notes = OptionalTextField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["ai_score"] is None and AI_UNAVAILABLE_NOTE not in attrs["notes"]:
            attrs["notes"] = ". ".join(filter(None, [AI_UNAVAILABLE_NOTE, attrs["notes"]]))
        return attrs


class LastCheckSerializer(DocumentSerializer):
    inspection_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    template_name = serializers.CharField()
    result = serializers.ChoiceField(["pass", "fail"])
    location_verified = serializers.BooleanField()
    condition_score = serializers.IntegerField(
        min_value=1, max_value=5, required=False, help_text="Absent if version 1.0.0 stored the check."
    )


class AssetSerializer(OutputSerializer):
    last_check = LastCheckSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Asset
        fields = [
            "id",
            "org_id",
            "site_id",
            "name",
            "category",
            "serial",
            "asset_tag",
            "photo_keys",
            "interval_days",
            "template_id",
            "responsible_team_id",
            "status",
            "status_changed_at",
            "loan_due_at",
            "last_check_at",
            "last_check",
            "next_due_at",
            "returned_to_service_at",
            "condition_score",
            "has_history",
            "created_at",
        ]


class AssetInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    category = OptionalTextField(max_length=MAX_NAME_LENGTH)
    serial = OptionalTextField(max_length=MAX_NAME_LENGTH)
    asset_tag = OptionalTextField(max_length=MAX_ASSET_TAG_LENGTH, help_text="Generated when blank.")
    site_id = RelatedIdField(Site, source="site")
    photo_keys = MediaKeysField(min_length=1, max_length=MAX_REFERENCE_PHOTO_COUNT)
    interval_days = serializers.IntegerField(min_value=1, max_value=MAX_INTERVAL_DAYS)
    template_id = RelatedIdField(Template, source="template")
    responsible_team_id = RelatedIdField(Team, source="responsible_team", allow_null=True, required=False)


class NewAssetSerializer(AssetInputSerializer, IdempotentInputSerializer):
    pass
