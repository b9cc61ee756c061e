import asyncio
import time
from contextlib import suppress
from typing import Any
from uuid import UUID

from channels.consumer import get_handler_name
from channels.exceptions import StopConsumer
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import APIException, Throttled, ValidationError

from cordata import limits
from cordata.core.asgi_types import AsgiMessage, Receive, Scope, Send
from cordata.core.database import DATABASE_CONNECTION_ERRORS
from cordata.core.throttling import TokenBucket
from cordata.devices.authentication import authenticate_device

from .access import is_valid_group_token
from .database_threads import run_in_database_thread
from .events import MemberReceipt
from .fanout import fanout
from .frames import encode_error_frame, encode_heads_frame, parse_frame
from .log_reader import get_or_create_logs
from .receipt_batcher import ReceiptBatcher

CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_UNAUTHENTICATED = 4401


class NotJoined(APIException):
    default_code = "not_joined"


class RelayConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """One phone's socket. Incoming frames are handled one at a time, in order."""

    def __init__(self, receipt_batcher: ReceiptBatcher) -> None:
        super().__init__()
        self.receipt_batcher = receipt_batcher
        self.device_id = ""
        self.group_ids: set[UUID] = set()
        self.frame_bucket = TokenBucket(limits.SOCKET_FRAME_RATE)
        self.outgoing_frames: asyncio.Queue[str] = asyncio.Queue(
            limits.MAX_QUEUED_FRAMES_PER_SOCKET
        )
        self.last_pong_at = time.monotonic()
        self.tasks: list[asyncio.Task[None]] = []

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await super().__call__(scope, receive, send)
        except DATABASE_CONNECTION_ERRORS:
            await self.close(CLOSE_TRY_AGAIN_LATER)
        finally:
            for task in self.tasks:
                task.cancel()
            await fanout.unsubscribe(self, self.group_ids)

    # The base versions of the next two methods await close_old_connections on one thread that all
    # sockets share. run_in_database_thread already does that cleanup around each query.

    async def dispatch(self, message: AsgiMessage) -> None:
        await getattr(self, get_handler_name(message))(message)

    async def websocket_disconnect(self, message: AsgiMessage) -> None:
        raise StopConsumer

    async def connect(self) -> None:
        # A phone sees a refused handshake only as code 1006, so the refusal is a close code.
        await self.accept()
        authorization_header = dict(self.scope["headers"]).get(b"authorization", b"")
        device = await run_in_database_thread(
            authenticate_device, authorization_header.decode("latin-1")
        )
        if device is None:
            await self.close(CLOSE_UNAUTHENTICATED)
            raise StopConsumer
        self.device_id = str(device.id)
        self.tasks = [
            asyncio.create_task(self.send_queued_frames()),
            asyncio.create_task(self.send_heartbeats()),
        ]

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            if wait_seconds := self.frame_bucket.take_token():
                raise Throttled(wait_seconds)
            await self.handle_frame(*parse_frame(text_data))
        except APIException as exception:
            self.enqueue_frame(encode_error_frame(exception))

    async def handle_frame(self, frame_type: str, fields: dict[str, Any]) -> None:
        match frame_type:
            case "join":
                await self.join_groups(fields["groups"])
            case "leave":
                await self.leave_groups(fields["group_ids"])
            case "receipt":
                self.add_receipts(fields["group_id"], fields["receipts"])
            case "ping":
                await self.send_pong()

    async def join_groups(self, credentials: list[dict[str, Any]]) -> None:
        valid_ids = [item["group_id"] for item in credentials if is_valid_group_token(**item)]
        if len(self.group_ids.union(valid_ids)) > limits.MAX_GROUPS_PER_SOCKET:
            detail = f"A socket joins at most {limits.MAX_GROUPS_PER_SOCKET} groups."
            raise ValidationError({"groups": detail})
        self.group_ids.update(valid_ids)
        await self.send_heads("joined", list(dict.fromkeys(valid_ids)))

    async def leave_groups(self, group_ids: list[UUID]) -> None:
        joined_ids = self.group_ids.intersection(group_ids)
        self.group_ids -= joined_ids
        await fanout.unsubscribe(self, joined_ids)

    def add_receipts(self, group_id: UUID, receipts: list[dict[str, Any]]) -> None:
        if group_id not in self.group_ids:
            raise NotJoined({"groupId": "The socket has not joined this group."})
        self.receipt_batcher.add_receipts(group_id, [MemberReceipt(**item) for item in receipts])

    async def send_pong(self) -> None:
        self.last_pong_at = time.monotonic()
        await self.send_heads("pong", list(self.group_ids))

    async def send_heads(self, frame_type: str, group_ids: list[UUID]) -> None:
        # Subscribe first: an event stored in between is then in the head, or delivered, or both.
        await fanout.subscribe(self, group_ids)
        logs = await run_in_database_thread(get_or_create_logs, group_ids)
        self.enqueue_frame(encode_heads_frame(frame_type, logs))

    def enqueue_frame(self, text: str) -> None:
        # A client that stopped reading loses frames; its next `pong` makes it fetch the log.
        with suppress(asyncio.QueueFull):
            self.outgoing_frames.put_nowait(text)

    async def send_queued_frames(self) -> None:
        with suppress(OSError):  # The client disconnected.
            while True:
                await self.send(await self.outgoing_frames.get())

    async def send_heartbeats(self) -> None:
        """Sends a `pong` unasked, because a backgrounded phone's ping timer can stall."""
        while True:
            delay = self.last_pong_at + settings.SOCKET_HEARTBEAT_SECONDS - time.monotonic()
            if delay > 0:
                await asyncio.sleep(delay)
            else:
                with suppress(*DATABASE_CONNECTION_ERRORS):
                    await self.send_pong()
