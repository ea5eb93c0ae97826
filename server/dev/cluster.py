"""The processes of a deployment on loopback ports, with a temporary database and Redis."""

import os
import shlex
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection
from django.test import override_settings

from dev.processes import LOOPBACK_ADDRESS, ChildProcess, find_free_port

WEB_PROCESS_COUNT = 2

REDIS_COMMAND = "redis-server --bind {host} --port {port} --dir {directory} --save ''"
WEB_COMMAND = (
    "{python} -m gunicorn config.wsgi --bind {host}:{port} --threads 4 --no-control-socket"
)
EVENTS_COMMAND = "{python} -m uvicorn config.asgi:application --host {host} --port {port}"
WORKER_COMMAND = "{python} -m celery --app config worker --concurrency 4"
BEAT_COMMAND = "{python} -m celery --app config beat --schedule {directory}/beat-schedule"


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
    redis_port = find_free_port()
    with ExitStack() as stack:
        stack.enter_context(override_settings(FAKE_SMS_PATH=output_directory / "sms.jsonl"))
        environment = {
            **os.environ,
            "DATABASE_URL": stack.enter_context(_use_temporary_database()),
            "DJANGO_SETTINGS_MODULE": "dev.cluster_settings",
            "FAKE_SMS_PATH": str(settings.FAKE_SMS_PATH),
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0",
        }

        def start_process(name: str, template: str, port: int | None = None) -> ChildProcess:
            values = {"python": sys.executable, "host": LOOPBACK_ADDRESS, "port": port}
            command = [
                word.format(directory=output_directory, **values) for word in shlex.split(template)
            ]
            process = ChildProcess(name, command, environment, output_directory, port)
            stack.callback(process.kill)
            process.start()
            return process

        yield Cluster(
            redis=start_process("redis", REDIS_COMMAND, redis_port),
            worker=start_process("worker", WORKER_COMMAND),
            beat=start_process("beat", BEAT_COMMAND),
            web_processes=[
                start_process(f"web-{index}", WEB_COMMAND, find_free_port())
                for index in range(WEB_PROCESS_COUNT)
            ],
            events=start_process("events", EVENTS_COMMAND, find_free_port()),
        )


@contextmanager
def _use_temporary_database() -> Iterator[str]:
    """Switch the default connection to a new, migrated database, and yield its URL."""
    original_name = connection.settings_dict["NAME"]
    connection.settings_dict["TEST"]["NAME"] = f"{original_name}_cluster_{os.getpid()}"
    name = connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
    try:
        yield urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{name}").geturl()
    finally:
        connection.creation.destroy_test_db(original_name, verbosity=0)
