from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import (
    NEW_PASSWORD,
    PASSWORD,
    InvitedUserFactory,
    SiteFactory,
    TeamFactory,
    build_registration_body,
    build_user_body,
    create_borrower,
)
from tests.access import ANONYMOUS, AccessCase, Call, build_detail_call, build_list_call

SESSION_ONLY = "Changes only a session."
NAME_BODY = {"name": "Renamed"}


def create_team(tenant):
    return TeamFactory(organisation=tenant.organisation)


def create_site(tenant):
    return SiteFactory(organisation=tenant.organisation)


def create_invited_user(tenant):
    return InvitedUserFactory(organisation=tenant.organisation)


def build_body_call(body):
    return lambda tenant, actor: Call(body=body)


def build_refresh_call(tenant, actor):
    return Call(body={"refresh": create_session(actor).refresh})


def build_team_call(tenant, actor):
    return Call({"id": create_team(tenant).id}, NAME_BODY | {"memberIds": [tenant.staff.id]})


def build_user_call(tenant, actor):
    return Call({"id": tenant.create_user().id}, build_user_body(teamIds=[create_team(tenant).id]))


ACCESS_CASES = [
    AccessCase("GET /auth/register", ANONYMOUS),
    AccessCase("POST /auth/register", ANONYMOUS, build_body_call(build_registration_body())),
    AccessCase(
        "POST /auth/login",
        ANONYMOUS,
        lambda tenant, actor: Call(body={"email": actor.email, "password": PASSWORD}),
        SESSION_ONLY,
    ),
    AccessCase("POST /auth/refresh", ANONYMOUS, build_refresh_call, "Stores nothing."),
    AccessCase(
        "POST /auth/session-status", ANONYMOUS, build_body_call({"sessionIds": []}), "Stores nothing."
    ),
    AccessCase("POST /auth/shared-mode", "supervisor", build_body_call({"isEnabled": True})),
    AccessCase("POST /auth/logout", ANONYMOUS, build_refresh_call, SESSION_ONLY),
    AccessCase(
        "POST /auth/reset",
        ANONYMOUS,
        lambda tenant, actor: Call(body={"email": actor.email}),
        "Changes no user until the link is used.",
    ),
    AccessCase(
        "POST /auth/password",
        "staff",
        build_body_call({"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}),
    ),
    AccessCase("GET /me", "staff"),
    AccessCase("PATCH /me", "staff", build_body_call(NAME_BODY)),
    AccessCase("GET /organisation", "staff"),
    AccessCase("PATCH /organisation", "admin", build_body_call(NAME_BODY)),
    AccessCase("GET /sites", "staff"),
    AccessCase("POST /sites", "admin", build_body_call({"name": "Yard", "lat": 53.9, "lng": -1.1})),
    AccessCase("GET /sites/{id}", "staff", build_detail_call(create_site)),
    AccessCase("PATCH /sites/{id}", "admin", build_detail_call(create_site, NAME_BODY)),
    AccessCase("DELETE /sites/{id}", "admin", build_detail_call(create_site)),
    AccessCase("GET /teams", "staff", build_list_call(create_team)),
    AccessCase("POST /teams", "admin", build_team_call),
    AccessCase("GET /teams/{id}", "staff", build_detail_call(create_team)),
    AccessCase("PATCH /teams/{id}", "admin", build_team_call),
    AccessCase("DELETE /teams/{id}", "admin", build_detail_call(create_team)),
    AccessCase("POST /borrowers", "supervisor", build_body_call(NAME_BODY)),
    AccessCase("PATCH /borrowers/{id}", "supervisor", build_detail_call(create_borrower, NAME_BODY)),
    AccessCase("GET /users", "staff"),
    AccessCase("POST /users", "admin", build_user_call),
    AccessCase("GET /users/{id}", "staff", build_detail_call(create_invited_user)),
    AccessCase("PATCH /users/{id}", "admin", build_user_call),
    AccessCase("POST /users/{id}/invitation", "admin", build_detail_call(create_invited_user)),
    AccessCase(
        "POST /users/{id}/temporary-password",
        "admin",
        build_detail_call(create_invited_user, {"temporaryPassword": NEW_PASSWORD}),
    ),
]
