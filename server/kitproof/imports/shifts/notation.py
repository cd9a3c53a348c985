"""How the user says that a file writes its times."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from django.db import models

from kitproof.imports.mappings import build_value_key
from kitproof.imports.problems import CellError
from kitproof.imports.shifts.periods import LocalPeriod
from kitproof.imports.shifts.twelve_hour_times import build_twelve_hour_period


class ClockFormat(models.TextChoices):
    TWELVE_HOUR = "12_hour"
    TWENTY_FOUR_HOUR = "24_hour"


@dataclass(frozen=True)
class TimeNotation:
    # With None, a period whose two readings differ is a problem.
    clock_format: str | None = None
    # The text that replaces a shift code such as "Early", by the code's value key.
    texts_by_code: Mapping[str, str] = field(default_factory=dict)

    def expand_code(self, text: str) -> str:
        return self.texts_by_code.get(build_value_key(text)) or text

    def choose_reading(self, period: LocalPeriod, start_text: str, end_text: str) -> LocalPeriod:
        if self.clock_format == ClockFormat.TWENTY_FOUR_HOUR:
            return period
        twelve_hour_period = build_twelve_hour_period(period, start_text, end_text)
        if self.clock_format is None and twelve_hour_period != period:
            raise CellError("time_ambiguous")
        return twelve_hour_period
