import re

from dev.sms import read_sent_messages

PHONE = "+447400123456"


def read_sent_code(phone=PHONE):
    return re.search(r"\d{6}", read_sent_messages(to=phone)[0]["text"]).group()


def request_code(client, phone=PHONE, **request_options):
    return client.post("/auth/code", {"phone": phone}, **request_options)


def verify_code(client, code, phone=PHONE):
    return client.post("/auth/verify", {"phone": phone, "code": code})


def verify_wrong_code(client):
    return verify_code(client, f"{(int(read_sent_code()) + 1) % 1_000_000:06d}")
