from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from kitproof.media.images import STORED_MAX_EDGE_PX, decode_upload
from kitproof.recognition.codes import find_coded_assets
from kitproof.recognition.engine.confidence import compute_confidence
from kitproof.recognition.engine.features import PhotoFeatures, decode_features, extract_features
from kitproof.recognition.engine.shortlist import SHORTLIST_ASSET_COUNT, build_shortlist_vector
from kitproof.recognition.index import get_shortlist_index
from kitproof.recognition.selectors import IS_MATCHABLE, get_current_embeddings

MAX_CANDIDATE_COUNT = 3
CODE_CONFIDENCE = 1.0
LOOKUP_BATCH_SIZE = 200


@dataclass(frozen=True)
class Candidate:
    asset_id: UUID
    confidence: float


def recognise_photo(*, organisation_id: UUID, photo: UploadedFile) -> list[Candidate]:
    image = decode_upload(photo, max_edge_px=STORED_MAX_EDGE_PX, field_name="photo")
    coded_assets = find_coded_assets(organisation_id, image, limit=MAX_CANDIDATE_COUNT)
    if not coded_assets:
        return match_appearance(organisation_id, extract_features(image))[:MAX_CANDIDATE_COUNT]
    # No client can show a deleted asset, and a look-alike or adjacent one must not be offered in its place.
    if coded_assets[0].deleted_at:
        return []
    return [Candidate(asset.id, CODE_CONFIDENCE) for asset in coded_assets if not asset.deleted_at]


def match_appearance(organisation_id: UUID, query: PhotoFeatures) -> list[Candidate]:
    """Return every shortlisted asset, in descending order of confidence."""
    references_by_asset_id = load_references(organisation_id, shortlist_asset_ids(organisation_id, query))
    candidates = [
        Candidate(asset_id, compute_confidence(query, references))
        for asset_id, references in references_by_asset_id.items()
    ]
    return sorted(candidates, key=lambda candidate: (-candidate.confidence, candidate.asset_id))


def shortlist_asset_ids(organisation_id: UUID, query: PhotoFeatures) -> set[UUID]:
    asset_ids: set[UUID] = set()
    for asset_id in iterate_nearest_asset_ids(organisation_id, query):
        asset_ids.add(asset_id)
        if len(asset_ids) == SHORTLIST_ASSET_COUNT:
            break
    return asset_ids


def iterate_nearest_asset_ids(organisation_id: UUID, query: PhotoFeatures) -> Iterator[UUID]:
    """Yield the asset of each matchable embedding, nearest first. The database decides what is matchable."""
    index = get_shortlist_index(organisation_id)
    ranked_ids = index.rank_embedding_ids(build_shortlist_vector(query))
    embeddings = get_current_embeddings(organisation_id).annotate(is_matchable=IS_MATCHABLE).only("asset_id")
    for start in range(0, len(ranked_ids), LOOKUP_BATCH_SIZE):
        batch_ids = ranked_ids[start : start + LOOKUP_BATCH_SIZE]
        embeddings_by_id = embeddings.in_bulk(batch_ids)
        if deleted_ids := set(batch_ids) - embeddings_by_id.keys():
            index.discard_embeddings(deleted_ids)
        for embedding in map(embeddings_by_id.get, batch_ids):
            if embedding and embedding.is_matchable:
                yield embedding.asset_id


def load_references(organisation_id: UUID, asset_ids: set[UUID]) -> dict[UUID, list[PhotoFeatures]]:
    embeddings = get_current_embeddings(organisation_id).filter(IS_MATCHABLE, asset_id__in=asset_ids)
    references_by_asset_id = defaultdict(list)
    for asset_id, features in embeddings.values_list("asset_id", "features"):
        references_by_asset_id[asset_id].append(decode_features(bytes(features)))
    return references_by_asset_id
