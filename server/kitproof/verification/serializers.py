from typing import Any

from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.audit_chain.printed_heads import PrintedHeadStatus, parse_printed_hash
from kitproof.audit_chain.selectors import ChainLink
from kitproof.verification.records import MismatchReason
from kitproof.verification.services import MAX_MISMATCH_COUNT
from kitproof.verification.stored_heads import StoredHeadStatus


class VerificationQuerySerializer(CamelCaseSerializer):
    step_size = serializers.IntegerField(
        min_value=1,
        required=False,
        help_text="Verify at most this many entries, and their records. The default is all.",
    )
    after_sequence = serializers.IntegerField(
        min_value=0, required=False, help_text="`nextAfterSequence` of the previous step."
    )
    printed_sequence = serializers.IntegerField(
        min_value=1, required=False, help_text="The entry number in a PDF's footer."
    )
    printed_hash = serializers.CharField(
        max_length=200, required=False, help_text="At least the first 16 digits of the hash in that footer."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        sequence, hash_text = attrs.pop("printed_sequence", None), attrs.pop("printed_hash", "")
        if hash_text and not sequence:
            raise serializers.ValidationError({"printedSequence": "printedHash needs printedSequence."})
        try:
            attrs["printed_head"] = ChainLink(sequence, parse_printed_hash(hash_text)) if sequence else None
        except ValueError as error:
            raise serializers.ValidationError({"printedHash": str(error)}) from error
        return attrs


class MismatchSerializer(CamelCaseSerializer):
    entity = serializers.CharField()
    entity_id = serializers.UUIDField()
    reason = serializers.ChoiceField(MismatchReason.choices)
    asset_id = serializers.UUIDField(allow_null=True)
    recorded_at = serializers.DateTimeField(
        allow_null=True, help_text="The time of the record's first entry."
    )


class ChainVerificationSerializer(CamelCaseSerializer):
    is_chain_valid = serializers.BooleanField(help_text="For a step, it covers only that step's entries.")
    are_records_valid = serializers.BooleanField(help_text="For a step, it covers only that step's records.")
    mismatches = MismatchSerializer(many=True, help_text=f"The first {MAX_MISMATCH_COUNT}.")
    entry_count = serializers.IntegerField(source="chain.entry_count")
    head_sequence = serializers.IntegerField(source="chain.head_sequence")
    head_hash = serializers.CharField(source="chain.head_hash")
    first_invalid_sequence = serializers.IntegerField(allow_null=True)
    next_after_sequence = serializers.IntegerField(allow_null=True, help_text="Null after the last step.")
    is_checkpoint_valid = serializers.BooleanField(
        help_text="False if the oldest entries were removed by anything other than retention."
    )
    stored_head_status = serializers.ChoiceField(
        StoredHeadStatus.choices,
        source="stored_heads.status",
        allow_null=True,
        help_text="The comparison with the heads in the backup storage. Null before the last step.",
    )
    printed_head_status = serializers.ChoiceField(PrintedHeadStatus.choices, allow_null=True)
