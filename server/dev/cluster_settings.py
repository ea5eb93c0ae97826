"""Settings of the processes in `dev.cluster`: production's, without TLS or external messages."""

from pathlib import Path

from config.settings import *  # noqa: F403
from config.settings import env

SMS_GATEWAY_CLASS = "dev.sms.FakeSmsGateway"
FAKE_SMS_PATH = Path(env.str("FAKE_SMS_PATH"))
EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"
WEBHOOKS_ALLOW_LOCAL_TARGETS = True

SECURE_SSL_REDIRECT = False
STATIC_ROOT = None
