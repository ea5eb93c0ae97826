def parse_ranges(*range_texts):
    return [dict(zip(("start", "end"), text.split("-"), strict=True)) for text in range_texts]


def build_week(*day_texts):
    """Return seven days from texts such as `09:00-12:00 13:00-17:00`. Omitted days are off."""
    padded_texts = [*day_texts, *[""] * (7 - len(day_texts))]
    return [
        {"weekday": weekday, "dayOff": not text, "ranges": parse_ranges(*text.split())}
        for weekday, text in enumerate(padded_texts)
    ]


def put_week(client, days):
    return client.put("/availability", {"days": days})


def build_override(start_date, end_date=None, *, hours=""):
    """Return time off, or other `hours` such as `09:00-12:00 13:00-17:00`."""
    return {
        "startDate": start_date,
        "endDate": end_date or start_date,
        "ranges": parse_ranges(*hours.split()),
    }


def post_override(client, start_date, end_date=None, *, hours=""):
    return client.post("/availability/overrides", build_override(start_date, end_date, hours=hours))


def put_override(client, override, *dates):
    return client.put(f"/availability/overrides/{override['id']}", build_override(*dates))


def delete_override(client, override):
    return client.delete(f"/availability/overrides/{override['id']}")
