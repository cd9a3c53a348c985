from datetime import UTC, datetime

from django.db import models
from django.db.models import Q
from django.db.models.functions import Coalesce, Greatest, Least
from django.utils import timezone

from kitproof.accounts.models import Site, Team, User
from kitproof.assets.models import Asset
from kitproof.checklists.models import Template
from kitproof.core import audiences
from kitproof.core.models import TenantEntity


class AssignmentStatus(models.TextChoices):
    PENDING = "pending"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    OVERDUE = "overdue"
    CANCELLED = "cancelled"


NOT_YET_OVERDUE_STATUSES = [AssignmentStatus.PENDING, AssignmentStatus.IN_PROGRESS]
OPEN_STATUSES = [*NOT_YET_OVERDUE_STATUSES, AssignmentStatus.OVERDUE]
# The `due_at` of an assignment that waits for a meter reading. It sorts last and never becomes overdue.
UNDATED_DUE_AT = datetime(2199, 12, 31, tzinfo=UTC)
# The instant that puts an assignment in a period: when it fell due, or its completion if that is earlier.
# One that an import or a repair created with a past due time falls due at its creation.
COUNTED_AT = Least("completed_at", Greatest(Coalesce("missed_at", "due_at"), "created_at"))


class Assignment(TenantEntity):
    """An inspection that is due. It never changes once it is done or cancelled."""

    entity_name = "assignment"
    unaudited_fields = frozenset(
        {
            "remind_at",
            "is_manually_assigned",
            "missed_at",
            "missed_site_id",
            "missed_user_id",
            "missed_team_id",
        }
    )

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="assignments", db_index=False)
    # Follows the asset's site while the assignment is open.
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", db_index=False)
    template = models.ForeignKey(Template, models.PROTECT, related_name="assignments")
    template_version = models.PositiveIntegerField()
    assignee_user = models.ForeignKey(
        User, models.PROTECT, related_name="assignments", null=True, db_index=False
    )
    team = models.ForeignKey(Team, models.PROTECT, related_name="assignments", null=True, db_index=False)
    # True when a Supervisor chose the assignee, which the schedule's team then does not replace.
    is_manually_assigned = models.BooleanField(default=False)
    due_at = models.DateTimeField()
    # The reading that it waits for while `due_at` is UNDATED_DUE_AT, if the meter has been read.
    due_reading = models.FloatField(null=True)
    # The time of the due-soon reminder. Null once it is sent, or if `due_at` was too near for one.
    remind_at = models.DateTimeField(null=True)
    status = models.CharField(max_length=16, choices=AssignmentStatus, default=AssignmentStatus.PENDING)
    is_recurring = models.BooleanField(default=False)
    # Set on a recurring assignment, unless it was closed before version 1.2.0. Not a foreign key, since a
    # closed assignment outlives its schedule.
    schedule_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    started_at = models.DateTimeField(null=True)
    started_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    completed_at = models.DateTimeField(null=True)
    completed_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    # The inspection that completed it. Not a foreign key, since an inspection refers to its assignment.
    inspection_id = models.UUIDField(null=True)
    # When it became overdue, and its site and assignee then. They are null until an overdue assignment is
    # rescheduled, reassigned, moved or cancelled. `outcomes.py` reads them.
    missed_at = models.DateTimeField(null=True)
    missed_site_id = models.UUIDField(null=True)
    missed_user_id = models.UUIDField(null=True)
    missed_team_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["schedule_id"],
                condition=Q(status__in=OPEN_STATUSES),
                name="assignment_schedule_unique",
            ),
            models.CheckConstraint(
                condition=Q(assignee_user=None) | Q(team=None), name="assignment_single_assignee"
            ),
        ]
        indexes = [
            models.Index(fields=["organisation", "due_at", "id"], name="assignment_due_index"),
            # `include` lets analytics use an index-only scan.
            models.Index(
                "organisation",
                COUNTED_AT,
                include=[
                    "status",
                    "created_at",
                    "due_at",
                    "site",
                    "team",
                    "assignee_user",
                    "completed_at",
                    "completed_by",
                    "missed_at",
                    "missed_site_id",
                    "missed_team_id",
                    "missed_user_id",
                ],
                name="assignment_period_index",
            ),
            models.Index(fields=["site", "due_at", "id"], name="assignment_site_index"),
            models.Index(fields=["assignee_user", "due_at", "id"], name="assignment_user_index"),
            models.Index(fields=["team", "due_at", "id"], name="assignment_team_index"),
            models.Index(fields=["asset", "created_at"], name="assignment_asset_index"),
            models.Index(
                fields=["organisation", "id", "status"],
                condition=Q(status__in=OPEN_STATUSES),
                name="assignment_open_index",
            ),
            models.Index(
                fields=["asset"], condition=Q(status__in=OPEN_STATUSES), name="assignment_open_asset_index"
            ),
            models.Index(
                fields=["due_at"],
                condition=Q(status__in=NOT_YET_OVERDUE_STATUSES),
                name="assignment_deadline_index",
            ),
            models.Index(
                fields=["remind_at"], condition=Q(remind_at__isnull=False), name="assignment_reminder_index"
            ),
        ]

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(assignee_user=user) | Q(team_id__in=user.team_ids)

    def get_audiences(self) -> list[str]:
        if self.assignee_user_id:
            return [audiences.SUPERVISORS, audiences.get_user_audience(self.assignee_user_id)]
        if self.team_id:
            return [audiences.SUPERVISORS, audiences.get_team_audience(self.team_id)]
        return [audiences.SUPERVISORS]
