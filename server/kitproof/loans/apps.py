from typing import Any

from django.apps import AppConfig

from kitproof.assets.signals import assets_changed
from kitproof.issues.signals import issue_opened


class LoansConfig(AppConfig):
    name = "kitproof.loans"

    def ready(self) -> None:
        from kitproof.loans.effects import cancel_archived_asset_requests, warn_borrowers

        def handle_assets_changed(*, write: Any, assets: Any, **kwargs: Any) -> None:
            cancel_archived_asset_requests(write, assets)

        def handle_issue_opened(*, write: Any, issue: Any, **kwargs: Any) -> None:
            if issue.is_blocking:
                warn_borrowers(write, [issue.asset], cause_id=issue.id)

        assets_changed.connect(handle_assets_changed, weak=False)
        issue_opened.connect(handle_issue_opened, weak=False)
