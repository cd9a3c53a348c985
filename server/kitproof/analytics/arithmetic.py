from datetime import timedelta


def compute_ratio(numerator: float, denominator: float) -> float | None:
    return numerator / denominator if denominator else None


def convert_to_hours(duration: timedelta | None) -> float:
    """`duration` is None for a sum over no rows."""
    return duration / timedelta(hours=1) if duration else 0
