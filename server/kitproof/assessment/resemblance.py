"""Decides whether a photo that aligns with no reference can still show the same item."""

import cv2
import numpy as np

from kitproof.assessment.colours import split_colour_planes

SAMPLE_EDGE_PX = 64
CENTRE_SIGMA = 0.3
MIN_BACKGROUND_RADIUS = 0.84
# Below 1, so that small areas of a distinctive colour count.
HISTOGRAM_EXPONENT = 0.3
MIN_COLOUR_SIMILARITY = 0.68


def describe_item_colours(pixels: np.ndarray, excluded_mask: np.ndarray | None = None) -> np.ndarray:
    """Return a unit vector of the colours that are common in the centre and rare in the background."""
    sample_size = (SAMPLE_EDGE_PX, SAMPLE_EDGE_PX)
    sample = cv2.resize(pixels, sample_size, interpolation=cv2.INTER_AREA)
    axis = np.linspace(-1, 1, SAMPLE_EDGE_PX)
    radii = np.hypot(*np.meshgrid(axis, axis))
    centre_weights = np.exp(-(radii**2) / (2 * CENTRE_SIGMA**2))
    if excluded_mask is not None:
        centre_weights *= cv2.resize(excluded_mask.astype(np.float32), sample_size) == 0

    centre = build_histogram(sample, centre_weights)
    background = build_histogram(sample, radii > MIN_BACKGROUND_RADIUS)
    item_probability = centre / (centre + background + 1e-6)
    colours = (centre * item_probability**2) ** HISTOGRAM_EXPONENT
    return np.asarray(colours / np.linalg.norm(colours))


def build_histogram(pixels: np.ndarray, weights: np.ndarray) -> np.ndarray:
    lightness, hue, saturation = split_colour_planes(pixels)
    green_red, blue_yellow = cv2.polarToCart(saturation, hue, angleInDegrees=True)
    histogram, _ = np.histogramdd(
        np.dstack([green_red.clip(-1, 1), blue_yellow.clip(-1, 1), lightness]).reshape(-1, 3),
        bins=(20, 20, 3),
        range=[(-1, 1), (-1, 1), (0, 100)],
        weights=weights.ravel() / weights.sum(),
    )
    return cv2.GaussianBlur(histogram, (0, 0), 0.6).ravel()


def has_similar_colours(colours: np.ndarray, colours_per_reference: list[np.ndarray]) -> bool:
    return any(colours @ other >= MIN_COLOUR_SIMILARITY for other in colours_per_reference)
