import pytest

from kitproof.assessment.analysis import Assessment
from kitproof.assessment.findings import DamageKind, Extent, Finding
from kitproof.assessment.notes import build_notes
from kitproof.assessment.serializers import MAX_ASSESSED_PHOTO_COUNT
from kitproof.core.limits import MAX_TEXT_LENGTH


@pytest.mark.parametrize("extent", Extent)
def test_longest_notes_fit_in_record(extent):
    photo_indexes = list(range(MAX_ASSESSED_PHOTO_COUNT))
    assessment = Assessment(
        confirmed_score=None,
        findings=[Finding(kind, extent, index, 8) for kind in DamageKind for index in photo_indexes],
        photo_count=MAX_ASSESSED_PHOTO_COUNT,
        has_references=True,
        unaligned_photo_indexes=photo_indexes,
    )

    assert len(build_notes(assessment)) <= MAX_TEXT_LENGTH
