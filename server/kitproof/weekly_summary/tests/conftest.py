import pytest

from kitproof.inspections.tests.factories import create_inspection
from kitproof.weekly_summary.tasks import scan_weekly_summaries

FRIDAY = "2030-06-28T12:00Z"
# 07:00 at the site.
MONDAY_MORNING = "2030-07-01T06:00Z"


@pytest.fixture(autouse=True)
def start_on_friday(time_machine):
    time_machine.move_to(FRIDAY)


@pytest.fixture
def asset(tenant):
    """An asset that is in date until the next Friday."""
    return create_inspection(tenant).asset


@pytest.fixture
def run_scan(time_machine):
    def run_scan_at(instant=MONDAY_MORNING):
        time_machine.move_to(instant)
        scan_weekly_summaries()

    return run_scan_at
