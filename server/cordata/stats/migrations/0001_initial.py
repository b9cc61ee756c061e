from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="DailyCount",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "date",
                        "name",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("date", models.DateField()),
                (
                    "name",
                    models.CharField(
                        choices=[
                            ("app_opened", "App Opened"),
                            ("group_created", "Group Created"),
                            ("group_joined", "Group Joined"),
                            ("message_sent", "Message Sent"),
                            ("quick_message_sent", "Quick Message Sent"),
                            ("location_sent", "Location Sent"),
                            ("sos_started", "Sos Started"),
                            ("tracker_paired", "Tracker Paired"),
                            ("tracker_setup_completed", "Tracker Setup Completed"),
                            ("map_opened", "Map Opened"),
                        ],
                        max_length=32,
                    ),
                ),
                ("count", models.BigIntegerField(default=0)),
            ],
        ),
    ]
