"""The stored form of `PhotoFeatures`."""

from collections.abc import Mapping
from io import BytesIO

import numpy as np

from kitproof.recognition.engine.appearance import Appearance
from kitproof.recognition.engine.arrays import Array, dequantise_values, quantise_values
from kitproof.recognition.engine.features import PhotoFeatures
from kitproof.recognition.engine.keypoints import Keypoints
from kitproof.recognition.engine.layout import Layout


def encode_features(features: PhotoFeatures) -> bytes:
    buffer = BytesIO()
    keypoints = features.keypoints
    np.savez(
        buffer,
        allow_pickle=False,
        colour_histogram=features.colour_histogram.astype(np.float16),
        positions=keypoints.positions,
        axes=keypoints.axes,
        weights=keypoints.weights,
        descriptors=quantise_values(keypoints.descriptors),
        **(encode_appearance(features.appearance) if features.appearance else {}),
    )
    return buffer.getvalue()


def encode_appearance(appearance: Appearance) -> dict[str, Array]:
    return {
        "uncorrected_colour_histogram": appearance.uncorrected_colour_histogram.astype(np.float16),
        "texture_histogram": appearance.texture_histogram.astype(np.float16),
        "shape_histogram": appearance.shape_histogram.astype(np.float16),
        "layout_detail": quantise_values(appearance.layout.detail),
        "layout_cells": quantise_values(appearance.layout.cells),
    }


def decode_features(content: bytes) -> PhotoFeatures:
    with np.load(BytesIO(content)) as arrays:
        descriptors = dequantise_values(arrays["descriptors"])
        return PhotoFeatures(
            colour_histogram=arrays["colour_histogram"].astype(np.float32),
            keypoints=Keypoints(arrays["positions"], arrays["axes"], arrays["weights"], descriptors),
            appearance=decode_appearance(arrays) if "texture_histogram" in arrays else None,
        )


def decode_appearance(arrays: Mapping[str, Array]) -> Appearance:
    return Appearance(
        uncorrected_colour_histogram=arrays["uncorrected_colour_histogram"].astype(np.float32),
        texture_histogram=arrays["texture_histogram"].astype(np.float32),
        shape_histogram=arrays["shape_histogram"].astype(np.float32),
        layout=Layout(dequantise_values(arrays["layout_detail"]), dequantise_values(arrays["layout_cells"])),
    )
