import csv
import io
import logging
from datetime import date

from celery import shared_task
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from .models import DailyCount, EventName

logger = logging.getLogger(__name__)


@shared_task
def export_daily_counts() -> None:
    """Writes `stats/<date>.csv` for each past date that has counts and no file yet."""
    past_dates = DailyCount.objects.filter(date__lt=timezone.now().date()).dates("date", "day")
    for past_date in past_dates:
        path = f"stats/{past_date.isoformat()}.csv"
        if not default_storage.exists(path):
            default_storage.save(path, ContentFile(build_csv(past_date).encode()))
            logger.info("Exported %s.", path)


def build_csv(export_date: date) -> str:
    counts = dict(DailyCount.objects.filter(date=export_date).values_list("name", "count"))
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(["date", "event", "count"])
    writer.writerows([export_date, name, counts.get(name, 0)] for name in EventName.values)
    return output.getvalue()
