"""A URL that serves a shift file in any format that the shift importer reads."""

from datetime import date

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.hr.client import HrClient
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.hr.source_shifts import SourceShift, SourceUser
from kitproof.imports.dates import choose_date_order
from kitproof.imports.fields import Field
from kitproof.imports.rows import Row, get_column_texts
from kitproof.imports.shifts.fields import (
    DAY,
    END,
    END_DATE,
    FIELDS,
    GROUP,
    SITE,
    START,
    START_DATE,
    TIME_RANGE,
)
from kitproof.imports.shifts.grids import build_shift_rows, prepare_grid
from kitproof.imports.shifts.notation import TimeNotation
from kitproof.imports.shifts.rows import read_periods
from kitproof.imports.tables import Table, read_table
from kitproof.imports.user_columns import EMAIL, USER_FIELDS, read_full_name

EXTERNAL_ID = Field("externalId", ("External ID", "Shift ID"))
REQUIRED_ALTERNATIVES = [USER_FIELDS, [START, START_DATE, DAY], [END, END_DATE, TIME_RANGE, DAY]]


def read_csv_shifts(client: HrClient, preferred_date_order: str, today: date) -> list[SourceShift]:
    table = parse_table(client.fetch_content(client.base_url))
    date_texts = get_column_texts(table, [field for field in FIELDS if field.is_date])
    date_order = choose_date_order(date_texts, preferred_date_order).order
    return [
        shift for row in build_shift_rows(table, today=today) for shift in read_row_shifts(row, date_order)
    ]


def parse_table(content: bytes) -> Table:
    try:
        table = prepare_grid(read_table(content, [*FIELDS, EXTERNAL_ID]))
    except TooLargeError as error:
        raise HrReadError(FailureCode.RESPONSE_TOO_LARGE, str(error)) from error
    except RequestError as error:
        raise HrReadError(FailureCode.RESPONSE_INVALID, str(error)) from error
    # Otherwise a one-line error page would count as a file with no shifts.
    for fields in REQUIRED_ALTERNATIVES:
        if not any(field.name in table.column_mapping for field in fields):
            raise HrReadError(FailureCode.RESPONSE_INVALID, f"The response has no {fields[0].name} column.")
    return table


def read_row_shifts(row: Row, date_order: str) -> list[SourceShift]:
    periods = read_periods(row, date_order, TimeNotation())
    if row.problems or not all(period.get_instants("UTC") for period in periods):
        raise HrReadError(FailureCode.ROW_INVALID, f"Row {row.number} is invalid.", row_number=row.number)
    email = row.get_text(EMAIL)
    site_name = row.get_text(row.choose_field(SITE, GROUP))
    return [
        SourceShift(
            # The parts of a split shift cannot share one id.
            external_id=row.get_text(EXTERNAL_ID) if len(periods) == 1 else "",
            user=SourceUser(read_full_name(row), (email,) if email else ()),
            site_names=(site_name,) if site_name else (),
            period=period,
        )
        for period in periods
    ]
