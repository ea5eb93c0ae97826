from django.apps import AppConfig


class SosConfig(AppConfig):
    name = "sos"
    verbose_name = "SOS"

    def ready(self) -> None:
        from notifications.sending import delivery_sent
        from sos.services import mark_alert_delivered

        delivery_sent.connect(mark_alert_delivered)
