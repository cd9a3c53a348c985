"""Assesses decoded photos. It uses neither the database nor media storage."""

from dataclasses import dataclass

import numpy as np

from kitproof.assessment.corrosion import find_corrosion, find_new_corrosion, select_known_cells
from kitproof.assessment.findings import Finding, build_finding
from kitproof.assessment.identity import Identity, classify_identity
from kitproof.assessment.photos import Photo
from kitproof.assessment.quality import is_blurred, is_dark


class UnusablePhotoError(Exception):
    def __init__(self, reason: str, photo_index: int) -> None:
        super().__init__(f"Retake the photo: photos[{photo_index}] is {reason}.")
        self.reason = reason
        self.photo_index = photo_index


@dataclass(frozen=True)
class Analysis:
    # At most one for each photo.
    findings: list[Finding]
    photo_count: int
    has_references: bool
    # True if a photo is not unrelated to the references, but may show another item.
    is_identity_uncertain: bool
    # True if a photo looks corroded when it is not compared with the references.
    looks_corroded: bool


def analyse_photos(photos: list[Photo], references: list[Photo]) -> Analysis:
    """Raise UnusablePhotoError for the first photo that is dark, blurred or unrelated to `references`."""
    identities = [validate_photo(photo, references, index) for index, photo in enumerate(photos)]
    findings = []
    for photo_index, photo in enumerate(photos):
        mask = find_corroded_cells(photo, references)
        if mask is not None:
            findings.append(build_finding(mask, photo_index, photo.image.width / photo.image.height))
    return Analysis(
        findings=findings,
        photo_count=len(photos),
        has_references=bool(references),
        is_identity_uncertain=Identity.UNCERTAIN in identities,
        looks_corroded=any(find_corrosion(photo.cells) is not None for photo in photos),
    )


def find_corroded_cells(photo: Photo, references: list[Photo]) -> np.ndarray | None:
    if not references:
        return find_corrosion(photo.cells)
    known_cells = np.vstack([select_known_cells(reference.cells) for reference in references])
    return find_new_corrosion(photo.cells, known_cells)


def validate_photo(photo: Photo, references: list[Photo], photo_index: int) -> Identity | None:
    """Return the identity of a usable `photo`, or None if there are no `references`."""
    if is_dark(photo.pixels):
        raise UnusablePhotoError("dark", photo_index)
    if is_blurred(photo.pixels):
        raise UnusablePhotoError("blurred", photo_index)
    identity = classify_identity(photo, references) if references else None
    if identity is Identity.UNRELATED:
        raise UnusablePhotoError("unrelated", photo_index)
    return identity
