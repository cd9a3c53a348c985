from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from kitproof.accounts.models import User
from kitproof.api.fields import (
    InstantField,
    MediaKeysField,
    OptionalLinkField,
    OptionalTextField,
    RelatedIdField,
    ReplacedClientIdsField,
)
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    FieldRecordInputSerializer,
    OutputSerializer,
)
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import RestrictionCode, RestrictionLevel
from kitproof.assets.serializers import ConditionSerializer
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from kitproof.loans.models import (
    MIN_SIGNATURE_POINT_COUNT,
    ConflictReason,
    Loan,
    LoanRequest,
    LoanReturn,
    WriteOffOutcome,
)

MAX_SHOWN_RESTRICTION_COUNT = 1000
MAX_SETTLED_LOAN_COUNT = 1000


def can_read_signature(reader: User, signer_id: UUID | None) -> bool:
    return reader.is_supervisor or reader.id == signer_id


class OverrideReservationField(serializers.BooleanField):
    def __init__(self) -> None:
        help_text = "A Supervisor accepts an overlap with another user's booking, who is then told."
        super().__init__(default=False, help_text=help_text)


class LoanConditionSerializer(ConditionSerializer):
    photo_keys = MediaKeysField(min_length=1)


class ShownRestrictionSerializer(DocumentSerializer):
    code = serializers.ChoiceField(RestrictionCode.choices)
    level = serializers.ChoiceField(RestrictionLevel.choices)
    ref_id = serializers.UUIDField(required=False)
    # No `max_length`, because the description of an issue that an inspection opened has none.
    description = serializers.CharField(required=False, help_text="That of the issue that `refId` names.")


class LoanRestrictionSerializer(ShownRestrictionSerializer):
    was_shown = serializers.BooleanField(help_text="The loan was sent with it in `shownRestrictions`.")


class LoanExtensionSerializer(DocumentSerializer):
    user_id = serializers.UUIDField()
    extended_at = serializers.DateTimeField()
    due_at = serializers.DateTimeField()
    reason = serializers.CharField()


class LoanReturnSerializer(OutputSerializer):
    condition = LoanConditionSerializer(read_only=True)
    signature_key = serializers.SerializerMethodField()

    class Meta:
        model = LoanReturn
        fields = ["id", "signer_id", "returned_at", "condition", "signature_key"]

    def get_signature_key(self, loan_return: LoanReturn) -> UUID | None:
        is_readable = can_read_signature(self.context["request"].user, loan_return.signer_id)
        return loan_return.signature_key if is_readable else None


class LoanWriteOffSerializer(CamelCaseSerializer):
    outcome = serializers.ChoiceField(WriteOffOutcome.choices, source="write_off_outcome")
    note = serializers.CharField(source="write_off_note")
    reference = serializers.CharField(source="write_off_reference")
    user_id = serializers.UUIDField(source="written_off_by_id")
    written_off_at = serializers.DateTimeField()


class LoanSerializer(OutputSerializer):
    """A signature key is null when Staff read a return that someone else signed."""

    client_id = serializers.UUIDField(source="id", read_only=True)
    issued_by = serializers.UUIDField(source="issued_by_id", read_only=True)
    settled_by = serializers.UUIDField(source="settled_by_id", read_only=True, allow_null=True)
    out_condition = LoanConditionSerializer(read_only=True)
    restrictions = LoanRestrictionSerializer(many=True, read_only=True)
    extensions = LoanExtensionSerializer(many=True, read_only=True)
    return_condition = LoanConditionSerializer(read_only=True, allow_null=True)
    return_signature_key = serializers.SerializerMethodField()
    duplicate_returns = serializers.SerializerMethodField()
    reviewed_by = serializers.UUIDField(source="reviewed_by_id", read_only=True, allow_null=True)
    write_off = serializers.SerializerMethodField()
    conflict_reason = serializers.SerializerMethodField()
    settlement_note = serializers.SerializerMethodField(help_text="Blank for Staff.")

    class Meta:
        model = Loan
        fields = [
            "id",
            "client_id",
            "asset_id",
            "site_id",
            "borrower_user_id",
            "issued_by",
            "loan_request_id",
            "status",
            "out_at",
            "signed_due_at",
            "due_at",
            "extensions",
            "out_condition",
            "out_signature_key",
            "restrictions",
            "returned_at",
            "return_condition",
            "return_signature_key",
            "return_signer_id",
            "duplicate_returns",
            "needs_review",
            "reviewed_by",
            "reviewed_at",
            "write_off",
            "has_conflict",
            "conflict_reason",
            "settled_by",
            "settled_at",
            "settlement_note",
            "received_at",
            "recorded_offline",
            "flags",
        ]

    def get_return_signature_key(self, loan: Loan) -> UUID | None:
        is_readable = can_read_signature(self.context["request"].user, loan.return_signer_id)
        return loan.return_signature_key if is_readable else None

    @extend_schema_field(serializers.ChoiceField(ConflictReason.choices, allow_null=True))
    def get_conflict_reason(self, loan: Loan) -> str | None:
        return loan.conflict_reason or None

    def get_settlement_note(self, loan: Loan) -> str:
        # The note can describe another user's loan.
        return loan.settlement_note if self.context["request"].user.is_supervisor else ""

    @extend_schema_field(LoanWriteOffSerializer(allow_null=True))
    def get_write_off(self, loan: Loan) -> dict[str, Any] | None:
        return LoanWriteOffSerializer(loan).data if loan.written_off_at else None

    @extend_schema_field(LoanReturnSerializer(many=True))
    def get_duplicate_returns(self, loan: Loan) -> list[dict[str, Any]]:
        return [
            LoanReturnSerializer(loan_return, context=self.context).data
            for loan_return in loan.returns.all()
            if loan_return.is_duplicate
        ]


class LoanConflictSerializer(CamelCaseSerializer):
    loans = LoanSerializer(many=True, help_text="Earliest first. Empty if the asset has no open conflict.")


class SignedInputSerializer(FieldRecordInputSerializer):
    signature_point_count = serializers.IntegerField(help_text=f"At least {MIN_SIGNATURE_POINT_COUNT}.")


class LoanInputSerializer(SignedInputSerializer):
    asset_id = RelatedIdField(Asset, source="asset")
    borrower_user_id = RelatedIdField(User, source="borrower_user")
    loan_request_id = OptionalLinkField(LoanRequest, source="loan_request")
    out_at = InstantField()
    due_at = InstantField()
    out_condition = LoanConditionSerializer()
    out_signature_key = serializers.UUIDField()
    override_reservation = OverrideReservationField()
    shown_restrictions = serializers.ListField(
        child=ShownRestrictionSerializer(),
        max_length=MAX_SHOWN_RESTRICTION_COUNT,
        required=False,
        help_text="The restrictions that the borrower saw above the signature.",
    )
    is_return_queued = serializers.BooleanField(
        required=False, help_text="The device sends the return next, so no overlap is reported before that."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        request = attrs["loan_request"]
        expected_ids = (attrs["asset"].id, attrs["borrower_user"].id)
        if request and (request.asset_id, request.borrower_user_id) != expected_ids:
            raise serializers.ValidationError({"loanRequestId": "The request has another asset or borrower."})
        return attrs


class LoanReturnInputSerializer(SignedInputSerializer):
    returned_at = InstantField()
    return_condition = LoanConditionSerializer()
    return_signature_key = serializers.UUIDField()
    is_signed_by_borrower = serializers.BooleanField(
        default=False, help_text="The borrower signed on a Supervisor's device. Otherwise the sender signed."
    )


class LoanExtensionInputSerializer(CamelCaseSerializer):
    due_at = InstantField()
    reason = OptionalTextField()
    override_reservation = OverrideReservationField()


class LoanSettlementSerializer(CamelCaseSerializer):
    kept_loan_id = RelatedIdField(
        Loan,
        source="kept_loan",
        allow_null=True,
        help_text="The loan of the user who has the asset. Every other open loan of the asset is closed.",
    )
    loan_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_SETTLED_LOAN_COUNT,
        required=False,
        help_text="Limits the settlement to these loans. Any other stays as it is.",
    )
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class LoanWriteOffInputSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField()
    replaced_client_ids = ReplacedClientIdsField()
    outcome = serializers.ChoiceField(WriteOffOutcome.choices)
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    reference = OptionalTextField(max_length=MAX_NAME_LENGTH, help_text="Such as a crime reference.")
