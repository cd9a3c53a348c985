from django.db import models

from kitproof.assets.models import Asset
from kitproof.core.models import FieldRecord


class Loan(FieldRecord):
    entity_name = "loan"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="loans")
    due_at = models.DateTimeField()
    returned_at = models.DateTimeField(null=True)
