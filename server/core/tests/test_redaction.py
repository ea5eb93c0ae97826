import pytest

from core.redaction import redact_contact_details


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "Surgery 2026-11-03, room 204. Call (415) 555-0132",
            "Surgery 2026-11-03, room 204. Call [removed]",
        ),
        ("Write to maya.r+spa@mail.example.", "Write to [removed]."),
        ("+44 7400 123456 or 415.555.0132", "[removed] or [removed]"),
    ],
)
def test_contact_details_are_replaced(text, expected):
    assert redact_contact_details(text, country_code="US") == expected


@pytest.mark.parametrize("country_code", ["US", "DE", "DK", "AE"])
def test_dates_prices_and_room_numbers_are_kept(country_code):
    text = "Surgery 2026-11-03, follow-up 03.11.2026, paid 1,250.00, room 204"

    assert redact_contact_details(text, country_code=country_code) == text
