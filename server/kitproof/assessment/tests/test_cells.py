import numpy as np
import pytest
from PIL import Image

from kitproof.assessment.photos import Photo


@pytest.mark.parametrize("size", [(1, 1), (400, 2), (2, 400), (400, 300)])
@pytest.mark.parametrize("colour", ["black", "white"])
def test_features_of_plain_image_are_finite(size, colour):
    assert np.isfinite(Photo(Image.new("RGB", size, colour)).cells).all()
