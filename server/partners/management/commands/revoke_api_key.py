from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from partners.models import ApiKey
from partners.services import revoke_api_key


class Command(BaseCommand):
    help = "Revokes a partner API key."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("id", type=UUID, help="The id that create_api_key printed.")

    def handle(self, *args: Any, **options: Any) -> None:
        api_key = ApiKey.objects.filter(id=options["id"]).first()
        if api_key is None:
            raise CommandError(f"API key {options['id']} does not exist.")
        revoke_api_key(api_key=api_key)
        self.stdout.write(f"Revoked API key {api_key.id}.")
