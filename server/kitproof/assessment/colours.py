from typing import NamedTuple

import cv2
import numpy as np

# CIELAB lightness plus this offset scales with exposure as chroma does, so their ratio is constant.
LIGHTNESS_OFFSET = 16
WHITE_LEVEL = 0.95
# Limits white balancing, which would otherwise turn a frame filled with one colour grey.
MIN_WHITE_CHANNEL_RATIO = 0.75


class ColourPlanes(NamedTuple):
    """CIELAB lightness from 0 to 100, hue in degrees, and chroma relative to lightness."""

    lightness: np.ndarray
    hue: np.ndarray
    saturation: np.ndarray


def split_colour_planes(pixels: np.ndarray) -> ColourPlanes:
    """Convert RGB `pixels` after scaling their highlights to white."""
    white = np.percentile(pixels[::4, ::4], 98, axis=(0, 1))
    white = white.clip(min=max(1, white.max() * MIN_WHITE_CHANNEL_RATIO))
    balanced = (pixels * (WHITE_LEVEL / white).astype(np.float32)).clip(0, 1)
    lightness, green_red, blue_yellow = cv2.split(cv2.cvtColor(balanced, cv2.COLOR_RGB2Lab))
    chroma, hue = cv2.cartToPolar(green_red, blue_yellow, angleInDegrees=True)
    return ColourPlanes(lightness, hue, chroma / (lightness + LIGHTNESS_OFFSET))
