import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from kitproof.accounts.models import Organisation


class BackupRunStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class BackupRun(models.Model):
    """One attempt to back up the whole deployment."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    status = models.CharField(max_length=16, choices=BackupRunStatus, default=BackupRunStatus.QUEUED)
    # The time of the request while the run is queued; afterwards the time that names the backup.
    started_at = models.DateTimeField(default=timezone.now, db_index=True)
    # Files of which neither the media storage nor the backup storage has the original content.
    missing_file_count = models.PositiveIntegerField(default=0)
    # Files that are missing or damaged in the media storage, but that the backup holds.
    damaged_file_count = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["-started_at"]


class UnreferencedCopy(models.Model):
    """An encrypted media copy that no backup started at or after `unreferenced_at` needs."""

    name = models.CharField(primary_key=True, max_length=200)
    unreferenced_at = models.DateTimeField()


class MediaCopy(models.Model):
    """The encrypted copy of a media file, at the path `name` in the backup storage."""

    name = models.CharField(primary_key=True, max_length=200)
    # The hash of the encrypted bytes. It is empty after a restore has found the copy damaged.
    sha256 = models.CharField(max_length=64)
    # When the file and the copy were both last found intact.
    verified_at = models.DateTimeField(db_index=True)


class LedgerState(models.Model):
    """What this database last wrote to the ledger for an organisation."""

    organisation = models.OneToOneField(Organisation, models.PROTECT, primary_key=True, related_name="+")
    # The head of the audit chain when the rows were last compared with `content_digest`.
    audit_sequence = models.BigIntegerField(null=True)
    content_digest = models.CharField(max_length=64, default="")
    file_path = models.CharField(max_length=200, default="")


class RestoreNotice(models.Model):
    """Tells an organisation's Admins that a restore lost the period after `backup_started_at`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(Organisation, models.PROTECT, related_name="+")
    backup_started_at = models.DateTimeField()
    restored_at = models.DateTimeField()
    # Assets that were blocked, but that the backup does not hold.
    lost_blocked_asset_names = ArrayField(models.TextField(), default=list)
    acknowledged_by_ids = ArrayField(models.UUIDField(), default=list)
