"""The lists in a weekly summary. They name no user, because erasure cannot reach a sent e-mail."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Literal, NamedTuple, TypeVar, cast
from uuid import UUID

from django.db.models import Model, QuerySet
from django.utils import timezone

from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import ADVISORY_PERIOD, Readiness, build_readiness_filter
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import get_open_assignments
from kitproof.certificates.blocks import list_blocks
from kitproof.certificates.models import Certificate
from kitproof.documents.formatting import format_date, format_instant
from kitproof.expiries.selectors import get_current_certificates
from kitproof.loans.formatting import RESTRICTION_LABELS
from kitproof.loans.models import Loan
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.selectors import get_unrenewed_qualifications

RowType = TypeVar("RowType", bound=Model)
SectionKind = Literal["blocked", "overdue", "expiring"]

MAX_ITEM_COUNT = 10


class Item(NamedTuple):
    name: str
    details: list[str]


@dataclass(frozen=True)
class Section:
    title: str
    kind: SectionKind
    row_count: int
    items: list[Item]

    @property
    def omitted_count(self) -> int:
        return self.row_count - len(self.items)


def build_sections(organisation_id: UUID, today: date) -> list[Section]:
    """Return the sections that have rows."""
    now, last_expiry_date = timezone.now(), today + ADVISORY_PERIOD
    assets = (
        Asset.get_organisation_rows(organisation_id)
        .filter(build_readiness_filter(Readiness.BLOCKED, at=now), archived_at=None)
        .select_related("site")
        .order_by("-status_changed_at", "sort_key")
    )
    assignments = (
        get_open_assignments(organisation_id)
        .filter(due_at__lt=now)
        .select_related("asset", "site", "template")
        .order_by("due_at", "asset__sort_key")
    )
    loans = (
        Loan.get_organisation_rows(organisation_id)
        .filter(returned_at=None, due_at__lt=now)
        .select_related("asset", "site")
        .order_by("due_at", "asset__sort_key")
    )
    certificates = (
        get_current_certificates(organisation_id)
        .filter(expires_on__lte=last_expiry_date)
        .select_related("asset__site", "certificate_type")
        .order_by("expires_on", "asset__sort_key")
    )
    qualifications = (
        get_unrenewed_qualifications(organisation_id)
        .filter(expires_on__lte=last_expiry_date)
        .select_related("qualification_type")
        .order_by("expires_on", "id")
    )
    sections = [
        build_section("Do not use", "blocked", assets, build_asset_item),
        build_section("Overdue checks", "overdue", assignments, build_assignment_item),
        build_section("Overdue loans", "overdue", loans, build_loan_item),
        build_section(
            "Certificates to renew", "expiring", certificates, lambda row: build_certificate_item(row, today)
        ),
        build_section(
            "Qualifications to renew",
            "expiring",
            qualifications,
            lambda row: build_qualification_item(row, today),
        ),
    ]
    return [section for section in sections if section.items]


def build_section(
    title: str, kind: SectionKind, rows: QuerySet[RowType], build_item: Callable[[RowType], Item]
) -> Section:
    return Section(title, kind, rows.count(), [build_item(row) for row in rows[:MAX_ITEM_COUNT]])


def build_asset_item(asset: Asset) -> Item:
    reasons = {RESTRICTION_LABELS[block.code] for block in list_blocks(asset, timezone.now())}
    return Item(describe_asset(asset), [*sorted(reasons), asset.site.name])


def build_assignment_item(assignment: Assignment) -> Item:
    due_text = f"Due {format_instant(assignment.due_at, assignment.site.time_zone)}"
    return Item(describe_asset(assignment.asset), [due_text, assignment.template.name, assignment.site.name])


def build_loan_item(loan: Loan) -> Item:
    due_text = f"Due back {format_instant(loan.due_at, loan.site.time_zone)}"
    return Item(describe_asset(loan.asset), [due_text, loan.site.name])


def build_certificate_item(certificate: Certificate, today: date) -> Item:
    asset, expiry_text = certificate.asset, describe_expiry(certificate.expires_on, today)
    return Item(describe_asset(asset), [expiry_text, certificate.certificate_type.name, asset.site.name])


def build_qualification_item(qualification: Qualification, today: date) -> Item:
    expires_on = cast(date, qualification.expires_on)
    return Item(qualification.qualification_type.name, [describe_expiry(expires_on, today)])


def describe_expiry(expires_on: date, today: date) -> str:
    return f"{'Expired' if expires_on < today else 'Expires'} {format_date(expires_on)}"
