from django.db import models


class Role(models.TextChoices):
    """Declared in ascending order: each role has every permission of the previous one."""

    STAFF = "staff"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


ROLE_RANKS: dict[str, int] = {role: rank for rank, role in enumerate(Role.values)}
