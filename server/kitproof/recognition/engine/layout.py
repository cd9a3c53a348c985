"""Compares two aligned photos pixel by pixel, which tells apart items that share most of their markings."""

from dataclasses import dataclass

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import EPSILON, Array
from kitproof.recognition.engine.filters import blur_values, convert_to_log_values, resize_values
from kitproof.recognition.engine.foreground import build_centre_weights
from kitproof.recognition.engine.sizes import COLOUR_EDGE_PX, KEYPOINT_EDGE_PX

DETAIL_SIGMA_PX = 0.8
WINDOW_SIGMA_PX = 3
# Weaker detail is mostly noise, so it is not amplified.
MIN_CONTRAST = 0.02
# The detail's local root mean square. It keeps the values between -1 and 1 for storage.
DETAIL_AMPLITUDE = 0.25
CELL_EDGE_PX = 3
# A fraction of the image's width and height.
CENTRE_SIGMA = 0.25
# The fraction of the mean chroma difference that is attributed to the lighting.
COLOUR_CAST_FRACTION = 0.8
# The squared chroma difference at which the agreement has fallen to 1/e.
CHROMA_DISTANCE_SCALE = 0.0015


@dataclass(frozen=True)
class Layout:
    # Band-pass filtered brightness with a uniform local contrast.
    detail: Array
    # A coarser image, whose channels are two chroma coordinates and the foreground weight.
    cells: Array


def describe_layout(pixels: Array, foreground: Array) -> Layout:
    red, green, blue = np.unstack(convert_to_log_values(pixels), axis=-1)
    brightness = (red + green + blue) / 3
    detail = blur_values(brightness, DETAIL_SIGMA_PX) - blur_values(brightness, WINDOW_SIGMA_PX)
    contrast = np.sqrt(blur_values(np.square(detail), WINDOW_SIGMA_PX) + MIN_CONTRAST**2)
    weights = foreground * build_centre_weights(foreground.shape, CENTRE_SIGMA)
    channels = np.dstack([(red - green) / 2, (red + green - 2 * blue) / 4, weights])
    cell_shape = tuple(length // CELL_EDGE_PX for length in detail.shape)
    return Layout(DETAIL_AMPLITUDE * detail / contrast, resize_values(channels, cell_shape))


def compare_layouts(query: Layout, reference: Layout, homography: Array) -> Array:
    """Return each query cell's weighted agreement in detail and chroma. The sum is at most about 1.

    `homography` maps the reference's keypoint positions to the query's.
    """
    detail = warp_values(reference.detail, homography, COLOUR_EDGE_PX, query.detail.shape)
    cells = warp_values(reference.cells, homography, COLOUR_EDGE_PX // CELL_EDGE_PX, query.cells.shape)
    correlations = blur_values(query.detail * detail, WINDOW_SIGMA_PX) / DETAIL_AMPLITUDE**2
    query_weights = query.cells[..., 2]
    weights = np.sqrt(query_weights * cells[..., 2]) / query_weights.sum()
    agreements = weights * np.square(resize_values(correlations, weights.shape).clip(0, 1)) + EPSILON

    differences = query.cells[..., :2] - cells[..., :2]
    differences -= COLOUR_CAST_FRACTION * np.tensordot(agreements, differences) / agreements.sum()
    distances = np.square(differences[..., 0]) + np.square(differences[..., 1])
    return np.asarray(agreements * np.exp(-distances / CHROMA_DISTANCE_SCALE))


def warp_values(values: Array, homography: Array, edge_px: int, shape: tuple[int, ...]) -> Array:
    """Apply `homography` to `values`, whose area is that of a square with `edge_px`."""
    scale = edge_px / KEYPOINT_EDGE_PX
    # Coordinates refer to pixel centres.
    offset = (scale - 1) / 2
    scaling = np.array([[scale, 0, offset], [0, scale, offset], [0, 0, 1]])
    return cv2.warpPerspective(values, scaling @ homography @ np.linalg.inv(scaling), (shape[1], shape[0]))
