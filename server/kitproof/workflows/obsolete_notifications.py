"""Marks a notification as read once its cause has ended, or its recipient can no longer see its subject.

A write that closes the subject itself does so at once. One scan covers every indirect end, such as a repair,
a renewal, a demotion, or the completion of the last row of a summary.
"""

from uuid import UUID

from django.db.models import CharField, Exists, F, Func, OuterRef, Q, QuerySet, UUIDField, Value
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import USER_BLOCK_CODES, Readiness, build_readiness_filter
from kitproof.assignments.models import NOT_YET_OVERDUE_STATUSES, OPEN_STATUSES, AssignmentStatus
from kitproof.core.models import TenantEntity
from kitproof.entities.declarations import get_entity_declarations
from kitproof.loans.models import LoanStatus
from kitproof.loans.unqualified_borrowers import build_warning, list_rows_needing_qualification
from kitproof.notifications.inbox import mark_read
from kitproof.notifications.models import Notification, SummarySubjects
from kitproof.qualifications.selectors import get_unrenewed_qualifications
from kitproof.writes.transaction import begin_system_write

# A deduplication key is "<subject id>:<topic name>[:<details>]".
TOPIC_NAME = Func("deduplication_key", Value(":"), 2, function="split_part", output_field=CharField())


def dismiss_obsolete_notifications() -> None:
    # A summary that a version up to 1.1.0 sent has no list of subjects.
    has_subjects = Q(ref_count=1) | Q(summary__isnull=False)
    notifications = Notification.unscoped.filter(has_subjects, read_at=None).annotate(topic_name=TOPIC_NAME)
    groups = list(notifications.values_list("user_id", "ref_entity", "topic_name").distinct())
    users_by_id = User.unscoped.in_bulk({user_id for user_id, _, _ in groups})
    for user_id, entity, topic_name in groups:
        user, model = users_by_id[user_id], get_entity_declarations()[entity].model
        if issubclass(model, TenantEntity):
            subjects = model.get_visible_rows(user).filter(
                build_cause_filter(entity, topic_name, user.organisation_id)
            )
            group = notifications.filter(user=user, ref_entity=entity, topic_name=topic_name)
            dismiss_unmatched_notifications(user.organisation_id, group, subjects)


def dismiss_unmatched_notifications(
    organisation_id: UUID, notifications: QuerySet[Notification], subjects: QuerySet[TenantEntity]
) -> None:
    """Mark as read those of `notifications` that refer to no row of `subjects`."""
    summarised_ids = SummarySubjects.objects.filter(pk=OuterRef(OuterRef("pk"))).values(
        subject_id=Func("subject_ids", function="unnest", output_field=UUIDField())
    )
    obsolete_notifications = notifications.filter(
        ~Exists(subjects.filter(pk=OuterRef("ref_id"))), ~Exists(subjects.filter(pk__in=summarised_ids))
    )
    # Most scans find nothing, and then take no lock. `mark_read` repeats the query under the lock.
    if obsolete_notifications.exists():
        with begin_system_write(organisation_id) as write:
            mark_read(write, obsolete_notifications)


def build_cause_filter(entity: str, topic_name: str, organisation_id: UUID) -> Q:
    """Match the rows of `entity` for which a notification with `topic_name` is still true."""
    now = timezone.now()
    if topic_name in USER_BLOCK_CODES:
        return Q(pk__in=[row.pk for row in list_rows_needing_qualification() if build_warning(row, at=now)])
    if (entity, topic_name) == ("qualification", "expiry"):
        return Q(pk__in=get_unrenewed_qualifications(organisation_id))
    if topic_name in ("unsafe", "write_off_superseded"):
        return Q(
            asset__in=Asset.get_organisation_rows(organisation_id).filter(
                build_readiness_filter(Readiness.BLOCKED, at=now)
            )
        )
    filters = {
        ("asset", "missing"): Q(missing_since__isnull=False, archived_at=None),
        ("assignment", "assignment"): Q(status__in=OPEN_STATUSES),
        ("assignment", "due_soon"): Q(status__in=NOT_YET_OVERDUE_STATUSES, remind_at=None),
        ("assignment", "overdue"): Q(status=AssignmentStatus.OVERDUE),
        ("certificate", "expiry"): Q(is_current=True, asset__archived_at=None),
        ("issue", "opened"): Q(asset__archived_at=None),
        ("issue", "repair_overdue"): Q(asset__archived_at=None),
        ("loan", "overdue"): Q(status=LoanStatus.OVERDUE),
        ("loanRequest", "overdue"): Q(asset__loan_due_at__lt=now),
        ("loanRequest", "overridden"): Q(asset__loan_due_at__gt=F("start_at")),
    }
    return filters.get((entity, topic_name), Q())
