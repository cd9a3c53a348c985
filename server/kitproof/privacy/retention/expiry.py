"""Defines which rows have expired. The preview counts these querysets and the purge deletes them."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Exists, Func, OuterRef, Q, QuerySet, UUIDField

from kitproof.annotations.models import Annotation
from kitproof.assets.models import Asset
from kitproof.assignments.models import Assignment, AssignmentStatus
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import get_chain_checkpoint, get_chain_head, get_entries_in_range
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import OPEN_REQUEST_STATUSES, Loan, LoanRequest, LoanReturn
from kitproof.media.models import Media, MediaKind, MediaLink
from kitproof.privacy.models import DataRequest
from kitproof.shifts.models import Shift

UNLINKED_MEDIA_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class RetentionPolicy:
    organisation_id: UUID
    years: int
    now: datetime

    @property
    def cutoff(self) -> datetime:
        return self.now - relativedelta(years=self.years)


ExpirySelector = Callable[[RetentionPolicy], QuerySet[Any]]


def has_recent_annotation(policy: RetentionPolicy, subject_field: str) -> Exists:
    annotations = Annotation.unscoped.filter(received_at__gte=policy.cutoff)
    return Exists(annotations.filter(**{subject_field: OuterRef("pk")}))


def has_retained_referrer(expired_referrers: QuerySet[Any], foreign_key: str) -> Exists:
    """Match a row that a row outside `expired_referrers`, of the same model, refers to by `foreign_key`."""
    referrers = expired_referrers.model.unscoped.filter(**{foreign_key: OuterRef("pk")})
    return Exists(referrers.filter(~Exists(expired_referrers.filter(pk=OuterRef("pk")))))


def get_issues_closed_before_cutoff(policy: RetentionPolicy) -> QuerySet[Issue]:
    issues = Issue.get_organisation_rows(policy.organisation_id)
    return issues.filter(~has_recent_annotation(policy, "issue"), resolved_at__lt=policy.cutoff)


def get_expired_issues(policy: RetentionPolicy) -> QuerySet[Issue]:
    """A failed inspection and its issue expire together."""
    has_expired_inspection = Exists(get_expired_inspections(policy).filter(pk=OuterRef("inspection_id")))
    return get_issues_closed_before_cutoff(policy).filter(Q(inspection=None) | has_expired_inspection)


def get_expired_inspections(policy: RetentionPolicy) -> QuerySet[Inspection]:
    """`received_at` is server time, so a device with a wrong clock cannot make a record expire early."""
    later_inspections = Inspection.unscoped.filter(
        asset=OuterRef("asset"), checked_at__gt=OuterRef("checked_at")
    )
    return Inspection.get_organisation_rows(policy.organisation_id).filter(
        Exists(later_inspections) | Q(asset__archived_at__isnull=False),
        ~has_recent_annotation(policy, "inspection"),
        ~has_retained_referrer(get_issues_closed_before_cutoff(policy), "inspection"),
        checked_at__lt=policy.cutoff,
        received_at__lt=policy.cutoff,
    )


def get_expired_assignments(policy: RetentionPolicy) -> QuerySet[Assignment]:
    return Assignment.get_organisation_rows(policy.organisation_id).filter(
        Q(status=AssignmentStatus.DONE, completed_at__lt=policy.cutoff)
        | Q(status=AssignmentStatus.CANCELLED, due_at__lt=policy.cutoff),
        ~has_retained_referrer(get_expired_inspections(policy), "assignment"),
        created_at__lt=policy.cutoff,
    )


def get_expired_loans(policy: RetentionPolicy) -> QuerySet[Loan]:
    recent_returns = LoanReturn.unscoped.filter(loan=OuterRef("pk"), received_at__gte=policy.cutoff)
    return Loan.get_organisation_rows(policy.organisation_id).filter(
        ~Exists(recent_returns),
        ~has_recent_annotation(policy, "loan"),
        ~Q(settled_at__gte=policy.cutoff),
        returned_at__lt=policy.cutoff,
    )


def get_expired_loan_requests(policy: RetentionPolicy) -> QuerySet[LoanRequest]:
    return LoanRequest.get_organisation_rows(policy.organisation_id).filter(
        ~Q(status__in=OPEN_REQUEST_STATUSES),
        ~has_retained_referrer(get_expired_loans(policy), "loan_request"),
        requested_at__lt=policy.cutoff,
    )


def get_expired_shifts(policy: RetentionPolicy) -> QuerySet[Shift]:
    shifts = Shift.get_organisation_rows(policy.organisation_id)
    return shifts.filter(start__lt=policy.cutoff, end__lt=policy.cutoff)


def get_expired_data_requests(policy: RetentionPolicy) -> QuerySet[DataRequest]:
    return DataRequest.get_organisation_rows(policy.organisation_id).filter(decided_at__lt=policy.cutoff)


def get_replaced_reference_photos(policy: RetentionPolicy) -> QuerySet[Media]:
    assets = Asset.get_organisation_rows(policy.organisation_id)
    current_keys = assets.values(key=Func("photo_keys", function="unnest", output_field=UUIDField()))
    photos = Media.get_organisation_rows(policy.organisation_id).filter(kind=MediaKind.REFERENCE)
    return photos.filter(created_at__lt=policy.cutoff).exclude(pk__in=current_keys)


def get_unlinked_media(policy: RetentionPolicy) -> QuerySet[Media]:
    """Return abandoned uploads, and media of which every record has been purged."""
    return Media.get_organisation_rows(policy.organisation_id).filter(
        ~Exists(MediaLink.objects.filter(media=OuterRef("pk"))),
        created_at__lt=policy.now - UNLINKED_MEDIA_LIFETIME,
    )


def get_expired_audit_entries(policy: RetentionPolicy) -> QuerySet[AuditEntry]:
    """Return the longest prefix of the chain in which every entry is older than the cutoff."""
    checkpoint, head = get_chain_checkpoint(policy.organisation_id), get_chain_head(policy.organisation_id)
    chain = get_entries_in_range(policy.organisation_id, checkpoint.sequence, head.sequence)
    first_retained_entry = chain.filter(at__gte=policy.cutoff).order_by("sequence").first()
    return chain.filter(sequence__lt=first_retained_entry.sequence) if first_retained_entry else chain


# In deletion order: a row comes before the rows that it refers to.
RECORD_SELECTORS: dict[str, ExpirySelector] = {
    "issue_count": get_expired_issues,
    "inspection_count": get_expired_inspections,
    "assignment_count": get_expired_assignments,
    "loan_count": get_expired_loans,
    "loan_request_count": get_expired_loan_requests,
    "shift_count": get_expired_shifts,
    "data_request_count": get_expired_data_requests,
}
MEDIA_SELECTORS: list[ExpirySelector] = [get_replaced_reference_photos, get_unlinked_media]


def count_expired_rows(policy: RetentionPolicy) -> dict[str, int]:
    selectors = RECORD_SELECTORS | {"audit_entry_count": get_expired_audit_entries}
    return {name: get_expired_rows(policy).count() for name, get_expired_rows in selectors.items()}
