from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.errors import NotFoundError
from kitproof.operations.models import RestoreNotice
from kitproof.writes.transaction import Write, begin_write

RECENT_NOTICE_COUNT = 5


def create_restore_notice(
    write: Write, *, backup_started_at: datetime, lost_asset_names: list[str]
) -> RestoreNotice:
    return RestoreNotice.objects.create(
        organisation_id=write.organisation_id,
        backup_started_at=backup_started_at,
        restored_at=write.now,
        lost_blocked_asset_names=lost_asset_names,
    )


def list_recent_notices(organisation_id: UUID) -> list[RestoreNotice]:
    notices = RestoreNotice.objects.filter(organisation_id=organisation_id)
    return list(notices.order_by("-restored_at")[:RECENT_NOTICE_COUNT])


def acknowledge_notice(*, actor: User, notice_id: UUID) -> RestoreNotice:
    """Record that `actor` has read the notice. The other Admins still see it."""
    with begin_write(actor) as write:
        notice = RestoreNotice.objects.filter(organisation_id=actor.organisation_id, pk=notice_id).first()
        if notice is None:
            raise NotFoundError("not_found", f"No restore has the id {notice_id}.")
        if actor.id not in notice.acknowledged_by_ids:
            notice.acknowledged_by_ids.append(actor.id)
            notice.save(update_fields=["acknowledged_by_ids"])
            write.audit_action(actor.organisation, "restore_acknowledged")
    return notice
