from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import console, views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev", console.show_console),
    path("dev/actions", console.run_action),
    path("dev/sms", views.list_sent_sms),
]
