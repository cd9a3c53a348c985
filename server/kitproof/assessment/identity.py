"""Decides whether a photo shows the item in its references."""

from enum import Enum, auto

from kitproof.assessment.alignment import can_align_views
from kitproof.assessment.photos import Photo
from kitproof.recognition.engine.confidence import LISTED_CONFIDENCE, compute_confidence

# Below LISTED_CONFIDENCE, because damage and a new viewpoint lower the right item's confidence.
MAX_UNRELATED_CONFIDENCE = 0.45


class Identity(Enum):
    RECOGNISED = auto()
    UNCERTAIN = auto()
    UNRELATED = auto()


def classify_identity(photo: Photo, references: list[Photo]) -> Identity:
    """`references` must not be empty."""
    if any(can_align_views(photo.view, reference.view) for reference in references):
        return Identity.RECOGNISED
    # Extracting features is slow, and a further reference never lowers the confidence.
    reference_features = []
    for reference in references:
        reference_features.append(reference.features)
        confidence = compute_confidence(photo.features, reference_features)
        if confidence >= LISTED_CONFIDENCE:
            return Identity.RECOGNISED
    return Identity.UNCERTAIN if confidence > MAX_UNRELATED_CONFIDENCE else Identity.UNRELATED
