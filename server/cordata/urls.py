from django.urls import path

from cordata.core.health import HealthView
from cordata.devices.views import CurrentDeviceView, DeviceListView
from cordata.invites.views import (
    get_android_asset_links,
    get_apple_app_site_association,
    show_invite,
)
from cordata.relay.views import EventListView, MessageListView
from cordata.stats.views import StatsView

urlpatterns = [
    path("groups/<uuid:groupId>/messages", MessageListView.as_view()),
    path("groups/<uuid:groupId>/events", EventListView.as_view()),
    path("devices", DeviceListView.as_view()),
    path("devices/me", CurrentDeviceView.as_view()),
    path("stats", StatsView.as_view()),
    path("health", HealthView.as_view()),
    path("join", show_invite),
    path(".well-known/assetlinks.json", get_android_asset_links),
    path(".well-known/apple-app-site-association", get_apple_app_site_association),
]

handler400 = "cordata.core.errors.handle_bad_request"
handler404 = "cordata.core.errors.handle_not_found"
handler500 = "rest_framework.exceptions.server_error"
