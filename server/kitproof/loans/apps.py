from django.apps import AppConfig

from kitproof.issues.signals import issue_opened


class LoansConfig(AppConfig):
    name = "kitproof.loans"

    def ready(self) -> None:
        from kitproof.loans.services import warn_borrowers

        issue_opened.connect(warn_borrowers)
