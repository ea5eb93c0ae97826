openapi: 3.0.3
info:
  title: Vetiver API
  version: 1.0.0
paths:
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
  /bookings:
    get:
      operationId: listBookings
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
components:
  schemas:
    AccessToken:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    Booking:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
    ErrorBody:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      type: string
    Membership:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
    PartnerBooking:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
    PriorityStatus:
      enum:
      - none
      - active
      - payment_pending
      - refund_pending
      type: string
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
      required:
      - bio
      - displayName
      - experienceYears
      - id
      - specialties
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
      properties:
        resendAfterSec:
          type: integer
      required:
      - resendAfterSec
    SignIn:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
    Spa:
      type: object
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
      description: |-
        Base of every response shape. Fields are declared in snake_case and emitted in camelCase.

        Renaming the fields once avoids converting the keys of every row. Do not use it for input:
        DRF would not find the `validate_<field>` methods of renamed fields.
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
        phone:
          type: string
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
      required:
      - ageConfirmedAt
      - bio
      - createdAt
      - displayName
      - experienceYears
      - id
      - phone
      - priorityStatus
      - specialties
      - termsVersion
  securitySchemes:
    apiKeyAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Api-Key"
    tokenAuth:
      type: http
      scheme: bearer
