from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import PASSWORD, build_registration_body
from tests.access import ANONYMOUS, AccessCase, Call, build_detail_call

SESSION_ONLY = "Changes only a session."


def build_refresh_call(tenant, actor):
    return Call(body={"refresh": create_session(actor).refresh})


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
]
