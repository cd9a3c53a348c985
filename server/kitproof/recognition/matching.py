from collections import defaultdict
from collections.abc import Iterator
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from kitproof.accounts.models import User
from kitproof.media.images import STORED_MAX_EDGE_PX, decode_upload
from kitproof.recognition.codes import find_coded_assets
from kitproof.recognition.engine.confidence import compute_confidences
from kitproof.recognition.engine.encoding import decode_features
from kitproof.recognition.engine.features import PhotoFeatures, extract_features
from kitproof.recognition.engine.shortlist import SHORTLIST_ASSET_COUNT, build_shortlist_vector
from kitproof.recognition.index import get_shortlist_index
from kitproof.recognition.ranking import Candidate, rank_candidates
from kitproof.recognition.relations import Relation, load_relations
from kitproof.recognition.selectors import IS_MATCHABLE, get_readable_embeddings

MAX_CANDIDATE_COUNT = 3
CODE_CONFIDENCE = 1.0
LOOKUP_BATCH_SIZE = 300
# Identical assets can outnumber the shortlist. Of the nearest assets beyond it, those with the closest
# relation to the user are therefore compared too.
NEAREST_ASSET_COUNT = 100
RELATED_ASSET_COUNT = 3


def recognise_photo(*, user: User, photo: UploadedFile, site_id: UUID | None = None) -> list[Candidate]:
    image = decode_upload(photo, max_edge_px=STORED_MAX_EDGE_PX, field_name="photo")
    coded_assets = find_coded_assets(user.organisation_id, image, limit=MAX_CANDIDATE_COUNT)
    if not coded_assets:
        return match_appearance(user, extract_features(image), site_id=site_id)[:MAX_CANDIDATE_COUNT]
    # No client can show a deleted asset, and a look-alike or adjacent one must not be offered in its place.
    if coded_assets[0].deleted_at:
        return []
    asset_ids = [asset.id for asset in coded_assets if not asset.deleted_at]
    relations = load_relations(user, asset_ids, site_id=site_id)
    return [Candidate(asset_id, CODE_CONFIDENCE, relations[asset_id]) for asset_id in asset_ids]


def match_appearance(user: User, query: PhotoFeatures, *, site_id: UUID | None) -> list[Candidate]:
    """Return every shortlisted asset, best first."""
    nearest_ids = list_nearest_asset_ids(user.organisation_id, query)
    relations = load_relations(user, nearest_ids, site_id=site_id)
    references_by_asset_id = load_references(user.organisation_id, select_shortlist(nearest_ids, relations))
    confidences = compute_confidences(query, references_by_asset_id.values())
    candidates = [
        Candidate(asset_id, confidence, relations[asset_id])
        for asset_id, confidence in zip(references_by_asset_id, confidences, strict=True)
    ]
    return rank_candidates(candidates)


def select_shortlist(nearest_ids: list[UUID], relations: dict[UUID, Relation]) -> set[UUID]:
    remaining_ids = nearest_ids[SHORTLIST_ASSET_COUNT:]
    remaining_ids.sort(key=lambda asset_id: relations[asset_id], reverse=True)
    return {*nearest_ids[:SHORTLIST_ASSET_COUNT], *remaining_ids[:RELATED_ASSET_COUNT]}


def list_nearest_asset_ids(organisation_id: UUID, query: PhotoFeatures) -> list[UUID]:
    asset_ids: list[UUID] = []
    for asset_id in iterate_nearest_asset_ids(organisation_id, query):
        if asset_id not in asset_ids:
            asset_ids.append(asset_id)
        if len(asset_ids) == NEAREST_ASSET_COUNT:
            break
    return asset_ids


def iterate_nearest_asset_ids(organisation_id: UUID, query: PhotoFeatures) -> Iterator[UUID]:
    """Yield the asset of each matchable embedding, nearest first. The database decides what is matchable."""
    index = get_shortlist_index(organisation_id)
    ranked_ids = index.rank_embedding_ids(build_shortlist_vector(query))
    embeddings = get_readable_embeddings(organisation_id).annotate(is_matchable=IS_MATCHABLE).only("asset_id")
    for start in range(0, len(ranked_ids), LOOKUP_BATCH_SIZE):
        batch_ids = ranked_ids[start : start + LOOKUP_BATCH_SIZE]
        embeddings_by_id = embeddings.in_bulk(batch_ids)
        if deleted_ids := set(batch_ids) - embeddings_by_id.keys():
            index.discard_embeddings(deleted_ids)
        for embedding in map(embeddings_by_id.get, batch_ids):
            if embedding and embedding.is_matchable:
                yield embedding.asset_id


def load_references(organisation_id: UUID, asset_ids: set[UUID]) -> dict[UUID, list[PhotoFeatures]]:
    embeddings = get_readable_embeddings(organisation_id).filter(IS_MATCHABLE, asset_id__in=asset_ids)
    references_by_asset_id = defaultdict(list)
    for asset_id, features in embeddings.values_list("asset_id", "features"):
        references_by_asset_id[asset_id].append(decode_features(bytes(features)))
    return references_by_asset_id
