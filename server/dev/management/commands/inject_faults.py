import shutil
import signal
import tempfile
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.fault_injection.scenario import run_scenario


class Command(BaseCommand):
    help = "Checks that alerts and check-ins survive killed processes, on a temporary cluster."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        # By default, SIGTERM exits without stopping the child processes or dropping the database.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        output_directory = Path(tempfile.mkdtemp(prefix="vetiver-faults-"))
        self.stdout.write(f"Logs are in {output_directory}. They are deleted if all checks pass.")

        failure_count = 0
        for result in run_scenario(output_directory=output_directory):
            self.stdout.write(str(result))
            if not result.is_passed:
                failure_count += 1

        if failure_count:
            raise CommandError(f"Failed checks: {failure_count}.")
        shutil.rmtree(output_directory)
        self.stdout.write("All checks passed.")
