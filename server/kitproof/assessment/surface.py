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
SURROUNDINGS_KERNEL = np.ones((13, 13), np.uint8)

NOISE_LEVEL = 14.0
MAX_UNCHANGED_DIFFERENCE = 20
MIN_UNCHANGED_SHARE = 0.6
MAX_STAIN_BRIGHTNESS_RATIO = 0.68
MIN_STAIN_AREA_PX = 180
MIN_LARGE_STAIN_AREA_PX = 500
# A hand or another background makes both darker and lighter patches, whereas a stain only darkens.
LIGHTER_AREA_PENALTY = 2
MIN_SCRATCH_CONTRAST = 45
MIN_SCRATCH_CHANGE = 32
MIN_SCRATCH_LENGTH_PX = 12
MIN_SCRATCH_AREA_PX = 60


def find_staining(pixels: np.ndarray, references: list[AlignedReference]) -> np.ndarray:
    """Return a mask of the patches that are much darker than in every reference."""
    grey = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    reference_greys = [reference.grey for reference in references]
    darkest = cv2.erode(np.min(reference_greys, axis=0), STAIN_TOLERANCE_KERNEL)
    lightest = cv2.dilate(np.max(reference_greys, axis=0), STAIN_TOLERANCE_KERNEL)
    overlap = merge_overlaps(references)
    # A hand that holds the item, and rust, are darker too.
    _, hue, saturation = split_colour_planes(pixels)
    is_skin_coloured = (hue > 20) & (hue < 66) & (saturation > 0.2)
    stains = find_darker_patches(grey, darkest, overlap & ~is_skin_coloured)
    lighter_patches = find_darker_patches(lightest, grey, overlap)
    # A large stain often reaches the edge of the overlap, where its surroundings cannot match.
    if stains.sum() - LIGHTER_AREA_PENALTY * lighter_patches.sum() >= MIN_LARGE_STAIN_AREA_PX:
        return stains
    return clear_if_smaller(keep_isolated_marks(stains, grey, references), MIN_STAIN_AREA_PX)


def find_darker_patches(grey: np.ndarray, other_grey: np.ndarray, mask: np.ndarray) -> np.ndarray:
    """Return the patches of `mask` where `grey` is much darker than `other_grey`."""
    is_darker = grey + NOISE_LEVEL < other_grey * MAX_STAIN_BRIGHTNESS_RATIO
    return cv2.morphologyEx((is_darker & mask).astype(np.uint8), cv2.MORPH_OPEN, MARK_KERNEL) > 0


def find_scratches(pixels: np.ndarray, references: list[AlignedReference]) -> np.ndarray:
    """Return a mask of the thin lines that are lighter or darker than in every reference."""
    grey = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    light_lines = find_new_light_lines(grey, [reference.grey for reference in references])
    dark_lines = find_new_light_lines(255 - grey, [255 - reference.grey for reference in references])
    candidates = (light_lines | dark_lines) & merge_overlaps(references)
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(candidates.astype(np.uint8))
    lengths_px = np.hypot(statistics[:, cv2.CC_STAT_WIDTH], statistics[:, cv2.CC_STAT_HEIGHT])
    scratches = candidates & (lengths_px[labels] >= MIN_SCRATCH_LENGTH_PX)
    return clear_if_smaller(keep_isolated_marks(scratches, grey, references), MIN_SCRATCH_AREA_PX)


def find_new_light_lines(grey: np.ndarray, reference_greys: list[np.ndarray]) -> np.ndarray:
    is_line = cv2.morphologyEx(grey, cv2.MORPH_TOPHAT, MARK_KERNEL) > MIN_SCRATCH_CONTRAST
    lightest = cv2.dilate(np.max(reference_greys, axis=0), SCRATCH_TOLERANCE_KERNEL)
    return is_line & (cv2.subtract(grey, lightest) > MIN_SCRATCH_CHANGE)


def keep_isolated_marks(
    marks: np.ndarray, grey: np.ndarray, references: list[AlignedReference]
) -> np.ndarray:
    """Keep the marks whose surroundings match a reference. Around a misalignment they differ too."""
    label_count, labels = cv2.connectedComponents(cv2.dilate(marks.astype(np.uint8), MARK_KERNEL))
    unchanged_masks = [
        cv2.absdiff(grey, reference.grey) < MAX_UNCHANGED_DIFFERENCE for reference in references
    ]
    kept_labels = []
    for label in range(1, label_count):
        dilated_mark = cv2.dilate((labels == label).astype(np.uint8), SURROUNDINGS_KERNEL)
        surroundings = (dilated_mark > 0) & (labels == 0)
        unchanged_count = max(is_unchanged[surroundings].sum() for is_unchanged in unchanged_masks)
        if unchanged_count >= MIN_UNCHANGED_SHARE * surroundings.sum():
            kept_labels.append(label)
    return np.asarray(marks & np.isin(labels, kept_labels))


def merge_overlaps(references: list[AlignedReference]) -> np.ndarray:
    return np.asarray(np.any([reference.overlap for reference in references], axis=0))


def clear_if_smaller(mask: np.ndarray, min_area_px: int) -> np.ndarray:
    return mask if mask.sum() >= min_area_px else np.zeros_like(mask)
