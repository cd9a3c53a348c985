from dataclasses import dataclass

import numpy as np
from PIL import Image

from kitproof.recognition.engine.arrays import Array, normalise_vectors
from kitproof.recognition.engine.colours import build_colour_histogram, convert_to_opponent_colours
from kitproof.recognition.engine.foreground import build_centre_weights, estimate_enclosure
from kitproof.recognition.engine.layout import Layout, describe_layout
from kitproof.recognition.engine.shape import build_shape_histogram
from kitproof.recognition.engine.sizes import COLOUR_EDGE_PX, TEXTURE_EDGES_PX, resize_image
from kitproof.recognition.engine.texture import build_texture_histogram

# A fraction of the image's width and height.
CENTRE_SIGMA = 0.22
UNIT_GAINS = np.ones(3, np.float32)


@dataclass(frozen=True)
class Appearance:
    """Describes the item as a whole. A plain item has too few keypoints to be recognised by them."""

    # Correcting exposure and colour cast also removes the difference between two shades of one colour.
    uncorrected_colour_histogram: Array
    texture_histogram: Array
    shape_histogram: Array
    layout: Layout


def describe_appearance(image: Image.Image, small_pixels: Array, foreground: Array) -> Appearance:
    """`small_pixels` and `foreground` are those of `image` at COLOUR_EDGE_PX."""
    grey_image = image.convert("L")
    mask = foreground**2 * estimate_enclosure(small_pixels)
    weights = mask**2 * build_centre_weights(mask.shape, CENTRE_SIGMA)
    colours = convert_to_opponent_colours(small_pixels, UNIT_GAINS)
    texture_histograms = [
        build_texture_histogram(np.asarray(resize_image(grey_image, edge_px)), weights)
        for edge_px in TEXTURE_EDGES_PX
    ]
    return Appearance(
        uncorrected_colour_histogram=build_colour_histogram(colours, weights),
        texture_histogram=normalise_vectors(np.concatenate(texture_histograms)),
        shape_histogram=build_shape_histogram(np.asarray(resize_image(grey_image, COLOUR_EDGE_PX)), mask),
        layout=describe_layout(small_pixels, foreground),
    )
