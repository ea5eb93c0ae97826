from typing import Any

import psycopg
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

from core.health import is_redis_reachable


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database if it is missing, and migrates it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        if not is_redis_reachable():
            raise CommandError("Cannot reach Redis. Start it or set REDIS_URL.")
        try:
            create_database(should_reset=options["reset"])
        except psycopg.Error as error:
            raise CommandError(
                f"Cannot use PostgreSQL. Start it or set DATABASE_URL. {error}"
            ) from None
        call_command("migrate", verbosity=0)


def create_database(*, should_reset: bool) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    identifier = sql.Identifier(database_name)
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
        if should_reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        cursor = server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
