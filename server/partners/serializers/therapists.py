from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from availability.selectors import get_week
from availability.serializers import AvailabilitySerializer
from core.serializers import ResponseSerializer
from therapists.models import PriorityStatus, Therapist
from therapists.serializers import PublicProfileSerializer


class MemberSerializer(PublicProfileSerializer):
    availability = serializers.SerializerMethodField()

    @extend_schema_field(AvailabilitySerializer)
    def get_availability(self, therapist: Therapist) -> object:
        return AvailabilitySerializer({"days": get_week(therapist=therapist)}).data


class MemberPageSerializer(ResponseSerializer):
    results = MemberSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class PriorityUpdateSerializer(serializers.Serializer):
    priority_status = serializers.ChoiceField(PriorityStatus.choices)


class TherapistPrioritySerializer(ResponseSerializer, PriorityUpdateSerializer):
    id = serializers.UUIDField(source="pk")
