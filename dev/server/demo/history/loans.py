"""Signed loans of the portable equipment: most returned, some out now, one overdue, and requests."""

from collections.abc import Iterator
from datetime import datetime
from functools import partial
from itertools import cycle
from uuid import uuid4

from django.utils import timezone

from demo.catalogue import EQUIPMENT_BY_TAG
from demo.conditions import build_condition, compute_worn_score
from demo.context import HISTORY_DAY_COUNT, Demo, Event, upload_picture
from demo.pictures.scenes import render_condition_photo
from demo.pictures.signatures import render_signature
from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.loans.evidence import LoanCondition
from kitproof.loans.handovers import lend_asset
from kitproof.loans.loan_requests import approve_request, decline_request, request_loan
from kitproof.loans.models import LoanRequestStatus
from kitproof.loans.returns import return_loan
from kitproof.loans.services import extend_loan, mark_overdue_loans

SUPERVISORS_BY_TOWN = {"Leeds": "Priya", "York": "Dan"}
PORTABLE_TAGS = ["PT-031", "PT-009", "LD-014", "PT-032", "PT-045", "HN-101", "PT-044", "LF-006", "LD-015"]
# The circular saw goes out every week: the days ago when it was lent, and the length of that loan in days.
SAW_TAG = "PT-008"
SAW_LOANS = [(66, 1), (59, 1), (52, 0), (45, 2), (38, 1), (31, 2), (24, 1), (17, 0), (10, 1), (3, 1)]
# Tag, borrower, and the days ago when it was lent and is due. A negative number is in the future.
OPEN_LOANS = [
    ("PT-031", "Sam", 2, 0),
    ("PT-045", "Megan", 6, 2),
    ("HN-101", "Łukasz", 3, -1),
    ("LF-005", "Łukasz", 3, -4),
]
# Tag, borrower, days ago and note.
REQUESTS = [
    ("AP-001", "Sam", 12, "Gutter repair at the north shed"),
    ("LD-014", "Sam", 1, "Replacing the lamps over bay 3"),
    ("PT-032", "Siân", 1, "Fitting shelves in the stores"),
]


def build_events(demo: Demo) -> Iterator[Event]:
    for days_ago, tag in zip(range(HISTORY_DAY_COUNT - 2, 9, -2), cycle(PORTABLE_TAGS)):
        day_count = demo.random.choice([0, 1, 2])
        late_day_count = 1 if demo.random.random() < 0.15 else 0
        yield from build_returned_loan_events(demo, tag, days_ago, day_count, late_day_count)
    for days_ago, day_count in SAW_LOANS:
        yield from build_returned_loan_events(demo, SAW_TAG, days_ago, day_count, late_day_count=0)
    for tag, first_name, days_ago, due_days_ago in OPEN_LOANS:
        due_at = demo.get_time(due_days_ago, 23.99 if due_days_ago == 0 else 17)
        yield build_lend_event(demo, tag, demo.users[first_name], days_ago, due_at)
    for tag, first_name, days_ago, note in REQUESTS:
        due_at = demo.get_time(days_ago - 5, 17)
        yield Event(
            demo.get_time(days_ago, 14), partial(request_equipment, demo, tag, first_name, due_at, note)
        )
    yield Event(demo.get_time(12, 15), partial(decline_platform_request, demo))
    yield Event(demo.get_time(1, 15), partial(approve_ladder_request, demo))
    yield Event(demo.get_time(1, 16), partial(extend_harness_loan, demo))
    yield Event(demo.get_time(2, 17.01), mark_overdue_loans)


def build_lend_event(demo: Demo, tag: str, borrower: User, days_ago: int, due_at: datetime) -> Event:
    out_at = demo.get_time(days_ago, demo.random.uniform(8.6, 10))
    return Event(out_at, partial(lend_equipment, demo, tag, borrower, due_at))


def build_returned_loan_events(
    demo: Demo, tag: str, days_ago: int, day_count: int, late_day_count: int
) -> list[Event]:
    borrower = demo.random.choice(demo.get_site_staff(EQUIPMENT_BY_TAG[tag].town))
    due_days_ago = days_ago - day_count
    returned_at = demo.get_time(due_days_ago - late_day_count, demo.random.uniform(13, 16.8))
    return [
        build_lend_event(demo, tag, borrower, days_ago, demo.get_time(due_days_ago, 17)),
        Event(returned_at, partial(return_equipment, demo, tag)),
    ]


def get_site_supervisor(demo: Demo, tag: str) -> User:
    return demo.users[SUPERVISORS_BY_TOWN[EQUIPMENT_BY_TAG[tag].town]]


def record_condition(demo: Demo, author: User, asset: Asset, score: int | None = None) -> LoanCondition:
    photo_key = upload_picture(author, render_condition_photo(EQUIPMENT_BY_TAG[asset.asset_tag]), "evidence")
    condition = build_condition(asset, score or compute_worn_score(demo, asset))
    return LoanCondition(
        score=condition["score"],
        aiScore=condition["aiScore"],
        notes=condition["notes"],
        photoKeys=[str(photo_key)],
    )


def lend_equipment(demo: Demo, tag: str, borrower: User, due_at: datetime) -> None:
    asset, supervisor = demo.get_asset(tag), get_site_supervisor(demo, tag)
    if asset.loan_due_at is None and not is_asset_blocked(asset, at=timezone.now()):
        lend_asset(
            actor=supervisor,
            client_id=uuid4(),
            asset=asset,
            borrower_user=borrower,
            out_at=timezone.now(),
            due_at=due_at,
            out_condition=record_condition(demo, supervisor, asset),
            out_signature_key=upload_picture(supervisor, render_signature(borrower.name), "signature"),
            signature_point_count=180,
        )


def return_equipment(demo: Demo, tag: str, *, score: int | None = None) -> None:
    asset, supervisor = demo.get_asset(tag), get_site_supervisor(demo, tag)
    for loan in asset.loans.filter(returned_at=None):
        signature = render_signature(loan.borrower_user.name)
        return_loan(
            actor=supervisor,
            client_id=uuid4(),
            loan=loan,
            returned_at=timezone.now(),
            return_condition=record_condition(demo, supervisor, asset, score),
            return_signature_key=upload_picture(supervisor, signature, "signature"),
            signature_point_count=180,
            is_signed_by_borrower=True,
        )


def request_equipment(demo: Demo, tag: str, first_name: str, due_at: datetime, note: str) -> None:
    request_loan(actor=demo.users[first_name], assets=[demo.get_asset(tag)], due_at=due_at, note=note)


def decline_platform_request(demo: Demo) -> None:
    loan_request = demo.get_asset("AP-001").loan_requests.get(status=LoanRequestStatus.REQUESTED)
    decline_request(actor=demo.supervisor, loan_request=loan_request, reason="Booked for the roof survey")


def approve_ladder_request(demo: Demo) -> None:
    loan_request = demo.get_asset("LD-014").loan_requests.get(status=LoanRequestStatus.REQUESTED)
    approve_request(actor=demo.supervisor, loan_request=loan_request)


def extend_harness_loan(demo: Demo) -> None:
    for loan in demo.get_asset("HN-101").loans.filter(returned_at=None):
        extend_loan(
            actor=demo.supervisor, loan=loan, due_at=demo.get_time(-4, 17), reason="Rain stopped the job"
        )
