from django.db import models


class Change(models.Model):
    """The latest version at which a replicated row changed for one audience.

    The entry outlives the row and its membership of the audience, and then yields a tombstone.
    """

    organisation = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    entity = models.CharField(max_length=40)
    entity_id = models.UUIDField()
    audience = models.CharField(max_length=48)
    version = models.BigIntegerField()

    unscoped = models.Manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["entity_id", "entity", "audience"], name="change_unique")
        ]
        indexes = [models.Index(fields=["organisation", "version"], name="change_version_index")]
