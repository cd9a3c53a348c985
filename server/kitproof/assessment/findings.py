"""Turns a mask of damage into its extent, its position and the highest score that it allows."""

from bisect import bisect
from dataclasses import dataclass
from enum import IntEnum, StrEnum

import numpy as np


class DamageKind(StrEnum):
    CORROSION = "corrosion"
    STAINING = "staining"
    SCRATCHES = "scratches"


class Extent(IntEnum):
    SMALL = 0
    LARGE = 1
    WIDESPREAD = 2


# The shares of the frame from which damage is LARGE and WIDESPREAD.
EXTENT_LIMITS = {
    DamageKind.CORROSION: [0.05, 0.2],
    DamageKind.STAINING: [0.005, 0.08],
    DamageKind.SCRATCHES: [0.001, 0.01],
}
# Indexed by Extent. These are caps, not deductions: damage that has already lowered the confirmed
# score is still absent from the references, and must not lower the score again at every check.
MAX_SCORES = {
    DamageKind.CORROSION: [3, 2, 1],
    DamageKind.STAINING: [3, 3, 2],
    DamageKind.SCRATCHES: [3, 3, 2],
}
# The fractions of the width and the height that divide the frame into 3 by 3 regions.
REGION_EDGES = [0, 0.37, 0.63, 1]


@dataclass(frozen=True)
class Finding:
    kind: DamageKind
    extent: Extent
    photo_index: int
    # The region with the most damage, from 0 at the top left to 8 at the bottom right.
    region_index: int

    @property
    def max_score(self) -> int:
        return MAX_SCORES[self.kind][self.extent]


def build_finding(kind: DamageKind, mask: np.ndarray, photo_index: int) -> Finding:
    cell_counts, _ = np.histogramdd(np.argwhere(mask) / mask.shape, bins=[REGION_EDGES, REGION_EDGES])
    extent = Extent(bisect(EXTENT_LIMITS[kind], mask.mean()))
    return Finding(kind, extent, photo_index, int(cell_counts.argmax()))
