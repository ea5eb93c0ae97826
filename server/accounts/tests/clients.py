from rest_framework.test import APIClient

from accounts.services import create_session
from accounts.tokens import issue_access_token


def create_token_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def create_user_client(user):
    return create_token_client(issue_access_token(create_session(phone=user.phone)))
