"""Delivers frames to the sockets that joined a group, in this process and in the others.

Delivery is best effort and never fails a write: PostgreSQL has the event, and the next `pong`
tells a client that its cursor is behind the head.

The process has one channel on the channel layer, not one for each socket, and it delivers to its
own sockets directly. Sockets therefore keep working while Redis is down; only events that another
process stored wait for that `pong`.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager, suppress
from typing import NamedTuple, Protocol
from uuid import UUID, uuid4

from channels.layers import get_channel_layer

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 3
MAX_REMOTE_QUEUE_LENGTH = 1000


class Subscriber(Protocol):
    device_id: str

    def enqueue_frame(self, text: str) -> None: ...


class Delivery(NamedTuple):
    text: str
    # Restricts the delivery to the sockets of one device.
    device_id: str | None = None


class Fanout:
    def __init__(self) -> None:
        self.channel_name = f"process.{uuid4().hex}"
        self.subscribers_by_group: dict[UUID, set[Subscriber]] = {}
        self.remote_queue: asyncio.Queue[tuple[UUID, list[Delivery]]] = asyncio.Queue(
            MAX_REMOTE_QUEUE_LENGTH
        )

    def start(self) -> None:
        self.loop = asyncio.get_running_loop()
        self.channel_layer = get_channel_layer("relay")
        self.tasks = [
            asyncio.create_task(self.receive_remote_deliveries()),
            asyncio.create_task(self.send_remote_deliveries()),
        ]

    async def stop(self) -> None:
        for task in self.tasks:
            task.cancel()
        await asyncio.wait(self.tasks)

    async def subscribe(self, subscriber: Subscriber, group_ids: Collection[UUID]) -> None:
        """Idempotent. A repeated call retries the Redis subscriptions that failed."""
        for group_id in group_ids:
            self.subscribers_by_group.setdefault(group_id, set()).add(subscriber)
        async with tolerate_redis_failure("subscribe"):
            for group_id in group_ids:
                await self.channel_layer.group_add(group_id.hex, self.channel_name)

    async def unsubscribe(self, subscriber: Subscriber, group_ids: Collection[UUID]) -> None:
        for group_id in group_ids:
            self.subscribers_by_group[group_id].remove(subscriber)
            if not self.subscribers_by_group[group_id]:
                del self.subscribers_by_group[group_id]
        async with tolerate_redis_failure("unsubscribe"):
            for group_id in group_ids:
                if group_id not in self.subscribers_by_group:
                    await self.channel_layer.group_discard(group_id.hex, self.channel_name)

    def publish_from_thread(self, group_id: UUID, deliveries: list[Delivery]) -> None:
        """Returns at once, so that a database thread never waits for Redis."""
        self.loop.call_soon_threadsafe(self.publish, group_id, deliveries)

    def publish(self, group_id: UUID, deliveries: list[Delivery]) -> None:
        self.deliver_locally(group_id, deliveries)
        with suppress(asyncio.QueueFull):
            self.remote_queue.put_nowait((group_id, deliveries))

    def deliver_locally(self, group_id: UUID, deliveries: list[Delivery]) -> None:
        for subscriber in self.subscribers_by_group.get(group_id, ()):
            for text, device_id in deliveries:
                if device_id is None or device_id == subscriber.device_id:
                    subscriber.enqueue_frame(text)

    async def send_remote_deliveries(self) -> None:
        while True:
            group_id, deliveries = await self.remote_queue.get()
            message = {
                "type": "deliveries",
                "origin": self.channel_name,
                "group_id": group_id.hex,
                "deliveries": deliveries,
            }
            async with tolerate_redis_failure("publish"):
                await self.channel_layer.group_send(group_id.hex, message)

    async def receive_remote_deliveries(self) -> None:
        while True:
            try:
                message = await self.channel_layer.receive(self.channel_name)
            except Exception as error:  # Ending this task would stop remote delivery for good.
                logger.warning("Redis receive failed: %r", error)
                await asyncio.sleep(1)
                continue
            if message["origin"] != self.channel_name:
                self.deliver_locally(UUID(message["group_id"]), message["deliveries"])


@asynccontextmanager
async def tolerate_redis_failure(operation_name: str) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            yield
    except Exception as error:  # Any escaping error would end a socket or the publishing task.
        logger.warning("Redis %s failed: %r", operation_name, error)


fanout = Fanout()
