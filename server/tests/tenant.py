"""An organisation with one site and a user and API client for each role."""

from functools import cached_property

from rest_framework.test import APIClient

from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import OrganisationFactory, SiteFactory, UserFactory


def create_client(user=None):
    client = APIClient()
    client.default_format = "json"
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user).access}")
    return client


class Tenant:
    def __init__(self):
        self.organisation = OrganisationFactory()
        self.site = SiteFactory(organisation=self.organisation)
        self.admin = self.create_user(role="admin")
        self.supervisor = self.create_user(role="supervisor")
        self.staff = self.create_user(role="staff")

    def create_user(self, **fields):
        return UserFactory(organisation=self.organisation, **fields)

    @cached_property
    def admin_client(self):
        return create_client(self.admin)

    @cached_property
    def supervisor_client(self):
        return create_client(self.supervisor)

    @cached_property
    def staff_client(self):
        return create_client(self.staff)
