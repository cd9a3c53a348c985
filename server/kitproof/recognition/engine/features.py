from dataclasses import dataclass, replace
from functools import cached_property

import cv2
import numpy as np
from PIL import Image

from kitproof.recognition.engine.appearance import Appearance, describe_appearance
from kitproof.recognition.engine.arrays import Array
from kitproof.recognition.engine.codebook import load_codebook
from kitproof.recognition.engine.colours import (
    build_colour_histogram,
    convert_to_opponent_colours,
    estimate_channel_gains,
)
from kitproof.recognition.engine.foreground import build_centre_weights, estimate_foreground
from kitproof.recognition.engine.keypoints import Keypoints, detect_keypoints, sample_surrounding_pixels
from kitproof.recognition.engine.mirroring import mirror_keypoints
from kitproof.recognition.engine.sizes import COLOUR_EDGE_PX, KEYPOINT_EDGE_PX, resize_image

# Fractions of the image's width and height.
COLOUR_CENTRE_SIGMA = 0.2
KEYPOINT_CENTRE_SIGMA = 0.22
# Extends the foreground over the item's outline, where many keypoints are.
KEYPOINT_WEIGHT_SIGMA_PX = 3
# Of brightness and the two chroma coordinates, relative to a unit-length gradient descriptor.
COLOUR_CHANNEL_WEIGHTS = np.array([0.4, 1.6, 1.6], np.float32)
# Mirrored matching uses only this many keypoints, to bound its CPU time.
PROMINENT_KEYPOINT_COUNT = 300


@dataclass(frozen=True)
class PhotoFeatures:
    colour_histogram: Array
    # Each descriptor is a projected RootSIFT descriptor followed by the colours around the keypoint.
    keypoints: Keypoints
    # None in an embedding of version 1.
    appearance: Appearance | None

    @property
    def has_keypoints(self) -> bool:
        return len(self.keypoints.positions) > 0

    @property
    def prominent_keypoints(self) -> Keypoints:
        return self.keypoints.select_most_prominent(PROMINENT_KEYPOINT_COUNT)

    @cached_property
    def mirrored_keypoints(self) -> Keypoints:
        return mirror_keypoints(self.prominent_keypoints)


def extract_features(image: Image.Image) -> PhotoFeatures:
    image = resize_image(image, KEYPOINT_EDGE_PX)
    small_pixels = np.asarray(resize_image(image, COLOUR_EDGE_PX))
    foreground = estimate_foreground(small_pixels)
    weights = foreground**2 * build_centre_weights(foreground.shape, COLOUR_CENTRE_SIGMA)
    gains = estimate_channel_gains(small_pixels, weights)
    return PhotoFeatures(
        colour_histogram=build_colour_histogram(convert_to_opponent_colours(small_pixels, gains), weights),
        keypoints=describe_keypoints(image, foreground, gains),
        appearance=describe_appearance(image, small_pixels, foreground),
    )


def describe_keypoints(image: Image.Image, foreground: Array, gains: Array) -> Keypoints:
    pixels = np.asarray(image)
    weights = foreground * build_centre_weights(foreground.shape, KEYPOINT_CENTRE_SIGMA)
    weights = cv2.resize(cv2.GaussianBlur(weights, (0, 0), KEYPOINT_WEIGHT_SIGMA_PX), image.size)
    keypoints = detect_keypoints(pixels, weights / weights.max())
    gradients = load_codebook().project_descriptors(keypoints.descriptors)
    colours = convert_to_opponent_colours(sample_surrounding_pixels(pixels, keypoints), gains)
    channels = np.unstack((colours - 0.5) * COLOUR_CHANNEL_WEIGHTS, axis=-1)
    return replace(keypoints, descriptors=np.hstack([gradients, *channels]))
