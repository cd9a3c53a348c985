import math
from collections.abc import Iterable, Sequence
from typing import NamedTuple

import numpy as np

from kitproof.recognition.engine.colours import measure_neutral_fraction
from kitproof.recognition.engine.evidence import Evidence, collect_evidence
from kitproof.recognition.engine.features import PhotoFeatures


class ScoreModel(NamedTuple):
    coefficients: Evidence
    # The weighted sum of the evidence that gives LISTED_CONFIDENCE.
    threshold: float


# Printed by `python -m benchmarks.recognition.calibration`.
MODEL = ScoreModel(
    coefficients=Evidence(
        colour=0.59,
        matches=0.66,
        mirrored_matches=0.53,
        uncorrected_colour=1.3,
        texture=1.63,
        shape=0.59,
        layout=2.18,
    ),
    threshold=12.46,
)
VERSION_1_MODEL = ScoreModel(
    coefficients=Evidence(
        colour=2.69, matches=1.25, mirrored_matches=0.66, uncorrected_colour=0, texture=0, shape=0, layout=0
    ),
    threshold=9.6,
)

# The app lists a candidate from this confidence.
LISTED_CONFIDENCE = 0.6
# 1 is reserved for a code in the photo.
MAX_CONFIDENCE = 0.99
LISTED_LOGIT = math.log(LISTED_CONFIDENCE / (MAX_CONFIDENCE - LISTED_CONFIDENCE))
# Flattens the curve around LISTED_LOGIT, so that a weak and a strong match do not both show as 99%.
# It changes neither the order of candidates nor which are listed.
TEMPERATURE = 4

# All colourless items have similar colour histograms, so they need more other evidence.
COLOURLESS_PENALTY = 2.5
COLOURLESS_EXPONENT = 12

# An asset that trails the best by more than this loses GAP_PENALTY for each further unit of score.
MAX_UNPENALISED_SCORE_GAP = 2
GAP_PENALTY = 1.5


def compute_confidence(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> float:
    """Return the confidence of an asset that is compared with no other."""
    [confidence] = compute_confidences(query, [references])
    return confidence


def compute_confidences(
    query: PhotoFeatures, references_by_asset: Iterable[Sequence[PhotoFeatures]]
) -> list[float]:
    """A much better match lowers an asset's confidence. An equal one does not, so look-alikes stay listed."""
    scores = [compute_score(query, references) for references in references_by_asset]
    best_score = max((score for score in scores if score is not None), default=0)
    return [0.0 if score is None else convert_to_confidence(score, best_score) for score in scores]


def compute_score(query: PhotoFeatures, references: Sequence[PhotoFeatures]) -> float | None:
    """The score is 0 at the model's threshold, and None if the query or every reference is blank."""
    references = [reference for reference in references if reference.has_keypoints]
    if not references or not query.has_keypoints:
        return None
    model = MODEL if all(reference.appearance for reference in references) else VERSION_1_MODEL
    penalty = COLOURLESS_PENALTY * measure_neutral_fraction(query.colour_histogram) ** COLOURLESS_EXPONENT
    return float(np.dot(model.coefficients, collect_evidence(query, references))) - model.threshold - penalty


def convert_to_confidence(score: float, best_score: float) -> float:
    penalty = GAP_PENALTY * max(0, best_score - score - MAX_UNPENALISED_SCORE_GAP)
    return MAX_CONFIDENCE / (1 + math.exp(-LISTED_LOGIT - (score - penalty) / TEMPERATURE))
