from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordata.core.fields import SECRET_SCHEMA
from cordata.core.schema import BODY_ERROR_STATUSES, RETRY_AFTER_HEADER, describe_errors
from cordata.devices.authentication import get_device_id

from .access import HasGroupToken
from .broadcast import broadcast_message
from .log_reader import read_page
from .log_writer import append_message
from .serializers import (
    EventPageSerializer,
    EventQuerySerializer,
    MessageUploadSerializer,
    StoredMessageSerializer,
    message_upload_serializer,
    stored_message_serializer,
)

GROUP_TOKEN_HEADER = OpenApiParameter(
    "X-Group-Token",
    type=SECRET_SCHEMA,
    location=OpenApiParameter.HEADER,
    required=True,
    description="The group's accessToken, from which groupId is derived.",
)
GROUP_ERROR_STATUSES = (401, 403, 404, 429, 503)


class GroupView(APIView):
    permission_classes = (IsAuthenticated, HasGroupToken)


class MessageListView(GroupView):
    @extend_schema(
        operation_id="uploadMessage",
        parameters=[GROUP_TOKEN_HEADER, RETRY_AFTER_HEADER],
        request=MessageUploadSerializer,
        responses={
            200: OpenApiResponse(StoredMessageSerializer, "This id was stored before."),
            201: OpenApiResponse(StoredMessageSerializer, "Stored."),
            **describe_errors(*BODY_ERROR_STATUSES, *GROUP_ERROR_STATUSES),
        },
    )
    def post(self, request: Request, groupId: UUID) -> Response:
        """Appends an encrypted message to the group's log. Idempotent on `id`, for any device."""
        upload = message_upload_serializer.run_validation(request.data)
        uploader_id = get_device_id(request)

        message, is_new = append_message(groupId, upload["id"], uploader_id, upload["ciphertext"])
        broadcast_message(message, uploader_id)

        response_status = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(stored_message_serializer.to_representation(message), response_status)


class EventListView(GroupView):
    @extend_schema(
        operation_id="listEvents",
        parameters=[EventQuerySerializer, GROUP_TOKEN_HEADER, RETRY_AFTER_HEADER],
        responses={
            200: OpenApiResponse(EventPageSerializer, "The next page, in sequence order."),
            **describe_errors(400, *GROUP_ERROR_STATUSES),
        },
    )
    def get(self, request: Request, groupId: UUID) -> Response:
        """Reads the group's log. More pages follow while lastSequence is below headSequence."""
        query = EventQuerySerializer().run_validation(request.query_params.dict())
        page = read_page(groupId, query["after_sequence"])
        return Response(EventPageSerializer(page).data)
