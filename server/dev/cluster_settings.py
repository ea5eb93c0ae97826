"""Settings of the processes in `dev.cluster`: production's, without TLS or e-mail."""

from config.settings import *  # noqa: F403

EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"
WEBHOOKS_ALLOW_LOCAL_TARGETS = True

SECURE_SSL_REDIRECT = False
STATIC_ROOT = None
