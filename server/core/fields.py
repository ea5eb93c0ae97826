"""Serializer fields that several apps share."""

import unicodedata
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.phone_numbers import normalize_phone_number

CODE_LENGTH = 6
MIN_YEAR = 2000
MAX_YEAR = 2100


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Expected a year from {MIN_YEAR} to {MAX_YEAR}.")


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant. Input needs a UTC offset; output is formatted by the JSON renderer."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format=None, **kwargs)

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("Expected a UTC offset, as in 2027-03-01T14:00Z.")
        validate_year(value)
        return super().enforce_timezone(value)


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class CodeField(serializers.CharField):
    """A one-time code in the digits of any script, with any separators, read as ASCII digits."""

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        digits = [unicodedata.decimal(character) for character in text if character.isdecimal()]
        if len(digits) != CODE_LENGTH:
            raise serializers.ValidationError(f"Expected {CODE_LENGTH} digits, got {len(digits)}.")
        return "".join(map(str, digits))


class SingleLineField(serializers.CharField):
    """Text in which every run of whitespace, line breaks included, becomes one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class PhoneNumberField(serializers.CharField):
    """An international phone number in any notation, read as E.164."""

    def to_internal_value(self, data: Any) -> str:
        phone = normalize_phone_number(super().to_internal_value(data))
        if phone is None:
            raise serializers.ValidationError("Expected a valid number with its +country code.")
        return phone


class MoneyField(serializers.DecimalField):
    """An amount as a decimal string with two places, or three where the third is not zero."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=14, decimal_places=3, min_value=Decimal(0), **kwargs)

    def to_representation(self, value: Decimal) -> str:
        return f"{value:.3f}".removesuffix("0")


class CurrencyField(serializers.RegexField):
    """An ISO 4217 code in any letter case, read as upper case."""

    def __init__(self, **kwargs: Any) -> None:
        error_messages = {"invalid": "Expected an ISO 4217 code, such as USD."}
        super().__init__(r"^[A-Za-z]{3}$", error_messages=error_messages, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).upper()
