"""Empty files in the backup storage, whose names hold the data. They are never changed or pruned.

audit-chain/<organisation id>/heads/<time>_<sequence>_<hash>
audit-chain/<organisation id>/attestations/<digest>
"""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from django.core.files.base import ContentFile

from kitproof.infrastructure.backup_storage import get_backup_storage, is_backup_configured


@dataclass(frozen=True)
class MarkerDirectory:
    """If backups are not configured, the directory is always empty."""

    organisation_id: UUID
    name: Literal["attestations", "heads"]

    @property
    def path(self) -> str:
        return f"audit-chain/{self.organisation_id}/{self.name}"

    def list_markers(self) -> list[str]:
        return get_backup_storage().listdir(self.path)[1] if is_backup_configured() else []

    def has_marker(self, file_name: str) -> bool:
        return is_backup_configured() and get_backup_storage().exists(f"{self.path}/{file_name}")

    def add_marker(self, file_name: str) -> None:
        if is_backup_configured():
            get_backup_storage().save(f"{self.path}/{file_name}", ContentFile(b""))
