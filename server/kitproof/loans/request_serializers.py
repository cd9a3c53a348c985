from typing import Any

from django.utils import timezone
from rest_framework import serializers

from kitproof.accounts.models import User
from kitproof.api.fields import InstantField, OptionalTextField, RelatedIdField, ReplacedClientIdsField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.assets.models import Asset
from kitproof.core.limits import MAX_TEXT_LENGTH
from kitproof.loans.models import LoanRequest

MAX_BOOKING_ASSET_COUNT = 50


class LoanRequestSerializer(OutputSerializer):
    """`assetName` and `assetTag` identify an asset that has since been deleted."""

    asset_name = serializers.CharField(source="asset.name", read_only=True)
    asset_tag = serializers.CharField(source="asset.asset_tag", read_only=True)
    decided_by = serializers.UUIDField(source="decided_by_id", read_only=True, allow_null=True)
    cancelled_by = serializers.UUIDField(source="cancelled_by_id", read_only=True, allow_null=True)

    class Meta:
        model = LoanRequest
        fields = [
            "id",
            "booking_id",
            "asset_id",
            "asset_name",
            "asset_tag",
            "site_id",
            "borrower_user_id",
            "start_at",
            "due_at",
            "note",
            "status",
            "requested_at",
            "decided_by",
            "decided_at",
            "decision_reason",
            "cancelled_by",
            "cancelled_at",
        ]


class LoanRequestInputSerializer(IdempotentInputSerializer):
    replaced_client_ids = ReplacedClientIdsField()
    asset_id = RelatedIdField(Asset, source="asset", required=False)
    asset_ids = serializers.ListField(
        child=RelatedIdField(Asset),
        source="assets",
        min_length=1,
        max_length=MAX_BOOKING_ASSET_COUNT,
        required=False,
        help_text="In place of `assetId`. Each asset gets a request, and all have the same `bookingId`.",
    )
    start_at = InstantField(required=False, help_text="An absent or past value means now.")
    due_at = InstantField()
    note = OptionalTextField()
    borrower_user_id = RelatedIdField(
        User, source="borrower_user", required=False, help_text="Supervisors only. Approves the request."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("asset" in attrs) == ("assets" in attrs):
            raise serializers.ValidationError({"assetId": "Pass exactly one of assetId and assetIds."})
        assets = attrs.pop("assets", None) or [attrs.pop("asset")]
        return attrs | {"assets": list(dict.fromkeys(assets))}


class LoanRequestActionSerializer(CamelCaseSerializer):
    applies_to_booking = serializers.BooleanField(
        default=False,
        help_text="Also applies to the other requests of the booking that have the same status.",
    )


class LoanApprovalSerializer(LoanRequestActionSerializer):
    reason = OptionalTextField()


class LoanDeclineSerializer(LoanRequestActionSerializer):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class AvailabilityQuerySerializer(CamelCaseSerializer):
    start_at = InstantField(default=timezone.now, help_text="Defaults to now.")
    due_at = InstantField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["due_at"] <= attrs["start_at"]:
            raise serializers.ValidationError({"dueAt": "dueAt must be later than startAt."})
        return attrs
