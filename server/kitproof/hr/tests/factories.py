def build_connection_body(tenant, url, **overrides):
    return {
        "source": "csv_url",
        "url": url,
        "token": "bearer-secret",
        "defaultSiteId": str(tenant.site.id),
    } | overrides


def save_connection(tenant, url, **overrides):
    return tenant.admin_client.put("/hr-connection", build_connection_body(tenant, url, **overrides))


def run_sync(tenant):
    return tenant.admin_client.post("/hr-connection/sync").json()["lastResult"]


def list_shift_values(tenant, key):
    return [shift[key] for shift in tenant.admin_client.get("/shifts", {"pageSize": 200}).json()["results"]]
