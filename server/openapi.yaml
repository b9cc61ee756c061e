openapi: 3.0.3
info:
  title: Cordata API
  version: 1.0.0
  description: Relay for end-to-end encrypted group messages. docs/server-api.md describes
    the WebSocket at /ws and the limits.
  license:
    name: GPL-3.0-only
paths:
  /devices:
    post:
      operationId: registerDevice
      description: Registers the identity that an installation generated. Idempotent.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRegistration'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: Already registered with this secret.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: Registered.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid` or `parse_error`: the input does not match the schema.'
        '408':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_timeout`: the body took more than 60 seconds.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`device_conflict`: deviceUserId is registered with another
            secret.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`: the body exceeds 32768 bytes.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`: the body is not application/json.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: the rate limit is exceeded.'
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: the database is unavailable. Repeat
            the request.'
  /devices/me:
    delete:
      operationId: deleteDevice
      description: Deletes the device's credentials. Messages that it uploaded stay
        until they expire.
      tags:
      - devices
      security:
      - device: []
      responses:
        '204':
          description: Deleted.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`: the device is not registered with this
            secret.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: the rate limit is exceeded.'
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: the database is unavailable. Repeat
            the request.'
  /groups/{groupId}/events:
    get:
      operationId: listEvents
      description: Reads the group's log. More pages follow while lastSequence is
        below headSequence.
      parameters:
      - in: header
        name: X-Group-Token
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{43}$
          minLength: 43
          maxLength: 43
        description: The group's accessToken, from which groupId is derived.
        required: true
      - in: query
        name: afterSequence
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - device: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
          description: The next page, in sequence order.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid` or `parse_error`: the input does not match the schema.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`: the device is not registered with this
            secret.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_group_token`: X-Group-Token does not match groupId.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: no resource has this path.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: the rate limit is exceeded.'
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: the database is unavailable. Repeat
            the request.'
  /groups/{groupId}/messages:
    post:
      operationId: uploadMessage
      description: Appends an encrypted message to the group's log. Idempotent on
        `id`, for any device.
      parameters:
      - in: header
        name: X-Group-Token
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{43}$
          minLength: 43
          maxLength: 43
        description: The group's accessToken, from which groupId is derived.
        required: true
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageUpload'
        required: true
      security:
      - device: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredMessage'
          description: This id was stored before.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredMessage'
          description: Stored.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid` or `parse_error`: the input does not match the schema.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`: the device is not registered with this
            secret.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_group_token`: X-Group-Token does not match groupId.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: no resource has this path.'
        '408':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_timeout`: the body took more than 60 seconds.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`: the body exceeds 32768 bytes.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`: the body is not application/json.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: the rate limit is exceeded.'
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: the database is unavailable. Repeat
            the request.'
  /health:
    get:
      operationId: getHealth
      description: 'Readiness: 200 when this process reaches PostgreSQL.'
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: the rate limit is exceeded.'
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: the database is unavailable. Repeat
            the request.'
  /stats:
    post:
      operationId: recordStats
      description: Adds usage events to today's counts. No identity is read or stored.
      tags:
      - stats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatsBatch'
        required: true
      responses:
        '204':
          description: Counted.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid` or `parse_error`: the input does not match the schema.'
        '408':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_timeout`: the body took more than 60 seconds.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`: the body exceeds 32768 bytes.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`: the body is not application/json.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: the rate limit is exceeded.'
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next request.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: the database is unavailable. Repeat
            the request.'
components:
  schemas:
    Device:
      type: object
      properties:
        deviceUserId:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - deviceUserId
    DeviceRegistration:
      type: object
      properties:
        deviceUserId:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        secret:
          type: string
          pattern: ^[A-Za-z0-9_-]{43}$
          minLength: 43
          maxLength: 43
      required:
      - deviceUserId
      - secret
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        field:
          type: string
          description: Dotted path of the invalid field.
      required:
      - code
      - detail
    Event:
      oneOf:
      - $ref: '#/components/schemas/MessageEvent'
      - $ref: '#/components/schemas/ReceiptEvent'
      discriminator:
        propertyName: type
        mapping:
          message: '#/components/schemas/MessageEvent'
          receipt: '#/components/schemas/ReceiptEvent'
    EventPage:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        logEpoch:
          type: string
          description: Changes after a database restore; read again from 0.
        lastSequence:
          type: integer
          description: The afterSequence of the next page.
        headSequence:
          type: integer
      required:
      - events
      - headSequence
      - lastSequence
      - logEpoch
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          - degraded
          type: string
          description: '`degraded`: Redis is down, so events from other processes
            are delayed.'
      required:
      - status
    MessageEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        sequence:
          type: integer
        storedAt:
          type: string
          format: date-time
        type:
          enum:
          - message
          type: string
        groupId:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        senderId:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          description: The deviceUserId of the first uploader.
        ciphertext:
          type: string
          pattern: ^[A-Za-z0-9_-]+$
          maxLength: 21846
      required:
      - ciphertext
      - groupId
      - id
      - senderId
      - sequence
      - storedAt
      - type
    MessageUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        ciphertext:
          type: string
          pattern: ^[A-Za-z0-9_-]+$
          maxLength: 21846
      required:
      - ciphertext
      - id
    Receipt:
      type: object
      properties:
        messageId:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        memberId:
          type: string
          pattern: ^[0-9a-f]{8}$
        via:
          type: string
          enum:
          - internet
          - radio
      required:
      - memberId
      - messageId
      - via
    ReceiptEvent:
      type: object
      properties:
        type:
          enum:
          - receipt
          type: string
        groupId:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        sequence:
          type: integer
        storedAt:
          type: string
          format: date-time
        receipts:
          type: array
          items:
            $ref: '#/components/schemas/Receipt'
      required:
      - groupId
      - receipts
      - sequence
      - storedAt
      - type
    StatsBatch:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/StatsEvent'
          maxItems: 100
          minItems: 1
      required:
      - events
    StatsEvent:
      type: object
      properties:
        name:
          enum:
          - app_opened
          - group_created
          - group_joined
          - message_sent
          - quick_message_sent
          - location_sent
          - sos_started
          - tracker_paired
          - tracker_setup_completed
          - map_opened
          type: string
      required:
      - name
    StoredMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        sequence:
          type: integer
        storedAt:
          type: string
          format: date-time
      required:
      - id
      - sequence
      - storedAt
  securitySchemes:
    device:
      type: apiKey
      in: header
      name: Authorization
      description: '`Device <deviceUserId>:<secret>`, as registered with POST /devices.'
