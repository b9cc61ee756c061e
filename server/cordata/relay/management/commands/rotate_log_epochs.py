from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand
from django.db.models import TextField
from django.db.models.functions import MD5, Cast, Left

from cordata.relay.models import GroupLog


class Command(BaseCommand):
    help = (
        "Gives every group a new logEpoch. Run it after a database restore, before the server "
        "starts, so that phones read each log again and upload what the backup lacks."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        random_epoch = Left(MD5(Cast(RandomUUID(), TextField())), 16)
        group_count = GroupLog.objects.update(epoch=random_epoch)
        self.stdout.write(f"Rotated the log epoch of {group_count} groups.")
