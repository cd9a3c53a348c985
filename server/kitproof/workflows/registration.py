from typing import Any

from django.conf import settings
from django.db import connection, transaction

from kitproof.accounts.models import Organisation, Site, User
from kitproof.accounts.passwords import hash_new_password
from kitproof.certificates.models import CertificateType
from kitproof.core.errors import ConflictError, ForbiddenError
from kitproof.core.models import WriteCounter
from kitproof.core.roles import Role
from kitproof.qualifications.models import QualificationType
from kitproof.workflows.starter_categories import STARTER_NAMES, store_starter_categories
from kitproof.writes.documented_records import create_starter_types
from kitproof.writes.transaction import begin_write

REGISTRATION_ADVISORY_LOCK_ID = 1


def is_registration_open() -> bool:
    return settings.ALLOW_ORGANISATION_SIGNUP or not Organisation.unscoped.exists()


def register_organisation(
    *, organisation_name: str, name: str, email: str, password: str, site: dict[str, Any]
) -> User:
    """Create an organisation with its first site and return its first Admin."""
    organisation = Organisation(name=organisation_name)
    admin = User(organisation=organisation, name=name, email=email, role=Role.ADMIN)
    admin.password = hash_new_password(password, admin, field_name="password")
    with transaction.atomic():
        # There is no row to lock yet, and two simultaneous first registrations must not both succeed.
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [REGISTRATION_ADVISORY_LOCK_ID])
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
