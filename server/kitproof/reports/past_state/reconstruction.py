"""The rows that decided an asset's restrictions at a past instant."""

from datetime import datetime
from typing import NamedTuple

from django.db.models import Q, QuerySet

from kitproof.assets.models import Asset, Category, Schedule
from kitproof.assets.restrictions import Restriction, find_user_block
from kitproof.assets.user_state import find_best_qualification
from kitproof.assignments.models import OPEN_STATUSES, Assignment
from kitproof.certificates.models import Certificate
from kitproof.certificates.summaries import select_current_certificates
from kitproof.core.times import get_local_date
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.selectors import build_user_state
from kitproof.reports.evidence.asset_state import RestrictionRows
from kitproof.reports.past_state.rewinding import load_past_rows
from kitproof.reports.past_state.schedules import load_past_schedules


class Holder(NamedTuple):
    loan: Loan
    # The borrower's qualification that counted for the asset, even if it had expired.
    qualification: Qualification | None
    block: Restriction | None


class PastState(NamedTuple):
    rows: RestrictionRows
    last_inspections: dict[Schedule, Inspection | None]
    # More than one if loans were in conflict.
    holders: list[Holder]


def load_past_asset(asset: Asset, *, at: datetime) -> Asset:
    past_asset = load_past_rows(Asset, asset.organisation_id, [asset.id], at=at)[asset.id]
    if category_id := past_asset.category_id:
        past_asset.category = load_past_rows(Category, asset.organisation_id, [category_id], at=at).get(
            category_id
        )
    return past_asset


def load_past_state(asset: Asset, *, at: datetime, received_by: datetime) -> PastState:
    """Select what happened by `at` and arrived by `received_by`. `asset` is from `load_past_asset`."""
    inspections = Inspection.unscoped.filter(asset=asset, checked_at__lte=at, received_at__lte=received_by)
    certificates = get_past_certificates(asset, at=at, received_by=received_by)
    # A defect dates from its examination, although its issue opens only when the certificate is entered.
    had_occurred = Q(reported_at__lte=at) | Q(certificate_id__in=certificates.values("id"))
    issues = Issue.unscoped.filter(had_occurred, asset=asset, received_at__lte=received_by)
    loans = Loan.unscoped.filter(asset=asset, out_at__lte=at, received_at__lte=received_by)
    open_loans = (
        loans.exclude(returned_at__lte=at).select_related("borrower_user", "issued_by").order_by("out_at")
    )
    rows = RestrictionRows(
        asset=asset,
        schedules=load_past_schedules(asset, inspections, at=at),
        issues=list(issues.exclude(resolved_at__lte=at).select_related("author").order_by("reported_at")),
        assignments=load_past_assignments(asset, at=at, received_by=received_by),
        certificates=select_current_certificates(certificates.select_related("certificate_type")),
    )
    oldest_first = inspections.select_related("author").order_by("checked_at")
    return PastState(
        rows=rows,
        last_inspections={
            row: oldest_first.filter(template_id=row.template_id).last() for row in rows.schedules
        },
        holders=[load_holder(asset, loan, at=at, received_by=received_by) for loan in open_loans],
    )


def load_past_assignments(asset: Asset, *, at: datetime, received_by: datetime) -> list[Assignment]:
    received_inspections = Inspection.unscoped.filter(asset=asset, received_at__lte=received_by)
    candidates = asset.assignments.filter(is_recurring=False, created_at__lte=at).exclude(
        completed_at__lte=at, inspection_id__in=received_inspections.values("id")
    )
    assignments = load_past_rows(Assignment, asset.organisation_id, [row.id for row in candidates], at=at)
    return [assignment for assignment in assignments.values() if assignment.status in OPEN_STATUSES]


def build_validity_filter(*, at: datetime, received_by: datetime) -> Q:
    """A record that was voided after `at` still counted then, unless it was also received after `at`."""
    return Q(received_at__lte=received_by) & (Q(voided_at=None) | Q(received_at__lte=at, voided_at__gt=at))


def get_past_certificates(asset: Asset, *, at: datetime, received_by: datetime) -> QuerySet[Certificate]:
    return Certificate.unscoped.filter(
        build_validity_filter(at=at, received_by=received_by),
        asset=asset,
        examined_on__lte=get_local_date(at, asset.site.time_zone),
    )


def load_holder(asset: Asset, loan: Loan, *, at: datetime, received_by: datetime) -> Holder:
    qualifications = loan.borrower_user.qualifications.filter(
        build_validity_filter(at=at, received_by=received_by)
    )
    user = build_user_state(asset, qualifications)
    summary = find_best_qualification(user)
    qualification = (
        qualifications.select_related("qualification_type").get(pk=summary["id"]) if summary else None
    )
    return Holder(loan, qualification, find_user_block(user, at=at))
