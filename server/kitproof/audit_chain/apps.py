from django.apps import AppConfig


class AuditChainConfig(AppConfig):
    name = "kitproof.audit_chain"
    # The prefix of the stored tables and the app name in the stored migration history.
    label = "audit"
