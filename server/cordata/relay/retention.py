from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.db.models.functions import Greatest

from .models import GroupLog, Message, Receipt


def delete_events_before(cutoff: datetime) -> int:
    """Deletes the prefix of each log that was stored before `cutoff`; returns the row count."""
    expired_sequences: dict[UUID, int] = {}
    for model in (Message, Receipt):
        rows = (
            model.objects.filter(stored_at__lt=cutoff)
            .values_list("group_id")
            .annotate(Max("sequence"))
        )
        for group_id, sequence in rows:
            expired_sequences[group_id] = max(sequence, expired_sequences.get(group_id, 0))

    return sum(
        delete_log_prefix(group_id, sequence) for group_id, sequence in expired_sequences.items()
    )


@transaction.atomic
def delete_log_prefix(group_id: UUID, last_sequence: int) -> int:
    message_count, _ = Message.objects.filter(
        group_id=group_id, sequence__lte=last_sequence
    ).delete()
    receipt_count, _ = Receipt.objects.filter(
        group_id=group_id, sequence__lte=last_sequence
    ).delete()
    # Last, because the row lock that this update takes blocks appends until the commit.
    GroupLog.objects.filter(id=group_id).update(
        expired_sequence=Greatest("expired_sequence", last_sequence)
    )
    return message_count + receipt_count
