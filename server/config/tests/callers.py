"""The callers of the permission test. Each builder takes the owner's membership."""

from rest_framework.test import APIClient

from accounts.tests.clients import create_user_client
from accounts.tests.factories import UserFactory
from config.tests.examples import clear_deletion_blockers
from memberships.services import decide_membership
from partners.services import create_api_key, revoke_api_key
from partners.tests.clients import create_key_client, create_partner_client
from profiles.services import delete_account
from spas.tests.factories import MembershipFactory, SpaFactory


def create_colleague_client(membership, status):
    return create_user_client(MembershipFactory(spa=membership.spa, status=status).therapist.user)


def create_removed_member_client(membership):
    client = create_user_client(membership.therapist.user)
    decide_membership(membership=membership, status="removed")
    return client


def create_deleted_account_client(membership):
    client = create_user_client(membership.therapist.user)
    clear_deletion_blockers(membership.therapist)
    delete_account(user=membership.therapist.user)
    return client


def create_revoked_key_client(spa):
    api_key, key = create_api_key(name="Revoked", spa=spa)
    revoke_api_key(api_key=api_key)
    return create_key_client(key)


CLIENT_BUILDERS = {
    "anonymous": lambda _: APIClient(),
    "owner": lambda membership: create_user_client(membership.therapist.user),
    "no_profile": lambda _: create_user_client(UserFactory()),
    "unapproved": lambda membership: create_colleague_client(membership, "pending"),
    "other_therapist": lambda membership: create_colleague_client(membership, "approved"),
    "removed_member": create_removed_member_client,
    "deleted_account": create_deleted_account_client,
    "spa_key": lambda membership: create_partner_client(spa=membership.spa),
    "other_spa_key": lambda _: create_partner_client(spa=SpaFactory()),
    "platform_key": lambda _: create_partner_client(spa=None),
    "revoked_spa_key": lambda membership: create_revoked_key_client(membership.spa),
    "revoked_platform_key": lambda _: create_revoked_key_client(None),
}
