import shutil
import signal
import tempfile
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.results import CheckResult


class CheckCommand(BaseCommand):
    """Prints the results of checks on temporary processes, and fails if one of them does."""

    requires_system_checks = []

    def run_checks(self, *, output_directory: Path, **options: Any) -> Iterator[CheckResult | str]:
        """Yield results, and lines to print between them."""
        raise NotImplementedError

    def handle(self, *args: Any, **options: Any) -> None:
        # By default, SIGTERM exits without stopping the child processes or dropping the database.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        output_directory = Path(tempfile.mkdtemp(prefix="vetiver-"))
        self.stdout.write(f"Logs are in {output_directory}. They are deleted if all checks pass.")

        failure_count = 0
        for result in self.run_checks(output_directory=output_directory, **options):
            self.stdout.write(str(result))
            self.stdout.flush()
            if isinstance(result, CheckResult) and not result.is_passed:
                failure_count += 1

        if failure_count:
            raise CommandError(f"Failed checks: {failure_count}.")
        shutil.rmtree(output_directory)
        self.stdout.write("All checks passed.")
