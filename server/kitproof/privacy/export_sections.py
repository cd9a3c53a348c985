"""The lists in a personal data export. Every column that refers to a user belongs to one of them."""

from base64 import b64encode
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

import orjson
from django.db.models import Model, Q

from kitproof.accounts.models import PasswordLink, Session, Team, User
from kitproof.annotations.models import Annotation
from kitproof.assignments.models import Assignment
from kitproof.audit_chain.models import AuditEntry
from kitproof.checklists.models import TemplateVersion
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan, LoanRequest, LoanReturn
from kitproof.media.models import Media, MediaKind
from kitproof.media.storage import get_media_storage
from kitproof.notifications.models import Notification, NotificationSettings
from kitproof.privacy.models import DataRequest
from kitproof.shifts.models import Shift

ASSET_COLUMNS = {"asset_name": "asset__name", "asset_tag": "asset__asset_tag"}
SITE_COLUMNS = {"site_name": "site__name"}
IS_SIGNATURE = Q(kind=MediaKind.SIGNATURE)


@dataclass(frozen=True, kw_only=True)
class Section:
    model: type[Model]
    build_filter: Callable[[User], Q]
    ordering: str
    # None selects every column except `excluded_columns`.
    columns: Sequence[str] | None = None
    excluded_columns: Sequence[str] = ()
    # ORM lookups by exported name.
    extra_columns: Mapping[str, str] = field(default_factory=dict)
    converters: Mapping[str, Callable[[Any], Any]] = field(default_factory=dict)


def match_any_column(*column_names: str) -> Callable[[User], Q]:
    return lambda user: Q(*((name, user.id) for name in column_names), _connector=Q.OR)


def build_loan_filter(user: User) -> Q:
    build_filter = match_any_column("borrower_user", "author", "issued_by", "return_signer", "settled_by")
    return build_filter(user) | Q(extensions__contains=[{"userId": str(user.id)}])


def read_file_as_base64(storage_name: str) -> str | None:
    """Return None for media that was never uploaded, or whose file is lost."""
    if not storage_name:
        return None
    try:
        with get_media_storage().open(storage_name) as file:
            return b64encode(file.read()).decode()
    except FileNotFoundError:
        return None


SECTIONS = {
    "teams": Section(model=Team, build_filter=lambda user: Q(pk__in=user.team_ids), ordering="name"),
    "accountHistory": Section(
        model=AuditEntry,
        build_filter=match_any_column("entity_id"),
        ordering="sequence",
        columns=["at", "actor_id", "entity", "action"],
        extra_columns={"changes": "payload__content"},
        converters={"changes": lambda content: content and orjson.loads(content)},
    ),
    "sessions": Section(
        model=Session,
        build_filter=match_any_column("user"),
        ordering="created_at",
        columns=["created_at"],
        extra_columns={"device_push_token": "push_token__token"},
    ),
    "emailedLinks": Section(
        model=PasswordLink,
        build_filter=match_any_column("user"),
        ordering="expires_at",
        columns=["purpose", "expires_at"],
    ),
    "notificationSettings": Section(
        model=NotificationSettings, build_filter=match_any_column("id"), ordering="id"
    ),
    "notifications": Section(
        model=Notification,
        build_filter=match_any_column("user"),
        ordering="sent_at",
        excluded_columns=["deduplication_key"],
    ),
    "shifts": Section(
        model=Shift, build_filter=match_any_column("user"), ordering="start", extra_columns=SITE_COLUMNS
    ),
    "assignments": Section(
        model=Assignment,
        build_filter=match_any_column("assignee_user", "started_by", "completed_by"),
        ordering="due_at",
        extra_columns=ASSET_COLUMNS,
    ),
    "inspections": Section(
        model=Inspection,
        build_filter=match_any_column("author"),
        ordering="checked_at",
        extra_columns=ASSET_COLUMNS | SITE_COLUMNS,
    ),
    # The other columns hold the author's coordinates.
    "inspectionReviews": Section(
        model=Inspection,
        build_filter=match_any_column("reviewed_by"),
        ordering="reviewed_at",
        columns=["id", "reviewed_at", "reviewed_flags"],
        extra_columns=ASSET_COLUMNS,
    ),
    "issues": Section(
        model=Issue,
        build_filter=match_any_column("author", "acknowledged_by", "resolved_by"),
        ordering="reported_at",
        extra_columns=ASSET_COLUMNS,
    ),
    "loanRequests": Section(
        model=LoanRequest,
        build_filter=match_any_column("borrower_user", "decided_by"),
        ordering="requested_at",
        extra_columns=ASSET_COLUMNS,
    ),
    # A signature key may be another user's. The user's own are in `signatures`.
    "loans": Section(
        model=Loan,
        build_filter=build_loan_filter,
        ordering="out_at",
        excluded_columns=["out_signature_key", "return_signature_key"],
        extra_columns=ASSET_COLUMNS,
    ),
    "loanReturns": Section(
        model=LoanReturn,
        build_filter=match_any_column("author", "signer"),
        ordering="returned_at",
        excluded_columns=["signature_key"],
    ),
    "annotations": Section(
        model=Annotation,
        build_filter=match_any_column("author"),
        ordering="written_at",
        extra_columns=ASSET_COLUMNS,
    ),
    "photos": Section(
        model=Media,
        build_filter=lambda user: ~IS_SIGNATURE & Q(author=user.id),
        ordering="created_at",
        columns=["id", "kind", "sha256", "created_at", "uploaded_at"],
    ),
    "signatures": Section(
        model=Media,
        build_filter=match_any_column("signer"),
        ordering="created_at",
        columns=["id", "sha256", "created_at", "uploaded_at"],
        extra_columns={"jpeg_base64": "storage_name"},
        converters={"jpeg_base64": read_file_as_base64},
    ),
    "templateVersions": Section(
        model=TemplateVersion, build_filter=match_any_column("author"), ordering="created_at"
    ),
    "dataRequests": Section(
        model=DataRequest, build_filter=match_any_column("user"), ordering="requested_at"
    ),
    "handledDataRequests": Section(
        model=DataRequest,
        build_filter=lambda user: match_any_column("recorded_by", "decided_by")(user) & ~Q(user=user.id),
        ordering="requested_at",
        columns=["id", "kind", "status", "requested_at", "decided_at"],
    ),
    # A payload may describe another user, so only the headers are exported.
    "auditEntries": Section(
        model=AuditEntry,
        build_filter=match_any_column("actor_id"),
        ordering="sequence",
        columns=["at", "entity", "entity_id", "action"],
    ),
}
