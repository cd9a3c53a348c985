from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from kitproof.core.errors import ForbiddenError
from kitproof.core.roles import Role


class HasMinimumRole(BasePermission):
    """Checks `view.minimum_roles`, keyed by viewset action or lower-case HTTP method.

    An action without an entry requires Admin.
    """

    def has_permission(self, request: Request, view: Any) -> bool:
        user = request.user
        if not user.is_authenticated:
            return False
        if user.must_change_password and not view.allows_temporary_password:
            raise ForbiddenError("password_change_required", "The temporary password must be changed first.")
        action = getattr(view, "action", None) or str(request.method).lower()
        return user.has_role(view.minimum_roles.get(action, Role.ADMIN))
