from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError, RequestError
from kitproof.media.documents import link_documents
from kitproof.media.models import Media
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.writes.documented_records import REPLACEMENT_REASON, void_records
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
    replaced_client_ids: Sequence[UUID] = (),
) -> Qualification:
    with begin_write(actor) as write:
        if write.reload_row(user).erased_at:
            raise ConflictError(
                "qualification_user_erased", f"User {user.id} is erased.", field_name="userId"
            )
        replaced_rows = list(Qualification.unscoped.filter(pk__in=replaced_client_ids, author=actor))
        void_records(write, replaced_rows, reason=REPLACEMENT_REASON)
        dismiss_notifications(write, [row.id for row in replaced_rows])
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
        released_keys = {key for row in replaced_rows for key in row.document_keys}
        assign_documents(write, document_keys, user, released_keys=released_keys)
    return qualification


def assign_documents(
    write: Write, document_keys: Sequence[UUID], holder: User, *, released_keys: Collection[UUID]
) -> None:
    """Let `holder` open the documents. Refuse one that other Staff can open, except `released_keys`."""
    for media in Media.get_organisation_rows(write.organisation_id).filter(pk__in=document_keys):
        has_other_holder = media.signer_id not in (None, holder.id) and media.id not in released_keys
        if has_other_holder or media.links.filter(is_shared=True).exists():
            message = f"Media {media.id} belongs to another user or to a shared record."
            raise RequestError("media_key_invalid", message, field_name="documentKeys")
        write.update_row(media, action="attached", signer=holder)


def void_qualification(*, actor: User, qualification: Qualification, reason: str) -> Qualification:
    with begin_write(actor) as write:
        qualification = write.reload_row(qualification)
        void_records(write, [qualification], reason=reason)
        dismiss_notifications(write, [qualification.id])
    return qualification
