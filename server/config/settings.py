"""Production settings. A variable that is read without a default is required."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from celery.schedules import crontab

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

# Product

PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
OPERATOR_NAME: str = env.str("OPERATOR_NAME")
OPERATOR_EMAIL: str = env.str("OPERATOR_EMAIL")
TERMS_VERSION = "2027-01-08"

# ISO 3166 codes of the countries whose numbers may sign in. An empty list allows every country.
SIGN_IN_COUNTRY_CODES: list[str] = env.list("SIGN_IN_COUNTRY_CODES", default=[])
SIGN_IN_REQUESTS_PER_IP_PER_HOUR: int = env.int("SIGN_IN_REQUESTS_PER_IP_PER_HOUR", default=60)

# Outgoing messages. No variable can select another gateway or allow local webhook targets.

SMS_GATEWAY_CLASS = "notifications.kannel.KannelSmsGateway"
SMS_SENDER: str = env.str("SMS_SENDER")
KANNEL_URL: str = env.str("KANNEL_URL")
KANNEL_USERNAME: str = env.str("KANNEL_USERNAME")
KANNEL_PASSWORD: str = env.str("KANNEL_PASSWORD")

WEBHOOKS_ALLOW_LOCAL_TARGETS = False

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL
EMAIL_TIMEOUT = 10

# Django

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
AUTH_USER_MODEL = "accounts.User"

INSTALLED_APPS = [
    # Each project app imports only the apps listed before it.
    "core",
    "notifications",
    "accounts",
    "therapists",
    "spas",
    "activity",
    "bookings",
    "memberships",
    "availability",
    "checkin",
    "reviews",
    "sos",
    "reports",
    "profiles",
    "partners",
    "pages",
    # Libraries come last, so that project templates override theirs.
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "core.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "core.middleware.NoStoreMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "core.context_processors.get_operator_context",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
                "django.template.context_processors.request",
            ]
        },
    }
]

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    "timeout": 5,
}

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedStaticFilesStorage"},
}
if s3_bucket := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": s3_bucket,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
        },
    }

STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "staticfiles"

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^(health|ready)$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True

AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "core.logging.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        # Replaces Django's own handlers, so that its records reach only the root handler.
        "django": {"handlers": [], "level": "NOTSET"},
        # RequestLogMiddleware already logs every refusal.
        "django.request": {"level": "ERROR"},
        # Below WARNING, these libraries log URLs and headers. A Kannel URL holds the SMS text.
        **{name: {"level": "WARNING"} for name in ("botocore", "httpcore", "httpx")},
    },
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["therapists.permissions.HasProfile"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.JsonRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    # At 0, the client address is the socket's peer and X-Forwarded-For is ignored. There is no
    # default, because behind a proxy 0 would give all users one rate limit.
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT"),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=30)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Vetiver API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_PATCH": False,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ActivityType": "activity.models.ACTIVITY_TYPES",
        "BookingStatus": "bookings.models.BookingStatus",
        "CheckInMethod": "bookings.models.CheckInMethod",
        "ClosedSosStatus": "sos.serializers.CLOSED_STATUSES",
        "DeletionBlockerType": "profiles.selectors.BlockerType",
        "ErrorReason": "core.errors.Reason",
        "LiveEventType": "notifications.events.EventType",
        "SosStatus": "sos.models.SosStatus",
        "MembershipStatus": "spas.models.MembershipStatus",
        "MembershipDecision": "partners.serializers.memberships.MEMBERSHIP_DECISIONS",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

# Live events and background jobs

REDIS_URL: str = env.str("REDIS_URL")

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # `socket_timeout` must exceed the layer's 5 s blocking read, or idle sockets are closed.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 15}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
# A request must not wait for an unreachable broker: its deliveries are already in the database.
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_QUEUES = {name: {"routing_key": name} for name in ("celery", "sms", "email", "webhook")}
CELERY_TASK_IGNORE_RESULT = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "enqueue-due-deliveries": {
        "task": "notifications.tasks.enqueue_due_deliveries",
        "schedule": timedelta(seconds=10),
        # Sweeps that accumulate while no worker runs are dropped.
        "options": {"expires": 10},
    },
    "repeat-unacknowledged-alerts": {
        "task": "sos.tasks.repeat_unacknowledged_alerts",
        "schedule": timedelta(seconds=10),
    },
    "complete-finished-bookings": {
        "task": "bookings.tasks.complete_finished_bookings",
        "schedule": timedelta(minutes=1),
    },
    **{
        task_name: {"task": task_name, "schedule": crontab(minute=0)}
        for task_name in (
            "accounts.tasks.purge_expired_credentials",
            "activity.tasks.purge_old_activity",
            "checkin.tasks.purge_expired_tokens",
            "core.tasks.purge_attempt_logs",
            "notifications.tasks.purge_old_deliveries",
        )
    },
}
