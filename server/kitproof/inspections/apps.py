from django.apps import AppConfig

from kitproof.issues.signals import issue_opened


class InspectionsConfig(AppConfig):
    name = "kitproof.inspections"

    def ready(self) -> None:
        from kitproof.inspections.issue_receivers import notify_supervisors, suspend_recurring_check

        issue_opened.connect(suspend_recurring_check)
        issue_opened.connect(notify_supervisors)
