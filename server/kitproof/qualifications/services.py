from collections.abc import Sequence
from datetime import date
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError, RequestError
from kitproof.media.documents import link_documents
from kitproof.media.models import Media
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.writes.documented_records import void_record
from kitproof.writes.transaction import Write, begin_write


def record_qualification(
    *,
    actor: User,
    client_id: UUID,
    user: User,
    qualification_type: QualificationType,
    expires_on: date | None = None,
    reference: str = "",
    document_keys: Sequence[UUID] = (),
) -> Qualification:
    with begin_write(actor) as write:
        if write.reload_row(user).erased_at:
            raise ConflictError(
                "qualification_user_erased", f"User {user.id} is erased.", field_name="userId"
            )
        qualification = Qualification(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            received_at=write.now,
            user=user,
            qualification_type=qualification_type,
            expires_on=expires_on,
            reference=reference,
            document_keys=list(document_keys),
        )
        write.create_row(qualification, action="recorded")
        link_documents(write, {qualification: document_keys}, field_name="documentKeys", is_shared=False)
        assign_documents(write, document_keys, user)
    return qualification


def assign_documents(write: Write, document_keys: Sequence[UUID], holder: User) -> None:
    """Let `holder` open the documents. One that other Staff can already open is refused."""
    for media in Media.get_organisation_rows(write.organisation_id).filter(pk__in=document_keys):
        if media.signer_id not in (None, holder.id) or media.links.filter(is_shared=True).exists():
            message = f"Media {media.id} belongs to another user or to a shared record."
            raise RequestError("media_key_invalid", message, field_name="documentKeys")
        write.update_row(media, action="attached", signer=holder)


def void_qualification(*, actor: User, qualification: Qualification, reason: str) -> Qualification:
    with begin_write(actor) as write:
        qualification = write.reload_row(qualification)
        void_record(write, qualification, reason=reason)
        dismiss_notifications(write, [qualification.id])
    return qualification
