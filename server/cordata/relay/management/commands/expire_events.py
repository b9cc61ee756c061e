from typing import Any

from django.core.management.base import BaseCommand

from cordata.relay.tasks import expire_events


class Command(BaseCommand):
    help = "Deletes the messages and receipts older than 30 days, as the hourly Celery job does."

    def handle(self, *args: Any, **options: Any) -> None:
        expire_events()
