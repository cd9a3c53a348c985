from datetime import timedelta

from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.destination import format_backup_name
from kitproof.operations.restore_notices import create_restore_notice
from kitproof.writes.transaction import begin_system_write


def create_named_backup():
    """Take a backup and return its name."""
    return format_backup_name(create_backup().started_at)


def create_notice(tenant):
    with begin_system_write(tenant.organisation.id) as write:
        return create_restore_notice(
            write, backup_started_at=write.now - timedelta(hours=7), lost_asset_names=[]
        )
