from rest_framework.test import APIClient

from kitproof.api_keys import services


def create_api_key(tenant, **overrides):
    """Return an `IssuedKey`."""
    return services.create_api_key(**{"actor": tenant.admin, "name": "Power BI"} | overrides)


def create_key_client(secret):
    return APIClient(headers={"Authorization": f"Api-Key {secret}"})


def request_register(secret):
    return create_key_client(secret).get("/reports/assets.csv")
