"""Borrowers without accounts: users who cannot sign in, whom Supervisors maintain."""

from uuid import UUID, uuid4

from kitproof.accounts.models import User
from kitproof.accounts.user_names import check_rename_allowed
from kitproof.accounts.users import reload_editable_user
from kitproof.core.errors import ConflictError
from kitproof.core.partial_updates import drop_omitted_values
from kitproof.core.roles import Role
from kitproof.writes.transaction import begin_write


def build_borrower(*, organisation_id: UUID, name: str, company: str = "", phone: str = "") -> User:
    borrower = User(
        organisation_id=organisation_id,
        name=name,
        company=company,
        phone=phone,
        role=Role.STAFF,
        can_sign_in=False,
    )
    borrower.set_unusable_password()
    return borrower


def create_borrower(
    *, actor: User, name: str, company: str = "", phone: str = "", client_id: UUID | None = None
) -> User:
    """A duplicate `name` is accepted, because a loan that was signed offline may refer to `client_id`."""
    borrower = build_borrower(organisation_id=actor.organisation_id, name=name, company=company, phone=phone)
    borrower.id = client_id or uuid4()
    with begin_write(actor) as write:
        return write.create_row(borrower, action="borrower_added")


def update_borrower(
    *,
    actor: User,
    borrower: User,
    name: str | None = None,
    company: str | None = None,
    phone: str | None = None,
) -> User:
    with begin_write(actor) as write:
        borrower = reload_editable_user(write, borrower)
        if borrower.can_sign_in:
            message = f"User {borrower.id} can sign in. An Admin edits them with PATCH /users/{{id}}."
            raise ConflictError("user_can_sign_in", message)
        if name:
            check_rename_allowed(actor=actor, user=borrower, name=name)
        return write.update_row(borrower, **drop_omitted_values(name=name, company=company, phone=phone))
