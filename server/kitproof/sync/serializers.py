from datetime import datetime
from functools import cached_property
from types import SimpleNamespace
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from kitproof.api.fields import OptionalTextField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.core.roles import Role
from kitproof.sync.cursors import encode_cursor, encode_cursors
from kitproof.sync.registry import get_replicated_entities
from kitproof.sync.selectors import RowChange, ScopePull, SyncPage

MAX_CURSOR_LENGTH = 4000


class SyncQuerySerializer(CamelCaseSerializer):
    cursor = OptionalTextField(
        max_length=MAX_CURSOR_LENGTH,
        help_text="The `cursor` of the last page, or the cursors of `scopes` separated by commas.",
    )
    by_scope = serializers.BooleanField(
        default=False, help_text="Divides the working set into scopes that the users of a device can share."
    )


class ChangeSerializer(CamelCaseSerializer):
    scope = serializers.CharField(source="scope.name")
    entity = serializers.CharField()
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    record = serializers.SerializerMethodField(help_text="Null when the row has left the scope.")

    @cached_property
    def record_serializers(self) -> dict[tuple[str, str], serializers.Serializer]:
        """One serializer for each scope name and entity name, since building its fields is slow."""
        return {}

    def get_record(self, change: RowChange) -> dict[str, Any] | None:
        if change.row is None:
            return None
        key = (change.scope.name, change.entity)
        if key not in self.record_serializers:
            serializer_class = get_replicated_entities()[change.entity].serializer_class
            # A serializer hides fields according to `request.user`.
            request = SimpleNamespace(user=change.scope.reader)
            self.record_serializers[key] = serializer_class(context={"request": request})
        return self.record_serializers[key].to_representation(change.row)


class SyncScopeSerializer(CamelCaseSerializer):
    name = serializers.CharField(source="scope.name")
    cursor = serializers.SerializerMethodField()
    starts_full_pull = serializers.BooleanField(
        help_text="The stored rows of the scope that this pull does not resend are obsolete."
    )

    def get_cursor(self, pull: ScopePull) -> str:
        return encode_cursor(pull.cursor)


class SyncUserSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    email = serializers.EmailField()
    role = serializers.ChoiceField(Role.choices)
    team_ids = serializers.ListField(child=serializers.UUIDField())


class SyncPageSerializer(CamelCaseSerializer):
    changes = ChangeSerializer(many=True)
    cursor = serializers.SerializerMethodField()
    scopes = SyncScopeSerializer(many=True, source="pulls")
    user = SyncUserSerializer(help_text="The requesting user, whose role and teams determine `scopes`.")
    has_more = serializers.BooleanField()
    epoch = serializers.UUIDField(help_text="Changes when the database is restored from a backup.")
    full_pull_row_count = serializers.IntegerField(
        allow_null=True,
        help_text="Set on the first page of a full pull. Rows that it does not resend are obsolete.",
    )
    server_time = serializers.SerializerMethodField(help_text="Devices expire sent records by this clock.")

    def get_cursor(self, page: SyncPage) -> str:
        return encode_cursors([pull.cursor for pull in page.pulls])

    def get_server_time(self, page: SyncPage) -> datetime:
        return timezone.now()
