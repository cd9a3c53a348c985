"""Scores cells with networks of one hidden layer, which `python -m benchmarks.assessment.fit` writes."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np

# Fitted on real photos. It needs a sizeable area of corrosion, and no references.
AREA_CLASSIFIER_PATH = Path(__file__).with_name("area_classifier.npz")
# Fitted on synthetic spots of rust. It is reliable only for cells that differ from the references.
SPOT_CLASSIFIER_PATH = Path(__file__).with_name("spot_classifier.npz")
# The share of a photo's cells, highest logits first, over which the pooling weight falls to 1/e.
AREA_POOLING_SHARE = 0.1
SPOT_POOLING_SHARE = 0.004
# Smaller weights give subnormal gradients, which slow fitting down.
MIN_POOLING_WEIGHT = 1e-6


class Network(NamedTuple):
    hidden_weights: np.ndarray
    hidden_biases: np.ndarray
    output_weights: np.ndarray
    output_bias: np.ndarray

    def compute_activations(self, cells: np.ndarray) -> np.ndarray:
        return np.asarray(np.maximum(cells @ self.hidden_weights + self.hidden_biases, 0))

    def compute_logits(self, cells: np.ndarray) -> np.ndarray:
        return np.asarray(self.compute_activations(cells) @ self.output_weights + self.output_bias)


class Classifier(NamedTuple):
    network: Network
    # The standard deviation of each feature over the fitted cells.
    feature_deviations: np.ndarray


@cache
def load_classifier(path: Path) -> Classifier:
    with np.load(path) as arrays:
        return Classifier(Network(*(arrays[name] for name in Network._fields)), arrays["feature_deviations"])


def save_classifier(classifier: Classifier, path: Path) -> None:
    np.savez(path, feature_deviations=classifier.feature_deviations, **classifier.network._asdict())


def compute_pooling_weights(logits: np.ndarray, pooling_share: float) -> np.ndarray:
    """Return weights that fall with the rank of each logit, and sum to 1 along the last axis."""
    ranks = np.argsort(np.argsort(-logits)).astype(np.float32)
    weights = np.exp(-ranks / (pooling_share * logits.shape[-1])).clip(min=MIN_POOLING_WEIGHT)
    return np.asarray(weights / weights.sum(axis=-1, keepdims=True))


def pool_logits(logits: np.ndarray, pooling_share: float) -> float:
    """Combine the `logits` of a photo's cells into one."""
    return float(logits.ravel() @ compute_pooling_weights(logits.ravel(), pooling_share))
