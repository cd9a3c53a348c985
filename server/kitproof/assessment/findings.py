"""Turns a mask of corroded cells into its extent, its position and the highest score that it allows."""

from bisect import bisect
from dataclasses import dataclass
from enum import IntEnum

import cv2
import numpy as np


class Extent(IntEnum):
    SMALL = 0
    LARGE = 1
    WIDESPREAD = 2


# The shares of the frame from which corrosion is LARGE and WIDESPREAD.
EXTENT_LIMITS = [0.06, 0.22]
# These are caps, not deductions: corrosion that has already lowered the confirmed score is still
# absent from the references, and must not lower the score again at every check.
MAX_SCORES = {Extent.SMALL: 3, Extent.LARGE: 2, Extent.WIDESPREAD: 1}
# Joins nearby patches, and leaves a margin of one cell between the corrosion and its outline.
REGION_KERNEL = np.ones((3, 3), np.uint8)


@dataclass(frozen=True)
class Region:
    """A rectangle in a photo, in fractions of the photo's width and height."""

    photo_index: int
    photo_aspect_ratio: float
    left: float
    top: float
    width: float
    height: float


@dataclass(frozen=True)
class Finding:
    extent: Extent
    # Surrounds the largest patch.
    region: Region

    @property
    def max_score(self) -> int:
        return MAX_SCORES[self.extent]


def build_finding(mask: np.ndarray, photo_index: int, photo_aspect_ratio: float) -> Finding:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(
        cv2.dilate(mask.astype(np.uint8), REGION_KERNEL)
    )
    largest_label = np.bincount(labels[mask].astype(int)).argmax()
    row_count, column_count = mask.shape
    bounds = statistics[largest_label, :4] / np.array([column_count, row_count, column_count, row_count])
    region = Region(photo_index, photo_aspect_ratio, *bounds.round(3).tolist())
    return Finding(Extent(bisect(EXTENT_LIMITS, mask.mean())), region)
