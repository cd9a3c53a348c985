from typing import Any

from rest_framework import serializers

from kitproof.accounts.models import Team
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import (
    CamelCaseSerializer,
    DocumentSerializer,
    IdempotentInputSerializer,
    OutputSerializer,
)
from kitproof.assets.models import Asset, DueReason, IntervalUnit, Schedule
from kitproof.assets.schedules import get_due_reading
from kitproof.checklists.models import Template

NEXT_DUE_AT_HELP = "Null while a meter schedule waits for `nextDueReading`."
NEXT_DUE_READING_HELP = "Only for a meter schedule that has a pass and a reading."


class ScheduleSummarySerializer(DocumentSerializer):
    id = serializers.UUIDField()
    template_id = serializers.UUIDField()
    interval_count = serializers.IntegerField()
    interval_unit = serializers.ChoiceField(IntervalUnit.choices)
    is_use_based = serializers.BooleanField()
    team_id = serializers.UUIDField(allow_null=True)
    last_passed_at = serializers.DateTimeField(allow_null=True)
    next_due_at = serializers.DateTimeField(allow_null=True, help_text=NEXT_DUE_AT_HELP)
    next_due_reading = serializers.FloatField(allow_null=True, help_text=NEXT_DUE_READING_HELP)
    due_reason = serializers.ChoiceField(DueReason.choices)


class ScheduleSerializer(OutputSerializer):
    next_due_reading = serializers.SerializerMethodField(help_text=NEXT_DUE_READING_HELP)

    class Meta:
        model = Schedule
        fields = [
            "id",
            "asset_id",
            "is_primary",
            "template_id",
            "interval_count",
            "interval_unit",
            "is_use_based",
            "team_id",
            "last_passed_at",
            "next_due_at",
            "next_due_reading",
            "due_reason",
        ]

    def get_next_due_reading(self, schedule: Schedule) -> float | None:
        return get_due_reading(schedule)


class ScheduleSettingsSerializer(CamelCaseSerializer):
    # `validated_data` holds the parameters of `ScheduleSettings`.
    template_id = RelatedIdField(Template)
    interval_count = serializers.IntegerField(min_value=1, help_text="1 for the unit `shift`.")
    interval_unit = serializers.ChoiceField(IntervalUnit.choices)
    is_use_based = serializers.BooleanField(
        required=False, help_text="Required before use, but never assigned. Defaults to false."
    )
    team_id = RelatedIdField(
        Team, allow_null=True, required=False, help_text="Null means the asset's responsible team."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return attrs | {name: attrs[name].id for name in ("template_id", "team_id") if attrs.get(name)}


class NewScheduleSerializer(ScheduleSettingsSerializer, IdempotentInputSerializer):
    asset_id = RelatedIdField(Asset, source="asset")
