"""How an entity takes part in the export and the erasure of a user's personal data."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import TYPE_CHECKING, Any

from django.db.models import Model, Q

if TYPE_CHECKING:
    from kitproof.accounts.models import User
    from kitproof.writes.transaction import Write

ASSET_COLUMNS = {"asset_name": "asset__name", "asset_tag": "asset__asset_tag"}
SITE_COLUMNS = {"site_name": "site__name"}


@dataclass(frozen=True, kw_only=True)
class ExportSection:
    """One list in an export. Every column that refers to a user must be in the filter of a section."""

    model: type[Model]
    build_filter: Callable[["User"], Q]
    ordering: str
    # None selects every column except `excluded_columns`.
    columns: Sequence[str] | None = None
    excluded_columns: Sequence[str] = ()
    # ORM lookups by exported name.
    extra_columns: Mapping[str, str] = field(default_factory=dict)
    converters: Mapping[str, Callable[[Any], Any]] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class PersonalFields:
    """Erasure resets `field_names` to their defaults, and deletes the audit payloads that hold them."""

    # The rows in which this field is the erased user.
    user_field_name: str
    field_names: Sequence[str]


@dataclass(frozen=True, kw_only=True)
class ErasureRules:
    personal_fields: PersonalFields | None = None
    # Runs after `personal_fields` are reset.
    apply_erasure: Callable[["Write", "User"], None] = lambda write, user: None


def match_any_column(*column_names: str) -> Callable[["User"], Q]:
    return lambda user: Q(*((name, user.id) for name in column_names), _connector=Q.OR)
