from rest_framework.views import APIView


class PublicApiView(APIView):
    """A route without credentials. It ignores a token, so an expired one causes no 401."""

    authentication_classes = []
    permission_classes = []
