def put_booking(client, membership, external_id="booking-1", **overrides):
    body = {
        "therapistId": str(membership.therapist_id),
        "clientId": "client-1",
        "clientDisplayName": "Maya Reyes",
        "serviceName": "Swedish massage",
        "startAt": "2027-01-08T14:10:00-06:00",
        "durationMin": 60,
        "priceAmount": "50.00",
        "currency": "USD",
        "status": "confirmed",
        "checkInRequired": True,
        "checkInCode": "123456",
    }
    return client.put(f"/partner/bookings/{external_id}", body | overrides)


def post_review(client, booking_id, **overrides):
    body = {"bookingId": str(booking_id), "rating": 5, "comment": "Wonderful."}
    return client.post("/partner/reviews", body | overrides)


def set_priority_status(client, therapist, priority_status):
    return client.patch(f"/partner/therapists/{therapist.pk}", {"priorityStatus": priority_status})
