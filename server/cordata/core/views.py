from rest_framework.views import APIView

from .throttling import AddressThrottle


class AnonymousView(APIView):
    """An endpoint that ignores the Authorization header and is rate limited by address."""

    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (AddressThrottle,)
