import logging

from celery import shared_task
from django.utils import timezone

from cordata import limits

from .retention import delete_events_before

logger = logging.getLogger(__name__)


@shared_task
def expire_events() -> None:
    row_count = delete_events_before(timezone.now() - limits.EVENT_RETENTION)
    logger.info("Deleted %d expired messages and receipts.", row_count)
