"""The measurements that compare a photo with one asset's references."""

import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from kitproof.recognition.engine.arrays import Array, compute_squared_distances
from kitproof.recognition.engine.colours import compare_colour_histograms
from kitproof.recognition.engine.features import PhotoFeatures
from kitproof.recognition.engine.geometry import count_consistent_matches
from kitproof.recognition.engine.keypoints import Keypoints

# The squared distance at which the similarity of two descriptors has fallen to 1/e.
DESCRIPTOR_DISTANCE_SCALE = 0.4
# A plain or repetitive photo is close to most references, and it is also close to itself.
SELF_SIMILARITY_WEIGHT = 0.6


class Evidence(NamedTuple):
    colour_similarity: float
    keypoint_similarity: float
    log_consistent_match_count: float


def collect_evidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> Evidence | None:
    """Return None if the query, or every reference, is blank and so has no keypoint."""
    references = [reference for reference in references if reference.has_keypoints]
    if not references or not query.has_keypoints:
        return None
    colour_similarities, nearest_distances, match_counts = [], [], []
    for reference in references:
        distances = compute_squared_distances(reference.keypoints.descriptors, query.keypoints.descriptors)
        colour_similarities.append(
            compare_colour_histograms(query.colour_histogram, reference.colour_histogram)
        )
        nearest_distances.append(distances.min(axis=0))
        match_counts.append(count_consistent_matches(query.keypoints, reference.keypoints, distances))
    keypoint_similarity = summarise_distances(query.keypoints, np.min(nearest_distances, axis=0))
    self_similarity = summarise_distances(query.keypoints, query.keypoints.nearest_own_distances)
    return Evidence(
        colour_similarity=max(colour_similarities),
        keypoint_similarity=keypoint_similarity - SELF_SIMILARITY_WEIGHT * self_similarity,
        log_consistent_match_count=math.log1p(max(match_counts)),
    )


def summarise_distances(keypoints: Keypoints, nearest_distances: Array) -> float:
    """Return the logarithm of the weighted mean similarity of `keypoints` to their nearest neighbours."""
    return math.log(
        np.average(np.exp(-nearest_distances / DESCRIPTOR_DISTANCE_SCALE), weights=keypoints.weights)
    )
