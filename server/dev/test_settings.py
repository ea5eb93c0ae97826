"""Settings of the pytest suite."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

# Concurrency tests hold one connection per thread.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 24
