import secrets

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.translation import get_language_from_request
from django.views.decorators.http import require_safe
from django.views.decorators.vary import vary_on_headers

from .page_text import PAGE_TEXT


@require_safe
@vary_on_headers("Accept-Language")
def show_invite(request: HttpRequest) -> HttpResponse:
    """The page that an invite link opens when the app does not handle it."""
    language = get_language_from_request(request)
    nonce = secrets.token_urlsafe(16)
    context = {
        "language": language,
        "text": PAGE_TEXT[language],
        "nonce": nonce,
        "play_store_url": settings.PLAY_STORE_URL,
        "app_store_url": settings.APP_STORE_URL,
    }
    response = render(request, "invites/join.html", context)
    # The URL fragment holds the group key. The policy forbids the page any network request.
    response["Content-Security-Policy"] = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
    return response


@require_safe
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    statements = [statement] if settings.ANDROID_CERTIFICATE_FINGERPRINTS else []
    return JsonResponse(statements, safe=False)


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    detail = {"appIDs": settings.IOS_APP_IDS, "components": [{"/": "/join"}]}
    return JsonResponse({"applinks": {"details": [detail] if settings.IOS_APP_IDS else []}})
