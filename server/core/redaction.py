import re

from phonenumbers import PhoneNumberMatcher

REPLACEMENT = "[removed]"
EMAIL_PATTERN = re.compile(r"[\w.+%'-]{1,64}@[\w-]+(?:\.[\w-]+)+")
# In countries with eight-digit or variable-length numbers, these dates are valid phone numbers.
DATE_PATTERN = re.compile(r"(19|20)\d\d([-./]\d\d?){2}|(\d\d?[-./]){2}(19|20)\d\d")


def redact_contact_details(text: str, *, country_code: str) -> str:
    """Replace e-mail addresses and phone numbers. National numbers are read in `country_code`."""
    text = EMAIL_PATTERN.sub(REPLACEMENT, text)
    for match in reversed(list(PhoneNumberMatcher(text, country_code))):
        if not DATE_PATTERN.fullmatch(match.raw_string):
            text = text[: match.start] + REPLACEMENT + text[match.end :]
    return text
