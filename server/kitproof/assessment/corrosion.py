"""Finds surfaces that are rust-coloured, rough in every direction and unlike any in the references.

It compares texture statistics of small cells, so it needs no alignment and works from any viewpoint.
"""

from typing import NamedTuple

import cv2
import numpy as np

from kitproof.assessment.colours import LIGHTNESS_OFFSET, split_colour_planes

CELL_SIZE_PX = 4
CELL_SMOOTHING_SIGMA = 0.9
NEIGHBOUR_OFFSETS_PX = [(0, 2), (2, 0), (2, 1), (1, 2), (2, -1), (1, -2)]
MAX_CELL_COUNT_PER_REFERENCE = 2500
MIN_CORNER_RADIUS = 1
MAX_CENTRE_COVERAGE_WITH_BACKGROUND = 0.7

MIN_CELL_EVIDENCE = 0.02
# Limits on the centre-weighted sum of the cells' evidence. Fewer references rule out fewer textures.
MIN_TOTAL_EVIDENCE = 3.2
MIN_TOTAL_EVIDENCE_BY_REFERENCE_COUNT = {0: 20, 1: 6, 2: 4}


class CellTextures(NamedTuple):
    """Statistics of the rust-coloured pixels around each cell."""

    lightness: np.ndarray
    hue: np.ndarray
    hue_deviation: np.ndarray
    saturation: np.ndarray
    # Contrast between neighbouring pixels in the smoothest direction.
    roughness: np.ndarray
    # Near 0 for edges, print and wood grain; near 1 for pitting.
    isotropy: np.ndarray
    # Contrast between neighbouring pixels relative to the contrast in the whole cell.
    fineness: np.ndarray
    coverage: np.ndarray


def average_cells(values: np.ndarray) -> np.ndarray:
    height, width = values.shape
    grid_size = (max(1, width // CELL_SIZE_PX), max(1, height // CELL_SIZE_PX))
    cells = cv2.resize(values.astype(np.float32), grid_size, interpolation=cv2.INTER_AREA)
    return cv2.GaussianBlur(cells, (0, 0), CELL_SMOOTHING_SIGMA)


def average_masked_cells(values: np.ndarray, mask: np.ndarray) -> np.ndarray:
    return np.asarray(average_cells(values * mask) / (average_cells(mask) + 1e-4))


def measure_deviation(values: np.ndarray, mask: np.ndarray) -> np.ndarray:
    variance = average_masked_cells(values**2, mask) - average_masked_cells(values, mask) ** 2
    return np.asarray(np.sqrt(variance.clip(min=0)))


def measure_contrast(lightness: np.ndarray, mask: np.ndarray, offset_px: tuple[int, int]) -> np.ndarray:
    """Average square roots of the differences, so that one strong edge counts less than many small pits."""
    differences = np.abs(lightness - np.roll(lightness, offset_px, axis=(0, 1)))
    pair_mask = mask & np.roll(mask, offset_px, axis=(0, 1))
    contrasts = average_masked_cells(np.sqrt(differences), pair_mask) ** 2
    return np.asarray(contrasts / float(np.hypot(*offset_px) ** 0.5))


def measure_textures(pixels: np.ndarray) -> CellTextures:
    lightness, hue, saturation = split_colour_planes(pixels)
    is_rust_coloured = (lightness > 8) & (lightness < 68) & (hue > 28) & (hue < 80) & (saturation > 0.3)
    contrasts = [measure_contrast(lightness, is_rust_coloured, offset) for offset in NEIGHBOUR_OFFSETS_PX]
    min_contrast = np.min(contrasts, axis=0)
    mean_lightness = average_masked_cells(lightness, is_rust_coloured)
    return CellTextures(
        lightness=mean_lightness,
        hue=average_masked_cells(hue, is_rust_coloured),
        hue_deviation=measure_deviation(hue, is_rust_coloured),
        saturation=average_masked_cells(saturation, is_rust_coloured),
        roughness=min_contrast / (mean_lightness + LIGHTNESS_OFFSET),
        isotropy=min_contrast / (np.max(contrasts, axis=0) + 0.1),
        fineness=min_contrast / (measure_deviation(lightness, is_rust_coloured) + 0.5),
        coverage=average_cells(is_rust_coloured),
    )


def build_texture_vectors(textures: CellTextures) -> np.ndarray:
    """Scale each statistic so that a distance of 1 is its usual change between two views of a surface."""
    return np.dstack(
        [
            textures.lightness / 15,
            textures.hue / 8,
            textures.hue_deviation / 4,
            np.log(textures.saturation + 0.001) / 0.2,
            np.log(textures.roughness + 0.005) / 0.35,
            textures.isotropy / 0.2,
            textures.fineness / 0.15,
            textures.coverage / 0.25,
        ]
    )


def compute_cell_radii(textures: CellTextures) -> np.ndarray:
    """Return each cell's distance from the centre, where 1 is the middle of an edge."""
    row_count, column_count = textures.coverage.shape
    return np.asarray(np.hypot(*np.meshgrid(np.linspace(-1, 1, column_count), np.linspace(-1, 1, row_count))))


def collect_known_textures(reference_pixels: np.ndarray) -> np.ndarray:
    """Return the texture vectors of the orange and brown surfaces that a reference already shows."""
    textures = measure_textures(reference_pixels)
    is_known = (textures.coverage > 0.3) & (textures.roughness > 0.01) & (compute_cell_radii(textures) < 0.9)
    vectors: np.ndarray = build_texture_vectors(textures)[is_known]
    return vectors[:: len(vectors) // MAX_CELL_COUNT_PER_REFERENCE + 1]


def select_background_cells(textures: CellTextures) -> np.ndarray:
    """Select rust-coloured corners, such as a brick wall, unless rust may fill the whole frame."""
    radii = compute_cell_radii(textures)
    if textures.coverage[radii < 0.3].mean() > MAX_CENTRE_COVERAGE_WITH_BACKGROUND:
        return np.zeros(radii.shape, bool)
    return (radii > MIN_CORNER_RADIUS) & (textures.coverage > 0.3)


def find_corrosion(pixels: np.ndarray, known_textures_per_reference: list[np.ndarray]) -> np.ndarray:
    """Return a mask of the corroded cells, which is all false if the evidence is weak."""
    textures = measure_textures(pixels)
    evidence: np.ndarray = (
        np.interp(textures.saturation, [0.35, 0.42], [0, 1])
        * np.interp(textures.roughness, [0.028, 0.042], [0, 1])
        * np.interp(textures.isotropy, [0.68, 0.86], [0, 1])
        * np.interp(textures.fineness, [0.27, 0.35], [0, 1])
        * np.interp(textures.hue_deviation, [5.5, 10], [1, 0])
        * np.interp(textures.coverage, [0.4, 0.5], [0, 1])
    )
    is_candidate = evidence > 0
    vectors = build_texture_vectors(textures)
    background_textures = vectors[select_background_cells(textures)]
    novelty = measure_novelty(vectors[is_candidate], [background_textures, *known_textures_per_reference])
    evidence[is_candidate] *= np.interp(novelty, [0.8, 1.9], [0, 1])

    # The item is not segmented: the edges of the frame are assumed to be background.
    centre_weights = np.interp(compute_cell_radii(textures), [0.15, 0.75], [1, 0])
    reference_count = len(known_textures_per_reference)
    min_total = MIN_TOTAL_EVIDENCE_BY_REFERENCE_COUNT.get(reference_count, MIN_TOTAL_EVIDENCE)
    if (evidence * centre_weights).sum() < min_total:
        return np.zeros(evidence.shape, bool)
    return np.asarray((evidence > MIN_CELL_EVIDENCE) & (centre_weights > 0))


def measure_novelty(vectors: np.ndarray, known_textures_per_reference: list[np.ndarray]) -> np.ndarray:
    """Return the distance from each of `vectors` to the nearest known texture."""
    squared_distances = np.full(len(vectors), np.inf)
    for known in known_textures_per_reference:
        nearest = ((known**2).sum(axis=1) - 2 * vectors @ known.T).min(axis=1, initial=np.inf)
        squared_distances = np.minimum(squared_distances, nearest + (vectors**2).sum(axis=1))
    return np.asarray(np.sqrt(squared_distances.clip(min=0)))
