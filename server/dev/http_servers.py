from collections.abc import Iterator
from contextlib import contextmanager
from http.server import HTTPServer
from threading import Thread
from typing import TypeVar

ServerT = TypeVar("ServerT", bound=HTTPServer)


@contextmanager
def run_server(server: ServerT) -> Iterator[ServerT]:
    with server:
        Thread(target=server.serve_forever).start()
        try:
            yield server
        finally:
            server.shutdown()
