from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from kitproof.accounts.models import Session, User
from kitproof.accounts.sessions import authenticate_access_token


class SessionTokenAuthentication(BaseAuthentication):
    """Reads the user on every request, so a role change or sign-out applies at once.

    `request.auth` is the `Session`.
    """

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, encoded_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session, _ = authenticate_access_token(encoded_token)
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class SessionTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = SessionTokenAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
