import factory
from django.utils import timezone

from kitproof.accounts import borrowers
from kitproof.accounts.models import Organisation, Site, Team, User
from kitproof.accounts.setup_code import compute_setup_code
from kitproof.core.models import WriteCounter
from kitproof.verification.tests.factories import attest_row

PASSWORD = "correct-horse-battery"
NEW_PASSWORD = "staple-ladder-lantern"


class WriteCounterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WriteCounter


class OrganisationFactory(factory.django.DjangoModelFactory):
    name = factory.Sequence(lambda index: f"Organisation {index}")
    counter = factory.RelatedFactory(WriteCounterFactory, "organisation")

    class Meta:
        model = Organisation
        skip_postgeneration_save = True


class AttestedFactory(factory.django.DjangoModelFactory):
    """Its rows pass verification, and leave the audit trail empty for the test."""

    @classmethod
    def _create(cls, model_class, **fields):
        row = super()._create(model_class, **fields)
        attest_row(row)
        return row


class SiteFactory(AttestedFactory):
    name = factory.Sequence(lambda index: f"Site {index}")
    lat = 53.8
    lng = -1.55

    class Meta:
        model = Site


class TeamFactory(AttestedFactory):
    name = factory.Sequence(lambda index: f"Team {index}")

    class Meta:
        model = Team


class UserFactory(AttestedFactory):
    name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    role = "staff"
    password = factory.django.Password(PASSWORD)

    class Meta:
        model = User


class InvitedUserFactory(UserFactory):
    password = factory.django.Password(None)
    invitation_expires_at = factory.LazyFunction(timezone.now)


def create_borrower(tenant, **overrides):
    """The Supervisor adds a borrower who cannot sign in."""
    fields = {"name": "Kofi Mensah", "company": "Pennine Scaffolding", "phone": "07700 900123"} | overrides
    return borrowers.create_borrower(actor=tenant.supervisor, **fields)


def build_user_body(**overrides):
    return {"name": "Sam Reed", "email": "sam@example.com", "role": "staff"} | overrides


def build_registration_body(**overrides):
    return {
        "organisationName": "Aire Plant",
        "name": "First Admin",
        "email": "first.admin@example.com",
        "password": PASSWORD,
        "setupCode": compute_setup_code(),
        "site": {"name": "Depot", "lat": 53.8, "lng": -1.55},
    } | overrides
