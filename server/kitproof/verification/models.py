from django.db import models


class AttestationKind(models.TextChoices):
    BASELINES = "baselines"
    CHECKPOINT = "checkpoint"
    RESTORE = "restore"


class Attestation(models.Model):
    """A statement by the server that someone with access to the database alone cannot forge.

    It is authentic if `signature` was made with SECRET_KEY, or if the backup storage holds its digest.
    """

    organisation = models.ForeignKey("accounts.Organisation", models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=AttestationKind)
    content = models.JSONField()
    signature = models.CharField(max_length=64)

    unscoped = models.Manager()


class RecordBaseline(models.Model):
    """The values that a record had after the audit entry `sequence`.

    It supplies what the chain does not: values that retention or erasure removed, or that a migration wrote.
    """

    # Its content lists the digest of this row.
    attestation = models.ForeignKey(Attestation, models.CASCADE, related_name="baselines")
    entity = models.CharField(max_length=40)
    entity_id = models.UUIDField(db_index=True)
    sequence = models.BigIntegerField()
    # True if it replaces the entries up to `sequence`; false if it only adds to them.
    is_complete = models.BooleanField()
    # Keeps the digest from revealing the values after this row is deleted.
    salt = models.CharField(max_length=32)
    # JSON text of the values by payload key, or `null` for a record that retention deleted.
    content = models.TextField()

    unscoped = models.Manager()
