from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from .models import Message


class MemberReceipt(NamedTuple):
    message_id: UUID
    member_id: str
    via: str

    @property
    def key(self) -> tuple[UUID, str]:
        """A group stores one receipt per key."""
        return self.message_id, self.member_id


@dataclass(frozen=True)
class ReceiptEvent:
    group_id: UUID
    sequence: int
    stored_at: datetime
    receipts: list[MemberReceipt]


Event = Message | ReceiptEvent
