from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from kitproof.core.errors import ForbiddenError
from kitproof.core.roles import Role


class HasMinimumRole(BasePermission):
    """Checks `view.minimum_roles`, keyed by viewset action or lower-case HTTP method.

    An action without an entry requires Admin. A shared device sends `X-Unlock-Method: pin` until its
    user has typed their password, so the app needs no list of the operations that must ask for it.
    """

    def has_permission(self, request: Request, view: Any) -> bool:
        user = request.user
        if not user.is_authenticated:
            return False
        if user.must_change_password and not view.allows_temporary_password:
            raise ForbiddenError("password_change_required", "The temporary password must be changed first.")
        action = getattr(view, "action", None) or str(request.method).lower()
        minimum_role = view.minimum_roles.get(action, Role.ADMIN)
        if minimum_role == Role.ADMIN and user.is_admin and request.META.get("HTTP_X_UNLOCK_METHOD") == "pin":
            raise ForbiddenError(
                "password_required", "X-Unlock-Method is pin, and the operation needs an Admin."
            )
        return user.has_role(minimum_role)
