from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import PASSWORD, TeamFactory, build_registration_body
from tests.access import ANONYMOUS, AccessCase, Call, build_detail_call

SESSION_ONLY = "Changes only a session."


def build_refresh_call(tenant, actor):
    return Call(body={"refresh": create_session(actor).refresh})


def create_team(tenant):
    return TeamFactory(organisation=tenant.organisation)


def build_new_user_call(tenant, actor):
    return Call(
        body={
            "name": "Sam Reed",
            "email": "sam@example.com",
            "role": "staff",
            "teamIds": [create_team(tenant).id],
            "temporaryPassword": PASSWORD,
        }
    )


ACCESS_CASES = [
    AccessCase("GET /auth/register", ANONYMOUS),
    AccessCase("POST /auth/register", ANONYMOUS, lambda tenant, actor: Call(body=build_registration_body())),
    AccessCase(
        "POST /auth/login",
        ANONYMOUS,
        lambda tenant, actor: Call(body={"email": actor.email, "password": PASSWORD}),
        SESSION_ONLY,
    ),
    AccessCase("POST /auth/refresh", ANONYMOUS, build_refresh_call, "Stores nothing."),
    AccessCase("POST /auth/logout", ANONYMOUS, build_refresh_call, SESSION_ONLY),
    AccessCase("GET /me", "staff"),
    AccessCase("GET /sites", "staff"),
    AccessCase("GET /sites/{id}", "staff", build_detail_call(lambda tenant: tenant.site)),
    AccessCase(
        "POST /auth/password",
        "staff",
        lambda tenant, actor: Call(body={"currentPassword": PASSWORD, "newPassword": "staple-ladder-9"}),
    ),
    AccessCase("GET /teams", "staff"),
    AccessCase("POST /teams", "admin", lambda tenant, actor: Call(body={"name": "Crew"})),
    AccessCase("GET /teams/{id}", "staff", build_detail_call(create_team)),
    AccessCase("GET /users", "staff"),
    AccessCase("POST /users", "admin", build_new_user_call),
    AccessCase("GET /users/{id}", "staff", build_detail_call(lambda tenant: tenant.staff)),
]
