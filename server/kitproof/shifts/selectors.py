from datetime import datetime, timedelta

from kitproof.accounts.models import User
from kitproof.shifts.models import MAX_SHIFT_DURATION

# An inspection made this long before a shift starts belongs to it. The app has the same rule.
EARLY_START_TOLERANCE = timedelta(hours=1)


def find_shift_end(user: User, at: datetime) -> datetime | None:
    """Return the end of the shift that `user` is working at `at`. Of two, the earlier end counts."""
    shifts = user.shifts.filter(
        start__range=(at - MAX_SHIFT_DURATION, at + EARLY_START_TOLERANCE), end__gt=at
    )
    return shifts.order_by("end").values_list("end", flat=True).first()
