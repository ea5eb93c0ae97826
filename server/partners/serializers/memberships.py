from rest_framework import serializers

from core.serializers import ResponseSerializer
from memberships.serializers import MembershipSerializer
from spas.models import MembershipStatus
from therapists.serializers import PublicProfileSerializer

MEMBERSHIP_DECISIONS = [
    MembershipStatus.APPROVED.value,
    MembershipStatus.REJECTED.value,
    MembershipStatus.REMOVED.value,
]


class MembershipUpdateSerializer(serializers.Serializer):
    status = serializers.ChoiceField(MEMBERSHIP_DECISIONS)


class PartnerMembershipSerializer(MembershipSerializer):
    therapist = PublicProfileSerializer()
    therapist_id = serializers.UUIDField()


class PartnerMembershipPageSerializer(ResponseSerializer):
    results = PartnerMembershipSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
