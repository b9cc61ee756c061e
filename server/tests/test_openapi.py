"""Schemathesis sends valid and invalid requests, and checks each response against openapi.yaml."""

import os

import pytest
import schemathesis
from django.conf import settings as django_settings
from hypothesis import HealthCheck, settings

from cordata import limits
from cordata.core.fields import SecretField, UuidField
from cordata.core.throttling import AddressThrottle, DeviceThrottle, RateLimiter
from cordata.devices.models import Device, hash_secret

# The test supplies Authorization itself, and the API ignores unknown query parameters by design.
config = schemathesis.Config.from_dict(
    {"generation": {"with-security-parameters": False, "allow-extra-parameters": False}}
)
schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml", config=config)


@pytest.fixture(autouse=True)
def lift_rate_limits(monkeypatch):
    limiter = RateLimiter(limits.Rate(burst=10**9, per_second=1))
    monkeypatch.setattr(AddressThrottle, "limiter", limiter)
    monkeypatch.setattr(DeviceThrottle, "limiter", limiter)


@schema.parametrize()
@settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "50")),
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_the_schema(case, origin, identity, group):
    # DELETE /devices/me removes the device between examples.
    Device.objects.get_or_create(id=identity.device_id, secret_hash=hash_secret(identity.secret))
    headers = {"Authorization": identity.authorization}

    # A generated groupId never matches its token, so only real ones get past the 403.
    if case.headers.get("X-Group-Token") and has_valid_credentials_format(case):
        case.path_parameters["groupId"] = str(group.id)
        headers["X-Group-Token"] = group.access_token

    case.call_and_validate(base_url=origin, headers=headers)


def has_valid_credentials_format(case):
    return UuidField.pattern.fullmatch(
        str(case.path_parameters["groupId"])
    ) and SecretField.pattern.fullmatch(case.headers["X-Group-Token"])
