"""The measurements that compare a photo with one asset's references. No added reference lowers any."""

import math
from collections.abc import Sequence
from itertools import product
from typing import NamedTuple

import numpy as np

from kitproof.recognition.engine.arrays import Array, normalise_vectors
from kitproof.recognition.engine.features import PhotoFeatures
from kitproof.recognition.engine.geometry import Matches, find_consistent_matches, fit_homography
from kitproof.recognition.engine.layout import Layout, compare_layouts

# Bounds the similarity of identical histograms.
MIN_HISTOGRAM_DISTANCE = 0.01
# Chance alignments reach about this agreement.
CHANCE_LAYOUT_AGREEMENT = 0.02


class Evidence(NamedTuple):
    """Each is a logarithm, and greater for photos that are more alike."""

    colour: float
    matches: float
    mirrored_matches: float
    # These need the references' `appearance`.
    uncorrected_colour: float = 0
    texture: float = 0
    shape: float = 0
    layout: float = 0


def collect_evidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> Evidence:
    """`query` and each of `references` must have keypoints."""
    matches = [find_consistent_matches(query.keypoints, reference.keypoints) for reference in references]
    mirrored_matches = [
        find_consistent_matches(query.mirrored_keypoints, reference.prominent_keypoints)
        for reference in references
    ]
    evidence = Evidence(
        colour=compare_histograms(query.colour_histogram, [other.colour_histogram for other in references]),
        matches=summarise_matches(matches),
        mirrored_matches=summarise_matches(mirrored_matches),
    )
    appearance = query.appearance
    others = [reference.appearance for reference in references if reference.appearance]
    if appearance is None or len(others) < len(references):
        return evidence
    return evidence._replace(
        uncorrected_colour=compare_histograms(
            appearance.uncorrected_colour_histogram, [other.uncorrected_colour_histogram for other in others]
        ),
        texture=compare_histograms(
            appearance.texture_histogram, [other.texture_histogram for other in others]
        ),
        shape=compare_histograms(appearance.shape_histogram, [other.shape_histogram for other in others]),
        layout=measure_layout_agreement(appearance.layout, [other.layout for other in others], matches),
    )


def compare_histograms(query_histogram: Array, reference_histograms: Sequence[Array]) -> float:
    """Compare with the mean of each subset of the references, since a new view often lies between theirs."""
    subsets = np.array(list(product((0, 1), repeat=len(reference_histograms))), np.float32)
    similarity = (normalise_vectors(subsets @ np.stack(reference_histograms)) @ query_histogram).max()
    return -math.log(1 - similarity + MIN_HISTOGRAM_DISTANCE)


def summarise_matches(matches_by_reference: Sequence[Matches]) -> float:
    return math.log1p(max(matches.weights.sum() for matches in matches_by_reference))


def measure_layout_agreement(
    query: Layout, references: Sequence[Layout], matches_by_reference: Sequence[Matches]
) -> float:
    """Each cell of `query` counts with the aligned reference that agrees with it best."""
    agreements = [
        compare_layouts(query, reference, homography)
        for reference, matches in zip(references, matches_by_reference, strict=True)
        if (homography := fit_homography(matches)) is not None
    ]
    return math.log1p(np.max(agreements, axis=0, initial=0).sum() / CHANCE_LAYOUT_AGREEMENT)
