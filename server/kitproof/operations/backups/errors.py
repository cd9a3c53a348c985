class BackupError(OSError):
    """A failed backup or restore. The message is written for the operator."""


class BackupInProgressError(BackupError):
    pass
