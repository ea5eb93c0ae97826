import asyncio
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from django.db import connections

from accounts.services import create_session
from accounts.tests.clients import create_token_client
from accounts.tokens import issue_access_token
from config.asgi import application
from core.tests.helpers import get_refusal
from notifications.events import EventType, publish_event

# The consumer reads the database from another thread.
pytestmark = pytest.mark.django_db(transaction=True)

NORMAL_CLOSE = {"type": "websocket.close"}
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}
RECEIVE_TIMEOUT_SEC = 10


@pytest.fixture
def access_token(therapist):
    return issue_access_token(create_session(phone=therapist.user.phone))


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/events")
    yield communicator
    if not communicator.future.done():
        await communicator.disconnect(timeout=RECEIVE_TIMEOUT_SEC)
    # The communicator keeps Channels from closing the connection of that thread.
    await database_sync_to_async(connections.close_all)()


async def subscribe_socket(socket, access_token):
    await socket.connect(RECEIVE_TIMEOUT_SEC)
    await socket.send_json_to({"accessToken": access_token})
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SEC)


@database_sync_to_async
def publish_review_event(therapist_id):
    """Publish an event, and return the frame that is expected for it."""
    record_id = uuid4()
    publish_event(
        therapist_id=therapist_id, event_type=EventType.REVIEW_RECEIVED, record_id=record_id
    )
    return {"type": "review_received", "id": str(record_id)}


@database_sync_to_async
def send_request(access_token, method, path):
    return create_token_client(access_token).generic(method, path)


async def test_valid_token_is_confirmed(socket, access_token, therapist):
    frame = await subscribe_socket(socket, access_token)

    assert frame == {"type": "subscribed", "id": str(therapist.pk)}


async def test_socket_receives_only_the_events_of_its_therapist(socket, access_token, therapist):
    await subscribe_socket(socket, access_token)

    await publish_review_event(uuid4())
    expected_frame = await publish_review_event(therapist.pk)

    assert await socket.receive_json_from(RECEIVE_TIMEOUT_SEC) == expected_frame


@pytest.mark.parametrize(
    "frame",
    [
        {"text": ""},
        {"text": "{"},
        {"text": "{}"},
        {"text": "[]"},
        {"text": "null"},
        {"text": "[" * 20_000},
        {"text": '{"accessToken": null}'},
        {"text": '{"accessToken": "a.b.c"}'},
        {"bytes": b"\xff"},
    ],
)
async def test_invalid_first_frame_closes_the_socket(socket, frame):
    await socket.connect(RECEIVE_TIMEOUT_SEC)

    await socket.send_input({"type": "websocket.receive", **frame})

    assert await socket.receive_output(RECEIVE_TIMEOUT_SEC) == UNAUTHORIZED_CLOSE


async def test_expired_token_closes_the_socket(socket, access_token, clock):
    clock.shift(timedelta(days=31))
    await socket.connect(RECEIVE_TIMEOUT_SEC)

    await socket.send_json_to({"accessToken": access_token})

    assert await socket.receive_output(RECEIVE_TIMEOUT_SEC) == UNAUTHORIZED_CLOSE


async def test_frame_after_the_first_is_ignored(socket, access_token):
    await subscribe_socket(socket, access_token)

    await socket.send_to("{")

    assert await socket.receive_nothing()


async def test_socket_without_a_frame_times_out(socket):
    with patch("accounts.consumers.AUTHENTICATION_TIMEOUT", timedelta(0)):
        await socket.connect(RECEIVE_TIMEOUT_SEC)

        assert await socket.receive_output(RECEIVE_TIMEOUT_SEC) == NORMAL_CLOSE


async def test_socket_is_closed_at_its_maximum_age(socket, access_token):
    with patch("accounts.consumers.MAX_CONNECTION_AGE", timedelta(0)):
        await subscribe_socket(socket, access_token)

        assert await socket.receive_output(RECEIVE_TIMEOUT_SEC) == NORMAL_CLOSE


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/therapists/me")]
)
async def test_end_of_the_session_closes_the_socket(socket, access_token, method, path):
    await subscribe_socket(socket, access_token)

    await send_request(access_token, method, path)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SEC) == UNAUTHORIZED_CLOSE


async def test_second_sign_in_closes_the_socket(socket, access_token, therapist):
    await subscribe_socket(socket, access_token)

    await database_sync_to_async(create_session)(phone=therapist.user.phone)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SEC) == UNAUTHORIZED_CLOSE


async def test_token_refresh_keeps_the_socket_open(socket, access_token):
    await subscribe_socket(socket, access_token)

    await send_request(access_token, "POST", "/auth/refresh")

    assert await socket.receive_nothing()


async def test_no_event_follows_the_close_frame(socket, access_token, therapist):
    await subscribe_socket(socket, access_token)
    await send_request(access_token, "POST", "/auth/sign-out")
    await socket.receive_output(RECEIVE_TIMEOUT_SEC)

    await publish_review_event(therapist.pk)

    assert await socket.receive_nothing()


async def test_channel_layer_failure_leaves_no_task_running(socket, access_token):
    expected_tasks = asyncio.all_tasks()

    await socket.connect(RECEIVE_TIMEOUT_SEC)
    with patch.object(InMemoryChannelLayer, "group_add", side_effect=ConnectionError):
        await socket.send_json_to({"accessToken": access_token})
        with pytest.raises(ConnectionError):
            await socket.wait(RECEIVE_TIMEOUT_SEC)

    assert asyncio.all_tasks() == expected_tasks


def test_http_request_is_told_to_upgrade(anonymous_client):
    assert get_refusal(anonymous_client.get("/events")) == (426, "upgrade_required")
