"""Why a row is invalid or skipped. The app translates the codes."""

from dataclasses import dataclass
from typing import NamedTuple

from django.db import models

MESSAGES_BY_CODE = {
    "column_missing": "No column is mapped to {field}, and it has no default.",
    "value_missing": "{field} is blank.",
    "value_too_long": "{field} {value!r} is too long.",
    "extra_cells": "The row has more cells than the header; the first extra cell is {value!r}.",
    "formula_error": "{field} {value!r} is a spreadsheet error value.",
    "number_rounded": "{field} {value!r} is in scientific notation and has lost digits.",
    "interval_invalid": "{field} {value!r} is not a shift, 1 to 3650 days or 1 to 120 months.",
    "date_invalid": "{field} {value!r} is not a valid date in the file's date order.",
    "date_missing": "{field} {value!r} has no date.",
    "date_in_future": "{field} {value!r} is in the future.",
    "time_invalid": "{field} {value!r} is not a valid time.",
    "time_missing": "{field} {value!r} has no time.",
    "time_ambiguous": "{field} {value!r} is ambiguous: it may be am or pm. Add either, or set clockFormat.",
    "time_range_invalid": "{field} {value!r} is neither a time range nor a key of shiftCodeMapping.",
    "week_start_missing": "The day headers are not full dates, and weekStart is absent or does not fit them.",
    "email_invalid": "{field} {value!r} is not an e-mail address.",
    "email_in_use": "A user of another organisation has the e-mail address {value!r}.",
    "qualification_unnamed": "The header {value!r} names no qualification type.",
    "user_repeated": "An earlier row describes the user {value!r} with other values.",
    "user_unknown": "No active user has the e-mail address or name {value!r}.",
    "user_ambiguous": "More than one active user has the name {value!r}.",
    "site_unknown": "No site has the name {value!r}.",
    "site_ambiguous": "More than one site has the name {value!r}.",
    "template_unknown": "No active template has the name {value!r}.",
    "template_ambiguous": "More than one active template has the name {value!r}.",
    "tag_repeated": "An earlier row has the tag {value!r}.",
    "tag_conflict": "An asset with another name or serial number has the tag {value!r}.",
    "tag_archived": "An archived asset with another name or serial number has the tag {value!r}.",
    "serial_repeated": "Another row has the serial number {value!r}. Set duplicateDecisions for this row.",
    "likely_duplicate": "{value!r} resembles a stored asset. Set duplicateDecisions for this row.",
    "quantity_invalid": "{field} {value!r} is not a whole number from 0 to 1000.",
    "too_many_barcodes": "The asset would have more than 10 barcodes.",
    "too_many_custom_fields": "The asset would have more than 50 custom fields.",
    "certificate_dates_invalid": "{field} {value!r} needs an expiry date after the examination date.",
    "faulty_asset_unidentified": "The row marks {value!r} unusable, but has no tag to identify it.",
    "shift_repeated": "The shift at {value!r} overlaps another row's shift for the same user.",
    "shift_period_invalid": "{field} {value!r} must be after the start by at most 48 hours.",
    "shift_managed_by_hr": "The shift at {value!r} overlaps a different one with the source 'hr'.",
}
MAX_QUOTED_VALUE_LENGTH = 80
# The length of each list in a result.
MAX_LISTED_COUNT = 200


class SkipReason(models.TextChoices):
    REPEATED_HEADER = "repeated_header"
    TOTAL = "total"
    # A section heading, footer or note.
    HEADING = "heading"
    REPEATED_ROW = "repeated_row"
    ZERO_QUANTITY = "zero_quantity"
    DAY_OFF = "day_off"
    LEAVE = "leave"
    BREAK = "break"
    CANCELLED = "cancelled"
    UNASSIGNED = "unassigned"
    # A deactivated user or a borrower, who gets no shift.
    USER_CANNOT_SIGN_IN = "user_cannot_sign_in"
    USER_DEACTIVATED = "user_deactivated"
    USER_ERASED = "user_erased"
    FORMER_EMPLOYEE = "former_employee"
    # The row has a problem, and the request set `skipInvalidRows`.
    INVALID = "invalid"


class SkippedRow(NamedTuple):
    row: int
    reason: SkipReason
    text: str


def build_skipped_row(row_number: int, cells: list[str], reason: SkipReason) -> SkippedRow:
    return SkippedRow(row_number, reason, ", ".join(filter(None, cells))[:MAX_QUOTED_VALUE_LENGTH])


class CellError(Exception):
    """Raised by a cell parser, which does not know the row or column."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True, kw_only=True)
class Problem:
    row: int
    # The header in the file, or the field's usual header if the file has no such column.
    column: str
    field: str
    code: str
    value: str

    @property
    def message(self) -> str:
        return MESSAGES_BY_CODE[self.code].format(field=self.field, value=self.value)
