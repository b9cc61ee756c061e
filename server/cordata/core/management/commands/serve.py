from typing import Any

import uvicorn
from django.core.management.base import BaseCommand, CommandParser

from cordata.core.server import UVICORN_OPTIONS


class Command(BaseCommand):
    help = "Serves the HTTP API and the WebSocket with uvicorn."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--workers", type=int, default=1, help="Number of processes.")
        parser.add_argument("--reload", action="store_true", help="Restart on source changes.")

    def handle(self, *args: Any, **options: Any) -> None:
        uvicorn.run(
            "cordata.asgi:application",
            host=options["host"],
            port=options["port"],
            workers=options["workers"],
            reload=options["reload"],
            **UVICORN_OPTIONS,
        )
