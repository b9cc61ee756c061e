"""Holds later migrations to the databases that earlier releases created."""

from pathlib import Path

import pytest
from django.core.management import call_command
from django.db import connection
from rest_framework.test import APIClient

from cordata.stats.models import DailyCount

from .builders import Group, build_upload

FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("release_*.sql"))
GROUP = Group("A" * 43)
DEVICE_ID = "11111111-1111-4111-8111-111111111111"
MESSAGE_ID = "22222222-2222-5222-8222-222222222222"


@pytest.fixture(params=FIXTURE_PATHS, ids=lambda path: path.stem)
def upgraded_client(request, db, server_address):
    """Loads a dump and migrates it, inside the transaction that the `db` fixture rolls back."""
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f'DROP TABLE "{table_name}" CASCADE')
        cursor.execute(request.param.read_text())
    call_command("migrate", verbosity=0)

    authorization = f"Device {DEVICE_ID}:{'B' * 43}"
    return APIClient(headers={"Authorization": authorization, "X-Group-Token": GROUP.access_token})


def test_the_log_is_read_unchanged(upgraded_client):
    assert upgraded_client.get(GROUP.events_path).json() == {
        "logEpoch": "0123456789abcdef",
        "lastSequence": 6,
        "headSequence": 6,
        "events": [
            {
                "type": "message",
                "groupId": str(GROUP.id),
                "sequence": 5,
                "storedAt": "2027-01-10T08:00:00.000Z",
                "id": MESSAGE_ID,
                "senderId": DEVICE_ID,
                "ciphertext": "Y2lwaGVydGV4dA",
            },
            {
                "type": "receipt",
                "groupId": str(GROUP.id),
                "sequence": 6,
                "storedAt": "2027-01-10T08:00:01.000Z",
                "receipts": [{"messageId": MESSAGE_ID, "memberId": "0a0b0c0d", "via": "radio"}],
            },
        ],
    }


def test_a_new_message_continues_the_sequence(upgraded_client):
    response = upgraded_client.post(GROUP.messages_path, build_upload(), format="json")

    assert response.json()["sequence"] == 7


@pytest.mark.usefixtures("upgraded_client")
def test_the_statistics_are_kept():
    assert list(DailyCount.objects.values_list("name", "count")) == [("app_opened", 3)]


@pytest.mark.django_db
def test_every_model_change_has_a_migration(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
