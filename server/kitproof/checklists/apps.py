from django.apps import AppConfig

from kitproof.accounts.signals import organisation_created


class ChecklistsConfig(AppConfig):
    name = "kitproof.checklists"

    def ready(self) -> None:
        from kitproof.checklists.services import create_starter_templates

        organisation_created.connect(create_starter_templates)
