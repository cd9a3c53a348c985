from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

import numpy as np

from kitproof.recognition.engine.arrays import Array, normalise_vectors

CODEBOOK_PATH = Path(__file__).with_name("codebook.npz")

PROJECTED_DESCRIPTOR_LENGTH = 48
CENTROID_COUNT = 48
# A centroid covers only the leading components of a projected descriptor.
CENTROID_LENGTH = 32


@dataclass(frozen=True)
class Codebook:
    """Statistics of RootSIFT descriptors, fitted on generated images by `manage.py build_codebook`."""

    mean: Array
    projection: Array
    centroids: Array

    def project_descriptors(self, descriptors: Array) -> Array:
        return normalise_vectors((descriptors - self.mean) @ self.projection)


@cache
def load_codebook(path: Path = CODEBOOK_PATH) -> Codebook:
    with np.load(path) as arrays:
        return Codebook(**arrays)


def save_codebook(codebook: Codebook, path: Path) -> None:
    np.savez(path, **asdict(codebook))
