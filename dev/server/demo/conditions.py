"""Condition scores that fall with wear, each with the suggestion and notes that an assessment gives."""

from random import Random
from typing import Any

from django.utils import timezone

from demo.context import Demo
from kitproof.assessment.analysis import Analysis
from kitproof.assessment.findings import Extent, Finding, Region
from kitproof.assessment.notes import build_notes
from kitproof.assessment.suggestions import Suggestion
from kitproof.assets.models import Asset

NEW_SCORE, GOOD_SCORE, FAIR_SCORE, POOR_SCORE = 5, 4, 3, 2
CENTRE_REGION = Region(photo_index=0, photo_aspect_ratio=4 / 3, left=0.4, top=0.4, width=0.2, height=0.2)
# The days ago on which the score fell by one. Other tags get random days, some of them in the future.
SCORE_DROP_DAYS_BY_TAG = {"PT-008": [31, 13]}


def list_score_drop_days(asset_tag: str) -> list[int]:
    random = Random(asset_tag)
    return SCORE_DROP_DAYS_BY_TAG.get(asset_tag, [random.randint(-20, 70), random.randint(-60, 25)])


def compute_worn_score(demo: Demo, asset: Asset) -> int:
    drop_times = [demo.get_time(days_ago, 12) for days_ago in list_score_drop_days(asset.asset_tag)]
    score = NEW_SCORE - sum(drop_time <= timezone.now() for drop_time in drop_times)
    has_failed = asset.issues.filter(is_blocking=True).exists()
    return min(score, GOOD_SCORE) if has_failed else score


def build_condition(asset: Asset, score: int) -> dict[str, Any]:
    """`score` is the user's final value, so it can differ from the suggestion."""
    findings = [Finding(Extent.SMALL, CENTRE_REGION)] if score <= FAIR_SCORE else []
    analysis = Analysis(
        findings, photo_count=1, has_references=True, is_identity_uncertain=False, looks_corroded=False
    )
    suggestion = Suggestion(analysis, asset.condition_score)
    return {"score": score, "aiScore": suggestion.score, "notes": build_notes(suggestion)}
