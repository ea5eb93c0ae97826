"""Settings of the pytest suite."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

# Concurrency tests hold one connection per thread.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 24
