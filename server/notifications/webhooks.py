"""Requests that follow the Standard Webhooks specification."""

import base64
import ipaddress
import secrets
import socket
import ssl
from functools import cache

import httpx
from django.conf import settings
from django.utils import timezone
from standardwebhooks import Webhook

REQUEST_TIMEOUT_SEC = 5


class WebhookError(Exception):
    """The target is not allowed, or it did not accept the request."""


def generate_webhook_secret() -> str:
    return "whsec_" + base64.b64encode(secrets.token_bytes(32)).decode()


def resolve_webhook_address(url: str) -> str:
    """Return the IP address to connect to, or raise unless `url` is a public HTTPS target."""
    try:
        target = httpx.URL(url)
        records = socket.getaddrinfo(target.raw_host.decode(), None, type=socket.SOCK_STREAM)
    except (httpx.InvalidURL, OSError, UnicodeError) as error:
        raise WebhookError(f"The host of `url` cannot be resolved: {error}") from error

    addresses = [ipaddress.ip_address(socket_address[0]) for *_, socket_address in records]
    if not settings.WEBHOOKS_ALLOW_LOCAL_TARGETS:
        if target.scheme != "https":
            raise WebhookError("`url` must use https.")
        if not all(_is_public_address(address) for address in addresses):
            raise WebhookError("The host of `url` must resolve to public addresses only.")
    return str(addresses[0])


def post_webhook(*, url: str, secret: str, message_id: str, body: str) -> None:
    target = httpx.URL(url)
    now = timezone.now()
    headers = {
        "content-type": "application/json",
        "host": target.netloc.decode(),
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(message_id, now, body),
    }
    # The request goes to the address that was checked: a second lookup could return another one.
    pinned_url = target.copy_with(host=resolve_webhook_address(url))
    with (
        httpx.Client(
            timeout=REQUEST_TIMEOUT_SEC,
            verify=_get_ssl_context(),
            follow_redirects=False,
            trust_env=False,
        ) as client,
        # Streaming leaves the response body, which can be of any size, unread.
        client.stream(
            "POST",
            pinned_url,
            content=body,
            headers=headers,
            extensions={"sni_hostname": target.raw_host.decode()},
        ) as response,
    ):
        if not response.is_success:
            raise WebhookError(f"The receiver answered with status {response.status_code}.")


def _is_public_address(address: ipaddress.IPv4Address | ipaddress.IPv6Address) -> bool:
    # `is_global` is true for site-local addresses and, in older Python releases, for 6to4 ones.
    if isinstance(address, ipaddress.IPv6Address) and (address.is_site_local or address.sixtofour):
        return False
    # The reserved IPv6 ranges include the IPv4-mapped and NAT64 ones.
    return address.is_global and not address.is_multicast and not address.is_reserved


@cache
def _get_ssl_context() -> ssl.SSLContext:
    """Load the certificate authorities once: loading them takes longer than a request."""
    return httpx.create_ssl_context(trust_env=False)
