"""A confidence depends only on the photo and one asset's references, never on the other assets."""

import math
from collections.abc import Sequence

import numpy as np

from kitproof.vision.engine.evidence import Evidence, collect_evidence
from kitproof.vision.engine.features import PhotoFeatures

# Printed by `python -m benchmarks.recognition.calibration`.
COEFFICIENTS = Evidence(colour_similarity=40.67, keypoint_similarity=5.04, log_consistent_match_count=2.07)
INTERCEPT = -33.69

# The app lists a candidate from this confidence.
LISTED_CONFIDENCE = 0.6
# 1 is reserved for a QR label.
MAX_CONFIDENCE = 0.99


def compute_confidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> float:
    evidence = collect_evidence(query, references)
    if evidence is None:
        return 0.0
    return MAX_CONFIDENCE / (1 + math.exp(-INTERCEPT - np.dot(COEFFICIENTS, evidence)))
