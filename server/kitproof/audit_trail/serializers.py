from datetime import UTC

from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.audit_trail.changes import Change


class AuditChangeSerializer(CamelCaseSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    before = serializers.CharField(allow_null=True, allow_blank=True, help_text="Null for an addition.")
    after = serializers.CharField(allow_null=True, allow_blank=True, help_text="Null for a removal.")

    def to_representation(self, instance: Change) -> dict[str, str | None]:
        return instance._asdict()


class AuditEntrySerializer(CamelCaseSerializer):
    """`before` and `after` hold the stored values. `sentence` and `changes` are in users' words."""

    id = serializers.UUIDField(source="entry.id")
    org_id = serializers.UUIDField(source="entry.organisation_id")
    sequence = serializers.IntegerField(source="entry.sequence")
    actor_id = serializers.UUIDField(allow_null=True)
    is_automatic = serializers.BooleanField(help_text="Kitproof made the change. `actorId` only caused it.")
    entity = serializers.CharField(source="entry.entity")
    entity_id = serializers.UUIDField(source="entry.entity_id")
    action = serializers.CharField(source="entry.action")
    asset_id = serializers.UUIDField(source="entry.asset_id", allow_null=True)
    at = serializers.DateTimeField(source="entry.at", default_timezone=UTC)
    hash = serializers.CharField(source="entry.hash")
    before = serializers.DictField(allow_null=True)
    after = serializers.DictField(allow_null=True)
    is_erased = serializers.BooleanField()
    time_zone = serializers.CharField()
    sentence = serializers.CharField()
    changes = AuditChangeSerializer(many=True)
