"""Describes an item's edges relative to its centre, size and long axis.

Moving, scaling, rotating or mirroring the item therefore does not change the description.
"""

import numpy as np

from kitproof.recognition.engine.arrays import EPSILON, Array, build_unit_histogram
from kitproof.recognition.engine.filters import blur_values, compute_gradients, convert_to_log_values
from kitproof.recognition.engine.foreground import build_centre_weights

# Of an edge's radius, its angle to that radius, and the radius's angle to the long axis.
HISTOGRAM_SHAPE = (8, 6, 3)
# In standard deviations of the item's extent.
MAX_RADIUS = 3
RADIUS_SIGMA = 2
# A fraction of the image's width and height.
CENTRE_SIGMA = 0.3
SMOOTHING_SIGMA_PX = 1
# Extends the mask over the item's outline.
MASK_SIGMA_PX = 2


def build_shape_histogram(grey_pixels: Array, mask: Array) -> Array:
    offsets, long_axis = locate_item(mask**2 * build_centre_weights(mask.shape, CENTRE_SIGMA))
    radii = np.abs(offsets)
    gradients = compute_gradients(blur_values(convert_to_log_values(grey_pixels), SMOOTHING_SIGMA_PX))
    channels = [radii / MAX_RADIUS, measure_angles(gradients, offsets), measure_angles(offsets, long_axis)]
    weights = blur_values(mask, MASK_SIGMA_PX) * np.exp(-np.square(radii / RADIUS_SIGMA) / 2)
    return build_unit_histogram(np.dstack(channels), weights * np.abs(gradients) + EPSILON, HISTOGRAM_SHAPE)


def locate_item(weights: Array) -> tuple[Array, Array]:
    """Return each pixel's offset from the centroid in standard deviations, and the long axis, as x + iy."""
    rows, columns = np.indices(weights.shape)
    positions = columns + 1j * rows
    offsets = positions - np.average(positions, weights=weights)
    variance = np.average(np.square(np.abs(offsets)), weights=weights) / 2
    return offsets / np.sqrt(variance), np.sqrt(np.average(np.square(offsets), weights=weights))


def measure_angles(first_vectors: Array, second_vectors: Array) -> Array:
    """Return 0 where the vectors are parallel or opposite, and 1 where they are perpendicular."""
    return np.asarray(np.abs(np.angle(np.square(first_vectors * second_vectors.conj()))) / np.pi)
