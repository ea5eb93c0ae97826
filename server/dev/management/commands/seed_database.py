from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from dev.sample_data import APPROVED_THERAPIST_PHONE
from dev.seed import seed_database


class Command(BaseCommand):
    help = "Creates sample spas, therapists and bookings around the current time."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--timezone", default="UTC", help="The sample spas' zone, if it is daytime there."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        seed_database(preferred_timezone=options["timezone"])
        self.stdout.write(f"Seeded the database. Sign in with {APPROVED_THERAPIST_PHONE}.")
