from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsError(Exception):
    """The gateway did not accept a message."""


class SmsGateway(Protocol):
    def send_message(self, *, to: str, text: str) -> None:
        """Send `text` to the E.164 number `to`, or raise `SmsError`."""


def get_sms_gateway() -> SmsGateway:
    gateway_class: type[SmsGateway] = import_string(settings.SMS_GATEWAY_CLASS)
    return gateway_class()
