"""The state that the matching steps share. An asset is matched to at most one row."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Mapping
from typing import NamedTuple, TypeVar

from django.db import models

from kitproof.assets.models import Asset
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.fields import Field

Item = TypeVar("Item")


class DuplicateDecision(models.TextChoices):
    SAME = "same"
    DIFFERENT = "different"


class Match(NamedTuple):
    asset: Asset
    # False if the row could describe any of several identical assets.
    is_identified: bool = True


class Duplicate(NamedTuple):
    """A row that may describe the same equipment as a stored asset or an earlier row."""

    # The problem that the row has until the user decides.
    code: str
    other: Asset | AssetRow
    decision: str | None


class Matches:
    def __init__(self, rows: list[AssetRow], assets: list[Asset], decisions: Mapping[int, str]) -> None:
        self.decisions = decisions
        # Dictionaries serve as ordered sets.
        self.unmatched_rows = dict.fromkeys(rows)
        self.unmatched_assets = dict.fromkeys(assets)
        self.matches_by_row: dict[AssetRow, Match] = {}
        self.duplicates_by_row: dict[AssetRow, Duplicate] = {}

    def add_match(self, row: AssetRow, asset: Asset, *, is_identified: bool = True) -> None:
        self.matches_by_row[row] = Match(asset, is_identified)
        del self.unmatched_rows[row], self.unmatched_assets[asset]

    def reject_row(self, row: AssetRow, field: Field, code: str) -> None:
        row.row.add_problem(field, code)
        del self.unmatched_rows[row]

    def request_decision(self, row: AssetRow, other: Asset | AssetRow, code: str) -> str | None:
        """List `row` for the user to decide, and return the decision if the request has one."""
        decision = self.decisions.get(row.row.number)
        self.duplicates_by_row[row] = Duplicate(code, other, decision)
        return decision

    def propose_match(self, row: AssetRow, asset: Asset, field: Field) -> None:
        """No other row can take `asset`, so one decision does not change what another one means."""
        decision = self.request_decision(row, asset, "likely_duplicate")
        self.add_match(row, asset)
        if decision != DuplicateDecision.SAME:
            del self.matches_by_row[row]
        if decision is None:
            row.row.add_problem(field, "likely_duplicate")


def group_items(
    items: Iterable[Item], list_keys: Callable[[Item], Iterable[Hashable]]
) -> dict[Hashable, list[Item]]:
    groups = defaultdict(list)
    for item in items:
        for key in list_keys(item):
            groups[key].append(item)
    return groups
