from typing import Any

from rest_framework import serializers

from kitproof.accounts.date_ranges import DateRangeSerializer
from kitproof.accounts.models import Site, Team
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assignments.outcomes import Outcome
from kitproof.assignments.serializers import AssignmentSerializer
from kitproof.core.errors import RequestError
from kitproof.issues.models import Severity
from kitproof.loans.models import WriteOffOutcome

MAX_PERIOD_DAYS = 731


class MetricPeriodSerializer(DateRangeSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if day_count > MAX_PERIOD_DAYS:
            message = f"startDate to endDate spans {day_count} days; the limit is {MAX_PERIOD_DAYS}."
            raise RequestError("period_too_long", message, field_name="endDate")
        return super().validate(attrs)


class ScopeSerializer(MetricPeriodSerializer):
    site_id = RelatedIdField(Site, source="site", required=False)
    team_id = RelatedIdField(Team, source="team", required=False)


class RateField(serializers.FloatField):
    def __init__(self) -> None:
        super().__init__(allow_null=True, help_text="From 0 to 1. Null if the denominator is zero.")


class PerformanceMetricsSerializer(CamelCaseSerializer):
    assigned_count = serializers.IntegerField(help_text="Fell due, or was done early, in the period.")
    done_count = serializers.IntegerField()
    on_time_count = serializers.IntegerField()
    not_yet_due_count = serializers.IntegerField()
    inspection_count = serializers.IntegerField()
    inspection_with_failed_item_count = serializers.IntegerField()
    assessed_item_count = serializers.IntegerField()
    failed_item_count = serializers.IntegerField()
    completion_rate = RateField()
    on_time_rate = RateField()
    failed_item_rate = RateField()


class PerformanceRowSerializer(PerformanceMetricsSerializer):
    id = serializers.UUIDField(help_text="The id of the user or team.")


class PerformanceSerializer(CamelCaseSerializer):
    total = PerformanceMetricsSerializer()
    teams = PerformanceRowSerializer(many=True)
    users = PerformanceRowSerializer(many=True)


class ComplianceSerializer(CamelCaseSerializer):
    asset_count = serializers.IntegerField()
    in_date_count = serializers.IntegerField()
    awaiting_check_count = serializers.IntegerField()
    overdue_count = serializers.IntegerField()
    out_of_service_count = serializers.IntegerField()
    in_date_rate = RateField()


class InspectionWeekSerializer(CamelCaseSerializer):
    start_date = serializers.DateField(help_text="A Monday. It may precede the period.")
    passed_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()


class FailedItemSerializer(CamelCaseSerializer):
    item_label = serializers.CharField(source="label")
    count = serializers.IntegerField()


class InspectionMetricsSerializer(CamelCaseSerializer):
    total_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    verified_count = serializers.IntegerField()
    verified_rate = RateField()
    weeks = InspectionWeekSerializer(many=True)
    most_failed_items = FailedItemSerializer(many=True)


class AssetFrequencySerializer(CamelCaseSerializer):
    asset_id = serializers.UUIDField()
    count = serializers.IntegerField()


class AssetDurationSerializer(CamelCaseSerializer):
    hours = serializers.FloatField()
    asset_count = serializers.IntegerField()
    most_frequent_assets = AssetFrequencySerializer(many=True)


class UtilisationSerializer(AssetDurationSerializer):
    rate = RateField()
    idle_asset_count = serializers.IntegerField(help_text="Neither lent nor run on a meter in the period.")
    meter_hours = serializers.FloatField(help_text="Run on hour meters. `hours` is the time on loan.")
    metered_asset_count = serializers.IntegerField(help_text="For these, `rate` counts only `meterHours`.")


class SeverityResolutionSerializer(CamelCaseSerializer):
    severity = serializers.ChoiceField(Severity.choices)
    resolved_count = serializers.IntegerField()
    mean_hours = serializers.FloatField()


class ResolutionTimesSerializer(CamelCaseSerializer):
    resolved_count = serializers.IntegerField()
    mean_hours = serializers.FloatField(allow_null=True)
    severities = SeverityResolutionSerializer(many=True)


class WriteOffCountSerializer(CamelCaseSerializer):
    outcome = serializers.ChoiceField(WriteOffOutcome.choices)
    count = serializers.IntegerField()


class AnalyticsSerializer(CamelCaseSerializer):
    compliance = ComplianceSerializer()
    inspections = InspectionMetricsSerializer()
    downtime = AssetDurationSerializer()
    resolution = ResolutionTimesSerializer()
    utilisation = UtilisationSerializer()
    write_offs = WriteOffCountSerializer(many=True, help_text="Most frequent first. A count is never 0.")


class SiteMetricsSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    asset_count = serializers.IntegerField(help_text="Unarchived now, as are those of the next two counts.")
    check_required_count = serializers.IntegerField()
    blocked_count = serializers.IntegerField()
    assigned_count = serializers.IntegerField()
    missed_count = serializers.IntegerField()
    inspection_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    downtime = AssetDurationSerializer()


class SiteComparisonSerializer(CamelCaseSerializer):
    sites = SiteMetricsSerializer(many=True)


class CountedAssignmentSerializer(AssignmentSerializer):
    """`outcome` is as of the end of the period. The `counted` fields are as of when it fell due."""

    outcome = serializers.ChoiceField(Outcome.choices, read_only=True)
    counted_due_at = serializers.DateTimeField(read_only=True)
    counted_site_id = serializers.UUIDField(read_only=True)
    counted_user_id = serializers.UUIDField(read_only=True, allow_null=True)
    counted_team_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta(AssignmentSerializer.Meta):
        fields = [
            *AssignmentSerializer.Meta.fields,
            "outcome",
            "counted_due_at",
            "counted_site_id",
            "counted_user_id",
            "counted_team_id",
        ]


class OutageSerializer(CamelCaseSerializer):
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField()


class AssetOutagesSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="The id of the asset.")
    outages = OutageSerializer(many=True, help_text="Clipped to the elapsed part of the period.")


class ConditionPointSerializer(CamelCaseSerializer):
    assessed_at = serializers.DateTimeField()
    score = serializers.IntegerField()


class UsageWeekSerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    loan_hours = serializers.FloatField()
    meter_usage = serializers.FloatField(help_text="What that week's readings added, in the asset's unit.")


class AssetLifecycleSerializer(CamelCaseSerializer):
    conditions = ConditionPointSerializer(many=True)
    usage_weeks = UsageWeekSerializer(many=True)
