from io import BytesIO

import pypdfium2
import pytest
import zxingcpp
from pypdf import PdfReader

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import create_template
from kitproof.documents.tests.fonts import require_font_for
from kitproof.workflows.assets import archive_asset


def get_label_pages(tenant, **query):
    response = tenant.supervisor_client.get("/assets/labels.pdf", query)
    return PdfReader(BytesIO(response.content)).pages


def read_page_links(page):
    codes = [image.image.convert("L") for image in page.images]
    return [zxingcpp.read_barcode(code, is_pure=True).text for code in codes]


def test_printed_code_is_the_assets_link(tenant):
    create_asset(tenant)
    asset = create_asset(tenant)

    [page] = get_label_pages(tenant, assetId=asset.id)

    assert read_page_links(page) == [f"http://testserver/a/{asset.id}"]


def test_label_prints_tag_and_name_as_text(tenant):
    create_asset(tenant, asset_tag="LD-014", name="Llŷr <b> ladder")

    [page] = get_label_pages(tenant)

    assert page.extract_text().splitlines()[:2] == ["LD-014", "Llŷr <b> ladder"]


@require_font_for("王")
def test_label_prints_a_name_in_a_fallback_font(tenant):
    create_asset(tenant, name="王伟 ladder")

    [page] = get_label_pages(tenant)

    assert page.extract_text().splitlines()[1] == "王伟 ladder"


def test_long_tag_is_wrapped_in_full(tenant):
    create_asset(tenant, asset_tag="HIRE-2026-NORTHERN-0000123456-DEPOT-B")

    [page] = get_label_pages(tenant)

    assert page.extract_text().splitlines()[:3] == ["HIRE-2026-", "NORTHERN-", "0000123456-DEPOT-B"]


def test_long_name_is_truncated(tenant):
    create_asset(tenant, name="W" * 120)

    [page] = get_label_pages(tenant)

    assert page.extract_text().splitlines()[4] == "WWWWWWWWW…"


def test_page_holds_21_labels(tenant):
    template = create_template(tenant)
    for _ in range(22):
        create_asset(tenant, template)

    assert [len(page.images) for page in get_label_pages(tenant)] == [21, 1]


def test_site_filter_excludes_other_sites(tenant):
    create_asset(tenant)
    asset = create_asset(tenant, site=SiteFactory(organisation=tenant.organisation))

    [page] = get_label_pages(tenant, siteId=asset.site_id)

    assert read_page_links(page) == [f"http://testserver/a/{asset.id}"]


def test_export_without_unarchived_assets_is_refused(tenant):
    archive_asset(actor=tenant.admin, asset=create_asset(tenant))

    response = tenant.supervisor_client.get("/assets/labels.pdf")

    assert (response.status_code, response.json()["code"]) == (422, "no_assets_to_label")


def test_selection_is_printed_in_tag_order(tenant):
    second, first, _ = (create_asset(tenant, asset_tag=tag) for tag in ["B", "A", "C"])

    response = tenant.supervisor_client.post("/assets/labels.pdf", {"assetIds": [second.id, first.id]})

    [page] = PdfReader(BytesIO(response.content)).pages
    assert read_page_links(page) == [f"http://testserver/a/{asset.id}" for asset in (first, second)]


@pytest.mark.parametrize(("size", "last_position"), [("standard", 21), ("small", 65)])
def test_labels_continue_on_the_next_sheet_from_the_start_position(tenant, size, last_position):
    for _ in range(3):
        create_asset(tenant)

    pages = get_label_pages(tenant, size=size, startPosition=last_position)

    assert [len(page.images) for page in pages] == [1, 2]


def test_start_position_beyond_the_sheet_is_refused(tenant):
    response = tenant.supervisor_client.get("/assets/labels.pdf", {"startPosition": 22})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["startPosition"])


def test_small_label_is_readable_when_printed_at_300_dpi(tenant, settings):
    settings.PUBLIC_URL = "https://equipment.aire-plant-hire.example"
    asset = create_asset(tenant)

    response = tenant.supervisor_client.get("/assets/labels.pdf", {"size": "small"})

    sheet = pypdfium2.PdfDocument(response.content)[0].render(scale=300 / 72).to_pil()
    assert zxingcpp.read_barcode(sheet).text == f"https://equipment.aire-plant-hire.example/a/{asset.id}"
