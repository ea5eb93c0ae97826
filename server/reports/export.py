import csv
from io import StringIO
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from bookings.models import Booking
from core.fields import MoneyField
from reports.spreadsheet_text import escape_cell_text
from therapists.models import Language

HEADERS: dict[str, list[str]] = {
    Language.ENGLISH: ["Date", "Time", "Spa", "Service", "Minutes", "Booking price", "Currency"],
    Language.SPANISH: [
        "Fecha",
        "Hora",
        "Spa",
        "Servicio",
        "Minutos",
        "Precio de la reserva",
        "Moneda",
    ],
}


def render_bookings_csv(
    bookings: QuerySet[Booking], *, language: str, decimal_separator: str
) -> bytes:
    """Return one row per booking, without the client."""
    output = StringIO()
    # Where the decimal separator is a comma, spreadsheets split columns at semicolons.
    delimiter = ";" if decimal_separator == "," else ","
    # Quoting every cell keeps it whole in a spreadsheet that also splits at the other delimiter.
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerow(HEADERS[language])
    money_field = MoneyField()
    rows = bookings.order_by("service_date", "start_at").values_list(
        "service_date",
        "start_at",
        "spa__name",
        "spa__timezone",
        "service_name",
        "duration_min",
        "price_amount",
        "currency",
        named=True,
    )
    for booking in rows:
        writer.writerow(
            [
                booking.service_date,
                f"{booking.start_at.astimezone(ZoneInfo(booking.spa__timezone)):%H:%M}",
                escape_cell_text(booking.spa__name),
                escape_cell_text(booking.service_name),
                booking.duration_min,
                money_field.to_representation(booking.price_amount).replace(".", decimal_separator),
                booking.currency,
            ]
        )
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
