from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate, create_certificate_type, get_day


def get_windows(tenant, **query):
    return tenant.supervisor_client.get("/certificate-expiries", query).json()["windows"]


def get_counts(tenant, **query):
    return {window["maxDayCount"]: window["count"] for window in get_windows(tenant, **query)}


def test_each_window_includes_its_last_day(tenant):
    for day_count in (-1, 0, 30, 31, 90, 91):
        create_certificate(tenant, expires_on=get_day(day_count))

    assert get_counts(tenant) == {-1: 1, 30: 2, 60: 1, 90: 1}


def test_renewed_certificate_is_not_listed(tenant):
    expired = create_certificate(tenant, expires_on=get_day(-1))
    create_certificate(tenant, expired.asset, expired.certificate_type, examined_on=get_day(0))

    assert get_counts(tenant)[-1] == 0


def test_certificate_of_an_archived_asset_is_not_listed(tenant):
    certificate = create_certificate(tenant, expires_on=get_day(-1))
    tenant.supervisor_client.post(f"/assets/{certificate.asset_id}/archive")

    assert get_counts(tenant)[-1] == 0


def test_site_filter_follows_an_asset_that_has_moved(tenant):
    certificate = create_certificate(tenant, expires_on=get_day(5))
    new_site = SiteFactory(organisation=tenant.organisation)
    tenant.supervisor_client.patch(f"/assets/{certificate.asset_id}", {"siteId": new_site.id})

    assert [get_counts(tenant, siteId=site.id)[30] for site in (tenant.site, new_site)] == [0, 1]


def test_limit_keeps_the_earliest_groups_and_the_whole_count(tenant):
    certificate_type = create_certificate_type(tenant)
    for day_count in (9, 5, 5):
        create_certificate(tenant, create_asset(tenant), certificate_type, expires_on=get_day(day_count))

    window = get_windows(tenant, limit=1)[1]

    assert [len(group["assetIds"]) for group in window["groups"]] == [2]
    assert (window["count"], window["hasMore"]) == (3, True)
