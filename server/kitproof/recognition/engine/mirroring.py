"""The far side of most equipment is nearly the mirror image of the side that a reference shows."""

from functools import cache

import numpy as np

from kitproof.recognition.engine.arrays import Array, normalise_vectors
from kitproof.recognition.engine.codebook import PROJECTED_DESCRIPTOR_LENGTH, load_codebook
from kitproof.recognition.engine.keypoints import COLOUR_SAMPLE_OFFSETS, SIFT_DESCRIPTOR_LENGTH, Keypoints

# Rows, columns and gradient directions.
SIFT_DESCRIPTOR_SHAPE = (4, 4, 8)
MIRRORED_DIRECTION_INDICES = -np.arange(8) % 8
MIRRORED_SAMPLE_INDICES = np.append(0, 1 + MIRRORED_DIRECTION_INDICES)


def mirror_keypoints(keypoints: Keypoints) -> Keypoints:
    """Return the keypoints of the mirrored photo. Detecting them would take as long again."""
    gradients, colours = np.hsplit(keypoints.descriptors, [PROJECTED_DESCRIPTOR_LENGTH])
    samples = colours.reshape(-1, len(COLOUR_SAMPLE_OFFSETS))[:, MIRRORED_SAMPLE_INDICES]
    descriptors = [normalise_vectors(gradients @ build_mirror_matrix()), samples.reshape(colours.shape)]
    return Keypoints(
        keypoints.positions.conj(), keypoints.axes.conj(), keypoints.weights, np.hstack(descriptors)
    )


@cache
def build_mirror_matrix() -> Array:
    """Return the matrix that reflects a projected SIFT descriptor in its keypoint's axis."""
    projection = load_codebook().projection
    indices = np.arange(SIFT_DESCRIPTOR_LENGTH).reshape(SIFT_DESCRIPTOR_SHAPE)
    mirrored_indices = indices[::-1, :, MIRRORED_DIRECTION_INDICES].ravel()
    return np.asarray(np.linalg.pinv(projection) @ projection[mirrored_indices])
