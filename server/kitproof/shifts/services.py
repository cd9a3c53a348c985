from datetime import datetime
from uuid import UUID, uuid4

from kitproof.accounts.models import Site, User
from kitproof.accounts.users import check_can_sign_in
from kitproof.core.errors import ConflictError, RequestError
from kitproof.shifts.models import MAX_SHIFT_DURATION, MAX_SHIFT_HOURS, Shift, ShiftSource
from kitproof.writes.transaction import Write, begin_write


def create_shift(
    *, actor: User, user: User, site: Site, start: datetime, end: datetime, client_id: UUID | None = None
) -> Shift:
    """If an identical shift is stored already, return that one."""
    validate_period(start, end)
    values = {"user": user, "site": site, "start": start, "end": end}
    with begin_write(actor) as write:
        validate_shift_user(write.reload_row(user))
        if identical_shift := Shift.get_visible_rows(actor).filter(**values).first():
            return identical_shift
        return write.create_row(
            Shift(id=client_id or uuid4(), organisation_id=actor.organisation_id, **values)
        )


def update_shift(
    *,
    actor: User,
    shift: Shift,
    user: User | None = None,
    site: Site | None = None,
    start: datetime | None = None,
    end: datetime | None = None,
) -> Shift:
    """A parameter that is None keeps its stored value."""
    with begin_write(actor) as write:
        shift = write.reload_row(shift)
        validate_is_editable(shift)
        start, end = start or shift.start, end or shift.end
        validate_period(start, end)
        if user and user.id != shift.user_id:
            validate_shift_user(write.reload_row(user))
        return write.update_row(shift, user=user or shift.user, site=site or shift.site, start=start, end=end)


def delete_shift(*, actor: User, shift: Shift) -> None:
    with begin_write(actor) as write:
        shift = write.reload_row(shift)
        validate_is_editable(shift)
        write.delete_rows([shift])


def delete_future_shifts(write: Write, user: User) -> None:
    """A shift that has started is history, and stays."""
    shifts = Shift.get_organisation_rows(write.organisation_id).filter(user=user, start__gt=write.now)
    write.delete_rows(list(shifts))


def validate_period(start: datetime, end: datetime) -> None:
    if end <= start:
        message = f"end {end.isoformat()} must be later than start {start.isoformat()}."
        raise RequestError("shift_end_not_after_start", message, field_name="end")
    if end - start > MAX_SHIFT_DURATION:
        message = f"end must be at most {MAX_SHIFT_HOURS} hours after start."
        raise RequestError("shift_too_long", message, field_name="end")


def validate_shift_user(user: User) -> None:
    check_can_sign_in(user, field_name="userId")
    if not user.is_active:
        raise ConflictError("shift_user_inactive", f"User {user.id} is deactivated.", field_name="userId")


def validate_is_editable(shift: Shift) -> None:
    """The next HR sync would revert any change to a shift that it manages."""
    if shift.source == ShiftSource.HR:
        raise ConflictError("shift_managed_by_hr", f"Shift {shift.id} has the source 'hr'.")
