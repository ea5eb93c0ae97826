import hashlib
import secrets

from django.utils import timezone

from partners.models import ApiKey
from spas.models import Spa


def create_api_key(*, name: str, spa: Spa | None) -> tuple[ApiKey, str]:
    """Return the new record and its key. The key is not stored and cannot be shown again."""
    key = f"vtv_{secrets.token_urlsafe(32)}"
    return ApiKey.objects.create(name=name, spa=spa, key_hash=hash_api_key(key)), key


def revoke_api_key(*, api_key: ApiKey) -> None:
    ApiKey.objects.filter(id=api_key.id, revoked_at=None).update(revoked_at=timezone.now())


def hash_api_key(key: str) -> str:
    """A key has 256 random bits, so an unkeyed hash is safe and outlives a `SECRET_KEY` change."""
    return hashlib.sha256(key.encode()).hexdigest()
