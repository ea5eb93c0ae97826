"""The production rules for webhook targets. The resolver and the transport are always mocks."""

from unittest.mock import patch

import httpx
import pytest

from core.tests.helpers import get_refusal
from notifications.webhooks import WebhookError, generate_webhook_secret, post_webhook

URL = "https://spa.example/webhook"
PUBLIC_ADDRESS = "93.184.216.34"
NON_PUBLIC_ADDRESSES = [
    "0.0.0.0",
    "10.0.0.1",
    "100.64.0.1",
    "127.0.0.1",
    "169.254.0.1",
    "172.16.0.1",
    "192.168.0.1",
    "224.0.0.1",
    "::1",
    "::ffff:10.0.0.1",
    "64:ff9b::10.0.0.1",
    "2002:a00:1::",
    "fc00::1",
    "fe80::1",
    "fec0::1",
]


@pytest.fixture(autouse=True)
def _use_production_rules(settings):
    settings.WEBHOOKS_ALLOW_LOCAL_TARGETS = False


@pytest.fixture(autouse=True)
def resolver_mock():
    # Only this module's reference is replaced, so the database driver keeps the real resolver.
    with patch("notifications.webhooks.socket") as socket_mock:
        socket_mock.getaddrinfo.return_value = build_records(PUBLIC_ADDRESS)
        yield socket_mock.getaddrinfo


@pytest.fixture(autouse=True)
def transport_mock():
    with patch.object(httpx.HTTPTransport, "handle_request") as mock:
        mock.return_value = httpx.Response(204)
        yield mock


def build_records(*addresses):
    return [(None, None, None, "", (address, 0)) for address in addresses]


def send_webhook(url=URL):
    post_webhook(url=url, secret=generate_webhook_secret(), message_id="message-1", body="{}")


def register_url(client, url=URL):
    return client.put("/partner/webhook", {"url": url})


def test_public_https_url_is_registered(spa_client):
    assert register_url(spa_client).status_code == 200


@pytest.mark.parametrize("url", ["http://spa.example/", "ftp://spa.example/", "spa.example"])
def test_url_without_https_is_refused(spa_client, url):
    assert get_refusal(register_url(spa_client, url)) == (400, "invalid_input")


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
def test_host_with_any_non_public_address_is_refused(spa_client, resolver_mock, address):
    resolver_mock.return_value = build_records(PUBLIC_ADDRESS, address)

    assert get_refusal(register_url(spa_client)) == (400, "invalid_input")


def test_unresolvable_host_is_refused(spa_client, resolver_mock):
    resolver_mock.side_effect = OSError

    assert get_refusal(register_url(spa_client)) == (400, "invalid_input")


def test_nothing_is_sent_to_a_host_that_has_become_private(resolver_mock, transport_mock):
    resolver_mock.return_value = build_records("10.0.0.1")

    with pytest.raises(WebhookError, match="public addresses"):
        send_webhook()

    transport_mock.assert_not_called()


def test_nothing_is_sent_over_http(transport_mock):
    with pytest.raises(WebhookError, match="https"):
        send_webhook("http://spa.example/webhook")

    transport_mock.assert_not_called()


def test_request_goes_to_the_checked_address(transport_mock):
    send_webhook()

    assert transport_mock.call_args.args[0].url.host == PUBLIC_ADDRESS


def test_request_names_the_original_host(transport_mock):
    send_webhook()

    request = transport_mock.call_args.args[0]
    assert request.headers["host"] == request.extensions["sni_hostname"] == "spa.example"


def test_redirect_is_not_followed(transport_mock):
    transport_mock.return_value = httpx.Response(307, headers={"location": f"{URL}/moved"})

    with pytest.raises(WebhookError, match="307"):
        send_webhook()

    assert transport_mock.call_count == 1
