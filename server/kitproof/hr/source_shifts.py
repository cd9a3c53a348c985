"""What each HR source returns, before it is matched to Kitproof's users and sites."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from kitproof.imports.shifts.periods import LocalPeriod

WINDOW_LENGTH = timedelta(weeks=8)


@dataclass(frozen=True)
class SourceUser:
    name: str
    emails: tuple[str, ...]


@dataclass(frozen=True)
class SourceShift:
    # "" if the source has no ids.
    external_id: str
    user: SourceUser
    # In order of preference.
    site_names: tuple[str, ...]
    period: LocalPeriod


@dataclass(frozen=True)
class Window:
    """The days on which the synchronised shifts start, both inclusive."""

    first_day: date
    last_day: date


def build_window(now: datetime, time_zone: str) -> Window:
    today = now.astimezone(ZoneInfo(time_zone)).date()
    return Window(today, today + WINDOW_LENGTH - timedelta(days=1))
