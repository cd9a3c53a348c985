from django.apps import AppConfig

from kitproof.assets.signals import assets_changed
from kitproof.issues.signals import issue_opened


class LoansConfig(AppConfig):
    name = "kitproof.loans"

    def ready(self) -> None:
        from kitproof.loans.loan_requests import cancel_archived_asset_requests
        from kitproof.loans.services import warn_borrowers

        assets_changed.connect(cancel_archived_asset_requests)
        issue_opened.connect(warn_borrowers)
