"""Builds history at given UTC times. UK clocks went back at 01:00 UTC on Sunday 25 October 2026."""

from datetime import UTC, datetime
from uuid import uuid4

import time_machine

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_assignment
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_failed_answer, create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.workflows.write_offs import write_off_loan

REGISTERED_AT = "2026-08-01 09:00"
NOW = "2026-11-04 12:00"
OCTOBER = {"startDate": "2026-10-01", "endDate": "2026-10-31"}
NOVEMBER = {"startDate": "2026-11-01", "endDate": "2026-11-30"}


def travel_to(utc_time):
    return time_machine.travel(parse_time(utc_time), tick=False)


def parse_time(utc_time):
    return datetime.fromisoformat(utc_time).replace(tzinfo=UTC)


def fetch_json(tenant, path, **query):
    """The period is `OCTOBER` unless `query` replaces it."""
    response = tenant.supervisor_client.get(path, OCTOBER | query)
    assert response.status_code == 200, response.content
    return response.json()


def register_asset(tenant, **overrides):
    with travel_to(REGISTERED_AT):
        return create_asset(tenant, **overrides)


def record_inspection(tenant, asset, checked_at, **overrides):
    with travel_to(checked_at):
        return create_inspection(tenant, asset, **overrides)


def record_answers(tenant, values_by_label, author=None):
    """Inspect a new asset on 10 October, with one non-critical pass/fail item for each label."""
    items = [build_item(label=label, critical=False) for label in values_by_label]
    answers = [
        build_failed_answer(item) if value == "fail" else {"itemId": item["id"], "value": value}
        for item, value in zip(items, values_by_label.values(), strict=True)
    ]
    asset = register_asset(tenant, template=create_template(tenant, items))
    return record_inspection(tenant, asset, "2026-10-10 09:00", answers=answers, author=author)


def record_assignment(tenant, due_at, done_at=None, *, asset=None, author=None, **assignee):
    asset = asset or register_asset(tenant, interval_days=365)
    with travel_to(REGISTERED_AT):
        assignment = create_assignment(tenant, asset, due_at=parse_time(due_at), **assignee)
    if done_at:
        record_inspection(tenant, asset, done_at, author=author, assignmentId=str(assignment.id))
    return assignment


def record_issue(tenant, asset, reported_at, resolved_at=None, **overrides):
    with travel_to(reported_at):
        issue = create_issue(tenant, asset, **overrides)
    if resolved_at:
        with travel_to(resolved_at):
            resolve_issue(actor=tenant.supervisor, issue=issue, note="Repaired")


def record_loan(tenant, asset, out_at, returned_at=None, **return_overrides):
    with travel_to(out_at):
        loan = create_loan(tenant, asset, recorded_offline=True)
    if returned_at:
        with travel_to(returned_at):
            create_returned_loan(tenant, loan, **return_overrides)


def record_write_off(tenant, instant, outcome):
    with travel_to(instant):
        loan = create_loan(tenant, register_asset(tenant))
        return write_off_loan(actor=tenant.admin, client_id=uuid4(), loan=loan, outcome=outcome, note="Gone")
