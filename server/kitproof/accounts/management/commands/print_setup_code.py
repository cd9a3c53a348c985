from typing import Any

from django.core.management import BaseCommand

from kitproof.accounts.setup_code import compute_setup_code


class Command(BaseCommand):
    help = "Print the code that the app asks for when the first organisation is created."

    def handle(self, *arguments: Any, **options: Any) -> str:
        return compute_setup_code()
