from typing import Any

from django.utils import timezone
from rest_framework import serializers

from kitproof.accounts.models import Site, Team, User
from kitproof.api.fields import (
    ExpectedListsField,
    InstantField,
    MediaKeysField,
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
from kitproof.assets.models import (
    MAX_ASSET_TAG_LENGTH,
    MAX_BARCODE_COUNT,
    MAX_BARCODE_LENGTH,
    MAX_CUSTOM_FIELD_COUNT,
    MAX_INTERVAL_DAYS,
    MAX_REFERENCE_PHOTO_COUNT,
    ArchiveReason,
    Asset,
)
from kitproof.assets.representation import build_asset_representation
from kitproof.assets.restrictions import (
    Readiness,
    Restriction,
    RestrictionCode,
    RestrictionLevel,
)
from kitproof.assets.schedule_list_field import ScheduleListField
from kitproof.assets.schedule_serializers import ScheduleSummarySerializer
from kitproof.assets.sightings import SightingSource
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import PhotoRefusalReason, RecordFlag
from kitproof.core.naming import build_name_key

AI_UNAVAILABLE_NOTE = "AI unavailable"
PRIMARY_SCHEDULE_HELP = (
    "Of the primary schedule. A new asset needs it unless its category has default schedules."
)


class ConditionSerializer(DocumentSerializer):
    score = serializers.IntegerField(min_value=1, max_value=5, help_text="The user's final value.")
    ai_score = serializers.IntegerField(min_value=1, max_value=5, allow_null=True, default=None)
    notes = OptionalTextField()
    refusal_reason = serializers.ChoiceField(
        PhotoRefusalReason.choices, required=False, help_text="The code of a 422 from `POST /assess`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        reason = attrs.get("refusalReason")
        note = PhotoRefusalReason(reason).label if reason else AI_UNAVAILABLE_NOTE
        if attrs["aiScore"] is None and note not in attrs["notes"]:
            attrs["notes"] = ". ".join(filter(None, [note, attrs["notes"]]))
        return attrs


class LastCheckSerializer(DocumentSerializer):
    inspection_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    template_name = serializers.CharField()
    result = serializers.ChoiceField(["pass", "fail"])
    location_verified = serializers.BooleanField()
    condition_score = serializers.IntegerField(min_value=1, max_value=5)
    failed_item_labels = serializers.ListField(child=serializers.CharField())
    reviewed_at = serializers.DateTimeField(required=False, help_text="Once it is accepted or rejected.")
    is_rejected = serializers.BooleanField(required=False)
    flags = serializers.ListField(
        child=serializers.ChoiceField(RecordFlag.choices), help_text="As they were when it was stored."
    )


class SightingSerializer(DocumentSerializer):
    seen_at = serializers.DateTimeField()
    seen_in = serializers.ChoiceField(SightingSource.choices)
    site_id = serializers.UUIDField(allow_null=True, help_text="Null for an unverified inspection.")
    location = serializers.CharField()


class OpenIssueSerializer(DocumentSerializer):
    id = serializers.UUIDField()
    is_blocking = serializers.BooleanField()
    blocks_at = serializers.DateTimeField(
        required=False, help_text="A timed defect blocks from this instant."
    )


class CertificateSummarySerializer(DocumentSerializer):
    certificate_type_id = serializers.UUIDField()
    type_name = serializers.CharField()
    required_at = serializers.DateTimeField(allow_null=True, help_text="Null if the type is not required.")
    certificate_id = serializers.UUIDField(allow_null=True, help_text="The certificate that counts.")
    expires_on = serializers.DateField(allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True, help_text="The midnight that ends `expiresOn`.")


class OneOffAssignmentSerializer(DocumentSerializer):
    id = serializers.UUIDField()
    template_id = serializers.UUIDField()
    due_at = serializers.DateTimeField()


class BookedPeriodSerializer(DocumentSerializer):
    start_at = serializers.DateTimeField()
    due_at = serializers.DateTimeField()


class CustomFieldSerializer(DocumentSerializer):
    label = serializers.CharField(max_length=MAX_NAME_LENGTH)  # type: ignore[assignment]
    value = OptionalTextField()


def validate_unique_labels(custom_fields: list[dict[str, str]]) -> None:
    if len({build_name_key(field["label"]) for field in custom_fields}) != len(custom_fields):
        raise serializers.ValidationError("Labels must be unique in any letter case.")


class BarcodesField(serializers.ListField):
    child = serializers.CharField(max_length=MAX_BARCODE_LENGTH)

    def to_internal_value(self, data: Any) -> list[str]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class AssetSerializer(OutputSerializer):
    certificates = CertificateSummarySerializer(
        source="certificate_summaries", many=True, read_only=True, help_text="Each type that it needs or has."
    )
    category = serializers.CharField(source="category_name", read_only=True)
    custom_fields = CustomFieldSerializer(many=True, read_only=True)
    readiness = serializers.ChoiceField(
        Readiness.choices, read_only=True, help_text="At the time of the response."
    )
    schedules = ScheduleSummarySerializer(
        source="schedule_summaries", many=True, read_only=True, help_text="The primary schedule is first."
    )
    open_issues = OpenIssueSerializer(
        source="open_issue_summaries", many=True, read_only=True, help_text="Unresolved, oldest first."
    )
    one_off_assignments = OneOffAssignmentSerializer(
        source="one_off_summaries", many=True, read_only=True, help_text="Open, earliest due first."
    )
    booked_periods = BookedPeriodSerializer(
        many=True, read_only=True, help_text="Those of its approved loan requests, earliest first."
    )
    last_check = LastCheckSerializer(read_only=True, allow_null=True)
    last_seen = SightingSerializer(read_only=True, allow_null=True)
    archive_reason = serializers.ChoiceField(ArchiveReason.choices, read_only=True, allow_null=True)

    class Meta:
        model = Asset
        fields = [
            "id",
            "org_id",
            "site_id",
            "name",
            "category",
            "category_id",
            "make",
            "model",
            "serial",
            "asset_tag",
            "barcodes",
            "location",
            "moved_at",
            "last_seen",
            "custom_fields",
            "photo_keys",
            "interval_days",
            "template_id",
            "responsible_team_id",
            "status",
            "status_changed_at",
            "readiness",
            "schedules",
            "open_issues",
            "one_off_assignments",
            "certificates",
            "booked_periods",
            "loan_due_at",
            "last_check_at",
            "last_check",
            "next_due_at",
            "returned_to_service_at",
            "condition_score",
            "meter_reading",
            "meter_read_at",
            "meter_unit",
            "missing_since",
            "archive_reason",
            "has_history",
            "created_at",
        ]

    def to_representation(self, instance: Asset) -> dict[str, Any]:
        return build_asset_representation(instance, at=timezone.now())


class AssetArchiveSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ArchiveReason.choices, required=False)


class RestrictionQuerySerializer(CamelCaseSerializer):
    user_id = RelatedIdField(User, source="user", required=False, help_text="Staff may name only themselves.")
    at = InstantField(default=timezone.now, help_text="Due times are compared with it. Defaults to now.")
    until = InstantField(required=False, help_text="The end of the intended period of use.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "until" in attrs and attrs["until"] < attrs["at"]:
            raise serializers.ValidationError({"until": "until must not be earlier than at."})
        return attrs


class RestrictionSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(RestrictionCode.choices)
    level = serializers.ChoiceField(RestrictionLevel.choices)
    ref_id = serializers.UUIDField(
        required=False, help_text="The record that causes it, or the type of one that is missing."
    )

    def to_representation(self, instance: Restriction) -> dict[str, Any]:
        return {key: value for key, value in super().to_representation(instance).items() if value is not None}


class AssetRestrictionsSerializer(CamelCaseSerializer):
    readiness = serializers.ChoiceField(Readiness.choices)
    restrictions = RestrictionSerializer(many=True)


class AssetInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    category = OptionalTextField(
        source="category_name",
        max_length=MAX_NAME_LENGTH,
        help_text="A current or former name, in any letter case. An unknown name creates a category.",
    )
    make = OptionalTextField(max_length=MAX_NAME_LENGTH)
    model = OptionalTextField(max_length=MAX_NAME_LENGTH)
    serial = OptionalTextField(max_length=MAX_NAME_LENGTH)
    asset_tag = OptionalTextField(max_length=MAX_ASSET_TAG_LENGTH, help_text="Generated when blank.")
    site_id = RelatedIdField(Site, source="site")
    location = OptionalTextField(max_length=MAX_NAME_LENGTH, help_text="Within the site.")
    barcodes = BarcodesField(max_length=MAX_BARCODE_COUNT, required=False)
    custom_fields = ReplacedListField(
        child=CustomFieldSerializer(),
        max_length=MAX_CUSTOM_FIELD_COUNT,
        required=False,
        validators=[validate_unique_labels],
    )
    photo_keys = MediaKeysField(
        max_length=MAX_REFERENCE_PHOTO_COUNT, help_text="May be empty only if the asset has no photo."
    )
    interval_days = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_DAYS, required=False, help_text=PRIMARY_SCHEDULE_HELP
    )
    template_id = RelatedIdField(Template, source="template", required=False, help_text=PRIMARY_SCHEDULE_HELP)
    schedules = ScheduleListField(
        allow_empty=False, help_text="All its schedules, in place of `templateId` and `intervalDays`."
    )
    responsible_team_id = RelatedIdField(Team, source="responsible_team", allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "schedules" in attrs and attrs.keys() & {"template", "interval_days"}:
            raise serializers.ValidationError(
                {"schedules": "Omit templateId and intervalDays to send schedules."}
            )
        return attrs


class AssetEditSerializer(AssetInputSerializer):
    expected_lists = ExpectedListsField()


class NewAssetSerializer(AssetInputSerializer, IdempotentInputSerializer):
    photo_keys = MediaKeysField(min_length=1, max_length=MAX_REFERENCE_PHOTO_COUNT)
