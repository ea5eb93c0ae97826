import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the apps, so it must precede any import of a model.
http_application = get_asgi_application()

from accounts.consumers import EventsConsumer

application = ProtocolTypeRouter(
    {
        "http": http_application,
        # Django's stubs accept only HTTP views in `path`.
        "websocket": URLRouter([path("events", EventsConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
