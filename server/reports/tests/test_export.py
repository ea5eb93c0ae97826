import codecs
import csv
from io import StringIO

import pytest

from core.tests.helpers import get_refusal
from reports.tests.factories import create_served_booking
from spas.tests.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("membership")


def get_export(client, *, accept="*/*", **options):
    query = {"from": "2027-01-01", "to": "2027-01-31", **options}
    return client.get("/work-summary/export", query, headers={"Accept": accept})


def parse_rows(response, delimiter=","):
    return list(csv.reader(StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter))


def get_column(client, header):
    headers, *rows = parse_rows(get_export(client))
    return [row[headers.index(header)] for row in rows]


def test_file_starts_with_a_byte_order_mark(therapist_client):
    assert get_export(therapist_client).content.startswith(codecs.BOM_UTF8)


def test_row_describes_a_booking_in_the_time_of_its_spa(therapist_client, dubai_membership):
    create_served_booking(dubai_membership, "2027-01-05T22:30Z")

    assert parse_rows(get_export(therapist_client)) == [
        ["Date", "Time", "Spa", "Service", "Minutes", "Booking price", "Currency"],
        ["2027-01-06", "02:30", "Dune Spa", "Swedish massage", "60", "50.00", "AED"],
    ]


def test_rows_are_in_order_of_the_dates_that_they_show(
    therapist_client, membership, dubai_membership
):
    create_served_booking(dubai_membership, "2027-01-05T21:00Z")
    create_served_booking(membership, "2027-01-05T23:00Z")

    assert get_column(therapist_client, "Date") == ["2027-01-05", "2027-01-06"]


def test_file_has_only_the_bookings_that_the_summary_counts(
    therapist_client, therapist, membership
):
    create_served_booking(membership, "2026-12-31T16:00Z")
    create_served_booking(membership, status="no_show")
    create_served_booking(MembershipFactory(therapist=therapist, status="removed"))

    assert get_column(therapist_client, "Date") == []


@pytest.mark.parametrize("field_name", ["client_display_name", "client_id", "room", "notes"])
def test_file_has_no_client_data(therapist_client, membership, field_name):
    create_served_booking(membership, **{field_name: "Confidential"})

    assert "Confidential" not in get_export(therapist_client).text


@pytest.mark.parametrize(
    "text",
    [
        "指圧 60分",
        "Массаж",
        "تدليك",
        'The "Ritual", hot; cold',
        "Two\nlines",
        "90 min",
        "Marine 60",
    ],
)
def test_ordinary_text_is_unchanged(therapist_client, membership, text):
    create_served_booking(membership, service_name=text)

    assert get_column(therapist_client, "Service") == [text]


@pytest.mark.parametrize("text", ["=SUM(A1)", "+Glow", "-Stress", "@Home", "\t=SUM(A1)"])
def test_formula_stays_text(therapist_client, membership, text):
    create_served_booking(membership, service_name=text)

    assert get_column(therapist_client, "Service") == [f"'{text}"]


@pytest.mark.parametrize(
    "text",
    ["007", "1E5", "50%", "$50", "(60)", "3/4", "5 PM", "May 5", "SEPT2", "5 ene", "TRUE", "Falso"],
)
def test_text_that_resembles_a_value_stays_text(therapist_client, membership, text):
    create_served_booking(membership, service_name=text)

    assert get_column(therapist_client, "Service") == [f"'{text}"]


def test_spa_name_stays_text(therapist_client, therapist):
    create_served_booking(MembershipFactory(therapist=therapist, spa__name="24/7"))

    assert get_column(therapist_client, "Spa") == ["'24/7"]


def test_decimal_comma_comes_with_semicolon_delimiters(therapist_client, membership):
    create_served_booking(membership, price_amount="49.50")

    _, row = parse_rows(get_export(therapist_client, decimalSeparator=","), delimiter=";")

    assert row[-2:] == ["49,50", "USD"]


def test_headers_are_in_the_requested_language(therapist_client):
    assert parse_rows(get_export(therapist_client, language="es")) == [
        ["Fecha", "Hora", "Spa", "Servicio", "Minutos", "Precio de la reserva", "Moneda"]
    ]


def test_request_can_accept_only_csv(therapist_client):
    response = get_export(therapist_client, accept="text/csv")

    assert (response.status_code, response["Content-Type"]) == (200, "text/csv; charset=utf-8")


@pytest.mark.parametrize("options", [{"language": "fr"}, {"decimalSeparator": ";"}, {"to": ""}])
def test_invalid_option_is_refused_as_json(therapist_client, options):
    response = get_export(therapist_client, accept="text/csv", **options)

    assert get_refusal(response) == (400, "invalid_input")
