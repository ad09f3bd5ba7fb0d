openapi: 3.0.3
info:
  title: Veranda API
  version: 1.0.0
  description: |
    Errors are RFC 9457 problem details with a stable `code`. Every 429 carries `Retry-After`.
    401 means only "not authenticated". Request bodies are JSON of at most 32 KiB.
    Lengths count Unicode code points. Days and months are those of `OPERATOR_TIME_ZONE`.
servers:
  - url: /
security:
  - accessToken: []

paths:
  /health:
    get:
      operationId: getHealth
      description: Not rate limited.
      security: []
      responses:
        "200":
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: "#/components/responses/Problem" }
    head:
      operationId: checkHealth
      security: []
      responses:
        "200": { description: The database answers. }
        default: { $ref: "#/components/responses/Problem" }

  /auth/login:
    post:
      operationId: logIn
      description: "Errors: 401 `invalid_credentials`, 429 `rate_limited`, 503 `overloaded`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, password]
              properties:
                username:
                  type: string
                  minLength: 1
                  maxLength: 64
                  description: Trimmed and case-insensitive.
                password: { $ref: "#/components/schemas/Password" }
      responses:
        "200": { $ref: "#/components/responses/Session" }
        default: { $ref: "#/components/responses/Problem" }

  /auth/refresh:
    post:
      operationId: refreshSession
      description: "The refresh token does not rotate. Errors: 401 `unauthenticated`."
      security: []
      requestBody: { $ref: "#/components/requestBodies/RefreshToken" }
      responses:
        "200": { $ref: "#/components/responses/Session" }
        default: { $ref: "#/components/responses/Problem" }

  /auth/logout:
    post:
      operationId: logOut
      security: []
      requestBody: { $ref: "#/components/requestBodies/RefreshToken" }
      responses:
        "204": { description: The session has ended or did not exist. }
        default: { $ref: "#/components/responses/Problem" }

  /credential-requests:
    post:
      operationId: requestCredentials
      description: "Errors: 429 `credential_request_limit` after three requests per `customerRef` in 24 hours."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [customerRef, email, consent]
              properties:
                customerRef:
                  type: string
                  maxLength: 64
                  pattern: '[^\s.-]'
                  description: Customer ID or national ID. Case, spaces, dots and hyphens are ignored.
                email: { $ref: "#/components/schemas/Email" }
                consent: { type: boolean, enum: [true] }
      responses:
        "202": { description: Stored. The response is the same whether or not a customer matches. }
        default: { $ref: "#/components/responses/Problem" }

  /contact:
    post:
      operationId: sendContactMessage
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ContactMessage" }
      responses:
        "202": { description: "Stored, now or by an earlier request with the same `localId`." }
        default: { $ref: "#/components/responses/Problem" }

  /faq:
    get:
      operationId: getFaq
      security: []
      responses:
        "200":
          description: The questions in display order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FaqList" }
        default: { $ref: "#/components/responses/Problem" }

  /networks:
    get:
      operationId: getNetworks
      security: []
      responses:
        "200":
          description: The SSIDs of the hotspot network.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NetworkList" }
        default: { $ref: "#/components/responses/Problem" }

  /ca-certificate:
    get:
      operationId: downloadCaCertificate
      security: []
      responses:
        "200":
          description: The network's CA certificates as PEM, for devices that are set up by hand.
          content:
            application/x-x509-ca-cert:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }

  /account:
    get:
      operationId: getAccount
      responses:
        "200":
          description: The signed-in account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Account" }
        default: { $ref: "#/components/responses/Problem" }

  /account/password:
    post:
      operationId: changePassword
      description: |
        Ends the account's other sessions and voids its profile links.
        Errors: 400 `invalid_password`, 403 `wrong_password`, 503 `overloaded`, and
        429 `password_locked` for 5 minutes from the session's third wrong password.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { $ref: "#/components/schemas/Password" }
                newPassword:
                  type: string
                  description: |
                    8 to 64 code points and at most 240 UTF-8 bytes, with a letter (`\p{L}`), a digit
                    (`\p{Nd}`) and no control character; different from `currentPassword`.
      responses:
        "200":
          description: The password has changed.
          content:
            application/json:
              schema:
                type: object
                required: [passwordChangedAt]
                properties:
                  passwordChangedAt: { type: string, format: date-time }
        default: { $ref: "#/components/responses/Problem" }

  /account/activity:
    get:
      operationId: getActivity
      responses:
        "200":
          description: The account's devices and recent network sessions.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Activity" }
        default: { $ref: "#/components/responses/Problem" }

  /wifi-profiles:
    post:
      operationId: createWifiProfile
      description: |
        Verifies the password and returns the network settings.
        Errors: 403 `wrong_password`, 429 `password_locked` (the lock of `changePassword`), 503 `overloaded`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [platform, password]
              properties:
                platform: { type: string, enum: [ios, android] }
                password: { $ref: "#/components/schemas/Password" }
      responses:
        "201":
          description: The EAP-TTLS/PAP settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/WifiProfile" }
        default: { $ref: "#/components/responses/Problem" }

  /wifi-profiles/{downloadToken}:
    get:
      operationId: downloadWifiProfile
      description: "Valid for 5 minutes or until the password changes. Errors: 404 `not_found`."
      security: []
      parameters:
        - { name: downloadToken, in: path, required: true, schema: { type: string } }
      responses:
        "200":
          description: The iOS configuration profile, signed if a certificate is configured.
          content:
            application/x-apple-aspen-config:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }

  /usage/hotspot:
    get:
      operationId: getHotspotUsage
      parameters:
        - name: period
          in: query
          description: "`last30days` is today and the 29 days before it."
          schema: { type: string, enum: [month, last30days], default: month }
      responses:
        "200":
          description: Traffic on the hotspot network.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HotspotUsage" }
        default: { $ref: "#/components/responses/Problem" }

  /usage/mobile:
    get:
      operationId: getMobileUsage
      description: "Errors: 404 `no_mobile_line` when the account has no `msisdn`."
      responses:
        "200":
          description: Mobile data in the current month.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MobileUsage" }
        default: { $ref: "#/components/responses/Problem" }

  /access-points:
    get:
      operationId: getAccessPoints
      description: |
        A change feed. Start without a cursor, repeat with the returned one while `hasMore`, and
        store the last. Errors: 410 `cursor_invalid`; discard the stored list and start again.
      parameters:
        - { name: cursor, in: query, allowEmptyValue: true, schema: { type: string } }
        - name: limit
          in: query
          description: The maximum number of changes in the page.
          schema: { type: integer, minimum: 1, maximum: 2000, default: 2000 }
      responses:
        "200":
          description: The changes after the cursor.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessPointPage" }
        default: { $ref: "#/components/responses/Problem" }

  /route:
    get:
      operationId: getRoute
      description: |
        Errors: 404 `access_point_not_found`; 422 `origin_unreachable` or `destination_unreachable`
        (over 500 m from a walkable way), `distance_too_long` (over 20 km apart) or `no_path`;
        503 `routing_unavailable`.
      parameters:
        - name: from
          in: query
          required: true
          allowReserved: true
          description: "`lat,lng` in degrees."
          schema:
            type: string
            maxLength: 64
            pattern: '^-?\d+(\.\d+)?(e-\d+)?,-?\d+(\.\d+)?(e-\d+)?$'
        - name: to
          in: query
          required: true
          allowReserved: true
          description: The access point's `id`.
          schema: { type: string, maxLength: 200 }
      responses:
        "200":
          description: The shortest walking route.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RouteResult" }
        default: { $ref: "#/components/responses/Problem" }

  /radius/authenticate:
    post:
      operationId: authenticateNetworkUser
      description: |
        Errors: 401 `invalid_credentials` for wrong, malformed or throttled credentials;
        403 `forbidden` for a wrong secret; 503 `overloaded`.
      security: [{ radiusSecret: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, password]
              properties:
                username: { type: string, minLength: 1, maxLength: 253 }
                password: { $ref: "#/components/schemas/Password" }
                callingStationId: { type: string, maxLength: 253 }
      responses:
        "200":
          description: Accepted. The body holds reply attributes in rlm_rest's format.
          content:
            application/json:
              schema:
                type: object
                required: ["reply:User-Name", "reply:Class"]
                properties:
                  "reply:User-Name": { $ref: "#/components/schemas/RadiusAttribute" }
                  "reply:Class": { $ref: "#/components/schemas/RadiusAttribute" }
        default: { $ref: "#/components/responses/Problem" }

  /radius/accounting:
    post:
      operationId: recordAccounting
      description: "Errors: 403 `forbidden` for a wrong secret."
      security: [{ radiusSecret: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccountingRequest" }
      responses:
        "204": { description: "Committed, or ignored because no account matches." }
        default: { $ref: "#/components/responses/Problem" }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    radiusSecret: { type: http, scheme: bearer, description: The value of `RADIUS_API_SECRET`. }

  requestBodies:
    RefreshToken:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [refreshToken]
            properties:
              refreshToken: { type: string, minLength: 1, maxLength: 512 }

  responses:
    Problem:
      description: An error.
      headers:
        Retry-After:
          description: Seconds to wait. Present on every 429, and on 503 `overloaded`.
          schema: { type: integer }
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
    Session:
      description: The session's tokens.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Session" }

  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          enum:
            - invalid_request
            - invalid_password
            - invalid_credentials
            - unauthenticated
            - wrong_password
            - forbidden
            - not_found
            - no_mobile_line
            - access_point_not_found
            - method_not_allowed
            - cursor_invalid
            - payload_too_large
            - unsupported_media_type
            - origin_unreachable
            - destination_unreachable
            - distance_too_long
            - no_path
            - password_locked
            - credential_request_limit
            - rate_limited
            - internal_error
            - overloaded
            - routing_unavailable
        detail: { type: string }

    Password: { type: string, minLength: 1, maxLength: 1024 }

    Email:
      type: string
      format: email-address
      maxLength: 254
      description: Matches the HTML standard's email pattern, with at least one dot in the domain.

    Session:
      type: object
      required: [token, expiresAt, hasOperatorSim, refreshToken, username]
      properties:
        token: { type: string, description: A JWT that lasts 15 minutes. }
        expiresAt: { type: string, format: date-time }
        hasOperatorSim: { type: boolean }
        refreshToken: { type: string, description: Lasts 90 days from its last use. }
        username: { type: string, description: In its stored form. }

    Account:
      type: object
      required: [username, email, msisdn, passwordChangedAt]
      properties:
        username: { type: string }
        email: { type: string }
        msisdn: { type: string, nullable: true, description: Digits only. }
        passwordChangedAt: { type: string, format: date-time }

    WifiProfile:
      type: object
      required:
        - ssids
        - username
        - outerIdentity
        - serverName
        - caCertificates
        - passwordChangedAt
        - profileVersion
      properties:
        ssids: { type: array, items: { type: string } }
        username: { type: string }
        outerIdentity: { type: string }
        serverName: { type: string }
        caCertificates: { type: array, items: { type: string, description: PEM. } }
        passwordChangedAt: { type: string, format: date-time }
        profileVersion: { type: string }
        downloadUrl: { type: string, description: Present for `ios` only. }

    NetworkList:
      type: object
      required: [items, updatedAt, profileVersion]
      properties:
        items:
          type: array
          items:
            type: object
            required: [ssid]
            properties:
              ssid: { type: string }
        updatedAt: { type: string, format: date-time }
        profileVersion: { type: string, description: "A hash of the SSIDs, CAs and server name." }

    HotspotUsage:
      type: object
      required: [periodStart, periodEnd, bytesDown, bytesUp, sessionCount, fetchedAt, dailyUsage]
      properties:
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date, description: "Today, inclusive." }
        bytesDown: { type: integer }
        bytesUp: { type: integer }
        sessionCount: { type: integer, description: Network sessions that overlap the period. }
        fetchedAt: { type: string, format: date-time }
        dailyUsage:
          type: array
          description: In date order. Days without traffic are omitted.
          items: { $ref: "#/components/schemas/DailyUsage" }

    DailyUsage:
      type: object
      required: [date, bytesDown, bytesUp]
      properties:
        date: { type: string, format: date }
        bytesDown: { type: integer }
        bytesUp: { type: integer }

    MobileUsage:
      type: object
      required: [month, usedBytes, allowanceBytes, measuredAt, fetchedAt]
      properties:
        month: { type: string, pattern: '^\d{4}-\d{2}$' }
        usedBytes: { type: integer }
        allowanceBytes: { type: integer, nullable: true }
        measuredAt:
          type: string
          format: date-time
          nullable: true
          description: Null until this month's figures are imported.
        fetchedAt: { type: string, format: date-time }

    AccessPoint:
      type: object
      required: [id, name, lat, lng, addressText, likelihood, updatedAt]
      properties:
        id: { type: string }
        name: { type: string }
        lat: { type: number }
        lng: { type: number }
        addressText: { type: string }
        likelihood: { type: string, enum: [high, medium] }
        updatedAt: { type: string, format: date-time }

    AccessPointPage:
      type: object
      required: [items, deletedIds, cursor, hasMore, totalCount, updatedAt, serviceRegion]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AccessPoint" } }
        deletedIds: { type: array, items: { type: string } }
        cursor: { type: string }
        hasMore: { type: boolean }
        totalCount: { type: integer, description: The size of the whole list. }
        updatedAt: { type: string, format: date-time, nullable: true }
        serviceRegion:
          type: object
          nullable: true
          description: The bounding box of all access points; null when there are none.
          required: [south, west, north, east]
          properties:
            south: { type: number }
            west: { type: number }
            north: { type: number }
            east: { type: number }

    RouteResult:
      type: object
      required: [accessPointId, distanceMeters, durationSeconds, polyline, steps]
      properties:
        accessPointId: { type: string }
        distanceMeters: { type: integer }
        durationSeconds: { type: integer }
        polyline: { type: string, description: Encoded with precision 5. }
        steps: { type: array, items: { $ref: "#/components/schemas/RouteStep" } }

    RouteStep:
      type: object
      required: [maneuver, streetName, distanceMeters, bearingDegrees, wayKind]
      properties:
        maneuver:
          type: string
          enum:
            - depart
            - straight
            - slight_left
            - left
            - sharp_left
            - slight_right
            - right
            - sharp_right
            - u_turn
            - arrive
        streetName: { type: string, nullable: true }
        distanceMeters: { type: integer }
        bearingDegrees: { type: number, description: Clockwise from north. }
        wayKind: { type: string, enum: [street, path, steps, crossing] }

    FaqItem:
      type: object
      required: [id, question, answer, order, updatedAt]
      properties:
        id: { type: string }
        question: { type: string }
        answer: { type: string }
        order: { type: integer }
        updatedAt: { type: string, format: date-time }

    FaqList:
      type: object
      required: [items, updatedAt]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FaqItem" } }
        updatedAt: { type: string, format: date-time, nullable: true }

    ContactMessage:
      type: object
      required: [localId, topic, body, replyEmail]
      properties:
        localId: { type: string, format: uuid }
        topic: { type: string, enum: [information, suggestion, problem] }
        body: { type: string, minLength: 10, maxLength: 2000 }
        replyEmail: { $ref: "#/components/schemas/Email" }

    Activity:
      type: object
      required: [devices, networkSessions]
      properties:
        devices:
          type: array
          maxItems: 50
          description: Devices that were accepted at least once, most recently seen first.
          items: { $ref: "#/components/schemas/Device" }
        networkSessions:
          type: array
          maxItems: 50
          description: Newest first.
          items: { $ref: "#/components/schemas/NetworkSession" }

    Device:
      type: object
      required:
        [macAddress, firstSeenAt, lastSeenAt, lastAuthAt, lastAuthResult, bytesDown, bytesUp]
      properties:
        macAddress: { type: string, example: "DA:A1:19:5E:7C:42" }
        firstSeenAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time, description: The last time on the network. }
        lastAuthAt: { type: string, format: date-time }
        lastAuthResult: { type: string, enum: [accepted, rejected] }
        bytesDown: { type: integer, description: In the last 30 days. }
        bytesUp: { type: integer, description: In the last 30 days. }

    NetworkSession:
      type: object
      required: [id, macAddress, startedAt, durationSeconds, bytesDown, bytesUp, isActive]
      properties:
        id: { type: string }
        macAddress: { type: string, nullable: true }
        startedAt: { type: string, format: date-time }
        durationSeconds: { type: integer }
        bytesDown: { type: integer }
        bytesUp: { type: integer }
        isActive:
          { type: boolean, description: "Not stopped, and reported in the last 25 minutes." }

    RadiusAttribute:
      type: object
      required: [value, do_xlat]
      properties:
        value: { type: string }
        do_xlat: { type: boolean, enum: [false] }

    RadiusOctets: { type: string, maxLength: 506, pattern: "^[0-9a-fA-F]*$" }

    RadiusInteger: { type: integer, nullable: true, minimum: 0, maximum: 4294967295 }

    RadiusGigawords: { type: integer, nullable: true, minimum: 0, maximum: 65535 }

    AccountingRequest:
      type: object
      description: An absent attribute is an empty string or null.
      required: [statusType]
      properties:
        statusType:
          type: string
          maxLength: 64
          description: Types other than Start, Interim-Update (Alive) and Stop are ignored.
        sessionIdHex: { $ref: "#/components/schemas/RadiusOctets" }
        usernameHex: { $ref: "#/components/schemas/RadiusOctets" }
        class: { type: string, maxLength: 8192, description: Comma-separated `0x…` values. }
        nasIdentifierHex: { $ref: "#/components/schemas/RadiusOctets" }
        nasIpAddress: { type: string, maxLength: 64 }
        callingStationIdHex: { $ref: "#/components/schemas/RadiusOctets" }
        calledStationIdHex: { $ref: "#/components/schemas/RadiusOctets" }
        eventTimestamp: { $ref: "#/components/schemas/RadiusInteger" }
        delaySeconds: { $ref: "#/components/schemas/RadiusInteger" }
        sessionSeconds: { $ref: "#/components/schemas/RadiusInteger" }
        inputOctets: { $ref: "#/components/schemas/RadiusInteger" }
        inputGigawords: { $ref: "#/components/schemas/RadiusGigawords" }
        outputOctets: { $ref: "#/components/schemas/RadiusInteger" }
        outputGigawords: { $ref: "#/components/schemas/RadiusGigawords" }
