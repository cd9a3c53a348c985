"""How an entity's rows expire."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING, Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Q

if TYPE_CHECKING:
    from kitproof.writes.transaction import Write


@dataclass(frozen=True)
class RetentionPolicy:
    organisation_id: UUID
    years: int
    now: datetime

    @property
    def cutoff(self) -> datetime:
        return self.now - relativedelta(years=self.years)


@dataclass(frozen=True, kw_only=True)
class RetentionRules:
    """A row expires if it matches `build_expiry_filter`, and so does every row that refers to it."""

    build_expiry_filter: Callable[[RetentionPolicy], Q]
    # Foreign keys whose target, while it is retained, retains this row too.
    retaining_field_names: Sequence[str] = ()
    # True if the rows are deleted only by a cascade from the row that they refer to.
    is_deleted_by_cascade: bool = False
    # Receives each batch of expired rows before it is deleted.
    prepare_deletion: Callable[["Write", list[Any]], None] | None = None
