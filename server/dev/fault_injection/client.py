import random
import time
from typing import Any

import httpx

# The app's request timeout, and the interval at which it repeats a failed SOS.
REQUEST_TIMEOUT_SEC = 10
RETRY_INTERVAL_SEC = 10
MAX_ATTEMPT_COUNT = 12


class RetryingClient:
    """Sends each attempt to a random web process, as a balancer without health checks would."""

    def __init__(self, addresses: list[str]) -> None:
        self.addresses = addresses
        self.failures: list[str] = []
        self._http_client = httpx.Client(
            timeout=REQUEST_TIMEOUT_SEC, headers={"Connection": "close"}, trust_env=False
        )

    def post_until_accepted(self, path: str, authorization: str, body: object = None) -> Any:
        """Return the response body. Repeat after a network error or a 5xx, and raise on a 4xx."""
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = self._http_client.post(
                    f"http://{random.choice(self.addresses)}{path}",
                    headers={"Authorization": authorization},
                    json=body,
                )
            except httpx.TransportError as error:
                self.failures.append(type(error).__name__)
            else:
                if not response.is_server_error:
                    return response.raise_for_status().json()
                self.failures.append(f"status {response.status_code}")
            time.sleep(RETRY_INTERVAL_SEC)
        raise TimeoutError(f"POST {path} failed {MAX_ATTEMPT_COUNT} times.")
