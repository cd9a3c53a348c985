"""Finds stains and scratches: marks in a photo that none of its aligned references has."""

import cv2
import numpy as np

from kitproof.assessment.alignment import AlignedReference
from kitproof.assessment.colours import split_colour_planes

# A scratch is narrower than this kernel, and a stain is wider.
MARK_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (5, 5))
# A pixel is compared with this neighbourhood of the reference, which tolerates an imperfect warp.
STAIN_TOLERANCE_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (3, 3))
SCRATCH_TOLERANCE_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (7, 7))

NOISE_LEVEL = 8.0
MAX_STAIN_BRIGHTNESS_RATIO = 0.68
MIN_STAIN_AREA_PX = 180
MIN_SCRATCH_CONTRAST = 45
MIN_SCRATCH_CHANGE = 32
MIN_SCRATCH_LENGTH_PX = 12
MIN_SCRATCH_AREA_PX = 60


def find_staining(pixels: np.ndarray, references: list[AlignedReference]) -> np.ndarray:
    """Return a mask of the patches that are much darker than in every reference."""
    grey = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    darkest = cv2.erode(np.min([reference.grey for reference in references], axis=0), STAIN_TOLERANCE_KERNEL)
    is_darker = grey + NOISE_LEVEL < darkest * MAX_STAIN_BRIGHTNESS_RATIO
    # A hand that holds the item, and rust, are darker too.
    _, hue, saturation = split_colour_planes(pixels)
    is_skin_coloured = (hue > 20) & (hue < 66) & (saturation > 0.2)
    candidates = is_darker & ~is_skin_coloured & merge_overlaps(references)
    stains = cv2.morphologyEx(candidates.astype(np.uint8), cv2.MORPH_OPEN, MARK_KERNEL) > 0
    return clear_if_smaller(stains, MIN_STAIN_AREA_PX)


def find_scratches(pixels: np.ndarray, references: list[AlignedReference]) -> np.ndarray:
    """Return a mask of the thin lines that are lighter or darker than in every reference."""
    grey = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    light_lines = find_new_light_lines(grey, [reference.grey for reference in references])
    dark_lines = find_new_light_lines(255 - grey, [255 - reference.grey for reference in references])
    candidates = (light_lines | dark_lines) & merge_overlaps(references)
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(candidates.astype(np.uint8))
    lengths_px = np.hypot(statistics[:, cv2.CC_STAT_WIDTH], statistics[:, cv2.CC_STAT_HEIGHT])
    return clear_if_smaller(candidates & (lengths_px[labels] >= MIN_SCRATCH_LENGTH_PX), MIN_SCRATCH_AREA_PX)


def find_new_light_lines(grey: np.ndarray, reference_greys: list[np.ndarray]) -> np.ndarray:
    is_line = cv2.morphologyEx(grey, cv2.MORPH_TOPHAT, MARK_KERNEL) > MIN_SCRATCH_CONTRAST
    lightest = cv2.dilate(np.max(reference_greys, axis=0), SCRATCH_TOLERANCE_KERNEL)
    return is_line & (cv2.subtract(grey, lightest) > MIN_SCRATCH_CHANGE)


def merge_overlaps(references: list[AlignedReference]) -> np.ndarray:
    return np.asarray(np.any([reference.overlap for reference in references], axis=0))


def clear_if_smaller(mask: np.ndarray, min_area_px: int) -> np.ndarray:
    return mask if mask.sum() >= min_area_px else np.zeros_like(mask)
