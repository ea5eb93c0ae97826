"""Starts and stops child processes."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

from django.conf import settings

LOOPBACK_ADDRESS = "127.0.0.1"
START_TIMEOUT_SEC = 60
POLL_INTERVAL_SEC = 0.1


@dataclass
class ChildProcess:
    """A command in a process group of its own, so that a signal also reaches its workers."""

    name: str
    command: list[str]
    environment: dict[str, str]
    log_directory: Path
    port: int | None = None
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def address(self) -> str:
        return f"{LOOPBACK_ADDRESS}:{self.port}"

    @property
    def pid(self) -> int | None:
        return self._process.pid if self._process else None

    def start(self) -> None:
        """Start the command, and wait until it listens if it has a `port`."""
        log_path = self.log_directory / f"{self.name}.log"
        with log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        if self.port and not wait_until(self._is_listening, timeout_sec=START_TIMEOUT_SEC):
            raise TimeoutError(f"{self.name} is not listening on {self.address}. See {log_path}.")

    def suspend(self) -> None:
        """Stop the processes without closing their sockets, as a hung server would."""
        if self._process:
            os.killpg(self._process.pid, signal.SIGSTOP)

    def kill(self) -> None:
        if self._process:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None

    def _is_listening(self) -> bool:
        with socket.socket() as client:
            return client.connect_ex((LOOPBACK_ADDRESS, self.port)) == 0


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], bool], *, timeout_sec: float) -> bool:
    """Return whether `condition` became true within `timeout_sec`."""
    deadline = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline:
            return False
        time.sleep(POLL_INTERVAL_SEC)
    return True
