from datetime import date, timedelta

WEEK = timedelta(weeks=1)


def list_week_start_dates(start_date: date, end_date: date) -> list[date]:
    """Return the Monday of each week that has a day from `start_date` to `end_date`, inclusive."""
    first_monday = start_date - timedelta(days=start_date.weekday())
    return [first_monday + index * WEEK for index in range((end_date - first_monday) // WEEK + 1)]
