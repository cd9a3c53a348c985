"""The same handovers, returns, write-offs and settlements have one outcome in every order of arrival."""

import os
from datetime import timedelta
from typing import NamedTuple

import pytest
from django.db import transaction
from django.utils import timezone

from kitproof.loans.models import Loan, LoanReturn
from tests.custody.histories import Handover, History, Return, Settlement, WriteOff

SEED_COUNT = int(os.environ.get("CUSTODY_SEED_COUNT", "5"))
RECORD_COUNT = int(os.environ.get("CUSTODY_RECORD_COUNT", "5"))


class Outcome(NamedTuple):
    open_loan_ids: set
    conflicting_loan_ids: set
    signed_record_ids: set


def compute_expected_outcome(history):
    return Outcome(
        open_loan_ids={row.id for row in history.handovers if history.is_open(row)},
        conflicting_loan_ids={row.id for row in history.handovers if history.has_conflict(row)},
        signed_record_ids={row.id for row in history.records if isinstance(row, Handover | Return)},
    )


def load_outcome():
    loans = list(Loan.unscoped.all())
    return Outcome(
        open_loan_ids={loan.id for loan in loans if loan.returned_at is None},
        conflicting_loan_ids={loan.id for loan in loans if loan.has_conflict},
        signed_record_ids={row.id for row in [*loans, *LoanReturn.unscoped.all()]},
    )


def deliver_in_every_order(history, delivered_records=()):
    """Return `(order, outcome)` pairs. Savepoints let orders with the same start share its deliveries."""
    if len(delivered_records) == len(history.records):
        return [(delivered_records, load_outcome())]
    delivered_ids = {record.id for record in delivered_records}
    results = []
    for record in history.records:
        if record.id not in delivered_ids and delivered_ids.issuperset(record.loan_ids):
            with transaction.atomic():
                record.deliver_record(history.tenant, history.asset)
                results += deliver_in_every_order(history, (*delivered_records, record))
                transaction.set_rollback(True)
    return results


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_every_order_of_arrival_has_the_expected_outcome(tenant, time_machine, seed):
    history = History(tenant, seed=seed, record_count=RECORD_COUNT)
    expected_outcome = compute_expected_outcome(history)
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    results = deliver_in_every_order(history)

    assert len(results) > 1
    for order, outcome in results:
        assert outcome == expected_outcome, order


def test_seeds_cover_every_kind_of_record(tenant):
    histories = [History(tenant, seed=seed, record_count=RECORD_COUNT) for seed in range(SEED_COUNT)]

    record_classes = {type(record) for history in histories for record in history.records}

    assert record_classes == {Handover, Return, Settlement, WriteOff}
