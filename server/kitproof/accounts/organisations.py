"""Administration of an organisation and its sites."""

from uuid import UUID, uuid4

from django.db.models import ForeignObjectRel

from kitproof.accounts.models import Organisation, Site, Team, User
from kitproof.core.errors import ConflictError
from kitproof.core.partial_updates import drop_omitted_values
from kitproof.writes.transaction import Write, begin_write


def update_organisation(
    *,
    actor: User,
    name: str | None = None,
    retention_years: int | None = None,
    is_status_public: bool | None = None,
) -> Organisation:
    changes = drop_omitted_values(
        name=name, retention_years=retention_years, is_status_public=is_status_public
    )
    with begin_write(actor) as write:
        return write.update_row(Organisation.get_visible_rows(actor).get(), **changes)


def create_site(
    *,
    actor: User,
    name: str,
    address: str,
    lat: float,
    lng: float,
    radius_m: int,
    time_zone: str,
    client_id: UUID | None = None,
) -> Site:
    site = Site(
        id=client_id or uuid4(),
        organisation_id=actor.organisation_id,
        name=name,
        address=address,
        lat=lat,
        lng=lng,
        radius_m=radius_m,
        time_zone=time_zone,
    )
    with begin_write(actor) as write:
        check_name_is_unique(site, name)
        return write.create_row(site)


def delete_site(*, actor: User, site: Site) -> None:
    with begin_write(actor) as write:
        if not Site.get_organisation_rows(site.organisation_id).exclude(pk=site.pk).exists():
            raise ConflictError("last_site", f"Site {site.id} is the only site of the organisation.")
        delete_unreferenced_row(write, write.reload_row(site))


def check_name_is_unique(row: Site | Team, name: str) -> None:
    """Pickers and imports identify sites and teams by name."""
    other_rows = row.get_organisation_rows(row.organisation_id).exclude(pk=row.pk)
    if other_rows.filter(name__iexact=name).exists():
        raise ConflictError("name_in_use", f"Another {row.entity_name} is named {name!r}.", field_name="name")


def delete_unreferenced_row(write: Write, row: Site | Team) -> None:
    # Catching ProtectedError instead would load every referencing row under the write lock.
    for relation in row._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel) and is_referenced(row, relation):
            message = f"Other records refer to {row.entity_name} {row.id}."
            raise ConflictError(f"{row.entity_name}_in_use", message)
    write.delete_rows([row])


def is_referenced(row: Site | Team, relation: ForeignObjectRel) -> bool:
    foreign_key = relation.field
    return foreign_key.model._default_manager.filter(**{foreign_key.name: row}).exists()
