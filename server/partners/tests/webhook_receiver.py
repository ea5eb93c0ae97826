from http.server import BaseHTTPRequestHandler, HTTPServer

from standardwebhooks import Webhook


class WebhookReceiver(HTTPServer):
    """A spa's endpoint, on a free loopback port."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RecordingHandler)
        self.requests = []
        self.status_code = 204
        self.secret = None

    def register_endpoint(self, spa_client):
        url = f"http://127.0.0.1:{self.server_port}/webhook"
        self.secret = spa_client.put("/partner/webhook", {"url": url}).json()["secret"]

    def verify_payloads(self):
        """Return the payload of each request. Raise unless all are signed with `secret`."""
        return [Webhook(self.secret).verify(body, headers) for headers, body in self.requests]


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append((dict(self.headers), body))
        self.send_response_only(self.server.status_code)
        self.end_headers()
