"""The notes that users read. They say what was seen and what was not checked, never that an item is safe."""

from bisect import bisect

from kitproof.assessment.analysis import Analysis
from kitproof.assessment.findings import Extent, Finding
from kitproof.assessment.suggestions import DEFAULT_SCORE, Suggestion

EXTENT_PHRASES = {
    Extent.SMALL: "A patch of possible rust",
    Extent.LARGE: "A large area of possible rust",
    Extent.WIDESPREAD: "Possible widespread rust",
}
POSITION_PHRASES = [
    ["at the top left", "at the top", "at the top right"],
    ["on the left", "in the centre", "on the right"],
    ["at the bottom left", "at the bottom", "at the bottom right"],
]
# The fractions of the height and the width between the rows and the columns of POSITION_PHRASES.
POSITION_LIMITS = [0.37, 0.63]


def build_notes(suggestion: Suggestion) -> str:
    analysis = suggestion.analysis
    sentences = [describe_finding(finding, analysis.photo_count) for finding in analysis.findings]
    if not sentences:
        sentences.append(describe_no_findings(analysis))
    if analysis.is_identity_uncertain:
        sentences.append(
            "It does not clearly match the photos on record, so check that it is the right item."
        )
    elif suggestion.has_handover_references:
        sentences.append("The photo from the last handover was compared.")
    return " ".join([*sentences, describe_starting_score(suggestion)])


def describe_finding(finding: Finding, photo_count: int) -> str:
    region = finding.region
    row_index = bisect(POSITION_LIMITS, region.top + region.height / 2)
    column_index = bisect(POSITION_LIMITS, region.left + region.width / 2)
    photo_name = "the photo" if photo_count == 1 else f"photo {region.photo_index + 1}"
    return f"{EXTENT_PHRASES[finding.extent]} {POSITION_PHRASES[row_index][column_index]} of {photo_name}."


def describe_no_findings(analysis: Analysis) -> str:
    if not analysis.has_references:
        return "No obvious rust seen, but there are no photos on record to show that this is the right item."
    if analysis.is_identity_uncertain:
        return "Some of it looks like rust." if analysis.looks_corroded else "No obvious rust seen."
    if analysis.looks_corroded:
        return "Some of it looks like rust, as it does in the photos on record."
    return "No new rust seen. Other damage was not checked."


def describe_starting_score(suggestion: Suggestion) -> str:
    confirmed_score, starting_score = suggestion.confirmed_score, suggestion.starting_score
    if confirmed_score is None:
        return f"There is no earlier score, so this starts from {starting_score}."
    if starting_score > confirmed_score:
        return (
            f"It was scored {confirmed_score} before its repair, so this starts again from {starting_score}."
        )
    if confirmed_score < DEFAULT_SCORE:
        return f"The last confirmed score was {confirmed_score}, and no completed repair is on record since."
    return f"The last confirmed score was {confirmed_score}."
