from typing import Any, TypedDict, Unpack

import httpx

from kitproof.accounts.models import Site, User
from kitproof.hr.credentials import Credentials, encrypt_credentials
from kitproof.hr.models import HrConnection, HrSource
from kitproof.shifts.models import Shift, ShiftSource
from kitproof.writes.transaction import begin_write


class SyncOptions(TypedDict, total=False):
    default_site: Site
    date_order: str
    is_hourly: bool


def build_connection_values(
    *,
    source: str,
    url: str,
    api_key: str = "",
    api_secret: str = "",
    token: str = "",
    **options: Unpack[SyncOptions],
) -> dict[str, Any]:
    """Return the field values of a connection, with its secrets encrypted."""
    bearer_authorization = f"Bearer {token}" if token else ""
    authorization = f"token {api_key}:{api_secret}" if source == HrSource.FRAPPE else bearer_authorization
    return {
        "source": source,
        "host": httpx.URL(url).host,
        "encrypted_credentials": encrypt_credentials(Credentials(url, authorization)),
        **options,
    }


def save_connection(
    *,
    actor: User,
    source: str,
    url: str,
    api_key: str = "",
    api_secret: str = "",
    token: str = "",
    **options: Unpack[SyncOptions],
) -> HrConnection:
    """Create or replace the connection. Stored secrets are never reused, so a new URL cannot receive them."""
    values = build_connection_values(
        source=source, url=url, api_key=api_key, api_secret=api_secret, token=token, **options
    )
    with begin_write(actor) as write:
        connection = HrConnection.get_visible_rows(actor).first()
        if connection is None:
            return write.create_row(HrConnection(organisation_id=actor.organisation_id, **values))
        write.audit_action(connection, "credentials_changed")
        return write.update_row(connection, last_result=None, **values)


def update_connection(
    *, actor: User, connection: HrConnection, **changes: Unpack[SyncOptions]
) -> HrConnection:
    with begin_write(actor) as write:
        return write.update_row(write.reload_row(connection), **changes)


def delete_connection(*, actor: User, connection: HrConnection) -> None:
    """Also delete the HR shifts that have not started, since nothing would keep them current."""
    with begin_write(actor) as write:
        write.delete_rows([write.reload_row(connection)])
        write.delete_rows(
            list(Shift.get_visible_rows(actor).filter(source=ShiftSource.HR, start__gt=write.now))
        )
