from uuid import uuid4


def raise_alert(client, spa, **overrides):
    return client.post("/sos", {"id": str(uuid4()), "spaId": str(spa.id)} | overrides)


def get_alert(client, alert_id):
    return client.get(f"/sos/{alert_id}")


def update_alert(client, alert_id, **fields):
    return client.patch(f"/sos/{alert_id}", fields)


def acknowledge_alert(client, alert_id):
    return client.post(f"/partner/sos/{alert_id}/acknowledge")
