from django.db import models
from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.core.models import FieldRecord
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan


class Annotation(FieldRecord):
    """A note added to exactly one inspection, issue or loan. It is as visible as that record."""

    entity_name = "annotation"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="+")
    inspection = models.ForeignKey(Inspection, models.CASCADE, related_name="annotations", null=True)
    issue = models.ForeignKey(Issue, models.CASCADE, related_name="annotations", null=True)
    loan = models.ForeignKey(Loan, models.CASCADE, related_name="annotations", null=True)
    text = models.TextField()
    written_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["organisation", "written_at", "id"], name="annotation_time_index")]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(loan=None) | Q(loan__in=Loan.get_visible_rows(user))

    def get_audiences(self) -> list[str]:
        subject = self.inspection or self.issue or self.loan
        assert subject is not None
        return subject.get_audiences()
