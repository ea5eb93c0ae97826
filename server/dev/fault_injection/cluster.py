from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from django.core.management import call_command
from django.test import override_settings

from dev.cluster import BEAT_COMMAND, EVENTS_COMMAND, WEB_COMMAND, WORKER_COMMAND, run_processes
from dev.databases import create_temporary_database, use_database
from dev.processes import ChildProcess

COMMANDS = {
    "worker": WORKER_COMMAND,
    "beat": BEAT_COMMAND,
    "web-0": WEB_COMMAND,
    "web-1": WEB_COMMAND,
    "events": EVENTS_COMMAND,
}


@dataclass(frozen=True)
class Cluster:
    redis: ChildProcess
    web_processes: list[ChildProcess]
    events: ChildProcess
    worker: ChildProcess
    beat: ChildProcess


@contextmanager
def run_cluster(*, output_directory: Path) -> Iterator[Cluster]:
    """Run a cluster. Meanwhile, this process uses its database and reads its fake SMS file."""
    sms_path = output_directory / "sms.jsonl"
    with (
        create_temporary_database("cluster") as database_name,
        use_database(database_name),
        override_settings(FAKE_SMS_PATH=sms_path),
    ):
        call_command("migrate", verbosity=0)
        with run_processes(
            COMMANDS,
            database_name=database_name,
            variables={
                "DJANGO_SETTINGS_MODULE": "dev.fault_injection.settings",
                "FAKE_SMS_PATH": str(sms_path),
            },
            output_directory=output_directory,
        ) as processes:
            yield Cluster(
                redis=processes["redis"],
                web_processes=[processes["web-0"], processes["web-1"]],
                events=processes["events"],
                worker=processes["worker"],
                beat=processes["beat"],
            )
