from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import Team, User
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


OPEN_STATUSES = [AssignmentStatus.PENDING, AssignmentStatus.IN_PROGRESS, AssignmentStatus.OVERDUE]


class Assignment(TenantEntity):
    entity_name = "assignment"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="assignments")
    template = models.ForeignKey(Template, models.PROTECT, related_name="assignments")
    template_version = models.PositiveIntegerField()
    assignee_user = models.ForeignKey(User, models.PROTECT, related_name="assignments", null=True)
    team = models.ForeignKey(Team, models.PROTECT, related_name="assignments", null=True)
    due_at = models.DateTimeField()
    status = models.CharField(max_length=16, choices=AssignmentStatus, default=AssignmentStatus.PENDING)
    is_recurring = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    started_at = models.DateTimeField(null=True)
    started_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    completed_at = models.DateTimeField(null=True)
    completed_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(assignee_user=user) | Q(team_id__in=user.team_ids)

    def get_audiences(self) -> list[str]:
        if self.assignee_user_id:
            return [audiences.SUPERVISORS, audiences.get_user_audience(self.assignee_user_id)]
        if self.team_id:
            return [audiences.SUPERVISORS, audiences.get_team_audience(self.team_id)]
        return [audiences.SUPERVISORS]
