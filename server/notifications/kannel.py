from functools import cache

import httpx
from django.conf import settings

from notifications.sms import SmsError

REQUEST_TIMEOUT_SEC = 5
GSM_CODING = 0
UCS2_CODING = 2


class KannelSmsGateway:
    """Sends through the `sendsms` HTTP interface of Kannel."""

    def send_message(self, *, to: str, text: str) -> None:
        # The backtick is the one printable ASCII character that the GSM alphabet lacks.
        is_gsm_text = text.isascii() and "`" not in text
        parameters: dict[str, str | int] = {
            "username": settings.KANNEL_USERNAME,
            "password": settings.KANNEL_PASSWORD,
            "from": settings.SMS_SENDER,
            "to": to,
            "text": text,
            "charset": "UTF-8",
            "coding": GSM_CODING if is_gsm_text else UCS2_CODING,
        }
        try:
            response = _get_http_client().get(settings.KANNEL_URL, params=parameters)
        except httpx.HTTPError as error:
            # The cause is dropped because its request holds the password and the text.
            raise SmsError(f"The request to Kannel failed with {type(error).__name__}.") from None

        # Kannel also answers 202 with "3: Queued for later delivery" when it has no carrier link.
        if not response.text.startswith("0:"):
            summary = "no carrier link" if response.is_success else "request refused"
            raise SmsError(f"Kannel answered with status {response.status_code}: {summary}.")


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client(timeout=REQUEST_TIMEOUT_SEC, trust_env=False)
