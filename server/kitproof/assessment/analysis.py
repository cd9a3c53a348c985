"""Assesses decoded photos. It uses neither the database nor media storage."""

from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from kitproof.assessment.alignment import View, align_reference, describe_view
from kitproof.assessment.corrosion import collect_known_textures, find_corrosion
from kitproof.assessment.findings import DamageKind, Finding, build_finding
from kitproof.assessment.quality import is_blurred, is_dark
from kitproof.assessment.surface import find_scratches, find_staining

# Every threshold in pixels assumes an image of this area.
ANALYSIS_PIXEL_COUNT = 352 * 352
DEFAULT_SCORE = 4
MIN_COLOUR_SIMILARITY = 0.5

cv2.setNumThreads(1)


class UnusablePhotoError(Exception):
    def __init__(self, reason: str, photo_index: int) -> None:
        super().__init__(f"Retake the photo: photos[{photo_index}] is {reason}.")
        self.reason = reason
        self.photo_index = photo_index


@dataclass(frozen=True)
class Reference:
    view: View
    known_textures: np.ndarray
    colours: np.ndarray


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


def describe_colours(pixels: np.ndarray) -> np.ndarray:
    height, width = pixels.shape[:2]
    centre = cv2.cvtColor(pixels[height // 4 : -height // 4, width // 4 : -width // 4], cv2.COLOR_RGB2HSV)
    histogram = cv2.calcHist([centre], [0, 1, 2], None, [12, 4, 2], [0, 180, 0, 256, 0, 256]).ravel()
    return np.asarray(np.sqrt(histogram / histogram.sum()))


def describe_reference(image: Image.Image) -> Reference:
    pixels = resize_for_analysis(image)
    return Reference(describe_view(pixels), collect_known_textures(pixels), describe_colours(pixels))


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
    if references and not aligned_references and not resembles_references(image, references):
        raise UnusablePhotoError("unrelated", photo_index)

    known_textures = [reference.known_textures for reference in references]
    masks = {DamageKind.CORROSION: find_corrosion(pixels, known_textures)}
    if aligned_references:
        masks[DamageKind.STAINING] = find_staining(pixels, aligned_references)
        masks[DamageKind.SCRATCHES] = find_scratches(pixels, aligned_references)
    return masks


def resembles_references(image: Image.Image, references: list[Reference]) -> bool:
    colours = describe_colours(resize_for_analysis(image))
    return any(colours @ reference.colours >= MIN_COLOUR_SIMILARITY for reference in references)
