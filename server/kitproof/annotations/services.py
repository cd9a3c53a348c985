from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.annotations.models import Annotation
from kitproof.core.errors import NotFoundError
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan
from kitproof.writes.transaction import begin_write


def create_annotation(
    *,
    actor: User,
    client_id: UUID,
    subject: Inspection | Issue | Loan,
    text: str,
    written_at: datetime | None = None,
    recorded_offline: bool = False,
) -> Annotation:
    if not subject.get_visible_rows(actor).filter(pk=subject.pk).exists():
        raise NotFoundError("not_found", f"No {subject.entity_name} has the id {subject.pk}.")
    with begin_write(actor) as write:
        annotation = Annotation(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset_id=subject.asset_id,
            text=text,
            written_at=min(written_at or write.now, write.now),
            received_at=write.now,
            recorded_offline=recorded_offline,
            **{subject.entity_name: subject},
        )
        return write.create_row(annotation)
