from rest_framework.test import APIClient

from partners.services import create_api_key


def create_key_client(key):
    return APIClient(headers={"Authorization": f"Api-Key {key}"})


def create_partner_client(*, spa):
    _, key = create_api_key(name="Test", spa=spa)
    return create_key_client(key)
