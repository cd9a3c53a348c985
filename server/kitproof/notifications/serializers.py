from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.notifications.models import (
    MAX_PUSH_TOKEN_LENGTH,
    Notification,
    NotificationKind,
    NotificationSettings,
)

MAX_READ_KEY_COUNT = 500


class NotificationSerializer(OutputSerializer):
    class Meta:
        model = Notification
        fields = [
            "id",
            "user_id",
            "kind",
            "ref_entity",
            "ref_id",
            "ref_count",
            "title",
            "body",
            "is_urgent",
            "deduplication_key",
            "sent_at",
            "read_at",
        ]


class ReadAllSerializer(CamelCaseSerializer):
    ref_id = serializers.UUIDField(
        required=False, help_text="Limits the request to one record's notifications."
    )
    deduplication_keys = serializers.ListField(
        child=serializers.CharField(),
        max_length=MAX_READ_KEY_COUNT,
        required=False,
        help_text="Limits the request to the notifications with these keys. An unknown key is ignored.",
    )


class NotificationSettingsSerializer(OutputSerializer):
    muted_kinds = serializers.ListField(
        child=serializers.ChoiceField(NotificationKind.choices), max_length=len(NotificationKind)
    )

    class Meta:
        model = NotificationSettings
        fields = ["id", "muted_kinds"]


class KindSettingSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(NotificationKind.choices)
    is_muted = serializers.BooleanField()


class PushTokenSerializer(CamelCaseSerializer):
    token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)
