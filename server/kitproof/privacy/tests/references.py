from django.apps import apps

from kitproof.accounts.models import User


def list_user_foreign_keys():
    fields = [field for model in apps.get_models() for field in model._meta.concrete_fields]
    return [field for field in fields if field.related_model is User]
