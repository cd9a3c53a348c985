"""The records of one asset's random history. Handovers and returns were all signed offline."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import combinations
from random import Random
from uuid import UUID, uuid4

from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError
from kitproof.loans.handovers import lend_asset
from kitproof.loans.models import Loan, LoanRequest
from kitproof.loans.returns import return_loan
from kitproof.loans.settlements import settle_conflict
from kitproof.loans.tests.factories import (
    build_condition,
    create_approved_request,
    create_inspected_asset,
)
from kitproof.workflows.write_offs import write_off_loan


@dataclass(frozen=True, kw_only=True)
class Record:
    id: UUID = field(default_factory=uuid4)
    # The handovers that it refers to, which must arrive before it.
    loan_ids: tuple[UUID, ...] = ()


@dataclass(frozen=True, kw_only=True)
class Handover(Record):
    author: User
    borrower: User
    loan_request: LoanRequest | None
    out_at: datetime

    def deliver_record(self, tenant, asset):
        lend_asset(
            actor=self.author,
            client_id=self.id,
            asset=asset,
            borrower_user=self.borrower,
            loan_request=self.loan_request,
            out_at=self.out_at,
            due_at=self.out_at + timedelta(days=1),
            out_condition=build_condition(),
            out_signature_key=uuid4(),
            signature_point_count=40,
            recorded_offline=True,
        )


@dataclass(frozen=True, kw_only=True)
class Return(Record):
    returned_at: datetime
    score: int

    def deliver_record(self, tenant, asset):
        return_loan(
            actor=tenant.supervisor,
            client_id=self.id,
            loan=Loan.unscoped.get(pk=self.loan_ids[0]),
            return_signature_key=uuid4(),
            signature_point_count=40,
            returned_at=self.returned_at,
            return_condition=build_condition(self.score),
            recorded_offline=True,
        )


@dataclass(frozen=True, kw_only=True)
class WriteOff(Record):
    outcome: str

    def deliver_record(self, tenant, asset):
        loan = Loan.unscoped.get(pk=self.loan_ids[0])
        with suppress(ConflictError):  # The loan is already closed.
            write_off_loan(
                actor=tenant.admin, client_id=self.id, loan=loan, outcome=self.outcome, note="Gone"
            )


@dataclass(frozen=True, kw_only=True)
class Settlement(Record):
    kept_loan_id: UUID | None

    def deliver_record(self, tenant, asset):
        with suppress(ConflictError):  # Both loans are already closed.
            settle_conflict(
                actor=tenant.admin,
                loan=Loan.unscoped.get(pk=self.loan_ids[0]),
                kept_loan=Loan.unscoped.filter(pk=self.kept_loan_id).first(),
                loan_ids=self.loan_ids,
                note="Checked the vans",
            )


class History:
    """Draws `record_count` records, and models their outcome without server code."""

    def __init__(self, tenant, *, seed, record_count):
        self.tenant = tenant
        self.asset = create_inspected_asset(tenant)
        self.loan_request = create_approved_request(tenant, self.asset)
        self.random = Random(seed)
        self.start_time = timezone.now()
        self.handovers = [self.draw_handover() for _ in range(self.random.choice([2, 2, 3]))]
        self.records = list(self.handovers)
        has_settlement = self.random.random() < 0.5
        while len(self.records) < record_count - has_settlement:
            self.records.append(self.draw_closure())
        overlapping_pairs = [pair for pair in combinations(self.handovers, 2) if self.are_overlapping(*pair)]
        if has_settlement and overlapping_pairs:
            loan_ids = tuple(handover.id for handover in self.random.choice(overlapping_pairs))
            kept_loan_id = self.random.choice([*loan_ids, None])
            self.records.append(Settlement(loan_ids=loan_ids, kept_loan_id=kept_loan_id))

    def draw_handover(self):
        staff, supervisor = self.tenant.staff, self.tenant.supervisor
        author, borrower = self.random.choice([(staff, staff), (supervisor, staff), (supervisor, supervisor)])
        return Handover(
            author=author,
            borrower=borrower,
            loan_request=self.loan_request if borrower == staff else None,
            out_at=self.start_time + timedelta(minutes=self.random.randint(0, 6)),
        )

    def draw_closure(self):
        handover = self.random.choice(self.handovers)
        if self.random.random() < 0.25:
            return WriteOff(loan_ids=(handover.id,), outcome=self.random.choice(["lost", "destroyed"]))
        returned_at = handover.out_at + timedelta(minutes=self.random.randint(1, 5))
        return Return(loan_ids=(handover.id,), returned_at=returned_at, score=self.random.randint(1, 4))

    def list_records(self, record_class, handover):
        return [row for row in self.records if isinstance(row, record_class) and handover.id in row.loan_ids]

    def is_returned_before(self, handover, other):
        return any(row.returned_at <= other.out_at for row in self.list_records(Return, handover))

    def are_overlapping(self, first, second):
        return not (self.is_returned_before(first, second) or self.is_returned_before(second, first))

    def is_open(self, handover):
        is_kept = all(row.kept_loan_id == handover.id for row in self.list_records(Settlement, handover))
        return is_kept and not self.list_records(Return | WriteOff, handover)

    def has_conflict(self, handover):
        settled_ids = [loan_id for row in self.list_records(Settlement, handover) for loan_id in row.loan_ids]
        others = [other for other in self.handovers if other != handover and other.id not in settled_ids]
        reuses_approval = handover.author == self.tenant.staff and any(other.loan_request for other in others)
        has_overlap = any(self.are_overlapping(handover, other) for other in others)
        is_blocked = any(isinstance(row, Return) and row.score == 1 for row in self.records)
        has_own_reason = (is_blocked or reuses_approval) and not settled_ids
        return self.is_open(handover) and (has_overlap or has_own_reason)
