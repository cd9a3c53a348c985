import math
from dataclasses import dataclass, replace
from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageOps

from kitproof.recognition.engine.arrays import INT8_SCALE, Array, quantise_values
from kitproof.recognition.engine.codebook import load_codebook
from kitproof.recognition.engine.colours import (
    build_colour_histogram,
    convert_to_opponent_colours,
    estimate_channel_gains,
)
from kitproof.recognition.engine.foreground import build_centre_weights, estimate_foreground
from kitproof.recognition.engine.keypoints import Keypoints, detect_keypoints, sample_surrounding_pixels

# Each stage works on the area of a square with this edge, whatever the photo's aspect ratio.
KEYPOINT_EDGE_PX = 400
COLOUR_EDGE_PX = 128
MAX_ASPECT_RATIO = 2.5

# Fractions of the image's width and height.
COLOUR_CENTRE_SIGMA = 0.2
KEYPOINT_CENTRE_SIGMA = 0.22
# Extends the foreground over the item's outline, where many keypoints are.
KEYPOINT_WEIGHT_SIGMA_PX = 3
# Of brightness and the two chroma coordinates, relative to a unit-length gradient descriptor.
COLOUR_CHANNEL_WEIGHTS = np.array([0.4, 1.6, 1.6], np.float32)


@dataclass(frozen=True)
class PhotoFeatures:
    colour_histogram: Array
    # Each descriptor is a projected RootSIFT descriptor followed by the colours around the keypoint.
    keypoints: Keypoints

    @property
    def has_keypoints(self) -> bool:
        return len(self.keypoints.positions) > 0


def extract_features(image: Image.Image) -> PhotoFeatures:
    image = resize_image(image, KEYPOINT_EDGE_PX)
    small_pixels = np.asarray(resize_image(image, COLOUR_EDGE_PX))
    foreground = estimate_foreground(small_pixels)
    weights = foreground**2 * build_centre_weights(foreground.shape, COLOUR_CENTRE_SIGMA)
    gains = estimate_channel_gains(small_pixels, weights)
    return PhotoFeatures(
        colour_histogram=build_colour_histogram(convert_to_opponent_colours(small_pixels, gains), weights),
        keypoints=describe_keypoints(image, foreground, gains),
    )


def resize_image(image: Image.Image, edge_px: int) -> Image.Image:
    stretch = math.sqrt(min(max(image.width / image.height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO))
    return ImageOps.fit(image, (round(edge_px * stretch), round(edge_px / stretch)))


def describe_keypoints(image: Image.Image, foreground: Array, gains: Array) -> Keypoints:
    pixels = np.asarray(image)
    weights = foreground * build_centre_weights(foreground.shape, KEYPOINT_CENTRE_SIGMA)
    weights = cv2.resize(cv2.GaussianBlur(weights, (0, 0), KEYPOINT_WEIGHT_SIGMA_PX), image.size)
    keypoints = detect_keypoints(pixels, weights / weights.max())
    gradients = load_codebook().project_descriptors(keypoints.descriptors)
    colours = convert_to_opponent_colours(sample_surrounding_pixels(pixels, keypoints), gains)
    channels = np.unstack((colours - 0.5) * COLOUR_CHANNEL_WEIGHTS, axis=-1)
    return replace(keypoints, descriptors=np.hstack([gradients, *channels]))


def encode_features(features: PhotoFeatures) -> bytes:
    buffer = BytesIO()
    keypoints = features.keypoints
    np.savez(
        buffer,
        colour_histogram=features.colour_histogram.astype(np.float16),
        positions=keypoints.positions,
        axes=keypoints.axes,
        weights=keypoints.weights,
        descriptors=quantise_values(keypoints.descriptors),
    )
    return buffer.getvalue()


def decode_features(content: bytes) -> PhotoFeatures:
    with np.load(BytesIO(content)) as arrays:
        descriptors = arrays["descriptors"].astype(np.float32) / INT8_SCALE
        return PhotoFeatures(
            colour_histogram=arrays["colour_histogram"].astype(np.float32),
            keypoints=Keypoints(arrays["positions"], arrays["axes"], arrays["weights"], descriptors),
        )
