"""Fictional records for development. Phone numbers are in the reserved 555-01xx range."""

import json
from decimal import Decimal
from pathlib import Path
from typing import NamedTuple

# The end-to-end tests read the same file.
CREDENTIALS: dict[str, str] = json.loads(Path(__file__).with_name("credentials.json").read_text())
APPROVED_THERAPIST_PHONE = CREDENTIALS["approvedTherapistPhone"]
PENDING_THERAPIST_PHONE = CREDENTIALS["pendingTherapistPhone"]
PLATFORM_API_KEY = CREDENTIALS["platformApiKey"]
SPA_API_KEY = CREDENTIALS["spaApiKey"]


class SampleSpa(NamedTuple):
    name: str
    city: str
    address: str


class SampleService(NamedTuple):
    name: str
    duration_min: int
    price_amount: Decimal


SPAS = [
    SampleSpa("Lotus House Spa", "Oakland", "418 Grand Avenue"),
    SampleSpa("Oak & Ember", "Sonoma", "27 Vineyard Lane"),
    SampleSpa("Stillwater Baths", "Oakland", "902 Lakeshore Drive"),
    SampleSpa("Twin Oaks Retreat", "San Rafael", "5 Ridge Road"),
    SampleSpa("Maison Sérénité", "San José", "311 Willow Street"),
    SampleSpa("Cedar & Salt", "Berkeley", "1640 Shattuck Place"),
]

SERVICES = [
    SampleService("Swedish massage", 60, Decimal(50)),
    SampleService("Aromatherapy", 90, Decimal(80)),
    SampleService("Deep tissue massage", 60, Decimal(70)),
    SampleService("Hot stone ritual", 90, Decimal(100)),
    SampleService("Reflexology", 45, Decimal(45)),
]

CLIENT_NAMES = [
    "Maya Reyes",
    "Tom Becker",
    "Elena Kovac",
    "Sam Okafor",
    "Priya Raman",
    "Jonas Lindqvist",
    "Ana de la Cruz",
    "Wei Zhang",
    "Noor Haddad",
    "Grace Whitfield",
    "Luca Moretti",
]

NOTES = [
    "Light pressure on the left shoulder. Prefers unscented oil.",
    "",
    "Training for a marathon, so focus on calves and hamstrings.\nAllergic to almond oil.",
    "",
    "",
    "First visit.",
    "",
]

DAY_OFF_WEEKDAY = 2

REVIEWS = [
    (5, "Found the knot in my shoulder within minutes. Best sleep I have had in weeks."),
    (4, "Very calming, and she checked the pressure often. The room was a little cool."),
    (5, "Thoughtful from start to finish."),
    (5, ""),
    (5, "My legs felt new after the race. Already booked again."),
    (3, "A good massage, but we started ten minutes late."),
    (5, "Explained everything, which helped on my first visit."),
]
