"""A confidence depends only on the photo and one asset's references, never on the other assets."""

import math
from collections.abc import Sequence

import numpy as np

from kitproof.recognition.engine.evidence import Evidence, collect_evidence
from kitproof.recognition.engine.features import PhotoFeatures

# Printed by `python -m benchmarks.recognition.calibration`.
COEFFICIENTS = Evidence(colour_similarity=40.67, keypoint_similarity=5.04, log_consistent_match_count=2.07)
INTERCEPT = -33.69

# The app lists a candidate from this confidence.
LISTED_CONFIDENCE = 0.6
# 1 is reserved for a QR label.
MAX_CONFIDENCE = 0.99
LISTED_LOGIT = math.log(LISTED_CONFIDENCE / (MAX_CONFIDENCE - LISTED_CONFIDENCE))
# Flattens the curve around LISTED_LOGIT, so that a weak and a strong match do not both show as 99%.
# It changes neither the order of candidates nor which are listed.
TEMPERATURE = 4


def compute_confidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> float:
    evidence = collect_evidence(query, references)
    if evidence is None:
        return 0.0
    logit = INTERCEPT + np.dot(COEFFICIENTS, evidence)
    return MAX_CONFIDENCE / (1 + math.exp(-LISTED_LOGIT - (logit - LISTED_LOGIT) / TEMPERATURE))
