from django.urls import path

from core import health

urlpatterns = [
    path("health", health.report_liveness),
    path("ready", health.report_readiness),
]
