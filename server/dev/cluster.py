"""The processes of a deployment on loopback ports, with their own Redis."""

import os
import shlex
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

from dev.databases import get_database_url
from dev.processes import LOOPBACK_ADDRESS, ChildProcess, find_free_port

REDIS_COMMAND = "redis-server --bind {host} --port {port} --dir {directory} --save ''"
WEB_COMMAND = (
    "{python} -m gunicorn config.wsgi --bind {host}:{port} --threads 4 --no-control-socket"
)
EVENTS_COMMAND = (
    "{python} -m uvicorn config.asgi:application --host {host} --port {port}"
    " --ws-max-size 4096 --lifespan off --log-level warning"
)
WORKER_COMMAND = "{python} -m celery --app config worker --concurrency 4"
BEAT_COMMAND = "{python} -m celery --app config beat --schedule {directory}/beat-schedule"


@contextmanager
def run_processes(
    commands: dict[str, str],
    *,
    database_name: str,
    variables: dict[str, str],
    output_directory: Path,
) -> Iterator[dict[str, ChildProcess]]:
    """Run Redis and `commands`, and yield the processes by name. `{port}` becomes a free port."""
    commands = {"redis": REDIS_COMMAND, **commands}
    environment = {
        **os.environ,
        "DATABASE_URL": get_database_url(database_name),
        "MEDIA_ROOT": str(output_directory / "media"),
        **variables,
    }
    processes = {}
    with ExitStack() as stack:
        for name, template in commands.items():
            port = find_free_port() if "{port}" in template else None
            values = {"python": sys.executable, "host": LOOPBACK_ADDRESS, "port": port}
            command = [
                word.format(directory=output_directory, **values) for word in shlex.split(template)
            ]
            processes[name] = ChildProcess(name, command, environment, output_directory, port)
            stack.callback(processes[name].kill)
            processes[name].start()
            environment["REDIS_URL"] = f"redis://{processes['redis'].address}/0"
        yield processes
