from dataclasses import dataclass
from datetime import date, datetime, timedelta

from kitproof.accounts.models import Site, User
from kitproof.imports.dates import ClockTime
from kitproof.shifts.models import MAX_SHIFT_DURATION, Shift, ShiftSource


@dataclass(frozen=True)
class LocalPeriod:
    """A shift's wall-clock times, before the site's time zone is known."""

    start_day: date
    start_time: ClockTime
    end_day: date
    end_time: ClockTime

    def get_instants(self, time_zone: str) -> tuple[datetime, datetime] | None:
        """Return None unless the shift ends after it starts, within the longest allowed duration."""
        start = self.start_time.get_instant(self.start_day, time_zone)
        end = self.end_time.get_instant(self.end_day, time_zone)
        if end < start and self.end_day == self.start_day:
            end = self.end_time.get_instant(self.end_day + timedelta(days=1), time_zone)
        return (start, end) if start < end <= start + MAX_SHIFT_DURATION else None

    def build_shift(self, user: User, site: Site, source: ShiftSource) -> Shift | None:
        """Return an unsaved shift, or None if the period is invalid in the time zone of `site`."""
        instants = self.get_instants(site.time_zone)
        if instants is None:
            return None
        start, end = instants
        return Shift(
            organisation_id=site.organisation_id,
            user_id=user.id,
            site_id=site.id,
            start=start,
            end=end,
            source=source,
        )
