"""Assesses decoded photos. It uses neither the database nor media storage."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from PIL import Image

from kitproof.assessment.alignment import View, align_reference, describe_view
from kitproof.assessment.corrosion import collect_known_textures, find_corrosion
from kitproof.assessment.findings import DamageKind, Finding, build_finding
from kitproof.assessment.quality import is_blurred, is_dark
from kitproof.assessment.surface import find_scratches, find_staining
from kitproof.recognition.engine.confidence import compute_confidence
from kitproof.recognition.engine.features import PhotoFeatures, extract_features

# Every threshold in pixels assumes an image of this area.
ANALYSIS_PIXEL_COUNT = 352 * 352
DEFAULT_SCORE = 4
# Far below the confidence at which Identify lists an asset, because damage lowers it.
MIN_RECOGNITION_CONFIDENCE = 0.34


class UnusablePhotoError(Exception):
    def __init__(self, reason: str, photo_index: int) -> None:
        super().__init__(f"Retake the photo: photos[{photo_index}] is {reason}.")
        self.reason = reason
        self.photo_index = photo_index


@dataclass(frozen=True)
class Reference:
    view: View
    known_textures: np.ndarray
    image: Image.Image

    @cached_property
    def features(self) -> PhotoFeatures:
        """Extracted on demand, because only a photo that aligns with no reference needs recognising."""
        return extract_features(self.image)


@dataclass(frozen=True)
class Assessment:
    confirmed_score: int | None
    findings: list[Finding]
    photo_count: int
    has_references: bool
    # The photos that no reference aligns with, so that only corrosion was looked for.
    unaligned_photo_indexes: list[int]

    @property
    def starting_score(self) -> int:
        return self.confirmed_score or DEFAULT_SCORE

    @property
    def score(self) -> int:
        return min([self.starting_score, *(finding.max_score for finding in self.findings)])


def resize_for_analysis(image: Image.Image) -> np.ndarray:
    scale = (ANALYSIS_PIXEL_COUNT / (image.width * image.height)) ** 0.5
    size = (round(image.width * scale), round(image.height * scale))
    return np.asarray(image.resize(size, Image.Resampling.LANCZOS))


def describe_reference(image: Image.Image) -> Reference:
    pixels = resize_for_analysis(image)
    return Reference(describe_view(pixels), collect_known_textures(pixels), image)


def assess_images(
    images: list[Image.Image], references: list[Reference], confirmed_score: int | None
) -> Assessment:
    """Raise UnusablePhotoError for the first image that is dark, blurred or unrelated to `references`."""
    findings = []
    unaligned_photo_indexes = []
    for photo_index, image in enumerate(images):
        masks = find_damage(image, references, photo_index)
        findings += [build_finding(kind, mask, photo_index) for kind, mask in masks.items() if mask.any()]
        if DamageKind.STAINING not in masks:
            unaligned_photo_indexes.append(photo_index)
    return Assessment(confirmed_score, findings, len(images), bool(references), unaligned_photo_indexes)


def find_damage(
    image: Image.Image, references: list[Reference], photo_index: int
) -> dict[DamageKind, np.ndarray]:
    """Return a mask for each kind of damage that could be looked for."""
    pixels = resize_for_analysis(image)
    if is_dark(pixels):
        raise UnusablePhotoError("dark", photo_index)
    if is_blurred(pixels):
        raise UnusablePhotoError("blurred", photo_index)

    view = describe_view(pixels)
    aligned_references = [
        aligned for reference in references if (aligned := align_reference(view, reference.view))
    ]
    corrosion = find_corrosion(pixels, [reference.known_textures for reference in references])
    if aligned_references:
        return {
            DamageKind.CORROSION: corrosion,
            DamageKind.STAINING: find_staining(pixels, aligned_references),
            DamageKind.SCRATCHES: find_scratches(pixels, aligned_references),
        }

    if references and not is_recognised(image, references):
        raise UnusablePhotoError("unrelated", photo_index)
    return {DamageKind.CORROSION: corrosion}


def is_recognised(image: Image.Image, references: list[Reference]) -> bool:
    confidence = compute_confidence(extract_features(image), [reference.features for reference in references])
    return confidence >= MIN_RECOGNITION_CONFIDENCE
