"""Recognises an item by its markings, which still match after corrosion has changed its colours."""

from dataclasses import dataclass

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import EPSILON
from kitproof.recognition.engine.keypoints import SIFT_DESCRIPTOR_LENGTH

# Keypoints outside this ellipse would align an unchanged background instead of the item.
CENTRE_WIDTH_SHARE = 0.6
CENTRE_HEIGHT_SHARE = 0.8
MAX_KEYPOINT_COUNT = 800
MIN_KEYPOINT_CONTRAST = 0.02
MAX_SQUARED_DISTANCE_RATIO = 0.72
MAX_REPROJECTION_ERROR_PX = 3
MAX_ITERATION_COUNT = 1000
MIN_INLIER_COUNT = 12
# A logo or a letter that is repeated on another face gives many matches, of which few agree.
MIN_INLIER_SHARE = 0.25


@dataclass(frozen=True)
class View:
    points: np.ndarray
    descriptors: np.ndarray


def draw_centre_mask(shape: tuple[int, ...]) -> np.ndarray:
    height, width = shape
    ellipse = ((width / 2, height / 2), (width * CENTRE_WIDTH_SHARE, height * CENTRE_HEIGHT_SHARE), 0)
    return cv2.ellipse(np.zeros(shape, np.uint8), ellipse, 1, cv2.FILLED)


def describe_view(pixels: np.ndarray) -> View:
    grey = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    detector = cv2.SIFT.create(MAX_KEYPOINT_COUNT, contrastThreshold=MIN_KEYPOINT_CONTRAST)
    keypoints, descriptors = detector.detectAndCompute(grey, draw_centre_mask(grey.shape))
    if not keypoints:
        return View(np.zeros((0, 2)), np.zeros((0, SIFT_DESCRIPTOR_LENGTH)))
    root_descriptors = np.sqrt(descriptors / (descriptors.sum(axis=1, keepdims=True) + EPSILON))
    return View(np.array([keypoint.pt for keypoint in keypoints], np.float32), root_descriptors)


def match_points(photo: View, reference: View) -> tuple[np.ndarray, np.ndarray]:
    """Return the coordinates in `photo` and in `reference` of mutual, unambiguous nearest neighbours."""
    distances = 1 - photo.descriptors @ reference.descriptors.T
    nearest_indexes = distances.argmin(axis=1)
    nearest, second_nearest = np.partition(distances, 1, axis=1)[:, :2].T
    is_mutual = distances.argmin(axis=0)[nearest_indexes] == np.arange(len(nearest_indexes))
    is_match = is_mutual & (nearest < MAX_SQUARED_DISTANCE_RATIO * second_nearest)
    return photo.points[is_match], reference.points[nearest_indexes[is_match]]


def can_align_views(photo: View, reference: View) -> bool:
    """Return whether both views show the same face of the item."""
    if min(len(photo.points), len(reference.points)) < MIN_INLIER_COUNT:
        return False
    photo_points, reference_points = match_points(photo, reference)
    if len(photo_points) < MIN_INLIER_COUNT:
        return False
    homography, inlier_flags = cv2.findHomography(
        reference_points,
        photo_points,
        cv2.USAC_MAGSAC,
        MAX_REPROJECTION_ERROR_PX,
        maxIters=MAX_ITERATION_COUNT,
    )
    min_inlier_count = max(MIN_INLIER_COUNT, MIN_INLIER_SHARE * len(photo_points))
    return homography is not None and bool(inlier_flags.sum() >= min_inlier_count)
