from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from kitproof.recognition.engine.confidence import LISTED_CONFIDENCE
from kitproof.recognition.relations import Relation

MAX_NEAR_EQUAL_CONFIDENCE_GAP = 0.1


@dataclass(frozen=True)
class Candidate:
    asset_id: UUID
    confidence: float
    relation: Relation


def rank_candidates(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Order by confidence, except that listed candidates near the highest confidence go by `relation`."""
    if not candidates:
        return []
    ranked = sorted(candidates, key=lambda candidate: (-candidate.confidence, candidate.asset_id))
    min_confidence = max(LISTED_CONFIDENCE, ranked[0].confidence - MAX_NEAR_EQUAL_CONFIDENCE_GAP)
    near_equals = [candidate for candidate in ranked if candidate.confidence >= min_confidence]
    near_equals.sort(key=lambda candidate: candidate.relation, reverse=True)
    return near_equals + ranked[len(near_equals) :]
