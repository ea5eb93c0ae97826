from collections.abc import Iterator
from pathlib import Path
from typing import Any

from dev.check_command import CheckCommand
from dev.fault_injection.scenario import run_scenario
from dev.results import CheckResult


class Command(CheckCommand):
    help = "Checks that alerts and check-ins survive killed processes, on a temporary cluster."

    def run_checks(self, *, output_directory: Path, **options: Any) -> Iterator[CheckResult]:
        return run_scenario(output_directory=output_directory)
