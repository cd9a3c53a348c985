from django.apps import AppConfig

from kitproof.assets.signals import assets_changed


class AssignmentsConfig(AppConfig):
    name = "kitproof.assignments"

    def ready(self) -> None:
        from kitproof.assignments.recurring import handle_assets_changed

        assets_changed.connect(handle_assets_changed)
