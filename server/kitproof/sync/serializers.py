from datetime import datetime
from functools import cached_property
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from kitproof.api.fields import OptionalTextField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.sync.cursors import encode_cursor
from kitproof.sync.registry import get_replicated_entities
from kitproof.sync.selectors import RowChange, SyncPage


class SyncQuerySerializer(CamelCaseSerializer):
    cursor = OptionalTextField()


class ChangeSerializer(CamelCaseSerializer):
    entity = serializers.CharField()
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    record = serializers.SerializerMethodField(help_text="Null when the row has left the working set.")

    @cached_property
    def record_serializers(self) -> dict[str, serializers.Serializer]:
        entities = get_replicated_entities()
        return {name: entity.serializer_class(context=self.context) for name, entity in entities.items()}

    def get_record(self, change: RowChange) -> dict[str, Any] | None:
        if change.row is None:
            return None
        return self.record_serializers[change.entity].to_representation(change.row)


class SyncPageSerializer(CamelCaseSerializer):
    changes = ChangeSerializer(many=True)
    cursor = serializers.SerializerMethodField()
    has_more = serializers.BooleanField()
    epoch = serializers.UUIDField(help_text="Changes when the database is restored from a backup.")
    full_pull_row_count = serializers.IntegerField(
        allow_null=True,
        help_text="Set on the first page of a full pull. Rows that it does not resend are obsolete.",
    )
    server_time = serializers.SerializerMethodField(help_text="Devices expire sent records by this clock.")

    def get_cursor(self, page: SyncPage) -> str:
        return encode_cursor(page.cursor)

    def get_server_time(self, page: SyncPage) -> datetime:
        return timezone.now()
