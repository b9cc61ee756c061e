import re

import pytest
from django.conf import settings

from cordata.invites.page_text import PAGE_TEXT


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [
        ("it-IT,it;q=0.9", "it"),
        ("de-AT", "de"),
        ("nl,fr;q=0.5", "fr"),
        ("es-419", "es"),
        ("ja", "en"),
        ("<script>", "en"),
    ],
)
def test_the_page_follows_accept_language(client, accept_language, expected_language):
    response = client.get("/join", headers={"Accept-Language": accept_language})

    assert PAGE_TEXT[expected_language]["open_app"] in response.text


@pytest.mark.parametrize("language", dict(settings.LANGUAGES))
def test_every_language_has_every_text(language):
    assert PAGE_TEXT[language].keys() == PAGE_TEXT["en"].keys()


def test_the_page_references_no_other_host(client):
    assert re.search(r"https?:", client.get("/join").text) is None


def test_the_content_security_policy_forbids_requests(client):
    policy = client.get("/join")["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "connect-src" not in policy


def test_a_configured_store_is_linked(client, settings):
    settings.PLAY_STORE_URL = "https://store.example/app?id=1&hl=it"

    assert 'href="https://store.example/app?id=1&amp;hl=it"' in client.get("/join").text


def test_asset_links_name_the_configured_certificate(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.cordata",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


def test_the_site_association_covers_only_the_invite_path(client, settings):
    settings.IOS_APP_IDS = ["TEAM.app.cordata"]

    association = client.get("/.well-known/apple-app-site-association").json()

    expected_details = [{"appIDs": ["TEAM.app.cordata"], "components": [{"/": "/join"}]}]
    assert association == {"applinks": {"details": expected_details}}
