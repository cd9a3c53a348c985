import uuid

from django.db import models
from django.utils import timezone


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
    # Files that the database names but that are in neither the media storage nor an earlier backup.
    missing_file_count = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["-started_at"]


class UnreferencedCopy(models.Model):
    """An encrypted media copy that no backup started at or after `unreferenced_at` needs."""

    name = models.CharField(primary_key=True, max_length=200)
    unreferenced_at = models.DateTimeField()
