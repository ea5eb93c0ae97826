from django.utils.crypto import salted_hmac


def compute_keyed_hash(*, purpose: str, value: str) -> str:
    """Return an HMAC of `value` under `SECRET_KEY`, as 64 hexadecimal digits.

    Short values such as six-digit codes need the key: their plain hash is reversed by enumeration.
    """
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
