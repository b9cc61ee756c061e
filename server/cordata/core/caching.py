from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

GetResponse = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: GetResponse) -> GetResponse:
    """Middleware. A phone's HTTP cache would keep event pages after its data is deleted."""

    def add_cache_control(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return add_cache_control
