"""One compact vector for each photo, which selects the few assets that are compared in full."""

import math

import numpy as np
from numpy.typing import NDArray

from kitproof.recognition.engine.arrays import (
    Array,
    compute_squared_distances,
    normalise_vectors,
    quantise_values,
)
from kitproof.recognition.engine.codebook import CENTROID_COUNT, CENTROID_LENGTH, load_codebook
from kitproof.recognition.engine.colours import HISTOGRAM_SHAPE
from kitproof.recognition.engine.features import PhotoFeatures
from kitproof.recognition.engine.keypoints import Keypoints

SHORTLIST_ASSET_COUNT = 20
SHORTLIST_VECTOR_LENGTH = math.prod(HISTOGRAM_SHAPE) // 8 + CENTROID_COUNT * CENTROID_LENGTH

# The lengths of the two parts. They exceed 1 so that the components use more of the 8-bit range.
COLOUR_NORM = 4.2
VLAD_NORM = 3.0


def build_shortlist_vector(features: PhotoFeatures) -> NDArray[np.int8]:
    colours = COLOUR_NORM * halve_histogram(features.colour_histogram)
    vlad = VLAD_NORM * aggregate_descriptors(features.keypoints)
    return quantise_values(np.concatenate([colours, vlad]))


def halve_histogram(histogram: Array) -> Array:
    """Merge each pair of neighbouring bins, on all three axes."""
    block_shape = [length for bin_count in HISTOGRAM_SHAPE for length in (bin_count // 2, 2)]
    return normalise_vectors(histogram.reshape(block_shape).sum(axis=(1, 3, 5)).ravel())


def aggregate_descriptors(keypoints: Keypoints) -> Array:
    """Return the VLAD vector: for each centroid, the weighted sum of its nearest descriptors' residuals."""
    centroids = load_codebook().centroids
    descriptors = keypoints.descriptors[:, :CENTROID_LENGTH]
    nearest = compute_squared_distances(descriptors, centroids).argmin(axis=1)
    sums = np.zeros_like(centroids)
    np.add.at(sums, nearest, keypoints.weights[:, None] * normalise_vectors(descriptors - centroids[nearest]))
    return normalise_vectors(normalise_vectors(sums).ravel())


def rank_vectors(vectors: NDArray[np.int8], query_vector: NDArray[np.int8]) -> Array:
    """Return the row indices of `vectors`, most similar first."""
    # Unlike matmul, einsum widens the integers in small buffers and not in a copy of the matrix.
    similarities = np.einsum("ij,j->i", vectors, query_vector, dtype=np.int32)
    return np.argsort(-similarities, kind="stable")
