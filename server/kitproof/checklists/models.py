from django.db import models
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import SharedEntity

MAX_ITEM_COUNT = 200
# The optional keys of an item. One that was stored before a key existed does not have it.
ITEM_DEFAULTS = {"min": None, "max": None, "unit": "", "isMeter": False, "guidance": ""}


class ItemType(models.TextChoices):
    PASS_FAIL = "pass_fail"  # noqa: S105
    NUMBER = "number"
    TEXT = "text"
    PHOTO = "photo"


class Template(SharedEntity):
    """A checklist. `name` and `items` are those of its newest `TemplateVersion`."""

    entity_name = "template"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    version = models.PositiveIntegerField(default=1)
    items = models.JSONField()
    # True for a starter template until a competent person has reviewed it.
    needs_review = models.BooleanField(default=False)
    archived_at = models.DateTimeField(null=True)


class TemplateVersion(SharedEntity):
    """An immutable copy of a template, to which inspections refer."""

    entity_name = "templateVersion"

    template = models.ForeignKey(Template, models.PROTECT, related_name="versions", db_index=False)
    version = models.PositiveIntegerField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    items = models.JSONField()
    author = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["template", "version"], name="template_version_unique")
        ]
