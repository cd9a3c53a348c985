"""Detects photos that are too dark or too blurred to assess."""

import cv2
import numpy as np

HIGHLIGHT_PERCENTILE = 98
MIN_HIGHLIGHT_LEVEL = 70
EDGE_PERCENTILE = 99.5
MIN_EDGE_STRENGTH = 4
MIN_SHARPNESS_RATIO = 1.5
FINE_SIGMA_PX = 0.5
COARSE_SIGMA_PX = 2.5


def is_dark(pixels: np.ndarray) -> bool:
    """Judge by the highlights, so that a black item in good light passes."""
    return bool(np.percentile(pixels[::2, ::2].max(axis=2), HIGHLIGHT_PERCENTILE) < MIN_HIGHLIGHT_LEVEL)


def is_blurred(pixels: np.ndarray) -> bool:
    """Smoothing weakens a sharp edge and hardly changes a blurred one. A blank photo counts as blurred."""
    height, width = pixels.shape[:2]
    centre = pixels[height // 6 : height - height // 6, width // 6 : width - width // 6]
    grey = cv2.cvtColor(centre, cv2.COLOR_RGB2GRAY).astype(np.float32)
    fine_strength = measure_edge_strength(grey, FINE_SIGMA_PX)
    coarse_strength = measure_edge_strength(grey, COARSE_SIGMA_PX)
    return fine_strength < max(MIN_EDGE_STRENGTH, coarse_strength * MIN_SHARPNESS_RATIO)


def measure_edge_strength(grey: np.ndarray, sigma_px: float) -> float:
    """Return the gradient of the strongest edges in grey levels per pixel."""
    smoothed = cv2.GaussianBlur(grey, (0, 0), sigma_px)
    gradient_x = cv2.Sobel(smoothed, cv2.CV_32F, 1, 0, ksize=1, scale=0.5)
    gradient_y = cv2.Sobel(smoothed, cv2.CV_32F, 0, 1, ksize=1, scale=0.5)
    return float(np.percentile(np.hypot(gradient_x, gradient_y), EDGE_PERCENTILE))
