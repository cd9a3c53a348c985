"""Checks that matched keypoints are arranged alike in two photos.

The check is local, because no single homography relates two views of a solid object.
"""

from typing import NamedTuple

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import Array, compute_squared_distances
from kitproof.recognition.engine.keypoints import Keypoints

MAX_MATCH_COUNT = 80
MIN_NEIGHBOUR_DISTANCE_PX, MAX_NEIGHBOUR_DISTANCE_PX = 5, 130
RELATIVE_TOLERANCE = 0.4
ABSOLUTE_TOLERANCE_PX = 2

MIN_HOMOGRAPHY_MATCH_COUNT = 6
HOMOGRAPHY_TOLERANCE_PX = 5
HOMOGRAPHY_ITERATION_COUNT = 200


class Matches(NamedTuple):
    """Parallel arrays."""

    query_positions: Array
    reference_positions: Array
    weights: Array


def find_consistent_matches(query: Keypoints, reference: Keypoints) -> Matches:
    """Return the matches that belong to a triple of mutually consistent matches."""
    distances = compute_squared_distances(reference.descriptors, query.descriptors)
    reference_indices, query_indices = select_matches(distances)
    agreements = find_agreements(
        query_positions=query.positions[query_indices],
        reference_positions=reference.positions[reference_indices],
        transforms=query.axes[query_indices] / reference.axes[reference_indices],
    ).astype(np.float32)
    is_in_triple = (agreements @ agreements * agreements).any(axis=1)
    query_indices, reference_indices = query_indices[is_in_triple], reference_indices[is_in_triple]
    weights = np.sqrt(query.weights[query_indices] * reference.weights[reference_indices])
    return Matches(query.positions[query_indices], reference.positions[reference_indices], weights)


def fit_homography(matches: Matches) -> Array | None:
    """Return the mapping from the reference to the query of the plane with the most `matches`, if any."""
    if len(matches.weights) < MIN_HOMOGRAPHY_MATCH_COUNT:
        return None
    source, target = (
        np.column_stack([positions.real, positions.imag])
        for positions in (matches.reference_positions, matches.query_positions)
    )
    homography, is_inlier = cv2.findHomography(
        source, target, cv2.USAC_FAST, HOMOGRAPHY_TOLERANCE_PX, maxIters=HOMOGRAPHY_ITERATION_COUNT
    )
    if homography is None or is_inlier.sum() < MIN_HOMOGRAPHY_MATCH_COUNT:
        return None
    return homography


def select_matches(distances: Array) -> tuple[Array, Array]:
    """Return the row and column indices of the closest pairs, using no row or column twice."""
    nearest_columns = distances.argmin(axis=1)
    rows = np.argsort(distances[np.arange(len(distances)), nearest_columns])
    _, first_use_indices = np.unique(nearest_columns[rows], return_index=True)
    rows = rows[np.sort(first_use_indices)[:MAX_MATCH_COUNT]]
    return rows, nearest_columns[rows]


def find_agreements(*, query_positions: Array, reference_positions: Array, transforms: Array) -> Array:
    """Return whether, for each two matches, the rotation and scale of each predict the other's position."""
    query_offsets = query_positions - query_positions[:, None]
    reference_offsets = reference_positions - reference_positions[:, None]
    lengths = np.abs(query_offsets)
    errors = np.abs(query_offsets - transforms[:, None] * reference_offsets)
    is_predicted = (
        (errors < RELATIVE_TOLERANCE * lengths + ABSOLUTE_TOLERANCE_PX)
        & (np.minimum(lengths, np.abs(reference_offsets)) > MIN_NEIGHBOUR_DISTANCE_PX)
        & (lengths < MAX_NEIGHBOUR_DISTANCE_PX)
    )
    return np.asarray(is_predicted & is_predicted.T)
