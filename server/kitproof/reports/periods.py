from dataclasses import dataclass
from datetime import date

from django.utils import timezone

from kitproof.core.limits import MAX_INSTANT, MIN_INSTANT
from kitproof.core.times import get_local_date
from kitproof.documents.formatting import format_date


@dataclass(frozen=True)
class Period:
    """Calendar dates, both inclusive."""

    start_date: date
    end_date: date

    @property
    def audit_values(self) -> dict[str, date]:
        return {"startDate": self.start_date, "endDate": self.end_date}

    def get_last_elapsed_date(self, time_zone: str) -> date:
        return min(self.end_date, get_local_date(timezone.now(), time_zone))

    def __str__(self) -> str:
        return f"{format_date(self.start_date)} to {format_date(self.end_date)}"


ALL_TIME = Period(MIN_INSTANT.date(), MAX_INSTANT.date())
