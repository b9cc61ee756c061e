"""Reads a group's log. A group has a log, and so an epoch, from its first access."""

from collections.abc import Collection
from dataclasses import dataclass
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from cordata import limits

from .events import Event, MemberReceipt, ReceiptEvent
from .models import GroupLog, Message, Receipt

# Approximate sizes in a JSON response.
EVENT_OVERHEAD_BYTES = 230
RECEIPT_BYTES = 92

# More rows than fit a page, so `trim_to_page_size` always drops an event that this limit truncates.
MAX_RECEIPT_ROWS = limits.MAX_PAGE_BYTES // RECEIPT_BYTES + 1


@dataclass(frozen=True)
class EventPage:
    events: list[Event]
    log: GroupLog
    last_sequence: int


def get_or_create_logs(group_ids: Collection[UUID]) -> list[GroupLog]:
    logs_by_id = GroupLog.objects.in_bulk(group_ids)
    # Sorted, so that two concurrent inserts of the same ids cannot deadlock.
    missing_ids = sorted(set(group_ids) - logs_by_id.keys())
    if missing_ids:
        new_logs = [GroupLog(id=group_id) for group_id in missing_ids]
        GroupLog.objects.bulk_create(new_logs, ignore_conflicts=True)
        logs_by_id |= GroupLog.objects.in_bulk(missing_ids)
    return [logs_by_id[group_id] for group_id in group_ids]


def read_page(group_id: UUID, after_sequence: int) -> EventPage:
    # Every event up to the head is committed, so the queries below need no common snapshot.
    log, _ = GroupLog.objects.get_or_create(id=group_id)
    first_sequence = max(after_sequence, log.expired_sequence) + 1
    last_sequence = min(first_sequence + limits.MAX_EVENTS_PER_PAGE - 1, log.head_sequence)
    if first_sequence > last_sequence:
        return EventPage([], log, log.head_sequence)

    sequence_range = (first_sequence, last_sequence)
    events: list[Event] = [
        *Message.objects.filter(group_id=group_id, sequence__range=sequence_range),
        *read_receipt_events(group_id, sequence_range),
    ]
    events.sort(key=attrgetter("sequence"))

    page_events = trim_to_page_size(events)
    if len(page_events) < len(events):
        last_sequence = page_events[-1].sequence
    return EventPage(page_events, log, last_sequence)


def read_receipt_events(group_id: UUID, sequence_range: tuple[int, int]) -> list[ReceiptEvent]:
    rows = (
        Receipt.objects.filter(group_id=group_id, sequence__range=sequence_range)
        .order_by("sequence")
        .values_list("sequence", "stored_at", "message_id", "member_id", "via")
    )[:MAX_RECEIPT_ROWS]
    return [
        ReceiptEvent(group_id, sequence, stored_at, [MemberReceipt(*row[2:]) for row in event_rows])
        for (sequence, stored_at), event_rows in groupby(rows, key=lambda row: row[:2])
    ]


def trim_to_page_size(events: list[Event]) -> list[Event]:
    """Returns the longest prefix that fits a page. Any single event fits."""
    page_bytes = 0
    for index, event in enumerate(events):
        page_bytes += EVENT_OVERHEAD_BYTES
        if isinstance(event, Message):
            page_bytes += len(event.ciphertext)
        else:
            page_bytes += RECEIPT_BYTES * len(event.receipts)
        if page_bytes > limits.MAX_PAGE_BYTES:
            return events[:index]
    return events
