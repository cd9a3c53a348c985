"""Warps a reference onto a photo, so that the two can be compared pixel by pixel."""

from dataclasses import dataclass

import cv2
import numpy as np

# Keypoints outside this ellipse would align an unchanged background instead of the item.
CENTRE_WIDTH_SHARE = 0.6
CENTRE_HEIGHT_SHARE = 0.8
MAX_KEYPOINT_COUNT = 800
MAX_SQUARED_DISTANCE_RATIO = 0.72
MAX_REPROJECTION_ERROR_PX = 3
MIN_INLIER_COUNT = 12
# A logo or a letter that is repeated on another face gives many matches, of which few agree.
MIN_INLIER_SHARE = 0.25
MAX_INLIER_SPREAD = 2.5
OVERLAP_MARGIN_PX = 7
EXPOSURE_WINDOW_PX = (21, 21)
CORRELATION_WINDOW_PX = (17, 17)
CORRELATION_SIGMA_PX = 1.2
# Added to each variance, so that two plain surfaces do not correlate.
VARIANCE_FLOOR = 20
MIN_CORRELATION = 0.8
# A median filter of this width removes scratches, which would otherwise lower the correlation.
SCRATCH_FILTER_WIDTH_PX = 5
# Damage removes inliers, so a correlated area of this size counts without one.
MIN_AREA_WITHOUT_INLIERS_PX = 400
# A window on the item's outline correlates although its centre is background.
OUTLINE_KERNEL = np.ones((11, 11), np.uint8)


@dataclass(frozen=True)
class View:
    grey: np.ndarray
    points: np.ndarray
    descriptors: np.ndarray


@dataclass(frozen=True)
class AlignedReference:
    # The reference in the photo's geometry and exposure.
    grey: np.ndarray
    # The pixels where the warp is reliable.
    overlap: np.ndarray


def draw_centre_mask(shape: tuple[int, ...]) -> np.ndarray:
    height, width = shape
    ellipse = ((width / 2, height / 2), (width * CENTRE_WIDTH_SHARE, height * CENTRE_HEIGHT_SHARE), 0)
    return cv2.ellipse(np.zeros(shape, np.uint8), ellipse, 1, cv2.FILLED)


def describe_view(pixels: np.ndarray) -> View:
    grey = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    detector = cv2.SIFT.create(MAX_KEYPOINT_COUNT, contrastThreshold=0.02)
    keypoints, descriptors = detector.detectAndCompute(grey, draw_centre_mask(grey.shape))
    if not keypoints:
        return View(grey, np.zeros((0, 2)), np.zeros((0, 128)))
    root_descriptors = np.sqrt(descriptors / (descriptors.sum(axis=1, keepdims=True) + 1e-6))
    return View(grey, np.array([keypoint.pt for keypoint in keypoints], np.float32), root_descriptors)


def match_points(photo: View, reference: View) -> tuple[np.ndarray, np.ndarray]:
    """Return the coordinates in `photo` and in `reference` of mutual, unambiguous nearest neighbours."""
    distances = 1 - photo.descriptors @ reference.descriptors.T
    nearest_indexes = distances.argmin(axis=1)
    nearest, second_nearest = np.partition(distances, 1, axis=1)[:, :2].T
    is_mutual = distances.argmin(axis=0)[nearest_indexes] == np.arange(len(nearest_indexes))
    is_match = is_mutual & (nearest < MAX_SQUARED_DISTANCE_RATIO * second_nearest)
    return photo.points[is_match], reference.points[nearest_indexes[is_match]]


def align_reference(photo: View, reference: View) -> AlignedReference | None:
    """Return None unless both views show the same face of the item."""
    if min(len(photo.points), len(reference.points)) < MIN_INLIER_COUNT:
        return None
    photo_points, reference_points = match_points(photo, reference)
    if len(photo_points) < MIN_INLIER_COUNT:
        return None
    homography, inlier_flags = cv2.findHomography(
        reference_points, photo_points, cv2.USAC_MAGSAC, MAX_REPROJECTION_ERROR_PX, maxIters=1000
    )
    if homography is None or inlier_flags.sum() < max(MIN_INLIER_COUNT, MIN_INLIER_SHARE * len(photo_points)):
        return None
    inliers = photo_points[inlier_flags.ravel() > 0].astype(np.int32)
    height, width = photo.grey.shape
    warped = cv2.warpPerspective(reference.grey, homography, (width, height), borderMode=cv2.BORDER_REPLICATE)
    grey = match_exposure(warped, photo.grey, inliers)
    overlap = draw_inlier_hull(grey.shape, inliers) | draw_correlated_hull(grey, photo.grey, inliers)
    return AlignedReference(grey, overlap)


def match_exposure(grey: np.ndarray, target_grey: np.ndarray, inliers: np.ndarray) -> np.ndarray:
    """Measure the gain around `inliers`, because damage has not changed the surface there."""
    columns, rows = inliers.T
    levels = cv2.blur(grey, EXPOSURE_WINDOW_PX)[rows, columns]
    target_levels = cv2.blur(target_grey, EXPOSURE_WINDOW_PX)[rows, columns]
    return cv2.convertScaleAbs(grey, alpha=float(np.median(target_levels / (levels + 1.0))))


def draw_inlier_hull(shape: tuple[int, ...], inliers: np.ndarray) -> np.ndarray:
    """Fill the convex hull of `inliers`, without isolated ones that would stretch it over the background."""
    distances = np.linalg.norm(inliers - np.median(inliers, axis=0), axis=1)
    hull = cv2.convexHull(inliers[distances <= MAX_INLIER_SPREAD * np.median(distances)])
    overlap = np.zeros(shape, np.uint8)
    cv2.fillConvexPoly(overlap, hull, 1)
    cv2.polylines(overlap, [hull], isClosed=True, color=1, thickness=2 * OVERLAP_MARGIN_PX)
    return overlap > 0


def draw_correlated_hull(grey: np.ndarray, other_grey: np.ndarray, inliers: np.ndarray) -> np.ndarray:
    """Fill the convex hull of the central areas that look the same in both images."""
    is_correlated = correlate_windows(grey, other_grey) > MIN_CORRELATION
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(is_correlated * draw_centre_mask(grey.shape))
    columns, rows = inliers.T
    has_inlier = np.isin(labels, labels[rows, columns])
    is_large = statistics[labels, cv2.CC_STAT_AREA] >= MIN_AREA_WITHOUT_INLIERS_PX
    areas = ((has_inlier | is_large) & (labels > 0)).astype(np.uint8)
    if areas.any():
        cv2.fillConvexPoly(areas, cv2.convexHull(cv2.findNonZero(areas)), 1)
    return cv2.erode(areas, OUTLINE_KERNEL) > 0


def remove_fine_detail(grey: np.ndarray) -> np.ndarray:
    filtered = cv2.medianBlur(grey, SCRATCH_FILTER_WIDTH_PX)
    return cv2.GaussianBlur(filtered.astype(np.float32), (0, 0), CORRELATION_SIGMA_PX)


def correlate_windows(grey: np.ndarray, other_grey: np.ndarray) -> np.ndarray:
    first, second = remove_fine_detail(grey), remove_fine_detail(other_grey)
    first_variance = measure_covariance(first, first) + VARIANCE_FLOOR
    second_variance = measure_covariance(second, second) + VARIANCE_FLOOR
    return np.asarray(measure_covariance(first, second) / np.sqrt(first_variance * second_variance))


def measure_covariance(first: np.ndarray, second: np.ndarray) -> np.ndarray:
    product_of_means = cv2.blur(first, CORRELATION_WINDOW_PX) * cv2.blur(second, CORRELATION_WINDOW_PX)
    return np.asarray(cv2.blur(first * second, CORRELATION_WINDOW_PX) - product_of_means)
