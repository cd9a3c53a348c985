from dataclasses import dataclass

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import Array, normalise_vectors

MAX_KEYPOINT_COUNT = 700
MIN_KEYPOINT_WEIGHT = 0.02
SIFT_DESCRIPTOR_LENGTH = 128
# More permissive than OpenCV's defaults, which find few keypoints on smooth, painted surfaces.
SIFT_CONTRAST_THRESHOLD = 0.008
SIFT_EDGE_THRESHOLD = 15

# The keypoint and a ring around it, in multiples of its axis.
COLOUR_SAMPLE_OFFSETS = np.append(0, 2 * np.exp(2j * np.pi * np.arange(8) / 8))
COLOUR_SAMPLE_SIGMA_PX = 2


@dataclass(frozen=True)
class Keypoints:
    """Parallel arrays, most prominent first.

    Points and vectors are complex, x + iy, so multiplication rotates and scales.
    """

    positions: Array
    # A vector with the keypoint's size and orientation.
    axes: Array
    weights: Array
    descriptors: Array

    def select_most_prominent(self, count: int) -> "Keypoints":
        return Keypoints(
            self.positions[:count], self.axes[:count], self.weights[:count], self.descriptors[:count]
        )


def detect_keypoints(pixels: Array, pixel_weights: Array) -> Keypoints:
    """Return the most prominent SIFT keypoints where `pixel_weights` is high, with RootSIFT descriptors."""
    sift = cv2.SIFT.create(contrastThreshold=SIFT_CONTRAST_THRESHOLD, edgeThreshold=SIFT_EDGE_THRESHOLD)
    mask = (pixel_weights > MIN_KEYPOINT_WEIGHT).astype(np.uint8)
    grey_pixels = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    points = sift.detect(grey_pixels, mask)

    positions = np.array([complex(*point.pt) for point in points], np.complex64)
    sizes = np.array([point.size for point in points])
    axes = (sizes * np.exp(1j * np.radians([point.angle for point in points]))).astype(np.complex64)
    weights = sample_pixels(pixel_weights, positions)
    prominences = weights * np.sqrt(sizes * [point.response for point in points])
    indices = np.argsort(-prominences, kind="stable")[:MAX_KEYPOINT_COUNT]
    descriptors = compute_descriptors(sift, grey_pixels, [points[index] for index in indices])
    return Keypoints(positions[indices], axes[indices], weights[indices], descriptors)


def compute_descriptors(sift: cv2.SIFT, grey_pixels: Array, points: list[cv2.KeyPoint]) -> Array:
    if not points:
        return np.empty((0, SIFT_DESCRIPTOR_LENGTH), np.float32)
    _, descriptors = sift.compute(grey_pixels, points)
    return normalise_vectors(np.sqrt(descriptors))


def sample_surrounding_pixels(pixels: Array, keypoints: Keypoints) -> Array:
    """Return the pixels at COLOUR_SAMPLE_OFFSETS, which turn and scale with each keypoint."""
    positions = keypoints.positions[:, None] + keypoints.axes[:, None] * COLOUR_SAMPLE_OFFSETS
    return sample_pixels(cv2.GaussianBlur(pixels, (0, 0), COLOUR_SAMPLE_SIGMA_PX), positions)


def sample_pixels(pixels: Array, positions: Array) -> Array:
    rows = np.rint(positions.imag).astype(int).clip(0, pixels.shape[0] - 1)
    columns = np.rint(positions.real).astype(int).clip(0, pixels.shape[1] - 1)
    return np.asarray(pixels[rows, columns])
