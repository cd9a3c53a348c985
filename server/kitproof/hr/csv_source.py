"""A URL that serves a shift file in any format that the shift importer reads."""

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.hr.client import HrClient
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.hr.source_shifts import SourceShift, SourceUser
from kitproof.imports import shift_rows
from kitproof.imports.columns import Field
from kitproof.imports.dates import choose_date_order
from kitproof.imports.rows import Row, build_rows, get_column_texts
from kitproof.imports.shift_rows import EMAIL, END, END_DATE, GROUP, SITE, START, START_DATE, USER_NAME
from kitproof.imports.tables import Table, read_table

EXTERNAL_ID = Field("externalId", ("External ID", "Shift ID"))
REQUIRED_ALTERNATIVES = [(EMAIL, USER_NAME), (START, START_DATE), (END, END_DATE)]


def read_csv_shifts(client: HrClient, preferred_date_order: str) -> list[SourceShift]:
    table = parse_table(client.fetch_content(client.base_url))
    date_order = choose_date_order(
        get_column_texts(table, shift_rows.DATE_FIELDS), preferred_date_order
    ).order
    return [read_source_shift(row, date_order) for row in build_rows(table)]


def parse_table(content: bytes) -> Table:
    try:
        table = read_table(content, [*shift_rows.FIELDS, EXTERNAL_ID])
    except TooLargeError as error:
        raise HrReadError(FailureCode.RESPONSE_TOO_LARGE, str(error)) from error
    except RequestError as error:
        raise HrReadError(FailureCode.RESPONSE_INVALID, str(error)) from error
    # Otherwise a one-line error page would count as a file with no shifts.
    for fields in REQUIRED_ALTERNATIVES:
        if not any(field.name in table.column_mapping for field in fields):
            raise HrReadError(FailureCode.RESPONSE_INVALID, f"The response has no {fields[0].name} column.")
    return table


def read_source_shift(row: Row, date_order: str) -> SourceShift:
    period = shift_rows.read_period(row, date_order)
    if row.problems or period is None or period.get_instants("UTC") is None:
        raise HrReadError(FailureCode.ROW_INVALID, f"Row {row.number} is invalid.", row_number=row.number)
    email = row.get_text(EMAIL)
    return SourceShift(
        external_id=row.get_text(EXTERNAL_ID),
        user=SourceUser(row.get_text(USER_NAME), (email,) if email else ()),
        site_name=row.get_text(row.choose_field(SITE, GROUP)),
        period=period,
    )
