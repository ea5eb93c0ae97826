from unittest import mock

import httpx
import pytest

from notifications.kannel import KannelSmsGateway
from notifications.sms import SmsError

PHONE = "+447400123456"


@pytest.fixture
def handle_request():
    response = httpx.Response(202, text="0: Accepted for delivery")
    with mock.patch("httpx.HTTPTransport.handle_request", return_value=response) as handler:
        yield handler


def send_text(text="123456 is your code"):
    KannelSmsGateway().send_message(to=PHONE, text=text)


def get_sent_parameters(handle_request):
    return handle_request.call_args.args[0].url.params


def test_text_cannot_add_a_parameter(handle_request):
    send_text("Oak & Ember&to=+15555550100")

    assert get_sent_parameters(handle_request).get_list("to") == [PHONE]


@pytest.mark.parametrize(("text", "expected_coding"), [("Asha", "0"), ("Лена", "2"), ("a`b", "2")])
def test_only_text_outside_the_gsm_alphabet_uses_ucs2(handle_request, text, expected_coding):
    send_text(text)

    assert get_sent_parameters(handle_request)["coding"] == expected_coding


@pytest.mark.parametrize(
    ("status_code", "body"), [(202, "3: Queued for later delivery"), (403, "Authorization failed")]
)
def test_answer_other_than_accepted_is_an_error(handle_request, status_code, body):
    handle_request.return_value = httpx.Response(status_code, text=body)

    with pytest.raises(SmsError, match=str(status_code)):
        send_text()


def test_timeout_is_an_error(handle_request):
    handle_request.side_effect = httpx.ReadTimeout("timed out")

    with pytest.raises(SmsError, match="ReadTimeout"):
        send_text()
