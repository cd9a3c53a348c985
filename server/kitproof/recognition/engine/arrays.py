from typing import Any

import numpy as np
from numpy.typing import NDArray

# OpenCV's stubs do not preserve element types.
Array = NDArray[Any]

EPSILON = 1e-9
INT8_SCALE = 127


def normalise_vectors(vectors: Array) -> Array:
    """Scale each vector along the last axis to unit length. A zero vector stays zero."""
    return np.asarray(vectors / (np.linalg.norm(vectors, axis=-1, keepdims=True) + EPSILON), np.float32)


def quantise_values(values: Array) -> NDArray[np.int8]:
    """Map `values` from -1 to 1 onto 8-bit integers. Values outside that range are clipped."""
    return np.asarray(np.rint(values.clip(-1, 1) * INT8_SCALE), np.int8)


def dequantise_values(values: NDArray[np.int8]) -> Array:
    return values.astype(np.float32) / INT8_SCALE


def compute_squared_distances(rows: Array, columns: Array) -> Array:
    """Return the matrix of squared Euclidean distances from each of `rows` to each of `columns`."""
    row_squares, column_squares = np.square(rows).sum(axis=1), np.square(columns).sum(axis=1)
    # One product gives all the terms of -2ab + a^2 + b^2. Adding the squares afterwards doubles the time.
    row_factors = np.column_stack([-2 * rows, row_squares, np.ones_like(row_squares)])
    column_factors = np.column_stack([columns, np.ones_like(column_squares), column_squares])
    return np.asarray(row_factors @ column_factors.T)


def build_smooth_histogram(
    bin_indices: Array, weights: Array, *, shape: tuple[int, ...], sigmas: tuple[float, ...]
) -> Array:
    """Return the weighted distribution of `bin_indices`, blurred by `sigmas` bins on each axis."""
    histogram: Array = np.bincount(bin_indices.ravel(), weights.ravel(), int(np.prod(shape))).reshape(shape)
    for axis, (bin_count, sigma) in enumerate(zip(shape, sigmas, strict=True)):
        offsets = np.subtract.outer(np.arange(bin_count), np.arange(bin_count))
        kernel = np.exp(-np.square(offsets / sigma) / 2)
        histogram = np.moveaxis(np.tensordot(kernel, histogram, axes=(1, axis)), 0, axis)
    return np.asarray(histogram.ravel() / histogram.sum())


def find_bin_indices(samples: Array, shape: tuple[int, ...]) -> Array:
    """Return the flat index of each sample, whose channels are from 0 to 1, in a histogram of `shape`."""
    channel_indices = np.moveaxis((samples * shape).astype(int), -1, 0)
    return np.asarray(np.ravel_multi_index(tuple(channel_indices), shape, mode="clip"))


def build_unit_histogram(
    samples: Array, weights: Array, shape: tuple[int, ...], *, sigma: float = 0.5, exponent: float = 0.5
) -> Array:
    """Return a unit vector, so that the dot product of two histograms is their similarity."""
    bin_indices = find_bin_indices(samples, shape)
    histogram = build_smooth_histogram(bin_indices, weights, shape=shape, sigmas=(sigma,) * len(shape))
    return normalise_vectors(histogram**exponent)
