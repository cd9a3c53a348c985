from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Q

from kitproof.accounts.models import Organisation
from kitproof.core.json_codec import parse_json_value
from kitproof.core.models import TenantEntity
from kitproof.writes.transaction import Write

Row = TypeVar("Row", bound=TenantEntity | Organisation)


class ReplayFailure(NamedTuple):
    """A recorded row that could not be applied. `message` is for the operator."""

    message: str
    # Set for a blocked asset that the backup does not hold, which the Admins are told about.
    lost_asset_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class LedgerKind(Generic[Row]):
    """The ledger records `field_names` of each row of `model` that matches `condition`."""

    # The key in stored ledger files, so it must never change.
    name: str
    model: type[Row]
    condition: Q
    field_names: Sequence[str]
    # Receives an unsaved instance with the recorded values, then the restored row, or None if the
    # backup does not hold it. It must change nothing if the restored row is already up to date.
    replay_row: Callable[[Write, Row, Row | None], ReplayFailure | None]

    def read_rows(self, organisation_id: UUID) -> list[dict[str, Any]]:
        rows = self.model.get_organisation_rows(organisation_id).filter(self.condition)
        return list(rows.order_by("id").values("id", *self.field_names))

    def replay_rows(self, write: Write, json_rows: list[dict[str, Any]]) -> list[ReplayFailure]:
        recorded_rows = [self._build_instance(write.organisation_id, values) for values in json_rows]
        organisation_rows = self.model.get_organisation_rows(write.organisation_id)
        restored_rows: dict[UUID, Any] = organisation_rows.in_bulk([row.id for row in recorded_rows])
        results = [self.replay_row(write, row, restored_rows.get(row.id)) for row in recorded_rows]
        return [failure for failure in results if failure]

    def _build_instance(self, organisation_id: UUID, json_values: dict[str, Any]) -> Row:
        json_values = json_values | {"organisation_id": str(organisation_id)}
        values = {
            field.attname: parse_json_value(field, json_values[field.attname])
            for field in self.model._meta.concrete_fields
            if field.attname in json_values
        }
        return self.model(**values)
