"""Frappe's REST resources: `/api/resource/<doctype>`, with the result under `data`."""

from typing import Any
from urllib.parse import quote

import orjson

from kitproof.hr.client import HrClient
from kitproof.hr.errors import FailureCode, HrReadError

Document = dict[str, Any]

PAGE_SIZE = 500
MAX_DOCUMENT_COUNT = 100_000


def fetch_json(client: HrClient, path: str, params: dict[str, Any] | None = None) -> Any:
    url = client.base_url.copy_with(raw_path=path.encode()).copy_with(params=params)
    return orjson.loads(client.fetch_content(url))


def fetch_major_version(client: HrClient, app_name: str) -> int:
    apps = fetch_json(client, "/api/method/frappe.utils.change_log.get_versions")["message"]
    return int(apps[app_name]["version"].partition(".")[0])


def fetch_resource(client: HrClient, *path_segments: str, params: dict[str, Any] | None = None) -> Any:
    path = "/".join(["/api/resource", *(quote(segment, safe="") for segment in path_segments)])
    return fetch_json(client, path, params)["data"]


def list_documents(
    client: HrClient, doctype: str, fields: list[str], **conditions: list[list[Any]]
) -> dict[str, Document]:
    """Return every matching document, keyed by its `name`, which `fields` must include.

    Frappe reports no total count, so pages are requested until one is empty.
    """
    json_params = {"fields": fields, **conditions}
    params = {name: orjson.dumps(value).decode() for name, value in json_params.items()}
    documents: dict[str, Document] = {}
    while len(documents) <= MAX_DOCUMENT_COUNT:
        offset = len(documents)
        paging = {"order_by": "name asc", "limit_start": offset, "limit_page_length": PAGE_SIZE}
        page = fetch_resource(client, doctype, params=params | paging)
        if page == []:
            return documents
        documents |= {document["name"]: document for document in page}
        if not page or len(documents) != offset + len(page):
            raise HrReadError(FailureCode.RESPONSE_INVALID, f"The pages of {doctype} are inconsistent.")
    raise HrReadError(FailureCode.RESPONSE_TOO_LARGE, f"{doctype} exceeds {MAX_DOCUMENT_COUNT} documents.")
