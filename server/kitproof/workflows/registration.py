from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5

from django.conf import settings
from django.db import connection, transaction
from django.utils import timezone

from kitproof.accounts.models import Organisation, Site, User
from kitproof.accounts.passwords import hash_new_password, store_password
from kitproof.accounts.sessions import end_all_sessions
from kitproof.accounts.users import translate_email_conflict
from kitproof.certificates.models import CertificateType
from kitproof.core.errors import ConflictError, ForbiddenError
from kitproof.core.models import WriteCounter
from kitproof.core.roles import Role
from kitproof.qualifications.models import QualificationType
from kitproof.workflows.sites import update_site
from kitproof.workflows.starter_categories import STARTER_NAMES, store_starter_categories
from kitproof.writes.documented_records import create_starter_types
from kitproof.writes.transaction import begin_write

REGISTRATION_ADVISORY_LOCK_ID = 1
RETRY_PERIOD = timedelta(hours=1)


def is_registration_open() -> bool:
    return settings.ALLOW_ORGANISATION_SIGNUP or not Organisation.unscoped.exists()


def register_organisation(
    *,
    organisation_name: str,
    name: str,
    email: str,
    password: str,
    site: dict[str, Any],
    retry_secret: UUID | None = None,
) -> User:
    """Create an organisation with its first site and return its first Admin."""
    # The id is a hash of `retry_secret`: a repeat finds the organisation, but its id reveals no secret.
    organisation = Organisation(id=uuid5(retry_secret or uuid4(), "organisation"), name=organisation_name)
    admin = User(organisation=organisation, name=name, email=email, role=Role.ADMIN)
    admin.password = hash_new_password(password, admin, field_name="password")
    with transaction.atomic():
        # There is no row to lock yet, and two simultaneous first registrations must not both succeed.
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [REGISTRATION_ADVISORY_LOCK_ID])
        if Organisation.unscoped.filter(pk=organisation.id).exists():
            return correct_registration(organisation, admin, site)
        if not is_registration_open():
            raise ForbiddenError(
                "registration_closed", "An organisation exists and ALLOW_ORGANISATION_SIGNUP is false."
            )
        if User.unscoped.filter(email=email).exists():
            raise ConflictError("email_in_use", "A user already has this email.", field_name="email")
        WriteCounter.objects.create(organisation_id=organisation.id)
        with begin_write(admin) as write:
            write.create_row(organisation)
            write.create_row(admin)
            write.create_row(Site(organisation=organisation, **site))
            store_starter_categories(write, STARTER_NAMES)
            create_starter_types(write, CertificateType)
            create_starter_types(write, QualificationType)
    return admin


def correct_registration(organisation: Organisation, admin: User, site: dict[str, Any]) -> User:
    """Copy the unsaved `organisation` and `admin`, and `site`, to the rows that an earlier attempt stored."""
    stored_admin, *other_users = User.get_organisation_rows(organisation.id).select_related("organisation")[
        :2
    ]
    if other_users or stored_admin.organisation.created_at < timezone.now() - RETRY_PERIOD:
        message = f"The organisation of retrySecret has a second user or is older than {RETRY_PERIOD}."
        raise ConflictError("registration_complete", message)
    with begin_write(stored_admin) as write:
        write.update_row(stored_admin.organisation, name=organisation.name)
        with translate_email_conflict():
            write.update_row(stored_admin, name=admin.name, email=admin.email)
        store_password(write, stored_admin, admin.password, action="password_changed")
        end_all_sessions(stored_admin)
    first_site, *other_sites = Site.get_organisation_rows(organisation.id)[:2]
    if not other_sites:
        update_site(actor=stored_admin, site=first_site, **site)
    return stored_admin
