from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.health import is_redis_reachable
from dev.databases import create_database, drop_database, has_database


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database if it is missing, and migrates it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        if not is_redis_reachable():
            raise CommandError("Cannot reach Redis. Start it or set REDIS_URL.")
        try:
            if options["reset"]:
                drop_database(settings.DATABASE_NAME)
            if not has_database(settings.DATABASE_NAME):
                create_database(settings.DATABASE_NAME)
        except psycopg.Error as error:
            raise CommandError(
                f"Cannot use PostgreSQL. Start it or set DATABASE_URL. {error}"
            ) from None
        call_command("migrate", verbosity=0)
