from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.operations.backups.status import BackupState
from kitproof.operations.health import ComponentStatus, OverallStatus
from kitproof.operations.models import BackupRun, RestoreNotice


class HealthSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(OverallStatus.choices)
    database = serializers.ChoiceField(ComponentStatus.choices)
    redis = serializers.ChoiceField(ComponentStatus.choices)
    storage = serializers.ChoiceField(ComponentStatus.choices)
    beat = serializers.ChoiceField(ComponentStatus.choices)
    last_beat_at = serializers.DateTimeField(allow_null=True)


class BackupRunSerializer(OutputSerializer):
    class Meta:
        model = BackupRun
        fields = ["id", "status", "started_at"]


class RestoreNoticeSerializer(OutputSerializer):
    """What the server stored between `backupStartedAt` and `restoredAt` was lost."""

    is_acknowledged = serializers.SerializerMethodField(help_text="By the Admin who reads it.")

    class Meta:
        model = RestoreNotice
        fields = ["id", "backup_started_at", "restored_at", "lost_blocked_asset_names", "is_acknowledged"]

    def get_is_acknowledged(self, notice: RestoreNotice) -> bool:
        return self.context["request"].user.id in notice.acknowledged_by_ids


class BackupStatusSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(BackupState.choices)
    last_success_at = serializers.DateTimeField(allow_null=True)
    next_backup_at = serializers.DateTimeField(allow_null=True)
    recent_runs = BackupRunSerializer(many=True)
    restores = RestoreNoticeSerializer(many=True, help_text="Newest first.")
