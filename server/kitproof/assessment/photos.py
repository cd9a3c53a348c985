from dataclasses import dataclass
from functools import cached_property

import numpy as np
from PIL import Image

from kitproof.assessment.alignment import View, describe_view
from kitproof.assessment.cells import describe_cells, resize_for_analysis
from kitproof.recognition.engine.features import PhotoFeatures, extract_features


@dataclass(frozen=True)
class Photo:
    """An assessed photo or a reference. Each description is computed only if it is needed."""

    image: Image.Image

    @cached_property
    def pixels(self) -> np.ndarray:
        return resize_for_analysis(self.image)

    @cached_property
    def cells(self) -> np.ndarray:
        return describe_cells(self.pixels)

    @cached_property
    def view(self) -> View:
        return describe_view(self.pixels)

    @cached_property
    def features(self) -> PhotoFeatures:
        return extract_features(self.image)
