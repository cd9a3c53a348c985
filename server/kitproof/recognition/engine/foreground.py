"""Estimates which pixels show the item: those whose colour is commoner at the centre than at the edges."""

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import EPSILON, Array, build_smooth_histogram, find_bin_indices

LAB_HISTOGRAM_SHAPE = (12, 64, 64)
LAB_HISTOGRAM_SIGMAS = (0.7, 1.0, 1.0)
# Fractions of the image's width and height.
CENTRE_SIGMA = 0.15
SURROUND_SIGMA = 0.3
SMOOTHING_SIGMA_PX = 2
ITERATION_COUNT = 2


def build_centre_weights(shape: tuple[int, ...], sigma: float) -> Array:
    """Return a Gaussian that is 1 at the centre of `shape`. `sigma` is a fraction of each edge."""
    rows, columns = (np.exp(-np.square(np.linspace(-0.5, 0.5, length) / sigma) / 2) for length in shape[:2])
    return np.outer(rows, columns).astype(np.float32)


def estimate_foreground(pixels: Array) -> Array:
    """Return the probability that each of the RGB `pixels` belongs to the item."""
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
