from datetime import date, timedelta

import pytest
from hypothesis import given, strategies

from kitproof.imports.dates import DateOrderChoice, choose_date_order, parse_date, parse_date_and_time
from kitproof.imports.problems import CellError

DAY_FIRST_FORMATS = ["%d/%m/%Y", "%d.%m.%y", "%Y-%m-%d", "%d %b %y", "%d-%b-%Y", "%A %d %B %Y", "%b %d, %Y"]


@given(strategies.dates(date(2000, 1, 1), date(2099, 12, 31)), strategies.sampled_from(DAY_FIRST_FORMATS))
def test_formatted_date_round_trips(day, date_format):
    assert parse_date(day.strftime(date_format), "day_first") == day


@pytest.mark.parametrize("text", ["31/02/2027", "8 Jan", "8 Jan 07:00", "8 Foo 27", "2027", "01/01/0001"])
def test_invalid_or_incomplete_date_is_refused(text):
    with pytest.raises(CellError, match="date_invalid"):
        parse_date(text, "day_first")


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("7:00", 7),
        ("07.30", 7.5),
        ("0730", 7.5),
        ("7am", 7),
        ("7:30:00 P.M.", 19.5),
        ("12am", 0),
        ("12pm", 12),
        ("Noon", 12),
        ("24:00", 24),
    ],
)
def test_time_is_parsed(text, expected_hours):
    assert parse_date_and_time(text, "day_first").time.since_midnight == timedelta(hours=expected_hours)


@pytest.mark.parametrize("text", ["24:01", "7:60", "13pm", "7.5", "off", "07:00-12:00"])
def test_invalid_or_ambiguous_time_is_refused(text):
    with pytest.raises(CellError, match="time_invalid"):
        parse_date_and_time(text, "day_first")


@pytest.mark.parametrize(
    ("texts", "expected_choice"),
    [
        (["01/08/2027", "01/13/2027 7am"], DateOrderChoice("month_first")),
        (["08/01/2027", "13/01/2027"], DateOrderChoice("day_first")),
        (["01/01/2027", "08/01/2027 07:00"], DateOrderChoice("day_first", "08/01/2027")),
        (["01/01/2027", "2027-01-08", "8 Jan 27"], DateOrderChoice("day_first")),
    ],
)
def test_date_order_comes_from_every_date(texts, expected_choice):
    assert choose_date_order(texts, "day_first") == expected_choice
