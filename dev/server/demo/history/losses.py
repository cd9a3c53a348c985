"""A shackle that was lost on loan, and a drill whose worse return waits for a review."""

from collections.abc import Iterator
from functools import partial
from uuid import uuid4

from demo.conditions import POOR_SCORE
from demo.context import Demo, Event
from demo.history.loans import get_site_supervisor, lend_equipment, return_equipment
from kitproof.loans.models import WriteOffOutcome
from kitproof.workflows.write_offs import write_off_loan

LOST_TAG, WORN_TAG = "LF-012", "PT-035"


def build_events(demo: Demo) -> Iterator[Event]:
    borrower = demo.get_site_staff("York")[0]
    for tag in (LOST_TAG, WORN_TAG):
        yield Event(demo.get_time(5, 9), partial(lend_equipment, demo, tag, borrower, demo.get_time(2, 17)))
    yield Event(demo.get_time(3, 15), partial(return_equipment, demo, WORN_TAG, score=POOR_SCORE))
    yield Event(demo.get_time(3, 15.2), partial(write_off_shackle, demo))


def write_off_shackle(demo: Demo) -> None:
    for loan in demo.get_asset(LOST_TAG).loans.filter(returned_at=None):
        write_off_loan(
            actor=get_site_supervisor(demo, LOST_TAG),
            client_id=uuid4(),
            loan=loan,
            outcome=WriteOffOutcome.LOST,
            note="Left at the bridge job. The site was searched the next morning.",
        )
