"""Fits the codebook on dead-leaves images: overlapping random shapes with edges like those of photos."""

from dataclasses import replace

import cv2
import numpy as np

from kitproof.recognition.engine.arrays import Array
from kitproof.recognition.engine.codebook import (
    CENTROID_COUNT,
    CENTROID_LENGTH,
    PROJECTED_DESCRIPTOR_LENGTH,
    Codebook,
)
from kitproof.recognition.engine.keypoints import detect_keypoints

RANDOM_SEED = 0
IMAGE_COUNT = 60
IMAGE_EDGE_PX = 400
SHAPE_COUNT = 1200
MIN_RADIUS_PX, MAX_RADIUS_PX = 5, 150
KMEANS_ITERATION_COUNT = 30
# 0.5 would whiten fully, which amplifies the noisy trailing components.
WHITENING_EXPONENT = 0.25


def render_dead_leaves(random: np.random.Generator) -> Array:
    pixels = np.full((IMAGE_EDGE_PX, IMAGE_EDGE_PX, 3), 128, np.uint8)
    for _ in range(SHAPE_COUNT):
        radius = 1 / random.uniform(1 / MAX_RADIUS_PX, 1 / MIN_RADIUS_PX)
        centre = random.uniform(0, IMAGE_EDGE_PX, 2).tolist()
        bounds = (centre, (2 * radius, 2 * radius * random.uniform(0.2, 1)), random.uniform(0, 180))
        colour = random.integers(0, 256, 3).tolist()
        if random.random() < 0.5:
            cv2.ellipse(pixels, bounds, colour, cv2.FILLED, cv2.LINE_AA)
        else:
            cv2.fillConvexPoly(pixels, cv2.boxPoints(bounds).astype(np.int32), colour, cv2.LINE_AA)
    return cv2.GaussianBlur(pixels, (0, 0), random.uniform(0.5, 1.5))


def fit_codebook(image_count: int = IMAGE_COUNT) -> Codebook:
    random = np.random.default_rng(RANDOM_SEED)
    uniform_weights = np.ones((IMAGE_EDGE_PX, IMAGE_EDGE_PX), np.float32)
    descriptors = np.concatenate(
        [
            detect_keypoints(render_dead_leaves(random), uniform_weights).descriptors
            for _ in range(image_count)
        ]
    )
    codebook = Codebook(descriptors.mean(axis=0), fit_projection(descriptors), centroids=np.empty(0))
    return replace(codebook, centroids=fit_centroids(codebook.project_descriptors(descriptors)))


def fit_projection(descriptors: Array) -> Array:
    """Return the principal components as columns, largest first and partly whitened."""
    variances, components = np.linalg.eigh(np.cov(descriptors.T))
    largest = np.argsort(-variances)[:PROJECTED_DESCRIPTOR_LENGTH]
    return np.asarray(components[:, largest] / variances[largest] ** WHITENING_EXPONENT, np.float32)


def fit_centroids(descriptors: Array) -> Array:
    cv2.setRNGSeed(RANDOM_SEED)
    criteria = (cv2.TERM_CRITERIA_MAX_ITER, KMEANS_ITERATION_COUNT, 0)
    labels = np.empty((len(descriptors), 1), np.int32)
    _, _, centroids = cv2.kmeans(
        descriptors[:, :CENTROID_LENGTH].copy(),
        CENTROID_COUNT,
        labels,
        criteria,
        attempts=1,
        flags=cv2.KMEANS_PP_CENTERS,
    )
    return centroids
