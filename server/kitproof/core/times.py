from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.utils import dateformat

DEFAULT_TIME_ZONE = "Europe/London"
DEVICE_CLOCK_TOLERANCE = timedelta(minutes=5)


def get_start_of_day(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_end_of_day(day: date, time_zone: str) -> datetime:
    """Return 23:59:59 on `day` in `time_zone`."""
    return get_start_of_day(day + timedelta(days=1), time_zone) - timedelta(seconds=1)


def get_end_of_next_day(instant: datetime, time_zone: str) -> datetime:
    return get_end_of_day(get_local_date(instant, time_zone) + timedelta(days=1), time_zone)


def add_calendar_days(start: datetime, day_count: int, time_zone: str) -> datetime:
    """Keep the local time of `start`. A skipped time moves forward; a repeated time is its first one."""
    return (start.astimezone(ZoneInfo(time_zone)) + timedelta(days=day_count)).astimezone(UTC)


def add_calendar_months(start: datetime, month_count: int, time_zone: str) -> datetime:
    """Like `add_calendar_days`. A day that the last month lacks becomes that month's last day."""
    return (start.astimezone(ZoneInfo(time_zone)) + relativedelta(months=month_count)).astimezone(UTC)


def is_device_clock_ahead(device_time: datetime, received_at: datetime) -> bool:
    return device_time > received_at + DEVICE_CLOCK_TOLERANCE


def format_iso_instant(instant: datetime) -> str:
    """Return the text that the API uses for `instant`."""
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Return text such as "Fri 8 Jan, 15:30"."""
    return dateformat.format(instant.astimezone(ZoneInfo(time_zone)), "D j M, H:i")
