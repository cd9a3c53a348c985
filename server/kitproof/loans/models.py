from uuid import UUID

from django.db import models
from django.db.models import Q

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.core import audiences
from kitproof.core.intervals import build_interval_end
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import FieldRecord, TenantEntity

MIN_SIGNATURE_POINT_COUNT = 10


class LoanRequestStatus(models.TextChoices):
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    FULFILLED = "fulfilled"
    EXPIRED = "expired"


OPEN_REQUEST_STATUSES = [LoanRequestStatus.REQUESTED, LoanRequestStatus.APPROVED]


class LoanStatus(models.TextChoices):
    ACTIVE = "active"
    OVERDUE = "overdue"
    RETURNED = "returned"


class ConflictReason(models.TextChoices):
    """Why a handover is refused online, or stored with `has_conflict` if it was recorded offline."""

    ASSET_ON_LOAN = "asset_on_loan"
    ASSET_OUT_OF_SERVICE = "asset_out_of_service"
    ASSET_ARCHIVED = "asset_archived"
    BORROWER_INACTIVE = "borrower_inactive"
    QUALIFICATION_MISSING = "qualification_missing"
    QUALIFICATION_EXPIRED = "qualification_expired"
    LOAN_REQUEST_CLOSED = "loan_request_closed"
    LOAN_REQUEST_USED = "loan_request_used"
    ISSUER_DEMOTED = "issuer_demoted"


class WriteOffOutcome(models.TextChoices):
    LOST = "lost"
    STOLEN = "stolen"
    DESTROYED = "destroyed"


# The condition of `Loan.is_written_off`.
IS_WRITTEN_OFF = Q(written_off_at__isnull=False, return_signature_key=None)


class BorrowerEntity(TenantEntity):
    """A row that only Supervisors and its borrower may see."""

    borrower_user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    # The asset's site when the row was created.
    site = models.ForeignKey(Site, models.PROTECT, related_name="+")

    class Meta:
        abstract = True

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(borrower_user=user)

    def get_audiences(self) -> list[str]:
        return [audiences.SUPERVISORS, audiences.get_user_audience(self.borrower_user_id)]


class LoanRequest(BorrowerEntity):
    entity_name = "loanRequest"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="loan_requests")
    # The id of the first of the requests that were made together.
    booking_id = models.UUIDField(db_index=True)
    start_at = models.DateTimeField()
    due_at = models.DateTimeField()
    note = models.TextField(default="")
    status = models.CharField(max_length=16, choices=LoanRequestStatus, default=LoanRequestStatus.REQUESTED)
    requested_at = models.DateTimeField()
    # The Supervisor who approved or declined the request.
    decided_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    decided_at = models.DateTimeField(null=True)
    decision_reason = models.TextField(default="")
    cancelled_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    cancelled_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "requested_at", "id"], name="loan_request_time_index"),
            models.Index(fields=["borrower_user", "requested_at", "id"], name="loan_request_borrower_index"),
            models.Index(
                fields=["due_at"],
                condition=Q(status__in=OPEN_REQUEST_STATUSES),
                name="loan_request_due_index",
            ),
            models.Index(
                fields=["asset", "start_at"],
                condition=Q(status="approved"),
                name="loan_request_approved_index",
            ),
        ]


class Loan(BorrowerEntity, FieldRecord):
    """A signed handover. `signed_due_at`, `restrictions` and the `out_*` fields never change."""

    entity_name = "loan"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="loans", db_index=False)
    issued_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    loan_request = models.ForeignKey(LoanRequest, models.SET_NULL, related_name="loans", null=True)
    out_at = models.DateTimeField()
    signed_due_at = models.DateTimeField()
    out_condition = models.JSONField()
    out_signature_key = models.UUIDField()
    # A list of `restrictions.LoanRestriction`.
    restrictions = models.JSONField(default=list)

    status = models.CharField(max_length=16, choices=LoanStatus, default=LoanStatus.ACTIVE)
    # `signed_due_at`, or the date of the last of `extensions`.
    due_at = models.DateTimeField()
    extensions = models.JSONField(default=list)

    # Copied from the first `LoanReturn` to arrive. A settlement or a write-off sets only `returned_at`.
    returned_at = models.DateTimeField(null=True)
    return_condition = models.JSONField(null=True)
    return_signature_key = models.UUIDField(null=True)
    return_signer = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)

    # True from a return with a lower score than the handover until a Supervisor reviews it.
    needs_review = models.BooleanField(default=False)
    reviewed_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    reviewed_at = models.DateTimeField(null=True)

    # The `clientId` of the write-off request.
    write_off_id = models.UUIDField(null=True)
    write_off_outcome = models.CharField(max_length=16, choices=WriteOffOutcome, default="", blank=True)
    write_off_note = models.TextField(default="")
    write_off_reference = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    written_off_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    written_off_at = models.DateTimeField(null=True)

    # Maintained by `conflicts.py`. Only an open loan has `has_conflict`; `conflict_reason` outlasts it.
    has_conflict = models.BooleanField(default=False)
    conflict_reason = models.CharField(max_length=24, choices=ConflictReason, default="", blank=True)
    settled_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    settled_at = models.DateTimeField(null=True)
    settlement_note = models.TextField(default="")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["asset"], condition=Q(returned_at=None, has_conflict=False), name="loan_open_unique"
            )
        ]
        indexes = [
            models.Index(fields=["organisation", "out_at", "id"], name="loan_time_index"),
            models.Index(fields=["organisation", "returned_at", "id"], name="loan_return_time_index"),
            models.Index(fields=["asset", "out_at", "id"], name="loan_asset_index"),
            models.Index(fields=["asset", "returned_at"], name="loan_asset_end_index"),
            models.Index(fields=["borrower_user", "out_at", "id"], name="loan_borrower_index"),
            models.Index(
                fields=["organisation", "out_at", "id"],
                condition=Q(needs_review=True),
                name="loan_review_index",
            ),
            models.Index(
                fields=["organisation", "written_off_at"],
                condition=IS_WRITTEN_OFF,
                name="loan_write_off_index",
            ),
            models.Index(fields=["asset"], condition=Q(returned_at=None), name="loan_open_index"),
            models.Index(fields=["due_at"], condition=Q(status="active"), name="loan_due_index"),
            models.Index(
                "organisation",
                build_interval_end("returned_at"),
                include=["out_at", "returned_at", "written_off_at", "asset", "site"],
                name="loan_interval_index",
            ),
        ]

    @property
    def is_written_off(self) -> bool:
        """A signed return that arrives after a write-off supersedes it."""
        return self.written_off_at is not None and self.return_signature_key is None


class LoanReturn(FieldRecord):
    """A signed return. A loan has several if it was also returned on a device that was offline."""

    entity_name = "loanReturn"

    loan = models.ForeignKey(Loan, models.CASCADE, related_name="returns")
    signer = models.ForeignKey(User, models.PROTECT, related_name="+")
    returned_at = models.DateTimeField()
    condition = models.JSONField()
    signature_key = models.UUIDField()
    # True if the loan already had a signed return when this one was received.
    is_duplicate = models.BooleanField()

    def get_audit_asset_id(self) -> UUID:
        return self.loan.asset_id

    def get_audit_site_id(self) -> UUID:
        return self.loan.site_id
