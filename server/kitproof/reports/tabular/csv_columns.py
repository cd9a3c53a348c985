"""ORM expressions for CSV cells, so that no row passes through Python."""

from typing import Any

from django.db.models import Case, DateTimeField, Expression, F, Func, TextField, Value, When
from django.db.models.functions import Cast, Concat, Left
from django.db.models.lookups import In

from kitproof.documents.spreadsheets import FORMULA_PREFIXES


def build_text_column(source: Any) -> Expression:
    """The SQL equivalent of `escape_formula`. Every column that holds users' text needs it."""
    text = F(source) if isinstance(source, str) else source
    escaped_text = Concat(Value("'"), text, output_field=TextField())
    is_formula = In(Left(text, 1), FORMULA_PREFIXES)
    return Case(When(is_formula, then=escaped_text), default=text, output_field=TextField())


def build_time_column(
    source: str | Expression, time_zone: str | Expression = "site__time_zone"
) -> Expression:
    """The local time in `time_zone`, in a format that Excel reads as a date in any locale."""
    local_time = Func(time_zone, source, function="timezone", output_field=DateTimeField())
    return Func(local_time, Value("YYYY-MM-DD HH24:MI:SS"), function="to_char", output_field=TextField())


def build_boolean_column(field_name: str) -> Expression:
    """`true` or `false`, where COPY would write `t` or `f`."""
    return Cast(field_name, TextField())


def build_list_column(field_name: str) -> Expression:
    return Func(field_name, Value("; "), function="array_to_string", output_field=TextField())


def build_documented_record_columns(time_zone: str | Expression) -> dict[str, Any]:
    return {
        "document_count": F("document_keys__len"),
        "entered_at": build_time_column("received_at", time_zone),
        "entered_by": build_text_column("author__name"),
        "voided_at": build_time_column("voided_at", time_zone),
        "void_reason": build_text_column("void_reason"),
        "time_zone": time_zone,
        "id": F("id"),
    }


ASSET_COLUMNS = {
    "asset": build_text_column("asset__name"),
    "asset_tag": build_text_column("asset__asset_tag"),
    "site": build_text_column("site__name"),
}
RECORD_COLUMNS = {
    "flags": build_list_column("flags"),
    "recorded_offline": build_boolean_column("recorded_offline"),
    "time_zone": F("site__time_zone"),
    "id": F("id"),
}
