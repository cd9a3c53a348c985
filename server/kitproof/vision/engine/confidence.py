"""A confidence depends only on the photo and one asset's references, never on the other assets."""

import math
from collections.abc import Sequence
from statistics import fmean
from typing import NamedTuple

import numpy as np

from kitproof.vision.engine.arrays import compute_squared_distances
from kitproof.vision.engine.features import PhotoFeatures
from kitproof.vision.engine.geometry import count_consistent_matches


class Evidence(NamedTuple):
    colour_similarity: float
    log_keypoint_similarity: float
    log_consistent_match_count: float


# Fitted by `python -m benchmarks.recognition.calibration`.
COEFFICIENTS = Evidence(
    colour_similarity=23.94, log_keypoint_similarity=1.55, log_consistent_match_count=0.54
)
INTERCEPT = -17.7

# 1 is reserved for a QR label.
MAX_CONFIDENCE = 0.99
# The squared distance at which the similarity of two descriptors has fallen to 1/e.
DESCRIPTOR_DISTANCE_SCALE = 0.4


def compute_confidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> float:
    evidence = collect_evidence(query, references)
    if evidence is None:
        return 0.0
    return MAX_CONFIDENCE / (1 + math.exp(-INTERCEPT - np.dot(COEFFICIENTS, evidence)))


def collect_evidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> Evidence | None:
    """Return None if the query, or every reference, is blank and so has no keypoint."""
    references = [reference for reference in references if len(reference.keypoints.positions) > 0]
    if not references or len(query.keypoints.positions) == 0:
        return None
    colour_similarities, nearest_distances, log_match_counts = [], [], []
    for reference in references:
        distances = compute_squared_distances(reference.keypoints.descriptors, query.keypoints.descriptors)
        colour_similarities.append(float(query.colour_histogram @ reference.colour_histogram))
        nearest_distances.append(distances.min(axis=0))
        log_match_counts.append(
            math.log1p(count_consistent_matches(query.keypoints, reference.keypoints, distances))
        )
    keypoint_similarities = np.exp(-np.min(nearest_distances, axis=0) / DESCRIPTOR_DISTANCE_SCALE)
    return Evidence(
        colour_similarity=combine_references(colour_similarities),
        log_keypoint_similarity=math.log(np.average(keypoint_similarities, weights=query.keypoints.weights)),
        log_consistent_match_count=combine_references(log_match_counts),
    )


def combine_references(values: Sequence[float]) -> float:
    """Favour the reference that is nearest to the photo's viewpoint, without relying on it alone."""
    return (max(values) + fmean(values)) / 2
