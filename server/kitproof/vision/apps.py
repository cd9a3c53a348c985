from django.apps import AppConfig

from kitproof.assets.signals import assets_changed
from kitproof.media.signals import media_uploaded


class VisionConfig(AppConfig):
    name = "kitproof.vision"

    def ready(self) -> None:
        from kitproof.vision.tasks import enqueue_changed_assets, enqueue_uploaded_reference

        assets_changed.connect(enqueue_changed_assets)
        media_uploaded.connect(enqueue_uploaded_reference)
