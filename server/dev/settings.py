"""Development settings: the production settings with local defaults and the fake SMS gateway."""

import warnings
from pathlib import Path

import environ

# Variables that are already set take precedence over this file.
environ.Env.read_env(Path(__file__).with_name("defaults.env"))

from config.settings import *  # noqa: F403
from config.settings import (
    BASE_DIR,
    CELERY_BROKER_TRANSPORT_OPTIONS,
    DATABASES,
    INSTALLED_APPS,
    LOGGING,
)

DEBUG = True
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"

# Servers on different databases, such as the dev and end-to-end ones, share no tasks or messages.
DATABASE_NAME = DATABASES["default"]["NAME"]
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{DATABASE_NAME}:"
FAKE_SMS_PATH = BASE_DIR / "build" / f"sms-{DATABASE_NAME}.jsonl"

SMS_GATEWAY_CLASS = "dev.sms.FakeSmsGateway"
WEBHOOKS_ALLOW_LOCAL_TARGETS = True

SECURE_SSL_REDIRECT = False
CSRF_COOKIE_SECURE = False
SESSION_COOKIE_SECURE = False

STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
# WhiteNoise streams files synchronously. Only development serves them over ASGI.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")

LOGGING["formatters"]["default"] = {"format": "%(levelname)s %(message)s"}
# uvicorn prints its own line per request, and the periodic tasks would add four every 10 seconds.
LOGGING["loggers"] |= {"core.middleware": {"level": "WARNING"}, "celery": {"level": "WARNING"}}
