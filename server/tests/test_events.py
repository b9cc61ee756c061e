from cordata import limits
from cordata.relay.log_writer import append_receipts

from .builders import Group, build_receipts, create_message


def read_all_pages(client, group):
    responses = [client.get(group.events_path)]
    while (page := responses[-1].json())["lastSequence"] < page["headSequence"]:
        responses.append(client.get(group.events_path, {"afterSequence": page["lastSequence"]}))
    return responses


def list_events(responses):
    return [event for response in responses for event in response.json()["events"]]


def test_messages_and_receipts_share_one_sequence(member_client, group):
    create_message(group)
    append_receipts(group.id, build_receipts(3))
    create_message(group)

    events = list_events(read_all_pages(member_client, group))

    expected_events = [(1, "message"), (2, "receipt"), (3, "message")]
    assert [(event["sequence"], event["type"]) for event in events] == expected_events


def test_a_page_has_no_events_of_another_group(member_client, group):
    create_message(group)
    other_group = Group()
    create_message(other_group)
    append_receipts(other_group.id, build_receipts(1))

    assert len(list_events(read_all_pages(member_client, group))) == 1


def test_large_messages_are_split_into_pages_of_bounded_size(member_client, group):
    for _ in range(12):
        create_message(group, "A" * limits.MAX_CIPHERTEXT_LENGTH)

    responses = read_all_pages(member_client, group)

    assert [event["sequence"] for event in list_events(responses)] == list(range(1, 13))
    assert max(len(response.content) for response in responses) <= limits.MAX_PAGE_BYTES


def test_a_page_boundary_never_splits_a_receipt_event(member_client, group):
    for _ in range(16):
        append_receipts(group.id, build_receipts(190))

    responses = read_all_pages(member_client, group)

    assert len(responses) > 1
    assert [len(event["receipts"]) for event in list_events(responses)] == [190] * 16


def test_query_count_does_not_depend_on_the_page(member_client, group, django_assert_num_queries):
    for _ in range(20):
        create_message(group)
        append_receipts(group.id, build_receipts(7))

    # The device, the log, the messages and the receipts.
    with django_assert_num_queries(4):
        member_client.get(group.events_path)


def test_an_after_sequence_beyond_64_bits_is_refused_by_name(member_client, group):
    response = member_client.get(group.events_path, {"afterSequence": 2**64})

    assert (response.status_code, response.json()["field"]) == (400, "afterSequence")


def test_a_page_must_not_be_cached(member_client, group):
    assert member_client.get(group.events_path)["Cache-Control"] == "no-store"
