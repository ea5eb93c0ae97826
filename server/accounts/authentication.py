from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import AuthSession, User
from accounts.tokens import find_session


class AccessTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, AuthSession]:
        session = find_session(key)
        if session is None:
            raise AuthenticationFailed("The access token is invalid, expired or revoked.")
        return session.user, session


def get_request_session(request: Request) -> AuthSession:
    return cast(AuthSession, request.auth)
