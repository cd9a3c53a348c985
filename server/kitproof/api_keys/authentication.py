from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from kitproof.accounts.models import User
from kitproof.accounts.rate_limits import count_attempt
from kitproof.api_keys.models import ApiKey, ApiKeyStatus
from kitproof.api_keys.services import KEY_GENERATOR, can_own_api_keys


class ApiKeyAuthentication(BaseAuthentication):
    """`request.user` is the key's creator, so only a read-only view may list this class.

    `request.auth` is the `ApiKey`.
    """

    def authenticate(self, request: Request) -> tuple[User, ApiKey] | None:
        scheme, _, secret = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "api-key":
            return None
        api_keys = ApiKey.unscoped.select_related("created_by")
        api_key = api_keys.filter(hashed_key=KEY_GENERATOR.hash(secret.strip())).first()
        if not (api_key and api_key.status == ApiKeyStatus.ACTIVE and can_own_api_keys(api_key.created_by)):
            raise AuthenticationFailed("The API key is unknown, expired or revoked.", "api_key_invalid")
        # Counted before the throttle classes run, so that a key cannot exhaust its creator's own limit.
        count_attempt("requests_per_api_key", str(api_key.id))
        return api_key.created_by, api_key


class HasApiKey(BasePermission):
    def has_permission(self, request: Request, view: Any) -> bool:
        return isinstance(request.auth, ApiKey)


class ApiKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = ApiKeyAuthentication
    name = "apiKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "apiKey", "in": "header", "name": "Authorization", "description": "`Api-Key <key>`"}
