import django.db.models.deletion
from django.db import migrations, models

import cordata.relay.models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="GroupLog",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                (
                    "epoch",
                    models.CharField(
                        default=cordata.relay.models.generate_log_epoch, max_length=16
                    ),
                ),
                ("head_sequence", models.BigIntegerField(default=0)),
                ("expired_sequence", models.BigIntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="Message",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "group_id",
                        "sequence",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("sequence", models.BigIntegerField()),
                ("message_id", models.UUIDField()),
                ("sender_id", models.UUIDField()),
                ("ciphertext", models.TextField()),
                ("stored_at", models.DateTimeField(db_index=True)),
                (
                    "group",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="relay.grouplog",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("group", "message_id"), name="unique_group_message"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Receipt",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "group_id",
                        "message_id",
                        "member_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("sequence", models.BigIntegerField()),
                ("message_id", models.UUIDField()),
                ("member_id", models.CharField(max_length=8)),
                (
                    "via",
                    models.CharField(
                        choices=[("internet", "Internet"), ("radio", "Radio")], max_length=8
                    ),
                ),
                ("stored_at", models.DateTimeField(db_index=True)),
                (
                    "group",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="relay.grouplog",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["group", "sequence"], name="receipt_group_sequence")
                ],
            },
        ),
    ]
