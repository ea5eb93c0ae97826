from typing import Any

from django.db import transaction

from notifications.services import redirect_unsent_webhooks
from notifications.webhooks import generate_webhook_secret
from spas.models import Spa, SpaManager, WebhookEndpoint


@transaction.atomic
def create_spa(*, managers: list[dict[str, str]], **spa_fields: Any) -> Spa:
    spa = Spa.objects.create(**spa_fields)
    SpaManager.objects.bulk_create(SpaManager(spa=spa, **manager) for manager in managers)
    return spa


@transaction.atomic
def set_webhook_endpoint(*, spa: Spa, url: str) -> WebhookEndpoint:
    """Set the URL with a new secret. Webhooks that are not yet sent go to the new URL."""
    secret = generate_webhook_secret()
    if previous := WebhookEndpoint.objects.select_for_update().filter(spa=spa).first():
        redirect_unsent_webhooks(previous_secret=previous.secret, url=url, secret=secret)
    endpoint, _ = WebhookEndpoint.objects.update_or_create(
        spa=spa, defaults={"url": url, "secret": secret}
    )
    return endpoint
