import csv
from datetime import date

import pytest
from django.utils import timezone

from cordata.stats.models import DailyCount
from cordata.stats.tasks import export_daily_counts

pytestmark = pytest.mark.django_db


@pytest.fixture
def export_directory(settings, tmp_path):
    storage = {**settings.STORAGES["default"], "OPTIONS": {"location": tmp_path}}
    settings.STORAGES = {"default": storage}
    return tmp_path / "stats"


def build_batch(*names):
    return {"events": [{"name": name} for name in names]}


def test_events_add_to_the_counts_of_today(anonymous_client):
    anonymous_client.post("/stats", build_batch("app_opened", "map_opened", "app_opened"))
    anonymous_client.post("/stats", build_batch("app_opened"))

    today = timezone.now().date()
    assert set(DailyCount.objects.values_list("date", "name", "count")) == {
        (today, "app_opened", 3),
        (today, "map_opened", 1),
    }


def test_a_batch_with_an_unlisted_name_counts_nothing(anonymous_client):
    response = anonymous_client.post("/stats", build_batch("app_opened", "=1+1"))

    assert response.status_code == 400
    assert not DailyCount.objects.exists()


def test_a_batch_of_101_events_is_refused(anonymous_client):
    response = anonymous_client.post("/stats", build_batch(*["app_opened"] * 101))

    assert (response.status_code, response.json()["field"]) == (400, "events")


def test_the_export_has_a_row_for_every_event_name(export_directory):
    DailyCount.objects.create(date=date(2020, 7, 1), name="group_created", count=4)

    export_daily_counts()

    rows = list(csv.reader((export_directory / "2020-07-01.csv").read_text().splitlines()))
    assert rows[:3] == [
        ["date", "event", "count"],
        ["2020-07-01", "app_opened", "0"],
        ["2020-07-01", "group_created", "4"],
    ]
    assert len(rows) == 11


def test_every_past_date_is_exported_once(export_directory):
    for count_date in (date(2020, 7, 1), date(2020, 7, 3), timezone.now().date()):
        DailyCount.objects.create(date=count_date, name="app_opened", count=1)

    export_daily_counts()
    export_daily_counts()

    file_names = sorted(path.name for path in export_directory.iterdir())
    assert file_names == ["2020-07-01.csv", "2020-07-03.csv"]
