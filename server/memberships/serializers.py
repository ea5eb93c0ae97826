from rest_framework import serializers

from core.fields import InstantField
from core.serializers import ResponseSerializer
from spas.models import MembershipStatus
from spas.serializers import SpaSerializer


class NewMembershipSerializer(serializers.Serializer):
    spa_id = serializers.UUIDField()


class MembershipSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    spa = SpaSerializer()
    status = serializers.ChoiceField(MembershipStatus.choices)
    requested_at = InstantField(source="created_at")
    decided_at = InstantField(allow_null=True)


class MembershipListSerializer(ResponseSerializer):
    results = MembershipSerializer(many=True)
