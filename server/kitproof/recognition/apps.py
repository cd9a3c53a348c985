from django.apps import AppConfig


class RecognitionConfig(AppConfig):
    name = "kitproof.recognition"
    # The prefix of the stored tables and the app name in the stored migration history.
    label = "vision"
