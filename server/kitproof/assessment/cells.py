"""Describes each cell of a grid over the photo by its colours and by its texture at several scales."""

import cv2
import numpy as np
from PIL import Image

# The classifiers and every threshold in pixels assume an image of about this area.
ANALYSIS_PIXEL_COUNT = 352 * 352
CELL_SIZE_PX = 16
OCTAVE_COUNT = 3
# CIELAB lightness plus this offset scales with exposure as chroma does, so their ratio is constant.
LIGHTNESS_OFFSET = 16
# The centres of the colour histogram's bins. Hues are closest together from red to yellow.
HUE_BINS_DEGREES: list[float] = [0, 25, 42, 56, 70, 88, 115]
SATURATION_BINS = [0.04, 0.18, 0.38, 0.65, 1]
# Added to a contrast before its logarithm, so that JPEG noise on a plain surface has no effect.
CONTRAST_FLOOR = 0.15
CONTEXT_SIGMA_CELLS = 1.5
# The feature that is `roughness_ratio` at the finest octave.
ROUGHNESS_RATIO_INDEX = 31


def resize_for_analysis(image: Image.Image) -> np.ndarray:
    """Return RGB pixels that divide into whole cells."""
    scale = (ANALYSIS_PIXEL_COUNT / (image.width * image.height)) ** 0.5
    width, height = (max(1, round(edge * scale / CELL_SIZE_PX)) * CELL_SIZE_PX for edge in image.size)
    return np.asarray(image.resize((width, height), Image.Resampling.LANCZOS))


def describe_cells(pixels: np.ndarray) -> np.ndarray:
    """Return an array of rows, columns and features. Refit the classifiers after changing a feature."""
    lab = cv2.cvtColor(pixels.astype(np.float32) / 255, cv2.COLOR_RGB2Lab)
    features = measure_colours(cv2.pyrDown(lab), CELL_SIZE_PX // 2)
    for octave in range(OCTAVE_COUNT):
        features += measure_texture(lab, CELL_SIZE_PX // 2**octave)
        lab = cv2.pyrDown(lab)
    cells = np.dstack(features)
    context = np.dstack([cv2.GaussianBlur(feature, (0, 0), CONTEXT_SIGMA_CELLS) for feature in features])
    return np.dstack([cells, context])


def average_cells(plane: np.ndarray, cell_size_px: int) -> np.ndarray:
    return cv2.resize(plane, None, fx=1 / cell_size_px, fy=1 / cell_size_px, interpolation=cv2.INTER_AREA)


def compute_bin_weights(plane: np.ndarray, bin_centres: list[float]) -> list[np.ndarray]:
    """Share each value of `plane` between its two nearest bins."""
    return [np.interp(plane, bin_centres, row).astype(np.float32) for row in np.eye(len(bin_centres))]


def measure_colours(lab: np.ndarray, cell_size_px: int) -> list[np.ndarray]:
    """Return the mean and deviation of each channel, and a histogram of the red to yellow colours."""
    lightness, green_red, blue_yellow = cv2.split(lab)
    hue = np.degrees(np.arctan2(blue_yellow, green_red))
    saturation = cv2.magnitude(green_red, blue_yellow) / (lightness + LIGHTNESS_OFFSET)
    features = []
    for plane in (lightness, green_red, blue_yellow, saturation * 100):
        mean = average_cells(plane, cell_size_px)
        variance = (average_cells(plane**2, cell_size_px) - mean**2).clip(min=0)
        features += [mean, np.log(np.sqrt(variance) + CONTRAST_FLOOR)]
    # The bins that are left out hold grey and every other hue.
    saturation_weights = compute_bin_weights(saturation, SATURATION_BINS)[1:]
    for hue_weights in compute_bin_weights(hue, HUE_BINS_DEGREES)[1:-1]:
        features += [
            np.sqrt(average_cells(hue_weights * weights, cell_size_px)) for weights in saturation_weights
        ]
    return features


def measure_texture(lab: np.ndarray, cell_size_px: int) -> list[np.ndarray]:
    """Rust is mottled all over and in every direction, whereas print, edges and wood grain are not."""
    details = cv2.split(lab - cv2.GaussianBlur(lab, (5, 5), 0))
    contrasts = [np.sqrt(average_cells(detail**2, cell_size_px)) + CONTRAST_FLOOR for detail in details]
    # Square roots make one strong edge count less than many small pits.
    roughness = average_cells(np.sqrt(np.abs(details[0])), cell_size_px) ** 2
    roughness_ratio = roughness / contrasts[0]
    correlations = [
        average_cells(details[first] * details[second], cell_size_px) / (contrasts[first] * contrasts[second])
        for first, second in [(0, 1), (0, 2), (1, 2)]
    ]
    lightness, green_red, blue_yellow = cv2.split(lab)
    # Shading does not change it, so it varies only where the material does.
    orange_saturation = 50 * (green_red + blue_yellow) / (lightness + LIGHTNESS_OFFSET)
    return [
        *np.log(contrasts),
        roughness_ratio,
        *correlations,
        *measure_isotropy(lightness, cell_size_px),
        *measure_isotropy(orange_saturation, cell_size_px),
    ]


def measure_isotropy(plane: np.ndarray, cell_size_px: int) -> list[np.ndarray]:
    """Return the smallest directional gradient, and its ratio to the largest per pixel and per cell."""
    gradient_x = cv2.Scharr(plane, cv2.CV_32F, 1, 0, scale=1 / 32)
    gradient_y = cv2.Scharr(plane, cv2.CV_32F, 0, 1, scale=1 / 32)
    products = [gradient_x**2, gradient_y**2, gradient_x * gradient_y]
    pixel_gradients = compute_principal_gradients(*(cv2.blur(product, (3, 3)) for product in products))
    pixel_min, pixel_max = (average_cells(gradient, cell_size_px) for gradient in pixel_gradients)
    cell_min, cell_max = compute_principal_gradients(
        *(average_cells(product, cell_size_px) for product in products)
    )
    return [
        np.log(pixel_min + CONTRAST_FLOOR),
        pixel_min / (pixel_max + CONTRAST_FLOOR),
        cell_min / (cell_max + CONTRAST_FLOOR),
    ]


def compute_principal_gradients(
    xx: np.ndarray, yy: np.ndarray, xy: np.ndarray
) -> tuple[np.ndarray, np.ndarray]:
    """Return the square roots of the smaller and the larger eigenvalue of a structure tensor."""
    mean, spread = (xx + yy) / 2, cv2.magnitude((xx - yy) / 2, xy)
    return np.sqrt((mean - spread).clip(min=0)), np.sqrt((mean + spread).clip(min=0))
