"""A staged write inserts its new rows before it locks the organisation, so other writes barely wait.

The rows are invisible until the transaction commits. The lock then covers only the updates, the audit
entries and the sync changes.
"""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from typing import TYPE_CHECKING, TypeVar
from uuid import UUID

from django.db import IntegrityError, OperationalError, connection, transaction
from django.db.models import QuerySet
from psycopg.errors import DeadlockDetected

from kitproof.core.models import Entity, WriteCounter
from kitproof.sync.models import Change
from kitproof.writes.transaction import Write, begin_write

if TYPE_CHECKING:
    from kitproof.accounts.models import User

Result = TypeVar("Result")


class StagingConflictError(Exception):
    """Another write changed rows that a staged write had read, or deadlocked with it."""


class StagedWrite(Write):
    """Until `end_staging` is called, it may only create rows."""

    def __init__(self, organisation_id: UUID, actor_id: UUID | None) -> None:
        super().__init__(organisation_id, actor_id)
        self.start_version = WriteCounter.objects.get(pk=organisation_id).version

    def end_staging(self, *, unchanged_models: Sequence[type[Entity]]) -> None:
        """Lock the organisation. The write restarts if a row of `unchanged_models` changed meanwhile."""
        # The foreign keys are deferred, so they would otherwise be checked at commit, under the lock.
        connection.check_constraints()
        try:
            self.lock_organisation()
        except OperationalError as error:
            # The lock's holder may be waiting for a unique key or a foreign key of the staged rows.
            if isinstance(error.__cause__, DeadlockDetected):
                raise StagingConflictError from error
            raise
        if self.get_concurrent_changes(*unchanged_models).exists():
            raise StagingConflictError

    def get_concurrent_changes(self, *replicated_models: type[Entity]) -> QuerySet[Change]:
        return Change.unscoped.filter(
            organisation_id=self.organisation_id,
            version__gt=self.start_version,
            entity__in=[model.entity_name for model in replicated_models],
        )


def run_staged_write(
    organisation_id: UUID, actor_id: UUID | None, store_rows: Callable[[StagedWrite], Result]
) -> Result:
    """Call `store_rows`. After a conflict, roll it back and call it again under the lock throughout."""

    def run_attempt() -> Result:
        write = StagedWrite(organisation_id, actor_id)
        result = store_rows(write)
        write.flush_changes()
        return result

    with exclude_staged_writes(organisation_id):
        try:
            with transaction.atomic():
                return run_attempt()
        except (StagingConflictError, IntegrityError):
            WriteCounter.objects.select_for_update().get(pk=organisation_id)
            return run_attempt()


@contextmanager
def begin_write_after_imports(actor: "User") -> Iterator[Write]:
    """Like `begin_write`, for a change to the values by which an import identifies rows.

    It first waits for any staged write, whose uncommitted rows could hold the same unique key.
    """
    with exclude_staged_writes(actor.organisation_id), begin_write(actor) as write:
        yield write


@contextmanager
def exclude_staged_writes(organisation_id: UUID) -> Iterator[None]:
    """Open a transaction that holds the organisation's advisory lock. Take it before the write lock."""
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(organisation_id)])
        yield
