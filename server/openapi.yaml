openapi: 3.0.3
info:
  title: Kinpact API
  version: 1.0.0
  description: |
    The server relays and orders signed documents, and returns each one unchanged.
    It never receives a member's capacity in plaintext.

    A new write answers 201. A write that is already stored answers 200 in any state.
    Checks run in this order: request signature, schema, existence, membership, document signature,
    duplicate, `closed`, `invalid_state`, `broken_chain`, the rest.
servers:
  - url: /
security:
  - RequestKey: []
    RequestTimestamp: []
    RequestSignature: []

paths:
  /rounds:
    post:
      operationId: createRound
      summary: Open a round, with the organizer as its first member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRoundRequest' }
      responses:
        '200':
          description: The round was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundView' }
        '201':
          description: The round is open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundView' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/by-code/{code}:
    get:
      operationId: findRoundByCode
      summary: Look a round up by its join code
      parameters:
        - name: code
          in: path
          required: true
          schema: { $ref: '#/components/schemas/JoinCode' }
      responses:
        '200':
          description: The round. After the deadline only a member gets it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundInvitation' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    get:
      operationId: getRound
      summary: Read the round view
      responses:
        '200':
          description: The round view.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundView' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}/members:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    post:
      operationId: joinRound
      summary: Join a round
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRoundRequest' }
      responses:
        '200':
          description: The key was already a member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundView' }
        '201':
          description: The key is now a member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundView' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}/commitments:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    post:
      operationId: publishCommitment
      summary: Commit or recommit before the deadline
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Commitment' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: listCommitments
      summary: Read the final commitment set, after the deadline
      responses:
        '200':
          description: The final commitments, ordered by member key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommitmentList' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}/grades:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    post:
      operationId: publishGrades
      summary: Reveal grades, after the deadline and before the partial sum
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GradesDocument' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}/partials:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    post:
      operationId: publishPartialSum
      summary: Publish a partial sum, after the deadline
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PartialSum' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: listPartialSums
      summary: Read partial sums and their authors' grades
      parameters:
        - name: offset
          in: query
          description: The number of partial sums to skip.
          schema: { type: integer, minimum: 0, maximum: 30 }
      responses:
        '200':
          description: Partial sums in publication order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartialSumList' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}/records:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    post:
      operationId: appendRecordEntry
      summary: Append an entry to the record
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordEntry' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/BrokenChain' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: listRecordEntries
      summary: Read record entries
      parameters:
        - name: after
          in: query
          description: Return the entries whose `seq` is greater than this.
          schema: { type: integer, minimum: 0, maximum: 500 }
      responses:
        '200':
          description: Entries ordered by `seq`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordEntryList' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /rounds/{id}/live:
    parameters:
      - $ref: '#/components/parameters/RoundId'
    get:
      operationId: openLiveSocket
      summary: Upgrade to a WebSocket that announces changes
      description: The signature covers the path without the query.
      security: []
      parameters:
        - name: publicKey
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PublicKey' }
        - name: timestamp
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Timestamp' }
        - name: signature
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Signature' }
      responses:
        '101':
          description: Each frame is one event, a hint to refetch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEvent' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    RequestKey:
      type: apiKey
      in: header
      name: Kinpact-Key
      description: The sender's Ed25519 public key.
    RequestTimestamp:
      type: apiKey
      in: header
      name: Kinpact-Timestamp
      description: The time of sending, within 5 minutes of the server's clock.
    RequestSignature:
      type: apiKey
      in: header
      name: Kinpact-Signature
      description: |
        Ed25519 over the RFC 8785 canonical JSON of
        `{ version: 1, type: "request", method, path, timestamp, bodyHash }`.
        `path` starts at `/rounds` and includes the query. `bodyHash` is SHA-256 of the raw body.

  parameters:
    RoundId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }

  responses:
    Stored:
      description: The document is now stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/WriteReceipt' }
    AlreadyStored:
      description: A document with this signature was already stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/WriteReceipt' }
    InvalidRequest:
      description: '`invalid_request`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Unauthorized:
      description: '`invalid_signature`, or `clock_skew` with `serverTime`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Forbidden:
      description: '`forbidden`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    NotFound:
      description: '`not_found`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Conflict:
      description: '`closed`, `recipients_changed`, `commitment_locked`, `duplicate_display_name`, `member_limit_reached`, `invalid_state` or `conflict`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    BodyTooLarge:
      description: '`body_too_large`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    BrokenChain:
      description: '`broken_chain`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    RateLimited:
      description: '`rate_limited`, with a `Retry-After` header in seconds'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Unavailable:
      description: '`unavailable`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ProtocolVersion: { type: integer, enum: [1] }
    Id:
      description: A lowercase UUID v4.
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'
    PublicKey:
      description: An Ed25519 public key in lowercase hex.
      type: string
      pattern: '^[0-9a-f]{64}$'
    Hash:
      description: A SHA-256 hash in lowercase hex.
      type: string
      pattern: '^[0-9a-f]{64}$'
    Salt:
      description: 32 random bytes in lowercase hex.
      type: string
      pattern: '^[0-9a-f]{64}$'
    Signature:
      description: An Ed25519 signature, 64 bytes in canonical base64.
      type: string
      pattern: '^[A-Za-z0-9+/]{85}[AQgw]==$'
    Ciphertext:
      description: The nonce, then XChaCha20-Poly1305's output; 64 bytes in canonical base64.
      type: string
      pattern: '^[A-Za-z0-9+/]{85}[AQgw]==$'
    FieldElement:
      description: An integer below 2^61 - 1, in decimal.
      type: string
      pattern: '^(0|[1-9][0-9]{0,18})$'
    Timestamp:
      description: ISO 8601 in UTC with milliseconds.
      type: string
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
    CalendarDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
    JoinCode:
      description: 8 characters of Crockford base32.
      type: string
      pattern: '^[0-9A-HJKMNP-TV-Z]{8}$'
    Amount:
      description: Minor units of the round's currency.
      type: integer
      minimum: 0
      maximum: 999999999999
    Title:
      description: Holds no control character and no lone surrogate.
      type: string
      minLength: 1
      maxLength: 80
      pattern: '^[^\p{Cc}\p{Cs}]*$'
    DisplayName:
      description: Trimmed, and unique in its round after NFC and lowercasing.
      type: string
      minLength: 1
      maxLength: 40
      pattern: '^[^\p{Cc}\p{Cs}]*$'
    MultilineText:
      type: string
      minLength: 1
      maxLength: 1000
      pattern: '^(\n|[^\p{Cc}\p{Cs}])*$'
    SequenceNumber: { type: integer, minimum: 1, maximum: 500 }
    Grade: { type: string, enum: [Excellent, VeryGood, Good, Fair, Poor, Reject] }
    RoundState: { type: string, enum: [open, revealing, decided, stalled, sealed] }
    StalledReason: { type: string, enum: [too_few_members, reveal_timeout, replaced] }
    InfeasibilityReasons:
      description: In the order money, days, room; empty for a feasible option.
      type: array
      maxItems: 3
      items: { type: string, enum: [money, days, room] }

    CareOption:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          upfront,
          monthly,
          travelMonthly,
          foodStayMonthly,
          presenceDays,
          lostEarningsPerDay,
          roomNeeded,
          position,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Title' }
        upfront: { $ref: '#/components/schemas/Amount' }
        monthly: { $ref: '#/components/schemas/Amount' }
        travelMonthly: { $ref: '#/components/schemas/Amount' }
        foodStayMonthly: { $ref: '#/components/schemas/Amount' }
        presenceDays: { type: integer, minimum: 0, maximum: 31 }
        lostEarningsPerDay: { $ref: '#/components/schemas/Amount' }
        roomNeeded: { type: boolean }
        position: { type: integer, minimum: 0, maximum: 5 }

    Snapshot:
      type: object
      additionalProperties: false
      required: [title, periodMonths, currency, options]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        periodMonths: { type: integer, minimum: 1, maximum: 60 }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
        options:
          type: array
          minItems: 2
          maxItems: 6
          items: { $ref: '#/components/schemas/CareOption' }

    RoundDocument:
      type: object
      additionalProperties: false
      required:
        [
          version,
          type,
          id,
          decisionId,
          organizerKey,
          deadline,
          snapshot,
          optionsSnapshotHash,
          signature,
        ]
      properties:
        version: { $ref: '#/components/schemas/ProtocolVersion' }
        type: { type: string, enum: [round] }
        id: { $ref: '#/components/schemas/Id' }
        decisionId: { $ref: '#/components/schemas/Id' }
        organizerKey: { $ref: '#/components/schemas/PublicKey' }
        deadline: { $ref: '#/components/schemas/Timestamp' }
        snapshot: { $ref: '#/components/schemas/Snapshot' }
        optionsSnapshotHash: { $ref: '#/components/schemas/Hash' }
        previousRoundId: { $ref: '#/components/schemas/Id' }
        previousMemberKeys:
          type: array
          minItems: 2
          maxItems: 30
          items: { $ref: '#/components/schemas/PublicKey' }
        signature: { $ref: '#/components/schemas/Signature' }

    EncryptedShare:
      type: object
      additionalProperties: false
      required: [toMemberKey, ciphertext]
      properties:
        toMemberKey: { $ref: '#/components/schemas/PublicKey' }
        ciphertext: { $ref: '#/components/schemas/Ciphertext' }

    Commitment:
      description: Addressed to the members who have committed so far, plus its author.
      type: object
      additionalProperties: false
      required: [version, type, roundId, memberKey, roundHash, gradesHash, shares, signature]
      properties:
        version: { $ref: '#/components/schemas/ProtocolVersion' }
        type: { type: string, enum: [commitment] }
        roundId: { $ref: '#/components/schemas/Id' }
        memberKey: { $ref: '#/components/schemas/PublicKey' }
        roundHash: { $ref: '#/components/schemas/Hash' }
        gradesHash: { $ref: '#/components/schemas/Hash' }
        shares:
          type: array
          minItems: 1
          maxItems: 30
          items: { $ref: '#/components/schemas/EncryptedShare' }
        signature: { $ref: '#/components/schemas/Signature' }

    OptionGrade:
      type: object
      additionalProperties: false
      required: [optionId, value]
      properties:
        optionId: { $ref: '#/components/schemas/Id' }
        value: { $ref: '#/components/schemas/Grade' }

    GradesDocument:
      type: object
      additionalProperties: false
      required: [version, type, roundId, memberKey, salt, grades, signature]
      properties:
        version: { $ref: '#/components/schemas/ProtocolVersion' }
        type: { type: string, enum: [grades] }
        roundId: { $ref: '#/components/schemas/Id' }
        memberKey: { $ref: '#/components/schemas/PublicKey' }
        salt: { $ref: '#/components/schemas/Salt' }
        grades:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/OptionGrade' }
        signature: { $ref: '#/components/schemas/Signature' }

    PartialSum:
      type: object
      additionalProperties: false
      required:
        [
          version,
          type,
          roundId,
          memberKey,
          commitmentSetHash,
          hasGrades,
          moneySum,
          daysSum,
          roomSum,
          signature,
        ]
      properties:
        version: { $ref: '#/components/schemas/ProtocolVersion' }
        type: { type: string, enum: [partial_sum] }
        roundId: { $ref: '#/components/schemas/Id' }
        memberKey: { $ref: '#/components/schemas/PublicKey' }
        commitmentSetHash: { $ref: '#/components/schemas/Hash' }
        hasGrades: { type: boolean }
        moneySum: { $ref: '#/components/schemas/FieldElement' }
        daysSum: { $ref: '#/components/schemas/FieldElement' }
        roomSum: { $ref: '#/components/schemas/FieldElement' }
        signature: { $ref: '#/components/schemas/Signature' }

    Totals:
      type: object
      additionalProperties: false
      required: [money, days, rooms]
      properties:
        money: { type: integer, minimum: 0, maximum: 29999999999970 }
        days: { type: integer, minimum: 0, maximum: 930 }
        rooms: { type: integer, minimum: 0, maximum: 30 }

    Result:
      type: object
      additionalProperties: false
      required: [totals, feasible, reasons, medians]
      properties:
        totals: { $ref: '#/components/schemas/Totals' }
        feasible:
          description: By option ID, for every option.
          type: object
          maxProperties: 6
          additionalProperties: { type: boolean }
        reasons:
          description: By option ID, for every option.
          type: object
          maxProperties: 6
          additionalProperties: { $ref: '#/components/schemas/InfeasibilityReasons' }
        medians:
          description: By option ID, for feasible options; empty with no valid grades.
          type: object
          maxProperties: 6
          additionalProperties: { $ref: '#/components/schemas/Grade' }
        winnerId: { $ref: '#/components/schemas/Id' }
        tiedOptionIds:
          type: array
          minItems: 1
          maxItems: 6
          items: { $ref: '#/components/schemas/Id' }

    AgreementMember:
      type: object
      additionalProperties: false
      required: [publicKey, displayName]
      properties:
        publicKey: { $ref: '#/components/schemas/PublicKey' }
        displayName: { $ref: '#/components/schemas/DisplayName' }

    AgreementBody:
      description: Entry 1. `members` lists the committed members, ordered by key.
      type: object
      additionalProperties: false
      required: [kind, members, result, chosenOptionId]
      properties:
        kind: { type: string, enum: [agreement] }
        members:
          type: array
          minItems: 2
          maxItems: 30
          items: { $ref: '#/components/schemas/AgreementMember' }
        result: { $ref: '#/components/schemas/Result' }
        chosenOptionId: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/MultilineText' }
        reviewDate: { $ref: '#/components/schemas/CalendarDate' }

    SignatureBody:
      type: object
      additionalProperties: false
      required: [kind]
      properties:
        kind: { type: string, enum: [signature] }

    RoomAcceptanceBody:
      type: object
      additionalProperties: false
      required: [kind]
      properties:
        kind: { type: string, enum: [room_acceptance] }

    CorrectionBody:
      type: object
      additionalProperties: false
      required: [kind, correctsSeq, text]
      properties:
        kind: { type: string, enum: [correction] }
        correctsSeq: { $ref: '#/components/schemas/SequenceNumber' }
        text: { $ref: '#/components/schemas/MultilineText' }

    RecordEntryBody:
      oneOf:
        - $ref: '#/components/schemas/AgreementBody'
        - $ref: '#/components/schemas/SignatureBody'
        - $ref: '#/components/schemas/RoomAcceptanceBody'
        - $ref: '#/components/schemas/CorrectionBody'

    RecordEntry:
      type: object
      additionalProperties: false
      required: [version, type, roundId, seq, prevHash, body, signerKey, createdAt, signature]
      properties:
        version: { $ref: '#/components/schemas/ProtocolVersion' }
        type: { type: string, enum: [record_entry] }
        roundId: { $ref: '#/components/schemas/Id' }
        seq: { $ref: '#/components/schemas/SequenceNumber' }
        prevHash: { $ref: '#/components/schemas/Hash' }
        body: { $ref: '#/components/schemas/RecordEntryBody' }
        signerKey: { $ref: '#/components/schemas/PublicKey' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        signature: { $ref: '#/components/schemas/Signature' }

    Member:
      type: object
      additionalProperties: false
      required: [publicKey, displayName, hasGrades]
      properties:
        publicKey: { $ref: '#/components/schemas/PublicKey' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        committedAt: { $ref: '#/components/schemas/Timestamp' }
        hasGrades: { type: boolean }
        revealedAt: { $ref: '#/components/schemas/Timestamp' }

    RoundView:
      description: Members are in the order in which they joined.
      type: object
      additionalProperties: false
      required: [round, joinCode, revealWindowEnd, state, recordCount, serverTime, members]
      properties:
        round: { $ref: '#/components/schemas/RoundDocument' }
        joinCode: { $ref: '#/components/schemas/JoinCode' }
        revealWindowEnd: { $ref: '#/components/schemas/Timestamp' }
        state: { $ref: '#/components/schemas/RoundState' }
        stalledReason: { $ref: '#/components/schemas/StalledReason' }
        nextJoinCode: { $ref: '#/components/schemas/JoinCode' }
        recordCount: { type: integer, minimum: 0, maximum: 500 }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        members:
          type: array
          minItems: 1
          maxItems: 30
          items: { $ref: '#/components/schemas/Member' }

    RoundInvitation:
      type: object
      additionalProperties: false
      required: [round, organizerName, serverTime]
      properties:
        round: { $ref: '#/components/schemas/RoundDocument' }
        organizerName: { $ref: '#/components/schemas/DisplayName' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    CreateRoundRequest:
      type: object
      additionalProperties: false
      required: [round, displayName]
      properties:
        round: { $ref: '#/components/schemas/RoundDocument' }
        displayName: { $ref: '#/components/schemas/DisplayName' }

    JoinRoundRequest:
      type: object
      additionalProperties: false
      required: [joinCode, displayName]
      properties:
        joinCode: { $ref: '#/components/schemas/JoinCode' }
        displayName: { $ref: '#/components/schemas/DisplayName' }

    WriteReceipt:
      type: object
      additionalProperties: false
      required: [serverTime]
      properties:
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    CommitmentList:
      type: object
      additionalProperties: false
      required: [commitments]
      properties:
        commitments:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Commitment' }

    PartialSumList:
      type: object
      additionalProperties: false
      required: [partialSums, grades]
      properties:
        partialSums:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/PartialSum' }
        grades:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/GradesDocument' }

    RecordEntryList:
      type: object
      additionalProperties: false
      required: [entries]
      properties:
        entries:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/RecordEntry' }

    LiveEvent:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type:
          type: string
          enum: [member_joined, committed, state_changed, partial_published, record_appended]
        displayName: { $ref: '#/components/schemas/DisplayName' }
        state: { $ref: '#/components/schemas/RoundState' }
        seq: { $ref: '#/components/schemas/SequenceNumber' }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - rate_limited
        - unavailable
        - invalid_signature
        - clock_skew
        - forbidden
        - not_found
        - closed
        - recipients_changed
        - commitment_locked
        - duplicate_display_name
        - member_limit_reached
        - invalid_state
        - conflict
        - broken_chain
        - internal_error

    ErrorBody:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
