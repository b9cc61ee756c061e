import asyncio
import logging
from collections.abc import Sequence
from itertools import islice
from uuid import UUID

from rest_framework.exceptions import Throttled

from cordata import limits
from cordata.core.database import DATABASE_CONNECTION_ERRORS

from .broadcast import broadcast_receipts
from .database_threads import run_in_database_thread
from .events import MemberReceipt
from .log_writer import append_receipts

logger = logging.getLogger(__name__)

BATCH_DELAY_SECONDS = 0.05


class ReceiptBatcher:
    """Stores the receipts that a group's members send at about the same time as one event.

    A pending receipt is only in memory. Losing it is safe: the client sends a receipt again until
    it sees that receipt in the log.
    """

    def __init__(self) -> None:
        self.pending_by_group: dict[UUID, dict[tuple[UUID, str], MemberReceipt]] = {}
        # The event loop holds only weak references to tasks.
        self.tasks_by_group: dict[UUID, asyncio.Task[None]] = {}

    def add_receipts(self, group_id: UUID, receipts: Sequence[MemberReceipt]) -> None:
        pending = self.pending_by_group.setdefault(group_id, {})
        if len(pending) >= limits.MAX_PENDING_RECEIPTS_PER_GROUP:
            raise Throttled(wait=1)
        for receipt in receipts:
            pending.setdefault(receipt.key, receipt)
        if group_id not in self.tasks_by_group:
            self.tasks_by_group[group_id] = asyncio.create_task(self.flush_group(group_id))

    async def flush_group(self, group_id: UUID) -> None:
        pending = self.pending_by_group[group_id]
        try:
            await asyncio.sleep(BATCH_DELAY_SECONDS)
            while pending:
                keys = list(islice(pending, limits.MAX_RECEIPTS_PER_FRAME))
                batch = [pending.pop(key) for key in keys]
                await run_in_database_thread(store_and_broadcast, group_id, batch)
        except DATABASE_CONNECTION_ERRORS:
            logger.warning("Dropped the pending receipts of a group.")
        finally:
            del self.pending_by_group[group_id]
            del self.tasks_by_group[group_id]


def store_and_broadcast(group_id: UUID, receipts: Sequence[MemberReceipt]) -> None:
    event = append_receipts(group_id, receipts)
    if event is not None:
        broadcast_receipts(event)
