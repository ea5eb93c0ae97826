openapi: 3.0.3
info:
  title: Vetiver API
  version: 1.0.0
paths:
  /activity:
    get:
      operationId: listActivity
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      tags:
      - activity
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /activity/read:
    post:
      operationId: markActivityRead
      description: Mark an entry and all older ones as read.
      tags:
      - activity
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /auth/code:
    post:
      operationId: sendSignInCode
      description: A route without credentials. It ignores a token, so an expired
        one causes no 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /auth/resend:
    post:
      operationId: resendSignInCode
      description: Behaves as `/auth/code` and shares its rate limit.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /auth/sign-out:
    post:
      operationId: deleteSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: A route without credentials. It ignores a token, so an expired
        one causes no 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /availability:
    get:
      operationId: getAvailability
      tags:
      - availability
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    put:
      operationId: replaceAvailability
      description: Replace the weekly hours. No booking is changed.
      tags:
      - availability
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeekInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /availability/conflicts:
    post:
      operationId: listWeekConflicts
      description: List the upcoming bookings outside these weekly hours. Nothing
        is saved.
      tags:
      - conflicts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeekInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /availability/overrides:
    get:
      operationId: listOverrides
      description: List current and future overrides, earliest first.
      tags:
      - overrides
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityOverrideList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    post:
      operationId: createOverride
      tags:
      - overrides
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OverrideInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityOverride'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /availability/overrides/{id}:
    put:
      operationId: replaceOverride
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overrides
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OverrideInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityOverride'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    delete:
      operationId: deleteOverride
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overrides
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /availability/overrides/conflicts:
    post:
      operationId: listOverrideConflicts
      description: List the upcoming bookings that this override would not cover.
        Nothing is saved.
      tags:
      - conflicts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OverrideConflictInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /bookings:
    get:
      operationId: listBookings
      description: List the schedule, or answer 304 if `If-None-Match` holds its current
        `ETag`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: First service date.
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Last service date.
        required: true
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingList'
          description: ''
        '304':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /bookings/{id}:
    get:
      operationId: getBooking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /calendar-feed:
    get:
      operationId: getCalendarFeed
      tags:
      - calendar-feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    put:
      operationId: enableCalendarFeed
      tags:
      - calendar-feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    delete:
      operationId: revokeCalendarFeed
      description: Disable the URL for good. Enabling the feed again creates another
        URL.
      tags:
      - calendar-feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /checkin/code:
    post:
      operationId: checkInByCode
      tags:
      - checkin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /checkin/token:
    post:
      operationId: issueCheckInToken
      tags:
      - checkin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCheckInTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckInToken'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /config:
    get:
      operationId: getConfig
      description: A route without credentials. It ignores a token, so an expired
        one causes no 401.
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /deletion-blockers:
    get:
      operationId: listDeletionBlockers
      tags:
      - deletion-blockers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionBlockerList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /events:
    get:
      operationId: subscribeToEvents
      description: |-
        A WebSocket. Send `{"accessToken": "…"}` as the first frame.

        The server answers with a `subscribed` event, then sends one event per change. Close code
        4401 means that the token is invalid or revoked.
      tags:
      - events
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /memberships:
    get:
      operationId: listMemberships
      description: List the most recent membership at each spa.
      tags:
      - memberships
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    post:
      operationId: requestMembership
      tags:
      - memberships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMembershipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /memberships/{id}:
    delete:
      operationId: endMembership
      description: Cancel a pending request, or leave a spa.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: status
        schema:
          type: string
          enum:
          - pending
        description: 'Cancel only: refuse if the request has been approved meanwhile.'
      tags:
      - memberships
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/available-slots:
    get:
      operationId: listAvailableSlots
      description: List the future start times, in 15-minute steps, at which each
        therapist is free.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: A date in the spa's time zone.
        required: true
      - in: query
        name: durationMin
        schema:
          type: integer
          maximum: 1440
          minimum: 1
        required: true
      tags:
      - partner
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/bookings/{externalId}:
    put:
      operationId: upsertBooking
      description: Create or update a booking. A repeat changes nothing and never
        undoes a check-in.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingInputRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartnerBooking'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/checkin/scan:
    post:
      operationId: checkInByScan
      description: Check in the client who scanned a therapist's QR code.
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartnerBooking'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/memberships:
    get:
      operationId: listSpaMemberships
      description: Requires a spa key.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - cancelled
          - pending
          - rejected
          - removed
      tags:
      - partner
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartnerMembershipPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/memberships/{id}:
    patch:
      operationId: decideMembership
      description: Requires a spa key.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MembershipUpdateRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartnerMembership'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/reviews:
    post:
      operationId: createReview
      description: Requires a platform key.
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReviewRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/sos:
    get:
      operationId: listSpaSosAlerts
      description: Requires a spa key.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - false_alarm
          - resolved
      tags:
      - partner
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpaSosAlertPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/sos/{id}/acknowledge:
    post:
      operationId: acknowledgeSosAlert
      description: Stop the repeats, and show the therapist that a manager has seen
        the alert.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - partner
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpaSosAlert'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/spas:
    post:
      operationId: createSpa
      description: Requires a platform key.
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSpaRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spa'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/therapists:
    get:
      operationId: listSpaTherapists
      description: List the spa's approved therapists with their weekly hours.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      tags:
      - partner
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/therapists/{id}:
    patch:
      operationId: setPriorityStatus
      description: Requires a platform key.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriorityUpdateRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TherapistPriority'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /partner/webhook:
    put:
      operationId: setWebhookEndpoint
      description: Set the spa's webhook URL. Every call returns a new signing secret.
      tags:
      - partner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WebhookInputRequest'
        required: true
      security:
      - apiKeyAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookEndpoint'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /reviews:
    get:
      operationId: listReviews
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: rating
        schema:
          type: integer
        description: From 1 to 5.
      tags:
      - reviews
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /sos:
    post:
      operationId: raiseSosAlert
      description: Raise an alert. A repeat with the same `id` returns the same alert.
      tags:
      - sos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSosAlertRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SosAlert'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /sos/{id}:
    get:
      operationId: getSosAlert
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SosAlert'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    patch:
      operationId: updateSosAlert
      description: Close an alert, or attach a location to it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SosAlertUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SosAlert'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /spas:
    get:
      operationId: searchSpas
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: q
        schema:
          type: string
        description: Words of the name or city, in any order.
      tags:
      - spas
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpaPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /therapists:
    post:
      operationId: createProfile
      tags:
      - therapists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /therapists/me:
    get:
      operationId: getProfile
      tags:
      - therapists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    patch:
      operationId: updateProfile
      tags:
      - therapists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    delete:
      operationId: deleteAccount
      tags:
      - deletion
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /therapists/me/photo:
    put:
      operationId: replacePhoto
      tags:
      - therapists
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
    delete:
      operationId: removePhoto
      tags:
      - therapists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /work-summary:
    get:
      operationId: getWorkSummary
      description: Total the served bookings of a period of up to 366 days.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: First service date.
        required: true
      - in: query
        name: spaId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Last service date.
        required: true
      tags:
      - work-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
  /work-summary/export:
    get:
      operationId: exportWorkSummary
      description: List the served bookings of a period as CSV, in UTF-8 with a byte
        order mark.
      parameters:
      - in: query
        name: decimalSeparator
        schema:
          enum:
          - .
          - ','
          type: string
          default: .
          minLength: 1
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: First service date.
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - es
          type: string
          default: en
          minLength: 1
      - in: query
        name: spaId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Last service date.
        required: true
      tags:
      - work-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: A refusal or a server error.
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    ActivityEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/ActivityType'
        recordId:
          type: string
          format: uuid
          description: The membership, booking or review.
        spaName:
          type: string
        spaTimezone:
          type: string
        serviceName:
          type: string
          description: Empty for a membership.
        startAt:
          type: string
          format: date-time
          nullable: true
          description: Set for a booking.
        previousStartAt:
          type: string
          format: date-time
          nullable: true
          description: Set for a moved booking.
        rating:
          type: integer
          nullable: true
          description: Set for a review.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - isRead
      - previousStartAt
      - rating
      - recordId
      - serviceName
      - spaName
      - spaTimezone
      - startAt
      - type
    ActivityPage:
      type: object
      properties:
        unreadCount:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
      - unreadCount
    ActivityType:
      enum:
      - membership_approved
      - membership_rejected
      - membership_removed
      - booking_assigned
      - booking_unassigned
      - booking_moved
      - booking_cancelled
      - review_received
      type: string
    Availability:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityDay'
      required:
      - days
    AvailabilityDay:
      type: object
      description: A day off has no ranges.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        dayOff:
          type: boolean
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/TimeRange'
          maxItems: 12
      required:
      - dayOff
      - ranges
      - weekday
    AvailabilityOverride:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/TimeRange'
          description: Empty for time off. Otherwise the hours of a single date.
          maxItems: 12
        id:
          type: string
          format: uuid
      required:
      - endDate
      - id
      - ranges
      - startDate
    AvailabilityOverrideList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityOverride'
      required:
      - results
    Booking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        spaId:
          type: string
          format: uuid
        clientDisplayName:
          type: string
        serviceName:
          type: string
        serviceDate:
          type: string
          format: date
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
        priceAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,3})?$
        currency:
          type: string
        status:
          $ref: '#/components/schemas/BookingStatus'
        room:
          type: string
        notes:
          type: string
        checkInRequired:
          type: boolean
        checkInOpensAt:
          type: string
          format: date-time
        checkInClosesAt:
          type: string
          format: date-time
        checkedInAt:
          type: string
          format: date-time
          nullable: true
        checkInMethod:
          allOf:
          - $ref: '#/components/schemas/CheckInMethod'
          nullable: true
      required:
      - checkInClosesAt
      - checkInMethod
      - checkInOpensAt
      - checkInRequired
      - checkedInAt
      - clientDisplayName
      - currency
      - durationMin
      - id
      - notes
      - priceAmount
      - room
      - serviceDate
      - serviceName
      - spaId
      - startAt
      - status
    BookingInputRequest:
      type: object
      properties:
        therapistId:
          type: string
          format: uuid
        clientId:
          type: string
          minLength: 1
          maxLength: 100
        clientDisplayName:
          type: string
          minLength: 1
          maxLength: 80
        serviceName:
          type: string
          minLength: 1
          maxLength: 120
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 1440
          minimum: 1
        priceAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,3})?$
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{3}$
        status:
          $ref: '#/components/schemas/BookingStatus'
        room:
          type: string
          maxLength: 60
        notes:
          type: string
          maxLength: 2000
        checkInRequired:
          type: boolean
        checkInCode:
          type: string
          nullable: true
          minLength: 1
      required:
      - checkInRequired
      - clientDisplayName
      - clientId
      - currency
      - durationMin
      - priceAmount
      - serviceName
      - startAt
      - status
      - therapistId
    BookingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
      required:
      - results
    BookingStatus:
      enum:
      - pending
      - confirmed
      - checked_in
      - completed
      - cancelled
      - no_show
      type: string
    CalendarFeed:
      type: object
      properties:
        url:
          type: string
          nullable: true
          description: Null while the feed is off.
      required:
      - url
    CheckInCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
    CheckInMethod:
      enum:
      - qr
      - code
      type: string
    CheckInToken:
      type: object
      properties:
        qrPayload:
          type: string
          readOnly: true
        issuedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        expiresInMs:
          type: integer
          description: The remaining lifetime, for a countdown that is independent
            of the device's clock.
          readOnly: true
      required:
      - expiresAt
      - expiresInMs
      - issuedAt
      - qrPayload
    ClosedSosStatus:
      enum:
      - resolved
      - false_alarm
      type: string
    CodeVerificationRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - phone
    Config:
      type: object
      properties:
        termsVersion:
          type: string
        privacyUrl:
          type: string
          format: uri
        termsUrl:
          type: string
          format: uri
        supportUrl:
          type: string
          format: uri
      required:
      - privacyUrl
      - supportUrl
      - termsUrl
      - termsVersion
    DayInputRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        dayOff:
          type: boolean
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/TimeRangeRequest'
          maxItems: 12
      required:
      - dayOff
      - ranges
      - weekday
    DeletionBlocker:
      type: object
      description: '`spa` and `bookingCount` describe an `active_bookings` blocker.'
      properties:
        type:
          $ref: '#/components/schemas/DeletionBlockerType'
        spa:
          allOf:
          - $ref: '#/components/schemas/Spa'
          nullable: true
        bookingCount:
          type: integer
      required:
      - bookingCount
      - spa
      - type
    DeletionBlockerList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeletionBlocker'
      required:
      - results
    DeletionBlockerType:
      enum:
      - active_bookings
      - payment_pending
      - refund_pending
      - active_sos
      type: string
    ErrorBody:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ErrorReason'
        detail:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        retryAfterSec:
          type: integer
      required:
      - detail
      - reason
    ErrorReason:
      enum:
      - invalid_input
      - not_authenticated
      - permission_denied
      - profile_required
      - membership_required
      - not_found
      - method_not_allowed
      - not_acceptable
      - payload_too_large
      - unsupported_media_type
      - upgrade_required
      - rate_limit_exceeded
      - server_error
      - invalid_phone
      - country_not_supported
      - invalid_sign_in_code
      - sign_in_code_expired
      - account_suspended
      - resend_interval_not_elapsed
      - resend_limit_exceeded
      - attempt_limit_exceeded
      - sms_unavailable
      - profile_exists
      - terms_outdated
      - invalid_image
      - deletion_blocked
      - invalid_range
      - overlapping_ranges
      - overlapping_override
      - override_limit_exceeded
      - duplicate_request
      - membership_exists
      - active_bookings_exist
      - therapist_not_approved
      - overlapping_booking
      - invalid_transition
      - invalid_check_in_code
      - invalid_qr_payload
      - qr_token_expired
      - no_eligible_booking
      - ambiguous_booking
      - code_entry_locked
      - review_exists
      - booking_not_completed
      - sos_already_active
      - sos_closed
      type: string
    Language:
      enum:
      - en
      - es
      type: string
    LiveEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/LiveEventType'
        id:
          type: string
          format: uuid
          description: The record that changed.
      required:
      - id
      - type
    LiveEventType:
      enum:
      - subscribed
      - membership_approved
      - membership_rejected
      - membership_removed
      - booking_assigned
      - booking_unassigned
      - booking_moved
      - booking_cancelled
      - booking_checked_in
      - booking_updated
      - review_received
      - sos_updated
      - profile_updated
      type: string
    Member:
      type: object
      description: The part of a therapist's profile that spas see.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        bio:
          type: string
        experienceYears:
          type: integer
        specialties:
          type: array
          items:
            type: string
        photoUrl:
          type: string
          nullable: true
          readOnly: true
        availability:
          allOf:
          - $ref: '#/components/schemas/Availability'
          readOnly: true
      required:
      - availability
      - bio
      - displayName
      - experienceYears
      - id
      - photoUrl
      - specialties
    MemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        spa:
          $ref: '#/components/schemas/Spa'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        requestedAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - decidedAt
      - id
      - requestedAt
      - spa
      - status
    MembershipDecision:
      enum:
      - approved
      - rejected
      - removed
      type: string
    MembershipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
      required:
      - results
    MembershipStatus:
      enum:
      - pending
      - approved
      - rejected
      - cancelled
      - removed
      type: string
    MembershipUpdateRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/MembershipDecision'
      required:
      - status
    NewCheckInTokenRequest:
      type: object
      properties:
        spaId:
          type: string
          format: uuid
      required:
      - spaId
    NewMembershipRequest:
      type: object
      properties:
        spaId:
          type: string
          format: uuid
      required:
      - spaId
    NewReviewRequest:
      type: object
      properties:
        bookingId:
          type: string
          format: uuid
        rating:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          maxLength: 2000
      required:
      - bookingId
      - rating
    NewSosAlertRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        id:
          type: string
          format: uuid
          description: Chosen by the app.
        spaId:
          type: string
          format: uuid
      required:
      - id
      - spaId
    NewSpaRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          maxLength: 240
        countryCode:
          type: string
          minLength: 1
          description: ISO 3166-1 alpha-2, such as US.
        timezone:
          type: string
          minLength: 1
          description: IANA name, such as America/Chicago.
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{3}$
        emergencyPhoneNumber:
          type: string
          minLength: 1
          description: As dialed locally, such as 911.
        frontDeskPhoneNumber:
          type: string
        managers:
          type: array
          items:
            $ref: '#/components/schemas/SpaManagerRequest'
          maxItems: 20
          minItems: 1
      required:
      - city
      - countryCode
      - currency
      - emergencyPhoneNumber
      - managers
      - name
      - timezone
    OverrideConflictInputRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/TimeRangeRequest'
          description: Empty for time off. Otherwise the hours of a single date.
          maxItems: 12
        replacedId:
          type: string
          format: uuid
          description: The override that this one would replace.
      required:
      - endDate
      - ranges
      - startDate
    OverrideInputRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/TimeRangeRequest'
          description: Empty for time off. Otherwise the hours of a single date.
          maxItems: 12
      required:
      - endDate
      - ranges
      - startDate
    PartnerBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        spaId:
          type: string
          format: uuid
        clientDisplayName:
          type: string
        serviceName:
          type: string
        serviceDate:
          type: string
          format: date
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
        priceAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,3})?$
        currency:
          type: string
        status:
          $ref: '#/components/schemas/BookingStatus'
        room:
          type: string
        notes:
          type: string
        checkInRequired:
          type: boolean
        checkInOpensAt:
          type: string
          format: date-time
        checkInClosesAt:
          type: string
          format: date-time
        checkedInAt:
          type: string
          format: date-time
          nullable: true
        checkInMethod:
          allOf:
          - $ref: '#/components/schemas/CheckInMethod'
          nullable: true
        externalId:
          type: string
        therapistId:
          type: string
          format: uuid
        clientId:
          type: string
      required:
      - checkInClosesAt
      - checkInMethod
      - checkInOpensAt
      - checkInRequired
      - checkedInAt
      - clientDisplayName
      - clientId
      - currency
      - durationMin
      - externalId
      - id
      - notes
      - priceAmount
      - room
      - serviceDate
      - serviceName
      - spaId
      - startAt
      - status
      - therapistId
    PartnerMembership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        spa:
          $ref: '#/components/schemas/Spa'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        requestedAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
        therapist:
          $ref: '#/components/schemas/PublicProfile'
        therapistId:
          type: string
          format: uuid
      required:
      - decidedAt
      - id
      - requestedAt
      - spa
      - status
      - therapist
      - therapistId
    PartnerMembershipPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PartnerMembership'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PhoneRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
      required:
      - phone
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: JPEG, PNG or WebP, up to 10 MB and 50 megapixels.
      required:
      - photo
    PriorityStatus:
      enum:
      - none
      - active
      - payment_pending
      - refund_pending
      type: string
    PriorityUpdateRequest:
      type: object
      properties:
        priorityStatus:
          $ref: '#/components/schemas/PriorityStatus'
      required:
      - priorityStatus
    ProfileUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        bio:
          type: string
          maxLength: 500
        experienceYears:
          type: integer
          maximum: 60
          minimum: 0
        specialties:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 12
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language of SMS about late changes.
        lateChangeSms:
          type: boolean
          description: Text changes to bookings within the next 24 hours.
    PublicProfile:
      type: object
      description: The part of a therapist's profile that spas see.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        bio:
          type: string
        experienceYears:
          type: integer
        specialties:
          type: array
          items:
            type: string
        photoUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - bio
      - displayName
      - experienceYears
      - id
      - photoUrl
      - specialties
    ReadMarkerRequest:
      type: object
      properties:
        newestEntryId:
          type: string
          format: uuid
      required:
      - newestEntryId
    Revenue:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,3})?$
        currency:
          type: string
      required:
      - amount
      - currency
    Review:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bookingId:
          type: string
          format: uuid
        serviceName:
          type: string
        rating:
          type: integer
        comment:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - bookingId
      - comment
      - createdAt
      - id
      - rating
      - serviceName
    ReviewPage:
      type: object
      description: The average and the counts cover all of the therapist's reviews,
        whatever the filter.
      properties:
        averageRating:
          type: number
          format: double
          nullable: true
        reviewCount:
          type: integer
        ratingCounts:
          type: object
          additionalProperties:
            type: integer
          description: Keyed by rating, from "1" to "5".
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        nextCursor:
          type: string
          nullable: true
      required:
      - averageRating
      - nextCursor
      - ratingCounts
      - results
      - reviewCount
    ScanRequest:
      type: object
      properties:
        qrPayload:
          type: string
          minLength: 1
        clientId:
          type: string
          minLength: 1
          maxLength: 100
        bookingId:
          type: string
          format: uuid
          nullable: true
      required:
      - clientId
      - qrPayload
    SentCode:
      type: object
      properties:
        resendAfterSec:
          type: integer
      required:
      - resendAfterSec
    SignIn:
      type: object
      properties:
        accessToken:
          type: string
        hasProfile:
          type: boolean
        therapistId:
          type: string
          format: uuid
          description: The id that the profile has or will have.
      required:
      - accessToken
      - hasProfile
      - therapistId
    SignUpRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        ageConfirmed:
          type: boolean
        termsVersion:
          type: string
          minLength: 1
      required:
      - ageConfirmed
      - displayName
      - termsVersion
    Slot:
      type: object
      properties:
        therapistId:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
      required:
      - startAt
      - therapistId
    SlotList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
      required:
      - results
    SosAlert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        spaId:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/SosStatus'
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        createdAt:
          type: string
          format: date-time
        deliveredAt:
          type: string
          format: date-time
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - acknowledgedAt
      - closedAt
      - createdAt
      - deliveredAt
      - id
      - lat
      - lng
      - spaId
      - status
      - therapistId
    SosAlertUpdateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        status:
          $ref: '#/components/schemas/ClosedSosStatus'
    SosStatus:
      enum:
      - active
      - resolved
      - false_alarm
      type: string
    Spa:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
        address:
          type: string
        countryCode:
          type: string
        timezone:
          type: string
        currency:
          type: string
        emergencyPhoneNumber:
          type: string
        frontDeskPhoneNumber:
          type: string
        active:
          type: boolean
      required:
      - active
      - address
      - city
      - countryCode
      - currency
      - emergencyPhoneNumber
      - frontDeskPhoneNumber
      - id
      - name
      - timezone
    SpaManagerRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        phone:
          type: string
          minLength: 1
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - name
      - phone
    SpaPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Spa'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    SpaSosAlert:
      type: object
      description: An alert as its spa sees it. No other response gives a spa the
        therapist's phone number.
      properties:
        id:
          type: string
          format: uuid
        spaId:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/SosStatus'
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        createdAt:
          type: string
          format: date-time
        deliveredAt:
          type: string
          format: date-time
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        therapistName:
          type: string
        therapistPhone:
          type: string
          nullable: true
        room:
          type: string
      required:
      - acknowledgedAt
      - closedAt
      - createdAt
      - deliveredAt
      - id
      - lat
      - lng
      - room
      - spaId
      - status
      - therapistId
      - therapistName
      - therapistPhone
    SpaSosAlertPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SpaSosAlert'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Therapist:
      type: object
      description: A therapist's own profile.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        bio:
          type: string
        experienceYears:
          type: integer
        specialties:
          type: array
          items:
            type: string
        photoUrl:
          type: string
          nullable: true
          readOnly: true
        phone:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        lateChangeSms:
          type: boolean
        ageConfirmedAt:
          type: string
          format: date-time
        termsVersion:
          type: string
        priorityStatus:
          $ref: '#/components/schemas/PriorityStatus'
        createdAt:
          type: string
          format: date-time
        activeSosId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
      required:
      - activeSosId
      - ageConfirmedAt
      - bio
      - createdAt
      - displayName
      - experienceYears
      - id
      - language
      - lateChangeSms
      - phone
      - photoUrl
      - priorityStatus
      - specialties
      - termsVersion
    TherapistPriority:
      type: object
      properties:
        priorityStatus:
          $ref: '#/components/schemas/PriorityStatus'
        id:
          type: string
          format: uuid
      required:
      - id
      - priorityStatus
    TimeRange:
      type: object
      properties:
        start:
          type: string
          pattern: ^[0-9]{1,2}:[0-5][0-9]$
        end:
          type: string
          description: 24:00 is midnight at the end of the day.
          pattern: ^[0-9]{1,2}:[0-5][0-9]$
      required:
      - end
      - start
    TimeRangeRequest:
      type: object
      properties:
        start:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,2}:[0-5][0-9]$
        end:
          type: string
          minLength: 1
          description: 24:00 is midnight at the end of the day.
          pattern: ^[0-9]{1,2}:[0-5][0-9]$
      required:
      - end
      - start
    WebhookEndpoint:
      type: object
      properties:
        url:
          type: string
        secret:
          type: string
      required:
      - secret
      - url
    WebhookInputRequest:
      type: object
      properties:
        url:
          type: string
          minLength: 1
          format: uri
          maxLength: 500
      required:
      - url
    WeekInputRequest:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayInputRequest'
          maxItems: 7
          minItems: 7
      required:
      - days
    WorkGroup:
      type: object
      properties:
        servedCount:
          type: integer
        servedMinutes:
          type: integer
        revenue:
          type: array
          items:
            $ref: '#/components/schemas/Revenue'
          description: The sum of booking prices per currency.
        key:
          type: string
      required:
      - key
      - revenue
      - servedCount
      - servedMinutes
    WorkSummary:
      type: object
      description: Checked-in and completed bookings. A group without any is omitted.
      properties:
        servedCount:
          type: integer
        servedMinutes:
          type: integer
        revenue:
          type: array
          items:
            $ref: '#/components/schemas/Revenue'
          description: The sum of booking prices per currency.
        days:
          type: array
          items:
            $ref: '#/components/schemas/WorkGroup'
          description: Keyed by service date.
        months:
          type: array
          items:
            $ref: '#/components/schemas/WorkGroup'
          description: Keyed by the first date of the month.
        spas:
          type: array
          items:
            $ref: '#/components/schemas/WorkGroup'
          description: Keyed by spa id.
        services:
          type: array
          items:
            $ref: '#/components/schemas/WorkGroup'
          description: Keyed by service name.
      required:
      - days
      - months
      - revenue
      - servedCount
      - servedMinutes
      - services
      - spas
  securitySchemes:
    apiKeyAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Api-Key"
    tokenAuth:
      type: http
      scheme: bearer
