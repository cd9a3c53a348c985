import json

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.imports.tests.files import get_errors, get_skipped_rows, list_values, read_sample
from kitproof.imports.tests.shift_files import LIST_HEADER, build_range_file, list_periods

pytestmark = pytest.mark.usefixtures("sam")


@pytest.mark.parametrize("sample_name", ["time-range", "first-last-name", "non-shift-rows"])
def test_sample_gives_one_shift(tenant, sam, import_shifts, sample_name):
    import_shifts(read_sample(sample_name))

    assert list_values(tenant, "shifts", "userId", "start", "end") == [
        (str(sam.id), "2027-01-18T07:00:00Z", "2027-01-18T15:00:00Z")
    ]


def test_break_and_day_off_are_listed(import_shifts):
    assert get_skipped_rows(import_shifts(read_sample("non-shift-rows"))) == [(3, "break"), (4, "day_off")]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Sam Reed,18/01/2027,,,", "day_off"),
        ("Sam Reed,18/01/2027,Rest day,,", "day_off"),
        ("Sam Reed,18/01/2027,A/L,A/L,", "leave"),
        ("Sam Reed,18/01/2027,09:00,17:00,Annual Leave", "leave"),
        ("Sam Reed,18/01/2027,12:00,12:30,Unpaid break", "break"),
        ("Sam Reed,18/01/2027,09:00,17:00,Cancelled", "cancelled"),
        (",18/01/2027,09:00,17:00,", "unassigned"),
        ("Open shift,18/01/2027,09:00,17:00,", "unassigned"),
        ("Night crew,,,,", "heading"),
    ],
)
def test_row_that_is_not_a_shift_is_skipped(import_shifts, row, expected_reason):
    result = import_shifts(f"Name,Date,Start,End,Type\n{row}")

    assert (get_skipped_rows(result), result["createdCount"]) == ([(2, expected_reason)], 0)


def test_bank_holiday_with_times_is_a_shift(tenant, import_shifts):
    import_shifts("Name,Date,Start,End,Type\nSam Reed,18/01/2027,09:00,17:00,Bank holiday")

    assert list_periods(tenant) == ["01-18 09:00-17:00"]


def test_shift_of_a_deactivated_user_is_skipped(tenant, import_shifts):
    tenant.create_user(name="Colin Firbank", is_active=False)

    result = import_shifts(f"{LIST_HEADER}Colin Firbank,18/01/2027,07:00,15:00")

    assert get_skipped_rows(result) == [(2, "user_cannot_sign_in")]


@pytest.mark.parametrize("name", ["Sam", "Sam Reed"])
def test_name_column_beside_a_surname_column_finds_the_user(import_shifts, name):
    result = import_shifts(f"Name,Surname,Date,Shift\n{name},Reed,18/01/2027,07:00-15:00")

    assert result["createdCount"] == 1


def test_unknown_name_in_two_columns_is_quoted_whole(import_shifts):
    result = import_shifts(read_sample("first-last-name").replace(b"Reed", b"Read"))

    assert [error["value"] for error in result["errors"]] == ["Sam Read"]


@pytest.mark.parametrize(
    ("text", "expected_periods"),
    [
        ("0700\u20131500", ["01-18 07:00-15:00"]),
        ("7.30 to 15.30", ["01-18 07:30-15:30"]),
        ("9a-5p", ["01-18 09:00-17:00"]),
        ("9-5pm", ["01-18 09:00-17:00"]),
        ("10pm-6", ["01-18 22:00-06:00"]),
        ("4 p.m. - midnight", ["01-18 16:00-00:00"]),
        ("Early (07:00-15:00)", ["01-18 07:00-15:00"]),
        ("07:00-15:00 (lunch 12:00-12:30)", ["01-18 07:00-15:00"]),
        ("07:00-11:00\n15:00-19:00", ["01-18 07:00-11:00", "01-18 15:00-19:00"]),
    ],
)
def test_time_range_is_read(tenant, import_shifts, text, expected_periods):
    import_shifts(build_range_file(text))

    assert list_periods(tenant) == expected_periods


@pytest.mark.parametrize(
    "text", ["Early", "07:00", "07:00-15:00-23:00", "2027-01-18", "07:00-15:00 or 16:00"]
)
def test_cell_that_is_not_a_time_range_is_refused(import_shifts, text):
    assert get_errors(import_shifts(build_range_file(text))) == [(2, "Shift", "time_range_invalid")]


def test_shift_code_is_listed(import_shifts):
    assert import_shifts(build_range_file("Early"))["shiftCodes"] == [{"value": "Early", "rowCount": 1}]


def test_shift_code_takes_its_mapped_times(tenant, import_shifts):
    import_shifts(build_range_file("EARLY"), shiftCodeMapping=json.dumps({"Early": "06:00-14:00"}))

    assert list_periods(tenant) == ["01-18 06:00-14:00"]


def test_shift_code_mapped_to_off_is_skipped(import_shifts):
    result = import_shifts(build_range_file("R"), shiftCodeMapping=json.dumps({"R": "off"}))

    assert get_skipped_rows(result) == [(2, "day_off")]


def test_shift_code_mapped_to_a_blank_stays_invalid(import_shifts):
    result = import_shifts(build_range_file("R"), shiftCodeMapping=json.dumps({"R": ""}))

    assert get_errors(result) == [(2, "Shift", "time_range_invalid")]


def test_twelve_hour_sample_is_ambiguous(import_shifts):
    result = import_shifts(read_sample("twelve-hour-times"))

    assert [(error["code"], error["value"]) for error in result["errors"]] == [("time_ambiguous", "5:00")]


@pytest.mark.parametrize("text", ["9-5", "09:00-05:00", "2-10", "1-10pm", "4pm-12", "7-7"])
def test_range_with_two_readings_is_ambiguous(import_shifts, text):
    assert get_errors(import_shifts(build_range_file(text))) == [(2, "Shift", "time_ambiguous")]


@pytest.mark.parametrize(
    ("text", "clock_format", "expected_period"),
    [
        ("9-5", "12_hour", "01-18 09:00-17:00"),
        ("2-10", "12_hour", "01-18 14:00-22:00"),
        ("1-10pm", "12_hour", "01-18 13:00-22:00"),
        ("17:00-8:00", "12_hour", "01-18 17:00-08:00"),
        ("9-5", "24_hour", "01-18 09:00-05:00"),
    ],
)
def test_clock_format_chooses_the_reading(tenant, import_shifts, text, clock_format, expected_period):
    import_shifts(build_range_file(text), clockFormat=clock_format)

    assert list_periods(tenant) == [expected_period]


def test_unknown_location_gives_the_default_site(tenant, import_shifts):
    import_shifts("Name,Location,Date,Shift\nSam Reed,12 Dock Road,18/01/2027,7-15")

    assert list_values(tenant, "shifts", "siteId") == [(str(tenant.site.id),)]


def test_site_mapping_gives_a_site_or_the_default(tenant, import_shifts):
    york = SiteFactory(organisation=tenant.organisation, name="York Yard")
    content = "Name,Site,Date,Shift\nSam Reed,York,18/01/2027,7-15\nSam Reed,Gate 3,19/01/2027,7-15"

    import_shifts(
        content, siteId=tenant.site.id, siteMapping=json.dumps({"York": str(york.id), "Gate 3": None})
    )

    assert list_values(tenant, "shifts", "siteId") == [(str(york.id),), (str(tenant.site.id),)]
