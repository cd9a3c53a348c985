def pull_changes(client, cursor="", *, by_scope=False):
    """Follow every page and return the changes with the final cursor."""
    changes = []
    while True:
        page = client.get("/sync", {"cursor": cursor} | ({"byScope": "true"} if by_scope else {})).json()
        changes += page["changes"]
        cursor = page["cursor"]
        if not page["hasMore"]:
            return changes, cursor


def get_current_cursor(client):
    return pull_changes(client)[1]


def pull_records(client, entity, cursor=""):
    """Return the pulled records of `entity` by id. A tombstone is None."""
    changes, _ = pull_changes(client, cursor)
    return {change["id"]: change["record"] for change in changes if change["entity"] == entity}
