from django.apps import AppConfig


class DevicesConfig(AppConfig):
    name = "cordata.devices"

    def ready(self) -> None:
        # Importing the module registers its extension with drf-spectacular.
        from . import schema  # noqa: F401
