import unicodedata

import phonenumbers


def normalize_phone_number(text: str) -> str | None:
    """Return the E.164 form of an international number, or None when `text` is not a valid one."""
    # Contact lists add direction marks (category Cf) and non-breaking spaces (Zs).
    characters = [char for char in text if unicodedata.category(char) not in ("Cf", "Zs")]
    try:
        number = phonenumbers.parse("".join(characters))
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
