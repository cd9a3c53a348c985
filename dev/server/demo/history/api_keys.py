"""A key that a dashboard uses, and a revoked one. Their secrets are discarded."""

from demo.context import Demo, Event
from kitproof.api_keys.models import ApiKey
from kitproof.api_keys.services import create_api_key, revoke_api_key
from kitproof.reports.tabular.assets import AssetReport
from kitproof.reports.tabular.exports import export_report_csv

USED_KEY_NAME = "Power BI safety dashboard"
REVOKED_KEY_NAME = "Insurance renewal workbook"


def build_events(demo: Demo) -> list[Event]:
    def get_key(name: str) -> ApiKey:
        return ApiKey.get_visible_rows(demo.admin).get(name=name)

    return [
        Event(demo.get_time(40, 14), lambda: create_api_key(actor=demo.admin, name=REVOKED_KEY_NAME)),
        Event(demo.get_time(20, 10), lambda: create_api_key(actor=demo.admin, name=USED_KEY_NAME)),
        Event(
            demo.get_time(12, 9), lambda: revoke_api_key(actor=demo.admin, api_key=get_key(REVOKED_KEY_NAME))
        ),
        Event(
            demo.get_time(1, 6), lambda: export_report_csv(AssetReport(demo.admin), get_key(USED_KEY_NAME))
        ),
    ]
