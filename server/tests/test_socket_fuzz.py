import json
import os

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from cordata import limits

from .builders import Group, join_group, receive_frame

GROUP = Group("A" * 43)
FIELD_NAMES = ["groups", "groupId", "groupIds", "accessToken", "receipts", "messageId", "via"]

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters(), max_size=50),
    lambda children: (
        st.lists(children, max_size=3)
        | st.dictionaries(st.sampled_from(FIELD_NAMES), children, max_size=3)
    ),
    max_leaves=8,
)


def build_objects(**fields):
    """Objects in which each field is either valid or any JSON value."""
    return st.fixed_dictionaries({name: valid | json_values for name, valid in fields.items()})


group_ids = st.just(str(GROUP.id))
credentials = build_objects(groupId=group_ids, accessToken=st.just(GROUP.access_token))
receipts = build_objects(
    messageId=st.uuids().map(str), memberId=st.just("0a0b0c0d"), via=st.just("radio")
)
json_frames = st.one_of(
    json_values,
    build_objects(type=st.just("join"), groups=st.lists(credentials, max_size=3)),
    build_objects(type=st.just("leave"), groupIds=st.lists(st.uuids().map(str), max_size=3)),
    build_objects(
        type=st.just("receipt"), groupId=group_ids, receipts=st.lists(receipts, max_size=3)
    ),
)
frames = json_frames.map(json.dumps) | st.text() | st.binary() | st.just("[" * 60_000)


def test_no_frame_breaks_the_socket(open_socket, monkeypatch, caplog):
    monkeypatch.setattr(limits, "SOCKET_FRAME_RATE", limits.Rate(burst=10**9, per_second=1))
    socket = open_socket()
    join_group(socket, GROUP)

    @settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "50")) * 6,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(frames)
    def send_frame_then_ping(frame):
        socket.send(frame)
        socket.send('{"type": "ping"}')
        while (reply := receive_frame(socket))["type"] != "pong":
            assert reply["type"] in {"error", "joined", "receipt"}

    send_frame_then_ping()

    assert [record for record in caplog.records if record.levelname == "ERROR"] == []
