"""Combines what the photos show with what is on record about the asset."""

from dataclasses import dataclass

from kitproof.assessment.analysis import Analysis
from kitproof.assessment.findings import Region

DEFAULT_SCORE = 4


@dataclass(frozen=True)
class Suggestion:
    analysis: Analysis
    confirmed_score: int | None = None
    # True if the asset was repaired after `confirmed_score` was recorded.
    is_repaired: bool = False
    has_handover_references: bool = False

    @property
    def starting_score(self) -> int:
        if self.confirmed_score is None:
            return DEFAULT_SCORE
        return max(self.confirmed_score, DEFAULT_SCORE) if self.is_repaired else self.confirmed_score

    @property
    def score(self) -> int:
        return min([self.starting_score, *(finding.max_score for finding in self.analysis.findings)])

    @property
    def is_conclusive(self) -> bool:
        """Whether the photos support `score`. They cannot show that a repair has improved the asset."""
        if self.analysis.is_identity_uncertain:
            return False
        if self.confirmed_score and self.score > self.confirmed_score:
            return False
        return bool(self.analysis.findings) or (
            self.analysis.has_references and not self.analysis.looks_corroded
        )

    @property
    def suspect_regions(self) -> list[Region]:
        return [finding.region for finding in self.analysis.findings]
