import uuid

from django.db import models

# The entries that can change an asset's site, team or `archived_at`, or a user's teams.
IS_ASSET_OR_USER_EDIT = models.Q(
    entity__in=["asset", "user"], action__in=["changes_replayed", "erased", "moved", "restored", "updated"]
)


class AuditEntry(models.Model):
    """One link of an organisation's hash chain. A trigger rejects UPDATE, and DELETE above the checkpoint."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    sequence = models.BigIntegerField()
    actor_id = models.UUIDField(null=True)
    entity = models.CharField(max_length=40)
    entity_id = models.UUIDField()
    action = models.CharField(max_length=40)
    asset_id = models.UUIDField(null=True)
    site_id = models.UUIDField(null=True)
    at = models.DateTimeField()
    payload_digest = models.CharField(max_length=64)
    hash = models.CharField(max_length=64)

    unscoped = models.Manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organisation", "sequence"], name="audit_sequence_unique")
        ]
        indexes = [
            models.Index(fields=["asset_id", "sequence"], name="audit_asset_index"),
            models.Index(fields=["actor_id", "sequence"], name="audit_actor_index"),
            models.Index(fields=["entity_id"], name="audit_entity_id_index"),
            models.Index(fields=["organisation", "entity", "sequence"], name="audit_entity_index"),
            models.Index(fields=["organisation", "at"], name="audit_time_index"),
            models.Index(
                fields=["organisation", "sequence"],
                condition=models.Q(action="payloads_erased"),
                name="audit_erasure_index",
            ),
            models.Index(
                fields=["organisation", "entity", "at"],
                include=["action"],
                condition=IS_ASSET_OR_USER_EDIT,
                name="audit_edit_index",
            ),
        ]


class AuditPayload(models.Model):
    """Stored apart from the entry, so erasure can remove it and leave the chain verifiable."""

    entry = models.OneToOneField(AuditEntry, models.CASCADE, primary_key=True, related_name="payload")
    salt = models.CharField(max_length=32)
    # JSON text of `{before, after}`. jsonb would normalise the bytes that the digest covers.
    content = models.TextField()

    unscoped = models.Manager()


class AuditCheckpoint(models.Model):
    """The last entry that retention removed. Verification starts after it."""

    organisation = models.OneToOneField("accounts.Organisation", models.PROTECT, primary_key=True)
    sequence = models.BigIntegerField(default=0)
    hash = models.CharField(max_length=64, default="")

    unscoped = models.Manager()
