"""Estimates which pixels show the item."""

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import EPSILON, Array, build_smooth_histogram, find_bin_indices
from kitproof.recognition.engine.filters import blur_values, compute_gradients

LAB_HISTOGRAM_SHAPE = (12, 64, 64)
LAB_HISTOGRAM_SIGMAS = (0.7, 1.0, 1.0)
# Fractions of the image's width and height.
CENTRE_SIGMA = 0.15
SURROUND_SIGMA = 0.3
SMOOTHING_SIGMA_PX = 2
ITERATION_COUNT = 2

EDGE_SIGMA_PX = 1
# A shadow changes lightness more than chroma.
LAB_EDGE_WEIGHTS = np.array([1, 4, 4], np.float32)
# The squared gradient of an edge that gives an enclosure of 0.5.
TYPICAL_EDGE_ENERGY = 16
MIN_ENCLOSURE = 0.003


def build_centre_weights(shape: tuple[int, ...], sigma: float) -> Array:
    """Return a Gaussian that is 1 at the centre of `shape`. `sigma` is a fraction of each edge."""
    rows, columns = (np.exp(-np.square(np.linspace(-0.5, 0.5, length) / sigma) / 2) for length in shape[:2])
    return np.outer(rows, columns).astype(np.float32)


def estimate_foreground(pixels: Array) -> Array:
    """Return, from 0 to 1, how much commoner each pixel's colour is at the centre than at the borders."""
    bin_indices = find_bin_indices(cv2.cvtColor(pixels, cv2.COLOR_RGB2LAB) / 256, LAB_HISTOGRAM_SHAPE)

    def compute_likelihoods(weights: Array) -> Array:
        histogram = build_smooth_histogram(
            bin_indices, weights, shape=LAB_HISTOGRAM_SHAPE, sigmas=LAB_HISTOGRAM_SIGMAS
        )
        return np.asarray(histogram[bin_indices], np.float32)

    centre_weights = build_centre_weights(pixels.shape, CENTRE_SIGMA)
    background = compute_likelihoods((1 - build_centre_weights(pixels.shape, SURROUND_SIGMA)) ** 4)
    probabilities: Array = np.ones_like(centre_weights)
    for _ in range(ITERATION_COUNT):
        foreground = compute_likelihoods(centre_weights * probabilities)
        probabilities = cv2.GaussianBlur(
            foreground / (foreground + background + EPSILON), (0, 0), SMOOTHING_SIGMA_PX
        )
    return probabilities


def estimate_enclosure(pixels: Array) -> Array:
    """Return about 1 for each pixel that an edge separates from all four borders, and about 0 for others.

    It excludes a smooth background that is lit most at the centre, which `estimate_foreground` includes.
    """
    colours = blur_values(cv2.cvtColor(pixels, cv2.COLOR_RGB2LAB).astype(np.float32), EDGE_SIGMA_PX)
    energies = np.square(np.abs(compute_gradients(colours))) @ LAB_EDGE_WEIGHTS
    barriers = np.minimum.reduce(
        [
            np.rot90(np.maximum.accumulate(np.rot90(energies, turn_count)), -turn_count)
            for turn_count in range(4)
        ]
    )
    return np.asarray(barriers / (barriers + TYPICAL_EDGE_ENERGY) + MIN_ENCLOSURE)
