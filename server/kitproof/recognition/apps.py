from django.apps import AppConfig

from kitproof.assets.signals import assets_changed
from kitproof.media.signals import media_uploaded


class RecognitionConfig(AppConfig):
    name = "kitproof.recognition"
    # The prefix of the stored tables and the app name in the stored migration history.
    label = "vision"

    def ready(self) -> None:
        from kitproof.recognition.tasks import enqueue_changed_assets, enqueue_uploaded_reference

        assets_changed.connect(enqueue_changed_assets)
        media_uploaded.connect(enqueue_uploaded_reference)
