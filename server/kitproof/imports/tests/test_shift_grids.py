from datetime import date

import pytest
import time_machine

from kitproof.imports.tests.files import build_workbook, encode_workbook, get_counts, get_errors, read_sample
from kitproof.imports.tests.shift_files import list_periods

pytestmark = pytest.mark.usefixtures("sam")

ROW = "Sam Reed,07:00-15:00,OFF,13:00-22:00\n"
EXPECTED_PERIODS = ["01-18 07:00-15:00", "01-20 13:00-22:00"]


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-01-08T05:00:00Z"):
        yield


def test_sample_gives_two_shifts(tenant, import_shifts):
    import_shifts(read_sample("week-grid"))

    assert list_periods(tenant) == EXPECTED_PERIODS


def test_day_off_is_listed_with_its_user_and_date(import_shifts):
    assert import_shifts(read_sample("week-grid"))["skippedRows"] == [
        {"row": 2, "reason": "day_off", "text": "Sam Reed, OFF, Tue 19/01/2027"}
    ]


@pytest.mark.parametrize(
    "header",
    [
        ",18/01/2027,19/01/2027,20/01/2027",
        "Column1,1/18/2027,1/19/2027,1/20/2027",
        "Name,18/01/2027 (Mon),19/01/2027 (Tue),20/01/2027 (Wed)",
        "Name,Mon 18th Jan,Tues 19th Jan,Weds 20th Jan",
        "Name,18/01,19/01,20/01",
        "Rota,18/01/2027,to,24/01/2027\nName,18-Jan,19-Jan,20-Jan",
        "Name,Monday,Tuesday,Wednesday\n,18/01/2027,19/01/2027,20/01/2027",
        ",18/01/2027,19/01/2027,20/01/2027\nName,Monday,Tuesday,Wednesday",
        "Name,18/01/2027,19/01/2027,20/01/2027\n,Monday,Tuesday,Wednesday",
    ],
)
def test_day_headers_give_the_dates(tenant, import_shifts, header):
    import_shifts(f"{header}\n{ROW}")

    assert list_periods(tenant) == EXPECTED_PERIODS


def test_workbook_date_cells_are_day_headers(tenant, import_shifts):
    header = [None, *(date(2027, 1, day) for day in (18, 19, 20)), "Hours"]

    import_shifts(encode_workbook(build_workbook([header, [*ROW.strip().split(","), 17]])))

    assert list_periods(tenant) == EXPECTED_PERIODS


def test_weekday_names_need_a_week_start(import_shifts):
    result = import_shifts(f"Name,Monday,Tuesday,Wednesday\n{ROW}")

    assert get_errors(result) == [(1, "Start Date", "week_start_missing")]


def test_week_start_dates_the_weekday_names(tenant, import_shifts):
    import_shifts(f"Name,Monday,Tuesday,Wednesday\n{ROW}", weekStart="2027-01-17")

    assert list_periods(tenant) == EXPECTED_PERIODS


def test_second_row_of_dates_starts_another_week(tenant, import_shifts):
    import_shifts(f"Name,18/01/27,19/01/27,20/01/27\n{ROW}Name,25/01/27,26/01/27,27/01/27\n{ROW}")

    assert list_periods(tenant) == [*EXPECTED_PERIODS, "01-25 07:00-15:00", "01-27 13:00-22:00"]


def test_error_names_the_day_column(import_shifts):
    result = import_shifts(read_sample("week-grid").replace(b"OFF", b"Late"))

    assert get_errors(result) == [(2, "Tue 19/01/2027", "time_range_invalid")]


def test_leaving_out_an_invalid_cell_keeps_the_other_days(tenant, import_shifts):
    import_shifts(read_sample("week-grid").replace(b"OFF", b"Late"), skipInvalidRows=True)

    assert list_periods(tenant) == EXPECTED_PERIODS


def test_repeated_grid_changes_nothing(import_shifts):
    import_shifts(read_sample("week-grid"))

    assert get_counts(import_shifts(read_sample("week-grid"))) == (0, 0, 2)


def test_row_limit_counts_filled_cells(import_shifts, monkeypatch):
    monkeypatch.setattr("kitproof.imports.shifts.grids.MAX_ROW_COUNT", 2)

    assert import_shifts(read_sample("week-grid"))["code"] == "import_too_many_rows"
