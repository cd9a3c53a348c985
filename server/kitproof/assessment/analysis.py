"""Assesses decoded photos. It uses neither the database nor media storage."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from PIL import Image

from kitproof.assessment.alignment import View, can_align_views, describe_view
from kitproof.assessment.cells import describe_cells, resize_for_analysis
from kitproof.assessment.corrosion import find_corrosion, find_new_corrosion, select_known_cells
from kitproof.assessment.findings import Finding, build_finding
from kitproof.assessment.quality import is_blurred, is_dark
from kitproof.recognition.engine.confidence import compute_confidence
from kitproof.recognition.engine.features import PhotoFeatures, extract_features

# Far below the confidence at which Identify lists an asset, because damage lowers it.
MIN_RECOGNITION_CONFIDENCE = 0.3


class UnusablePhotoError(Exception):
    def __init__(self, reason: str, photo_index: int) -> None:
        super().__init__(f"Retake the photo: photos[{photo_index}] is {reason}.")
        self.reason = reason
        self.photo_index = photo_index


@dataclass(frozen=True)
class Photo:
    """An assessed photo or a reference. Each description is computed only if it is needed."""

    image: Image.Image

    @cached_property
    def pixels(self) -> np.ndarray:
        return resize_for_analysis(self.image)

    @cached_property
    def cells(self) -> np.ndarray:
        return describe_cells(self.pixels)

    @cached_property
    def view(self) -> View:
        return describe_view(self.pixels)

    @cached_property
    def features(self) -> PhotoFeatures:
        return extract_features(self.image)


@dataclass(frozen=True)
class Analysis:
    # At most one for each photo.
    findings: list[Finding]
    photo_count: int
    has_references: bool
    # True if a photo looks corroded when it is not compared with the references.
    looks_corroded: bool


def analyse_photos(photos: list[Photo], references: list[Photo]) -> Analysis:
    """Raise UnusablePhotoError for the first photo that is dark, blurred or unrelated to `references`."""
    findings = []
    for photo_index, photo in enumerate(photos):
        validate_photo(photo, references, photo_index)
        mask = find_corroded_cells(photo, references)
        if mask is not None:
            findings.append(build_finding(mask, photo_index, photo.image.width / photo.image.height))
    return Analysis(
        findings=findings,
        photo_count=len(photos),
        has_references=bool(references),
        looks_corroded=any(find_corrosion(photo.cells) is not None for photo in photos),
    )


def find_corroded_cells(photo: Photo, references: list[Photo]) -> np.ndarray | None:
    if not references:
        return find_corrosion(photo.cells)
    known_cells = np.vstack([select_known_cells(reference.cells) for reference in references])
    return find_new_corrosion(photo.cells, known_cells)


def validate_photo(photo: Photo, references: list[Photo], photo_index: int) -> None:
    if is_dark(photo.pixels):
        raise UnusablePhotoError("dark", photo_index)
    if is_blurred(photo.pixels):
        raise UnusablePhotoError("blurred", photo_index)
    if references and not is_recognised(photo, references):
        raise UnusablePhotoError("unrelated", photo_index)


def is_recognised(photo: Photo, references: list[Photo]) -> bool:
    if any(can_align_views(photo.view, reference.view) for reference in references):
        return True
    confidence = compute_confidence(photo.features, [reference.features for reference in references])
    return confidence >= MIN_RECOGNITION_CONFIDENCE
