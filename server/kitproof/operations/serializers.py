from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.operations.backups.schedule import BackupState
from kitproof.operations.health import ComponentStatus, OverallStatus
from kitproof.operations.models import BackupRun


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


class BackupStatusSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(BackupState.choices)
    last_success_at = serializers.DateTimeField(allow_null=True)
    next_backup_at = serializers.DateTimeField(allow_null=True)
    recent_runs = BackupRunSerializer(many=True)
