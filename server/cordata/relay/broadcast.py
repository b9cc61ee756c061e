"""Decides which frames a stored event causes."""

from uuid import UUID

from .events import ReceiptEvent
from .fanout import Delivery, fanout
from .frames import encode_ack_frame, encode_frame
from .models import Message
from .serializers import serialize_event


def broadcast_message(message: Message, uploader_id: UUID) -> None:
    deliveries = []
    # A repeat by the first uploader is published again, because the first attempt may have ended
    # between its commit and its publish. A copy that another member forwards adds nothing.
    if message.sender_id == uploader_id:
        deliveries.append(Delivery(encode_frame(serialize_event(message))))
    deliveries.append(Delivery(encode_ack_frame(message), device_id=str(uploader_id)))
    fanout.publish_from_thread(message.group_id, deliveries)


def broadcast_receipts(event: ReceiptEvent) -> None:
    delivery = Delivery(encode_frame(serialize_event(event)))
    fanout.publish_from_thread(event.group_id, [delivery])
