from django.db import models


class EventName(models.TextChoices):
    APP_OPENED = "app_opened"
    GROUP_CREATED = "group_created"
    GROUP_JOINED = "group_joined"
    MESSAGE_SENT = "message_sent"
    QUICK_MESSAGE_SENT = "quick_message_sent"
    LOCATION_SENT = "location_sent"
    SOS_STARTED = "sos_started"
    TRACKER_PAIRED = "tracker_paired"
    TRACKER_SETUP_COMPLETED = "tracker_setup_completed"
    MAP_OPENED = "map_opened"


class DailyCount(models.Model):
    """How often an event was reported on one UTC date. Nothing else about it is stored."""

    pk = models.CompositePrimaryKey("date", "name")
    date = models.DateField()
    name = models.CharField(max_length=32, choices=EventName)
    count = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.date} {self.name}"
