from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from cordata.celery import app as celery_app
from cordata.relay.log_reader import read_page
from cordata.relay.log_writer import append_receipts
from cordata.relay.models import GroupLog, Message, Receipt
from cordata.relay.tasks import expire_events

from .builders import Group, build_receipts, create_message

pytestmark = pytest.mark.django_db


def set_event_age(group, age):
    for model in (Message, Receipt):
        model.objects.filter(group_id=group.id).update(stored_at=timezone.now() - age)


def test_events_older_than_30_days_are_deleted(group):
    create_message(group)
    append_receipts(group.id, build_receipts(2))
    set_event_age(group, timedelta(days=30, minutes=1))

    expire_events()

    assert (Message.objects.count(), Receipt.objects.count()) == (0, 0)


def test_events_younger_than_30_days_are_kept(group):
    create_message(group)
    set_event_age(group, timedelta(days=29, hours=23))
    expired_group = Group()
    create_message(expired_group)
    set_event_age(expired_group, timedelta(days=31))

    expire_events()

    assert Message.objects.get().group_id == group.id


def test_the_first_page_starts_after_the_expired_events(group):
    GroupLog.objects.create(id=group.id, head_sequence=1000)
    create_message(group)
    set_event_age(group, timedelta(days=31))
    create_message(group)

    expire_events()

    assert [event.sequence for event in read_page(group.id, 0).events] == [1002]


def test_an_expired_receipt_can_be_stored_again(group):
    receipts = build_receipts(1)
    append_receipts(group.id, receipts)
    set_event_age(group, timedelta(days=31))

    expire_events()

    assert append_receipts(group.id, receipts).sequence == 2


def test_rotation_gives_each_group_its_own_new_epoch():
    for _ in range(3):
        create_message(Group())
    previous_epochs = set(GroupLog.objects.values_list("epoch", flat=True))

    call_command("rotate_log_epochs")

    assert len(set(GroupLog.objects.values_list("epoch", flat=True)) - previous_epochs) == 3


def test_every_scheduled_task_is_registered():
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_tasks == {name for name in celery_app.tasks if name.startswith("cordata.")}
