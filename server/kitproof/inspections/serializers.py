from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from kitproof.accounts.models import User
from kitproof.api.fields import (
    FiniteFloatField,
    InstantField,
    MediaKeysField,
    OptionalLinkField,
    OptionalTextField,
    RelatedIdField,
)
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    FieldRecordInputSerializer,
    OutputSerializer,
)
from kitproof.assets.models import Asset
from kitproof.assets.serializers import ConditionSerializer
from kitproof.assignments.models import Assignment
from kitproof.checklists.models import MAX_ITEM_COUNT, Template
from kitproof.inspections.geofence import Position
from kitproof.inspections.models import Inspection, ReadingAcceptance

POSITION_KEYS = ["lat", "lng", "accuracyM", "distanceM"]


@extend_schema_field({"oneOf": [{"type": "string"}, {"type": "number"}]})
class AnswerValueField(serializers.Field):
    def to_internal_value(self, data: Any) -> Any:
        is_number = isinstance(data, int | float) and not isinstance(data, bool)
        return data if is_number else OptionalTextField().run_validation(data)

    def to_representation(self, value: Any) -> Any:
        return value


class AnswerSerializer(DocumentSerializer):
    item_id = serializers.UUIDField()
    value = AnswerValueField(
        allow_null=True,
        default=None,
        help_text="`pass`, `fail`, `na`, a number or text. Null for a photo item.",
    )
    note = OptionalTextField()
    photo_keys = MediaKeysField(default=list)


class InspectionInputSerializer(FieldRecordInputSerializer):
    asset_id = RelatedIdField(Asset, source="asset")
    template_id = RelatedIdField(Template, source="template")
    template_version = serializers.IntegerField(min_value=1, max_value=1_000_000)
    assignment_id = OptionalLinkField(Assignment, source="assignment")
    answers = serializers.ListSerializer[Any](child=AnswerSerializer(), max_length=MAX_ITEM_COUNT)
    photo_keys = MediaKeysField(required=False)
    lat = FiniteFloatField(min_value=-90, max_value=90, allow_null=True, default=None)
    lng = FiniteFloatField(min_value=-180, max_value=180, allow_null=True, default=None)
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True, default=None)
    is_position_mocked = serializers.BooleanField(default=False)
    location_reason = OptionalTextField()
    ai_condition = ConditionSerializer()
    started_at = InstantField()
    submitted_at = InstantField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        assignment = attrs["assignment"]
        if assignment and assignment.asset_id != attrs["asset"].id:
            raise serializers.ValidationError({"assignmentId": "The assignment is for another asset."})
        lat, lng, accuracy_m, is_mocked = (
            attrs.pop(name) for name in ("lat", "lng", "accuracy_m", "is_position_mocked")
        )
        attrs["position"] = None if lat is None or lng is None else Position(lat, lng, accuracy_m, is_mocked)
        return attrs


class InspectionReviewSerializer(CamelCaseSerializer):
    is_rejected = serializers.BooleanField(
        default=False, help_text="Only for an unreviewed inspection flagged `critical_items_skipped`."
    )


class ReadingAcceptanceSerializer(CamelCaseSerializer):
    acceptance = serializers.ChoiceField(
        ReadingAcceptance.choices, help_text="With `replacement`, meter schedules keep their remaining units."
    )


class ItemIssueSerializer(DocumentSerializer):
    item_id = serializers.UUIDField()
    issue_id = serializers.UUIDField()


class InspectionSerializer(OutputSerializer):
    """`lat`, `lng`, `accuracyM` and `distanceM` are null when Staff read a colleague's inspection."""

    client_id = serializers.UUIDField(source="id", read_only=True)
    user_id = serializers.UUIDField(source="author_id", read_only=True)
    answers = AnswerSerializer(many=True, read_only=True)
    ai_condition = ConditionSerializer(read_only=True)
    reviewed_by = serializers.UUIDField(source="reviewed_by_id", read_only=True, allow_null=True)
    needs_review = serializers.BooleanField(read_only=True)
    issue_id = serializers.UUIDField(
        source="blocking_issue_id", read_only=True, allow_null=True, help_text="The blocking issue."
    )
    item_issues = ItemIssueSerializer(
        many=True, read_only=True, help_text="The issue of each failed item that does not block the asset."
    )

    class Meta:
        model = Inspection
        fields = [
            "id",
            "client_id",
            "asset_id",
            "site_id",
            "assignment_id",
            "user_id",
            "template_id",
            "template_version",
            "answers",
            "photo_keys",
            "lat",
            "lng",
            "accuracy_m",
            "distance_m",
            "location_verified",
            "location_reason",
            "result",
            "ai_condition",
            "started_at",
            "submitted_at",
            "received_at",
            "checked_at",
            "recorded_offline",
            "flags",
            "failed_item_labels",
            "meter_reading",
            "previous_meter_reading",
            "meter_unit",
            "reading_acceptance",
            "issue_id",
            "item_issues",
            "needs_review",
            "reviewed_at",
            "reviewed_by",
            "is_rejected",
        ]

    def to_representation(self, instance: Inspection) -> dict[str, Any]:
        representation = super().to_representation(instance)
        return redact_position(
            representation, reader=self.context["request"].user, author_id=instance.author_id
        )


def redact_position(representation: dict[str, Any], *, reader: User, author_id: UUID) -> dict[str, Any]:
    """Return `representation` with null for POSITION_KEYS, unless `reader` may see the author's position."""
    if reader.is_supervisor or reader.id == author_id:
        return representation
    return representation | dict.fromkeys(POSITION_KEYS)
