from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from partners.services import create_api_key
from spas.models import Spa


class Command(BaseCommand):
    help = "Creates a partner API key and prints it once, as the last line."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="The system that will use the key.")
        scope = parser.add_mutually_exclusive_group(required=True)
        scope.add_argument("--spa", type=UUID, metavar="ID", help="Create a key for this spa.")
        scope.add_argument("--platform", action="store_true", help="Create a platform key.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            spa = None if options["platform"] else Spa.objects.get(id=options["spa"])
        except Spa.DoesNotExist:
            raise CommandError(f"Spa {options['spa']} does not exist.") from None

        api_key, key = create_api_key(name=options["name"], spa=spa)
        self.stdout.write(f"Created API key {api_key.id}. It is not shown again:\n{key}")
