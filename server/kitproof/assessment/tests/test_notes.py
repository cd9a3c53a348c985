import pytest

from kitproof.assessment.analysis import Analysis
from kitproof.assessment.findings import Extent, Finding, Region
from kitproof.assessment.notes import build_notes
from kitproof.assessment.serializers import MAX_ASSESSED_PHOTO_COUNT
from kitproof.assessment.suggestions import Suggestion
from kitproof.core.limits import MAX_TEXT_LENGTH

BOTTOM_RIGHT_REGION = Region(photo_index=0, photo_aspect_ratio=1, left=0.8, top=0.8, width=0.2, height=0.2)


@pytest.mark.parametrize("extent", Extent)
def test_longest_notes_fit_in_record(extent):
    findings = [Finding(extent, BOTTOM_RIGHT_REGION)] * MAX_ASSESSED_PHOTO_COUNT
    analysis = Analysis(
        findings,
        MAX_ASSESSED_PHOTO_COUNT,
        has_references=True,
        is_identity_uncertain=True,
        looks_corroded=True,
    )

    notes = build_notes(Suggestion(analysis, confirmed_score=2, has_handover_references=True))

    assert len(notes) <= MAX_TEXT_LENGTH
