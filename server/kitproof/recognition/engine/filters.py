import cv2
import numpy as np

from kitproof.recognition.engine.arrays import Array

# Added before the logarithm, so that the noise in dark pixels is not amplified.
LOG_OFFSET = 20
SOBEL_SCALE = 1 / 8


def blur_values(values: Array, sigma_px: float) -> Array:
    return cv2.GaussianBlur(values, (0, 0), sigma_px)


def resize_values(values: Array, shape: tuple[int, ...]) -> Array:
    return cv2.resize(values, (shape[1], shape[0]), interpolation=cv2.INTER_AREA)


def convert_to_log_values(pixels: Array) -> Array:
    """A difference between two of the values does not depend on the exposure."""
    return np.log(pixels.astype(np.float32) + LOG_OFFSET)


def compute_gradients(values: Array) -> Array:
    """Return the change per pixel, as x + iy."""
    horizontal = cv2.Sobel(values, cv2.CV_32F, dx=1, dy=0, scale=SOBEL_SCALE)
    vertical = cv2.Sobel(values, cv2.CV_32F, dx=0, dy=1, scale=SOBEL_SCALE)
    return horizontal + 1j * vertical
