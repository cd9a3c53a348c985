"""Describes a surface by statistics that rotating or mirroring the photo does not change."""

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import EPSILON, Array, build_unit_histogram
from kitproof.recognition.engine.filters import (
    blur_values,
    compute_gradients,
    convert_to_log_values,
    resize_values,
)

# Of gradient magnitude, Laplacian and coherence.
HISTOGRAM_SHAPE = (8, 8, 4)
SMOOTHING_SIGMA_PX = 1
COHERENCE_SIGMA_PX = 2
# The magnitudes that map to the middle of their range.
TYPICAL_GRADIENT = 0.04
TYPICAL_LAPLACIAN = 0.03


def build_texture_histogram(grey_pixels: Array, weights: Array) -> Array:
    values = blur_values(convert_to_log_values(grey_pixels), SMOOTHING_SIGMA_PX)
    gradients = compute_gradients(values)
    magnitudes = np.abs(gradients)
    laplacians = cv2.Laplacian(values, cv2.CV_32F)
    channels = [
        magnitudes / (magnitudes + TYPICAL_GRADIENT),
        (1 + laplacians / (np.abs(laplacians) + TYPICAL_LAPLACIAN)) / 2,
        compute_coherence(gradients),
    ]
    return build_unit_histogram(np.dstack(channels), resize_values(weights, values.shape), HISTOGRAM_SHAPE)


def compute_coherence(gradients: Array) -> Array:
    """Return 1 where nearby gradients are parallel, as at an edge, and 0 where they have no main axis."""
    squares = np.square(gradients)
    real, imaginary, energy = (
        blur_values(part, COHERENCE_SIGMA_PX) for part in (squares.real, squares.imag, np.abs(squares))
    )
    return np.asarray(np.hypot(real, imaginary) / (energy + EPSILON))
