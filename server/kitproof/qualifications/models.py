from django.db import models
from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.core import audiences
from kitproof.core.documented_records import DocumentedRecord, RecordType


class QualificationType(RecordType):
    entity_name = "qualificationType"


class Qualification(DocumentedRecord):
    """A user's card or authorisation. Only its holder and Supervisors may see it."""

    entity_name = "qualification"

    user = models.ForeignKey(User, models.PROTECT, related_name="qualifications")
    qualification_type = models.ForeignKey(QualificationType, models.PROTECT, related_name="+")
    # Null if it never expires.
    expires_on = models.DateField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "received_at", "id"], name="qualification_time_index"),
            models.Index(
                fields=["organisation", "expires_on"],
                condition=Q(voided_at=None),
                name="qualification_expiry_index",
            ),
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(user=user)

    def get_audiences(self) -> list[str]:
        return [audiences.SUPERVISORS, audiences.get_user_audience(self.user_id)]
