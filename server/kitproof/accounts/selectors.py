from uuid import UUID

from kitproof.accounts.models import Site, User
from kitproof.core.roles import Role


def get_supervisor_ids(organisation_id: UUID) -> list[UUID]:
    """Return the ids of the active Supervisors and Admins."""
    users = User.get_organisation_rows(organisation_id).filter(is_active=True)
    return list(users.filter(role__in=[Role.SUPERVISOR, Role.ADMIN]).values_list("id", flat=True))


def get_admin_ids(organisation_id: UUID) -> set[UUID]:
    admins = User.get_organisation_rows(organisation_id).filter(role=Role.ADMIN)
    return set(admins.values_list("id", flat=True))


def get_time_zones_by_site_id(organisation_id: UUID) -> dict[UUID, str]:
    return dict(Site.get_organisation_rows(organisation_id).values_list("id", "time_zone"))
