"""The ids of erased users are kept beside the backups, so that a restore can erase them again."""

import re
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import Storage

from kitproof.accounts.models import User
from kitproof.accounts.users import is_last_admin
from kitproof.infrastructure.backup_storage import get_backup_storage, is_backup_configured
from kitproof.operations.backups.destination import ERASURE_DIRECTORY
from kitproof.privacy.data_requests import repeat_erasure

USER_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def read_erasure_ledger(storage: Storage) -> set[UUID]:
    _, file_names = storage.listdir(ERASURE_DIRECTORY)
    return {UUID(name) for name in file_names if USER_ID_PATTERN.fullmatch(name)}


def update_erasure_ledger() -> None:
    """Add each erased user that the ledger lacks, so a run that fails is completed by the next."""
    erased_user_ids = set(User.unscoped.exclude(erased_at=None).values_list("id", flat=True))
    if not (erased_user_ids and is_backup_configured()):
        return
    storage = get_backup_storage()
    for user_id in erased_user_ids - read_erasure_ledger(storage):
        storage.save(f"{ERASURE_DIRECTORY}/{user_id}", ContentFile(b""))


def replay_erasures(user_ids: set[UUID]) -> list[UUID]:
    """Erase the restored users of `user_ids`. Return those skipped as their organisation's last Admin."""
    skipped_user_ids = []
    for user in User.unscoped.filter(pk__in=user_ids, erased_at=None).order_by("created_at"):
        if is_last_admin(user):
            skipped_user_ids.append(user.id)
        else:
            repeat_erasure(user)
    return skipped_user_ids
