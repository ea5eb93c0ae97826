from django.contrib.auth.models import AnonymousUser
from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from partners.models import ApiKey
from partners.services import hash_api_key


class ApiKeyAuthentication(TokenAuthentication):
    keyword = "Api-Key"

    def authenticate_credentials(self, key: str) -> tuple[AnonymousUser, ApiKey]:
        active_keys = ApiKey.objects.filter(revoked_at=None).select_related("spa")
        api_key = active_keys.filter(key_hash=hash_api_key(key)).first()
        if api_key is None:
            raise AuthenticationFailed("The API key is unknown or revoked.")
        return AnonymousUser(), api_key


class ApiKeyScheme(TokenScheme):
    """Gives API keys their own security scheme in the OpenAPI file."""

    target_class = "partners.authentication.ApiKeyAuthentication"
    name = "apiKeyAuth"
    priority = 1
