"""The fake SMS gateway. Its messages go to a file, which the server and the worker share."""

import json
import logging
from typing import TypedDict

from django.conf import settings

logger = logging.getLogger(__name__)


class SentMessage(TypedDict):
    to: str
    text: str


class FakeSmsGateway:
    def send_message(self, *, to: str, text: str) -> None:
        settings.FAKE_SMS_PATH.parent.mkdir(exist_ok=True)
        with settings.FAKE_SMS_PATH.open("a") as file:
            file.write(json.dumps(SentMessage(to=to, text=text)) + "\n")
        logger.info("SMS to %s: %s", to, text)


def read_sent_messages(*, to: str | None = None) -> list[SentMessage]:
    """Return the messages, newest first: all of them, or those to the E.164 number `to`."""
    if not settings.FAKE_SMS_PATH.exists():
        return []
    messages = [json.loads(line) for line in settings.FAKE_SMS_PATH.read_text().splitlines()]
    return [message for message in reversed(messages) if to in (None, message["to"])]
