"""The status that each caller gets for each operation's example. An unlisted caller gets 401."""

from config.tests.callers import CLIENT_BUILDERS

SUCCESS = "2xx"

PUBLIC = dict.fromkeys(CLIENT_BUILDERS, SUCCESS)
WITH_PROFILE = {
    "owner": SUCCESS,
    "no_profile": 403,
    "unapproved": SUCCESS,
    "other_therapist": SUCCESS,
    "removed_member": SUCCESS,
}
SIGNED_IN = WITH_PROFILE | {"no_profile": SUCCESS}
WITHOUT_PROFILE = dict.fromkeys(WITH_PROFILE, 409) | {"no_profile": SUCCESS}
OWNER = WITH_PROFILE | {"unapproved": 404, "other_therapist": 404}
APPROVED = WITH_PROFILE | {"unapproved": 403, "removed_member": 403}
APPROVED_OWNER = APPROVED | {"other_therapist": 404}
ANY_SPA = {"spa_key": SUCCESS, "other_spa_key": SUCCESS, "platform_key": 403}
OWNING_SPA = ANY_SPA | {"other_spa_key": 404}
PLATFORM = {"platform_key": SUCCESS, "spa_key": 403, "other_spa_key": 403}

ACCESS_RULES = {
    # Sign-in
    "getConfig": PUBLIC,
    "sendSignInCode": PUBLIC,
    "resendSignInCode": PUBLIC,
    "verifySignInCode": PUBLIC,
    "refreshAccessToken": SIGNED_IN,
    "deleteSession": SIGNED_IN,
    # The WebSocket's own authentication is tested in accounts/tests/test_events_socket.py.
    "subscribeToEvents": dict.fromkeys(CLIENT_BUILDERS, 426),
    # Profile
    "createProfile": WITHOUT_PROFILE,
    "getProfile": WITH_PROFILE,
    "updateProfile": WITH_PROFILE,
    "replacePhoto": WITH_PROFILE,
    "removePhoto": WITH_PROFILE,
    "listDeletionBlockers": WITH_PROFILE,
    "deleteAccount": WITH_PROFILE,
    # Memberships
    "searchSpas": WITH_PROFILE,
    "listMemberships": WITH_PROFILE,
    "requestMembership": WITH_PROFILE,
    "endMembership": OWNER,
    # Bookings and check-in
    "listBookings": APPROVED,
    "getBooking": APPROVED_OWNER,
    "issueCheckInToken": APPROVED,
    "checkInByCode": APPROVED | {"other_therapist": 400},
    # Availability
    "getAvailability": APPROVED,
    "replaceAvailability": APPROVED,
    "listWeekConflicts": APPROVED,
    "listOverrides": APPROVED,
    "createOverride": APPROVED,
    "replaceOverride": APPROVED_OWNER,
    "deleteOverride": APPROVED_OWNER,
    "listOverrideConflicts": APPROVED,
    # Reviews, activity and reports
    "listReviews": WITH_PROFILE,
    "listActivity": WITH_PROFILE,
    "markActivityRead": OWNER,
    "getWorkSummary": APPROVED,
    "exportWorkSummary": APPROVED,
    "getCalendarFeed": WITH_PROFILE,
    "enableCalendarFeed": WITH_PROFILE,
    "revokeCalendarFeed": WITH_PROFILE,
    # SOS. The example repeats the owner's alert, which stays theirs after a removal.
    "raiseSosAlert": OWNER,
    "getSosAlert": OWNER,
    "updateSosAlert": OWNER,
    # Partner API
    "listSpaMemberships": ANY_SPA,
    "decideMembership": OWNING_SPA,
    "listSpaTherapists": ANY_SPA,
    "listAvailableSlots": ANY_SPA,
    "upsertBooking": ANY_SPA | {"other_spa_key": 409},
    "listSpaSosAlerts": ANY_SPA,
    "acknowledgeSosAlert": OWNING_SPA,
    "setWebhookEndpoint": ANY_SPA,
    "createSpa": PLATFORM,
    "checkInByScan": PLATFORM,
    "createReview": PLATFORM,
    "setPriorityStatus": PLATFORM,
}


def get_authorized_caller(operation_id):
    statuses = ACCESS_RULES[operation_id]
    return next(caller for caller in statuses if statuses[caller] == SUCCESS)
