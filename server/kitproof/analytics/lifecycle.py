"""The metrics of one asset. Every role reads them, so they identify no loan and no user."""

from datetime import date
from operator import itemgetter
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import DateField, Sum, Value
from django.db.models.functions import TruncWeek
from django.utils import timezone

from kitproof.analytics.arithmetic import convert_to_hours
from kitproof.analytics.intervals import build_duration_sum, remove_overlaps
from kitproof.analytics.loan_metrics import filter_loan_intervals
from kitproof.analytics.scope import Scope
from kitproof.analytics.weeks import WEEK, list_week_start_dates
from kitproof.assets.models import Asset
from kitproof.core.times import get_start_of_day
from kitproof.loans.models import LoanReturn

MAX_CONDITION_COUNT = 20
USAGE_WEEK_COUNT = 10


def list_conditions(asset: Asset) -> list[dict[str, Any]]:
    """Return the latest final scores of inspections, handovers and returns, oldest first."""
    loan_returns = LoanReturn.get_organisation_rows(asset.organisation_id).filter(loan__asset=asset)
    sources = [
        asset.inspections.order_by("-checked_at").values_list("checked_at", "ai_condition__score"),
        asset.loans.order_by("-out_at").values_list("out_at", "out_condition__score"),
        loan_returns.order_by("-returned_at").values_list("returned_at", "condition__score"),
    ]
    conditions = [
        {"assessed_at": assessed_at, "score": score}
        for source in sources
        for assessed_at, score in source[:MAX_CONDITION_COUNT]
    ]
    return sorted(conditions, key=itemgetter("assessed_at"))[-MAX_CONDITION_COUNT:]


def list_usage_weeks(asset: Asset) -> list[dict[str, Any]]:
    time_zone = asset.site.time_zone
    today = timezone.localdate(timezone=ZoneInfo(time_zone))
    start_dates = list_week_start_dates(today - (USAGE_WEEK_COUNT - 1) * WEEK, today)
    scope = Scope(asset.organisation_id, start_dates[0], today, asset.site)
    loans = filter_loan_intervals(asset.loans.all(), scope)
    duration_sums = {
        f"week_{index}": build_duration_sum(
            Value(get_start_of_day(start_date, time_zone)),
            Value(min(get_start_of_day(start_date + WEEK, time_zone), scope.now)),
        )
        for index, start_date in enumerate(start_dates)
    }
    durations = remove_overlaps(loans).aggregate(**duration_sums)
    meter_usages = sum_weekly_meter_usage(asset, start_dates[0])
    return [
        {
            "start_date": start_date,
            "loan_hours": convert_to_hours(durations[alias]),
            "meter_usage": meter_usages.get(start_date, 0),
        }
        for start_date, alias in zip(start_dates, duration_sums, strict=True)
    ]


def sum_weekly_meter_usage(asset: Asset, start_date: date) -> dict[date, float]:
    """Usage belongs to the week of the reading that shows it, so a later reading changes no past week."""
    time_zone = asset.site.time_zone
    readings = asset.inspections.filter(
        checked_at__gte=get_start_of_day(start_date, time_zone), meter_usage__isnull=False
    )
    week = TruncWeek("checked_at", output_field=DateField(), tzinfo=ZoneInfo(time_zone))
    return dict(readings.annotate(week=week).values_list("week").annotate(Sum("meter_usage")))
