"""The spas' webhook endpoint, on a free loopback port."""

import json
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any

from dev.processes import LOOPBACK_ADDRESS


class WebhookReceiver(HTTPServer):
    def __init__(self) -> None:
        super().__init__((LOOPBACK_ADDRESS, 0), RecordingHandler)
        self.url = f"http://{LOOPBACK_ADDRESS}:{self.server_port}/webhook"
        self.payloads_by_id: dict[str, Any] = {}


class RecordingHandler(BaseHTTPRequestHandler):
    server: WebhookReceiver

    def do_POST(self) -> None:
        # The body is empty if the worker was killed after sending the headers.
        if body := self.rfile.read(int(self.headers["Content-Length"])):
            self.server.payloads_by_id[self.headers["webhook-id"]] = json.loads(body)
            self.send_response_only(HTTPStatus.NO_CONTENT)
            self.end_headers()
