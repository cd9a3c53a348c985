"""The notes that users read. They say what was seen and what was not checked, never that an item is safe."""

from kitproof.assessment.analysis import Assessment
from kitproof.assessment.findings import DamageKind, Finding

# Indexed by Extent.
DAMAGE_PHRASES = {
    DamageKind.CORROSION: [
        "A patch of possible rust",
        "A large area of possible rust",
        "Possible widespread rust",
    ],
    DamageKind.STAINING: [
        "A small stain or dark mark",
        "Staining or dark marks",
        "Widespread staining or dark marks",
    ],
    DamageKind.SCRATCHES: [
        "Light scratches or surface damage",
        "Scratches or surface damage",
        "Heavy scratches or surface damage",
    ],
}
REGION_PHRASES = [
    *["at the top left", "at the top", "at the top right"],
    *["on the left", "in the centre", "on the right"],
    *["at the bottom left", "at the bottom", "at the bottom right"],
]


def build_notes(assessment: Assessment) -> str:
    observations = [describe_finding(finding, assessment.photo_count) for finding in assessment.findings]
    sentences = [
        *(observations or [describe_no_findings(assessment)]),
        describe_limits(assessment),
        describe_starting_score(assessment),
    ]
    return " ".join(filter(None, sentences))


def name_photo(photo_index: int, photo_count: int) -> str:
    return "the photo" if photo_count == 1 else f"photo {photo_index + 1}"


def describe_finding(finding: Finding, photo_count: int) -> str:
    damage = DAMAGE_PHRASES[finding.kind][finding.extent]
    region = REGION_PHRASES[finding.region_index]
    return f"{damage} {region} of {name_photo(finding.photo_index, photo_count)}."


def describe_no_findings(assessment: Assessment) -> str:
    if not assessment.has_references:
        return "No obvious rust seen."
    if len(assessment.unaligned_photo_indexes) == assessment.photo_count:
        return "No new rust seen."
    return "No new rust, stains or scratches seen on the parts that match the photos on record."


def describe_limits(assessment: Assessment) -> str:
    if not assessment.has_references:
        return "With no photos on record to compare, stains and scratches were not checked."
    if not assessment.unaligned_photo_indexes:
        return ""
    photo_names = [name_photo(index, assessment.photo_count) for index in assessment.unaligned_photo_indexes]
    return (
        f"Stains and scratches were not checked in {' or '.join(photo_names)}, "
        "which could not be lined up with those on record."
    )


def describe_starting_score(assessment: Assessment) -> str:
    if assessment.confirmed_score is None:
        return f"There is no earlier score, so this starts from {assessment.starting_score}."
    return f"The last confirmed score was {assessment.confirmed_score}."
