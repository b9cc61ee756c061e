import logging
import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.utils.module_loading import import_string

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(48),
    "ALLOWED_HOSTS": "cordata.example",
    "DATABASE_URL": "postgres://localhost/cordata",
    "REDIS_URL": "redis://localhost",
}


def run_manage_command(arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_the_deployment_check_is_clean():
    arguments = ["check", "--deploy", "--fail-level", "WARNING"]

    result = run_manage_command(arguments, PRODUCTION_ENVIRONMENT)

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_a_missing_variable_stops_the_server_and_is_named(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    result = run_manage_command(["serve", "--help"], environment)

    assert result.returncode != 0
    assert f"Set the {name} environment variable" in result.stderr


def test_a_bucket_name_selects_s3_storage():
    code = (
        "from django.core.files.storage import storages; storage = storages['default'];"
        "print(type(storage).__name__, storage.bucket_name)"
    )
    environment = {**PRODUCTION_ENVIRONMENT, "S3_BUCKET_NAME": "exports"}

    result = run_manage_command(["shell", "--no-imports", "-c", code], environment)

    assert result.stdout == "S3Storage exports\n"


def test_the_log_formatter_redacts_secrets_in_exceptions():
    formatter = import_string(settings.LOGGING["formatters"]["default"]["class"])()
    error = ValueError(f"Failing row contains ({secrets.token_urlsafe(32)})")

    text = formatter.format(logging.makeLogRecord({"exc_info": (ValueError, error, None)}))

    assert text.endswith("Failing row contains ([redacted])")
