"""Client managers, which deliver events to the sockets of one process or of several."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import suppress
from typing import Any

import socketio
import structlog
from redis.asyncio import Redis

REDIS_CHANNEL = "civar"
RETRY_DELAY_SECONDS = 1
FLUSH_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's sockets. `RedisManager` relays the closing to every process."""
        await self.disconnect_sockets(room, namespace)
        # A socket that is still authenticating cannot be disconnected, so it only leaves the room.
        await super().close_room(room, namespace)

    async def disconnect_sockets(self, room: str | None = None, namespace: str = "/") -> None:
        """Disconnect this process's sockets in `room`, or all of them."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)

    async def shutdown(self) -> None:
        pass


class RedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Relays events between processes, and never makes a request wait for Redis.

    The base class publishes inside the request, and loses events silently during an outage. This
    class publishes from a background task. A process that may have missed events disconnects its
    sockets: each app then reconnects, which checks its session again, and fetches what it missed.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(redis_url, channel=REDIS_CHANNEL)
        self.pending_messages: asyncio.Queue[dict[str, Any]] = asyncio.Queue()

    def initialize(self) -> None:
        super().initialize()
        self.publishing_task = asyncio.create_task(self.publish_pending_messages())

    async def shutdown(self) -> None:
        with suppress(TimeoutError):
            await asyncio.wait_for(self.pending_messages.join(), FLUSH_TIMEOUT_SECONDS)
        self.publishing_task.cancel()
        self.thread.cancel()
        await asyncio.wait([self.publishing_task, self.thread], timeout=FLUSH_TIMEOUT_SECONDS)

    async def publish_pending_messages(self) -> None:
        while True:
            messages = [await self.pending_messages.get(), *self.drain_pending_messages()]
            is_published = await self.publish_batch(messages, follows_gap=False)
            self.pending_messages.task_done()
            while not is_published:
                logger.warning("redis_publishing_failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                is_published = await self.publish_batch(
                    self.drain_pending_messages(), follows_gap=True
                )

    def drain_pending_messages(self) -> list[dict[str, Any]]:
        messages = []
        while not self.pending_messages.empty():
            messages.append(self.pending_messages.get_nowait())
            self.pending_messages.task_done()
        return messages

    async def publish_batch(self, messages: list[dict[str, Any]], *, follows_gap: bool) -> bool:
        batch = {"host_id": self.host_id, "follows_gap": follows_gap, "messages": messages}
        # The base class logs a failure and returns None.
        return await super()._publish(batch) is not None

    async def _publish(self, data: dict[str, Any]) -> None:
        self.pending_messages.put_nowait(data)

    async def _listen(self) -> AsyncIterator[dict[str, Any]]:
        while True:
            try:
                async for batch in self.receive_batches():
                    if batch["follows_gap"] and batch["host_id"] != self.host_id:
                        await self.disconnect_sockets()
                    for message in batch["messages"]:
                        yield message
            except Exception as exception:
                logger.warning("redis_subscription_failed", exception=type(exception).__name__)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def receive_batches(self) -> AsyncIterator[dict[str, Any]]:
        async with Redis.from_url(self.redis_url) as redis, redis.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            async for reply in subscription.listen():
                if reply["type"] == "subscribe":
                    await self.disconnect_sockets()
                    logger.info("redis_subscribed")
                elif reply["type"] == "message":
                    yield json.loads(reply["data"])
