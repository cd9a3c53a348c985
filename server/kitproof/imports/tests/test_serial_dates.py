from datetime import date, timedelta

import pytest

from kitproof.imports.dates import ClockTime, DateAndTime, parse_serial_date


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("47666.9999884259", timedelta(hours=23, minutes=59, seconds=59)),
        ("47666.99999", timedelta(hours=23, minutes=59, seconds=59)),
        ("47666.29167", timedelta(hours=7)),
        ("47666.2917", timedelta(hours=7)),
    ],
)
def test_time_is_rounded_to_the_precision_of_its_decimals(text, expected_time):
    assert parse_serial_date(text) == DateAndTime(date(2030, 7, 2), ClockTime(expected_time))
