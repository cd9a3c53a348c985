from typing import Any

from rest_framework import serializers

from kitproof.audit.models import AuditEntry
from kitproof.audit.selectors import parse_visible_payload
from kitproof.core.serializers import CamelCaseSerializer, OutputSerializer


class AuditEntrySerializer(OutputSerializer):
    before = serializers.DictField(read_only=True, allow_null=True)
    after = serializers.DictField(read_only=True, allow_null=True)

    class Meta:
        model = AuditEntry
        fields = [
            "id",
            "sequence",
            "actor_id",
            "entity",
            "entity_id",
            "action",
            "asset_id",
            "at",
            "hash",
            "before",
            "after",
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        payload = parse_visible_payload(instance.payload_content, self.context["request"].user)
        return super().to_representation(instance) | payload


class ChainVerificationSerializer(CamelCaseSerializer):
    is_chain_valid = serializers.BooleanField()
    entry_count = serializers.IntegerField()
    head_sequence = serializers.IntegerField()
    head_hash = serializers.CharField()
    first_invalid_sequence = serializers.IntegerField(allow_null=True)
