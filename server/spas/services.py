from typing import Any

from django.db import transaction

from spas.models import Spa, SpaManager


@transaction.atomic
def create_spa(*, managers: list[dict[str, str]], **spa_fields: Any) -> Spa:
    spa = Spa.objects.create(**spa_fields)
    SpaManager.objects.bulk_create(SpaManager(spa=spa, **manager) for manager in managers)
    return spa
