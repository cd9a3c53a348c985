"""The cells of the CSV files and workbooks."""

from collections.abc import Iterable
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import DateTimeField, Expression, F, Func, IntegerField, QuerySet, TextField, Value
from django.db.models.fields.json import KT
from django.db.models.functions import Cast

# A datetime is naive, in the local time of its row.
Cell = str | bool | int | float | date | datetime | UUID | None


def convert_to_local_time(instant: datetime | None, time_zone: str) -> datetime | None:
    return instant and instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def select_columns(rows: QuerySet[Any], sources: Iterable[Any]) -> QuerySet[Any, Any]:
    """Select `sources`, which are lookups or expressions, as annotations, so that each has a known type."""
    expressions = {
        f"column_{index}": F(source) if isinstance(source, str) else source
        for index, source in enumerate(sources)
    }
    selection: QuerySet[Any, Any] = rows.annotate(**expressions).values_list(*expressions)
    return selection


def build_time_column(
    source: str | Expression, time_zone: str | Expression = "site__time_zone"
) -> Expression:
    """The SQL equivalent of `convert_to_local_time`."""
    return Func(time_zone, source, function="timezone", output_field=DateTimeField())


def build_score_column(json_lookup: str) -> Expression:
    return Cast(KT(json_lookup), IntegerField())


def build_list_column(field_name: str) -> Expression:
    return Func(field_name, Value("; "), function="array_to_string", output_field=TextField())


def build_length_column(json_field_name: str) -> Expression:
    return Func(json_field_name, function="jsonb_array_length", output_field=IntegerField())


def build_documented_record_columns(time_zone: str | Expression) -> dict[str, Any]:
    return {
        "document_count": "document_keys__len",
        "entered_at": build_time_column("received_at", time_zone),
        "entered_by": "author__name",
        "voided_at": build_time_column("past_voided_at", time_zone),
        "void_reason": "past_void_reason",
        "time_zone": time_zone,
        "id": "id",
    }


ASSET_COLUMNS = {"asset": "asset__name", "asset_tag": "asset__asset_tag", "site": "site__name"}
RECORD_COLUMNS = {
    "flags": build_list_column("flags"),
    "recorded_offline": "recorded_offline",
    "time_zone": "site__time_zone",
    "id": "id",
}
