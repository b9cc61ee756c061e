import gc
import os

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "cordata.settings.production")
django_application = get_wsgi_application()

# These modules import models, which requires the setup that the call above performs.
from cordata.core.request_body import BufferedBodyMiddleware  # noqa: E402
from cordata.relay.routing import handle_lifespan, websocket_application  # noqa: E402

# Django's ASGI handler starts a thread for each request; a fixed pool costs less CPU and
# bounds the number of database connections.
http_application = WSGIMiddleware(django_application, workers=settings.HTTP_THREAD_COUNT)  # type: ignore[arg-type]

application = ProtocolTypeRouter(
    {
        "http": BufferedBodyMiddleware(http_application),
        "websocket": websocket_application,
        "lifespan": handle_lifespan,
    }
)

# An ORM query allocates hundreds of short-lived objects, so the default threshold of 700 runs the
# cycle collector every few queries.
gc.set_threshold(20_000)
