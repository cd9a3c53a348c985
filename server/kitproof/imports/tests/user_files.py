"""Reads the outcome of a user import."""


def get_user(tenant, name):
    [user] = [user for user in tenant.admin_client.get("/users").json()["results"] if user["name"] == name]
    return user


def list_unapplied_reasons(result):
    differences = [difference for item in result["preview"] for difference in item["differences"]]
    return [difference["unappliedReason"] for difference in differences if difference["unappliedReason"]]
