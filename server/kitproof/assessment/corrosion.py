"""Finds the cells of a photo that look corroded and unlike anything that its references already show.

Cells are compared by their features, so this needs no alignment and works from any viewpoint.
"""

import cv2
import numpy as np

from kitproof.assessment.cells import ROUGHNESS_RATIO_INDEX
from kitproof.assessment.classifier import (
    AREA_CLASSIFIER_PATH,
    AREA_POOLING_SHARE,
    SPOT_CLASSIFIER_PATH,
    SPOT_POOLING_SHARE,
    load_classifier,
    pool_logits,
)
from kitproof.recognition.engine.arrays import compute_squared_distances

MIN_POOLED_AREA_LOGIT = 0.5
MIN_POOLED_SPOT_LOGIT = 3
MIN_CORRODED_CELL_LOGIT = 2.1
# Flat paint has a lower ratio, even where it has lettering or an edge.
MIN_ROUGHNESS_RATIO = 0.42
# The spot classifier has seen no real rust, so the area classifier supplies the rest of a spot's logit.
SPOT_CLASSIFIER_WEIGHT = 0.7
# The item is not segmented, so a cell's logit is biased by its distance from the centre.
CENTRE_RADIUS, CORNER_RADIUS = 0.3, 1.1
CENTRE_BIAS, CORNER_BIAS = 1.7, -1.3

# A reference cell with a lower area logit resembles no rust, and so explains none.
MIN_KNOWN_CELL_LOGIT = -2
# The root mean square difference of the features, in standard deviations.
MAX_KNOWN_CELL_DISTANCE = 0.7
# The cells around a known patch mix it with its surroundings, so they match nothing themselves.
KNOWN_PATCH_KERNEL = np.ones((5, 5), np.uint8)
SUPPRESSED_LOGIT = -3


def select_known_cells(reference_cells: np.ndarray) -> np.ndarray:
    """Return the features of the rust, wood, leather and similar surfaces that a reference shows."""
    logits = load_classifier(AREA_CLASSIFIER_PATH).network.compute_logits(reference_cells)
    return np.asarray(reference_cells[logits > MIN_KNOWN_CELL_LOGIT])


def select_background_cells(cells: np.ndarray, area_logits: np.ndarray) -> np.ndarray:
    """Return the features of rust-like corners, such as a brick wall, unless rust may fill the frame."""
    radii = compute_cell_radii(cells)
    is_centre_uncorroded = area_logits[radii <= radii.min() + CENTRE_RADIUS].mean() < 0
    return select_known_cells(cells[is_centre_uncorroded & (radii > CORNER_RADIUS)])


def find_corrosion(cells: np.ndarray) -> np.ndarray | None:
    """Return a mask of the corroded cells, or None if the evidence is weak."""
    logits = compute_area_logits(cells)
    return select_corroded_cells(logits) if has_corroded_area(logits) else None


def find_new_corrosion(cells: np.ndarray, known_cells: np.ndarray) -> np.ndarray | None:
    """Like `find_corrosion`, but ignore what resembles `known_cells` or the background, and find spots."""
    unmasked_logits = compute_area_logits(cells)
    max_logits = np.where(find_ignored_cells(cells, known_cells, unmasked_logits), SUPPRESSED_LOGIT, np.inf)
    area_logits = np.minimum(unmasked_logits, max_logits)
    spot_logits = np.minimum(compute_spot_logits(cells, area_logits), max_logits)
    if has_corroded_area(area_logits) or pool_logits(spot_logits, SPOT_POOLING_SHARE) > MIN_POOLED_SPOT_LOGIT:
        return select_corroded_cells(np.maximum(area_logits, spot_logits))
    return None


def find_ignored_cells(cells: np.ndarray, known_cells: np.ndarray, area_logits: np.ndarray) -> np.ndarray:
    is_known = match_known_cells(cells, np.vstack([known_cells, select_background_cells(cells, area_logits)]))
    is_known_patch = is_known & (area_logits >= MIN_CORRODED_CELL_LOGIT)
    return np.asarray(is_known | (cv2.dilate(is_known_patch.astype(np.uint8), KNOWN_PATCH_KERNEL) > 0))


def has_corroded_area(area_logits: np.ndarray) -> bool:
    return pool_logits(area_logits, AREA_POOLING_SHARE) > MIN_POOLED_AREA_LOGIT


def select_corroded_cells(logits: np.ndarray) -> np.ndarray:
    """The mask always has the cell with the highest logit."""
    return np.asarray(logits >= min(MIN_CORRODED_CELL_LOGIT, logits.max()))


def compute_area_logits(cells: np.ndarray) -> np.ndarray:
    logits = load_classifier(AREA_CLASSIFIER_PATH).network.compute_logits(cells)
    max_logits = np.where(cells[..., ROUGHNESS_RATIO_INDEX] < MIN_ROUGHNESS_RATIO, SUPPRESSED_LOGIT, np.inf)
    return np.asarray(np.minimum(logits + compute_centre_biases(cells), max_logits))


def compute_spot_logits(cells: np.ndarray, area_logits: np.ndarray) -> np.ndarray:
    logits = load_classifier(SPOT_CLASSIFIER_PATH).network.compute_logits(cells)
    weighted_logits = SPOT_CLASSIFIER_WEIGHT * logits + (1 - SPOT_CLASSIFIER_WEIGHT) * area_logits
    return np.asarray(weighted_logits + compute_centre_biases(cells))


def compute_centre_biases(cells: np.ndarray) -> np.ndarray:
    return np.asarray(
        np.interp(compute_cell_radii(cells), [CENTRE_RADIUS, CORNER_RADIUS], [CENTRE_BIAS, CORNER_BIAS])
    )


def compute_cell_radii(cells: np.ndarray) -> np.ndarray:
    """Return each cell's distance from the centre, where 1 is the middle of an edge."""
    row_count, column_count, _ = cells.shape
    return np.asarray(np.hypot(*np.meshgrid(np.linspace(-1, 1, column_count), np.linspace(-1, 1, row_count))))


def match_known_cells(cells: np.ndarray, known_cells: np.ndarray) -> np.ndarray:
    """Return a mask of the `cells` that are close to any of `known_cells`."""
    deviations = load_classifier(AREA_CLASSIFIER_PATH).feature_deviations
    squared_distances = compute_squared_distances(
        np.concatenate(cells) / deviations, known_cells / deviations
    )
    is_close = squared_distances / len(deviations) < MAX_KNOWN_CELL_DISTANCE**2
    return np.asarray(is_close.any(axis=1)).reshape(cells.shape[:2])
