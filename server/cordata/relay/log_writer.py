"""Appends to a group's log.

Each append holds the lock on the GroupLog row until it commits. Concurrent appends therefore
cannot take the same sequence, store the same id twice, or commit out of sequence order.
"""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from .events import MemberReceipt, ReceiptEvent
from .models import GroupLog, Message, Receipt


@transaction.atomic
def append_message(
    group_id: UUID, message_id: UUID, sender_id: UUID, ciphertext: str
) -> tuple[Message, bool]:
    """Returns the stored message, and whether this call stored it."""
    log = lock_log(group_id)
    with suppress(Message.DoesNotExist):
        return Message.objects.get(group_id=group_id, message_id=message_id), False

    message = Message.objects.create(
        group_id=group_id,
        sequence=advance_head(log),
        message_id=message_id,
        sender_id=sender_id,
        ciphertext=ciphertext,
        stored_at=timezone.now(),
    )
    return message, True


@transaction.atomic
def append_receipts(group_id: UUID, receipts: Sequence[MemberReceipt]) -> ReceiptEvent | None:
    """Appends the receipts that are not stored yet as one event; returns None if all are.

    The keys of `receipts` must be distinct.
    """
    log = lock_log(group_id)
    stored_keys = set(
        Receipt.objects.filter(
            group_id=group_id, message_id__in={receipt.message_id for receipt in receipts}
        ).values_list("message_id", "member_id")
    )
    new_receipts = [receipt for receipt in receipts if receipt.key not in stored_keys]
    if not new_receipts:
        return None

    event = ReceiptEvent(group_id, advance_head(log), timezone.now(), new_receipts)
    Receipt.objects.bulk_create(
        Receipt(
            group_id=group_id,
            sequence=event.sequence,
            stored_at=event.stored_at,
            **receipt._asdict(),
        )
        for receipt in new_receipts
    )
    return event


def lock_log(group_id: UUID) -> GroupLog:
    log, _ = GroupLog.objects.select_for_update().get_or_create(id=group_id)
    return log


def advance_head(locked_log: GroupLog) -> int:
    locked_log.head_sequence += 1
    locked_log.save(update_fields=["head_sequence"])
    return locked_log.head_sequence
