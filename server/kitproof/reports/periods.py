from dataclasses import dataclass
from datetime import date

from kitproof.documents.formatting import format_date


@dataclass(frozen=True)
class Period:
    """Calendar dates, both inclusive."""

    start_date: date
    end_date: date

    @property
    def audit_values(self) -> dict[str, date]:
        return {"startDate": self.start_date, "endDate": self.end_date}

    def __str__(self) -> str:
        return f"{format_date(self.start_date)} to {format_date(self.end_date)}"
