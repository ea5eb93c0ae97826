"""Keeps a spreadsheet from evaluating or converting the text of a CSV cell, which quotes do not."""

import re

FORMULA_PREFIXES = ("=", "+", "-", "@")

# In the languages of the app.
BOOLEAN_WORDS = {"true", "false", "verdadero", "falso"}
MONTH_NAMES = [
    ("january", "enero"),
    ("february", "febrero"),
    ("march", "marzo"),
    ("april", "abril"),
    ("may", "mayo"),
    ("june", "junio"),
    ("july", "julio"),
    ("august", "agosto"),
    ("september", "septiembre"),
    ("october", "octubre"),
    ("november", "noviembre"),
    ("december", "diciembre"),
]
MIN_MONTH_ABBREVIATION_LENGTH = 3

# As in `1E5` and `5 PM`.
NUMBER_SUFFIXES = {"e", "am", "pm"}

WORD_PATTERN = re.compile(r"[^\W\d_]+")


def escape_cell_text(text: str) -> str:
    """Prefix an apostrophe only where `text` needs it, because some spreadsheets display it."""
    normalized_text = text.strip().casefold()
    needs_prefix = (
        normalized_text.startswith(FORMULA_PREFIXES)
        or normalized_text in BOOLEAN_WORDS
        or _is_number_or_date(normalized_text)
    )
    return f"'{text}" if needs_prefix else text


def _is_number_or_date(text: str) -> bool:
    has_digit = any(character.isdecimal() for character in text)
    words = WORD_PATTERN.findall(text)
    return has_digit and all(word in NUMBER_SUFFIXES or _is_month(word) for word in words)


def _is_month(word: str) -> bool:
    return len(word) >= MIN_MONTH_ABBREVIATION_LENGTH and any(
        name.startswith(word) for names in MONTH_NAMES for name in names
    )
