from kitproof.accounts.tests.factories import PASSWORD, build_registration_body
from tests.tenant import create_client


def post_registration(**overrides):
    return create_client().post("/auth/register", build_registration_body(**overrides))


def post_login(email, password=PASSWORD, **extra):
    return create_client().post("/auth/login", {"email": email, "password": password}, **extra)


def post_login_by_id(user_id, password=PASSWORD):
    return create_client().post("/auth/login", {"userId": user_id, "password": password})


def post_refresh(tokens):
    return create_client().post("/auth/refresh", {"refresh": tokens.refresh})


def post_reset(email):
    return create_client().post("/auth/reset", {"email": email})


def get_current_user(access_token):
    return create_client().get("/me", headers={"Authorization": f"Bearer {access_token}"})


def patch_user(tenant, user_id, **changes):
    return tenant.admin_client.patch(f"/users/{user_id}", changes)
