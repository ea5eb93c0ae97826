def issue_token(client, spa):
    return client.post("/checkin/token", {"spaId": str(spa.id)})


def enter_code(client, code):
    return client.post("/checkin/code", {"code": code})


def scan_qr_code(client, qr_payload, **overrides):
    body = {"qrPayload": qr_payload, "clientId": "client-1"}
    return client.post("/partner/checkin/scan", body | overrides)
