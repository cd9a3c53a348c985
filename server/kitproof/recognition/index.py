"""Each process caches the shortlist vectors of the organisations that it has served most recently."""

from collections.abc import Collection
from functools import lru_cache
from threading import Lock
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from kitproof.core.models import WriteCounter
from kitproof.recognition.engine.shortlist import SHORTLIST_VECTOR_LENGTH, rank_vectors
from kitproof.recognition.selectors import get_readable_embeddings

MAX_CACHED_INDEX_COUNT = 8
LOAD_BATCH_SIZE = 2000

ROW_DTYPE = np.dtype([("id", np.int64), ("vector", np.int8, SHORTLIST_VECTOR_LENGTH)])


class ShortlistIndex:
    """Loads new embeddings before each search. Deleted ones stay until `discard_embeddings` names them."""

    def __init__(self, organisation_id: UUID) -> None:
        self._organisation_id = organisation_id
        self._lock = Lock()
        self._rows = np.empty(0, ROW_DTYPE)
        self._last_loaded_id = 0

    def rank_embedding_ids(self, query_vector: NDArray[np.int8]) -> list[int]:
        with self._lock:
            self._load_new_rows()
            rows = self._rows
        ranked_ids: list[int] = rows["id"][rank_vectors(rows["vector"], query_vector)].tolist()
        return ranked_ids

    def discard_embeddings(self, embedding_ids: Collection[int]) -> None:
        with self._lock:
            self._rows = self._rows[~np.isin(self._rows["id"], list(embedding_ids))]

    def _load_new_rows(self) -> None:
        embeddings = get_readable_embeddings(self._organisation_id).filter(id__gt=self._last_loaded_id)
        values = embeddings.values_list("id", "shortlist_vector").iterator(LOAD_BATCH_SIZE)
        new_rows = np.fromiter(
            ((embedding_id, np.frombuffer(vector, np.int8)) for embedding_id, vector in values), ROW_DTYPE
        )
        if len(new_rows) > 0:
            self._rows = np.concatenate([self._rows, new_rows])
            self._last_loaded_id = int(new_rows["id"].max())


def get_shortlist_index(organisation_id: UUID) -> ShortlistIndex:
    return get_epoch_index(organisation_id, WriteCounter.objects.get(pk=organisation_id).epoch)


@lru_cache(maxsize=MAX_CACHED_INDEX_COUNT)
def get_epoch_index(organisation_id: UUID, epoch: UUID) -> ShortlistIndex:
    """`epoch` is part of the cache key, because ids are reused after a database restore."""
    return ShortlistIndex(organisation_id)
