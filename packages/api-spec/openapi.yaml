openapi: 3.1.0
info:
  title: Pouch Tracker API
  version: "1"
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
  schemas:
    Problem:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        field:
          type: string
      required:
        - code
        - message
      additionalProperties: false
    Entitlement:
      type: object
      properties:
        premium:
          type: boolean
        state:
          type: string
          enum:
            - none
            - trial
            - active
            - grace
            - expired
        expiresAt:
          description: Null when access has no end date.
          type:
            - string
            - "null"
        trialUsed:
          type: boolean
      required:
        - premium
        - state
        - expiresAt
        - trialUsed
      additionalProperties: false
    Offer:
      type: object
      properties:
        id:
          type: string
        kind:
          type: string
          enum:
            - trial
            - plan
        title:
          type: string
        days:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
          description: How long it gives access.
        price:
          type: object
          properties:
            amount:
              type: string
            currency:
              type: string
          required:
            - amount
            - currency
          additionalProperties: false
        sandbox:
          type: boolean
          description: A sandbox offer charges nothing, and is labelled so.
      required:
        - id
        - kind
        - title
        - days
        - price
        - sandbox
      additionalProperties: false
    Goal:
      type: object
      properties:
        id:
          type: string
        type:
          type: string
          const: daily_limit
        status:
          type: string
          enum:
            - active
            - achieved
            - ended
        plans:
          type: array
          items:
            type: object
            properties:
              startDate:
                type: string
              target:
                type: integer
                minimum: -9007199254740991
                maximum: 9007199254740991
              stepDown:
                anyOf:
                  - type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  - type: "null"
              stepEveryDays:
                anyOf:
                  - type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  - type: "null"
            required:
              - startDate
              - target
              - stepDown
              - stepEveryDays
            additionalProperties: false
          description: In order of start date.
        endedOn:
          description: The first day without this goal.
          type:
            - string
            - "null"
        milestones:
          type: array
          items:
            type: object
            properties:
              kind:
                type: string
                enum:
                  - first_day_met
                  - streak_3
                  - streak_7
                  - streak_30
                  - target_lowered
              reachedAt:
                type: string
            required:
              - kind
              - reachedAt
            additionalProperties: false
      required:
        - id
        - type
        - status
        - plans
        - endedOn
        - milestones
      additionalProperties: false
    Product:
      type: object
      properties:
        id:
          type: string
        brand:
          type: string
        name:
          type: string
        flavour:
          type: string
        strengthMg:
          type: number
        pouchesPerCan:
          anyOf:
            - type: integer
              minimum: -9007199254740991
              maximum: 9007199254740991
            - type: "null"
          description: The maker's can size, when it is known.
        status:
          type: string
          enum:
            - pending
            - approved
            - rejected
      required:
        - id
        - brand
        - name
        - flavour
        - strengthMg
        - pouchesPerCan
        - status
      additionalProperties: false
    OwnProduct:
      type: object
      properties:
        id:
          type: string
        brand:
          type: string
        name:
          type: string
        flavour:
          type: string
        strengthMg:
          type: number
        pouchesPerCan:
          anyOf:
            - type: integer
              minimum: -9007199254740991
              maximum: 9007199254740991
            - type: "null"
          description: The maker's can size, when it is known.
        status:
          type: string
          enum:
            - pending
            - approved
            - rejected
        price:
          anyOf:
            - type: object
              properties:
                pricePerCan:
                  type: string
                pouchesPerCan:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                currency:
                  type: string
              required:
                - pricePerCan
                - pouchesPerCan
                - currency
              additionalProperties: false
            - type: "null"
      required:
        - id
        - brand
        - name
        - flavour
        - strengthMg
        - pouchesPerCan
        - status
        - price
      additionalProperties: false
    Profile:
      type: object
      properties:
        handle:
          type: string
        displayName:
          type: string
        currency:
          type: string
        timezone:
          type: string
        timezonePinned:
          type: boolean
          description: When false, the zone follows the phone.
        shareWithFriends:
          type: boolean
        showOnLeaderboard:
          type: boolean
        defaultProductId:
          type:
            - string
            - "null"
      required:
        - handle
        - displayName
        - currency
        - timezone
        - timezonePinned
        - shareWithFriends
        - showOnLeaderboard
        - defaultProductId
      additionalProperties: false
    Me:
      type: object
      properties:
        id:
          type: string
        email:
          type: string
        hasPassword:
          type: boolean
        profile:
          anyOf:
            - $ref: "#/components/schemas/Profile"
            - type: "null"
          description: Null before onboarding.
        goals:
          type: array
          items:
            $ref: "#/components/schemas/Goal"
          description: Oldest first. Only the last can still be running.
        products:
          type: array
          items:
            $ref: "#/components/schemas/OwnProduct"
        entitlement:
          $ref: "#/components/schemas/Entitlement"
      required:
        - id
        - email
        - hasPassword
        - profile
        - goals
        - products
        - entitlement
      additionalProperties: false
    LogEntry:
      type: object
      properties:
        id:
          type: string
        loggedAt:
          type: string
        day:
          type: string
        hour:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        timezone:
          type: string
        source:
          type: string
          enum:
            - app
            - widget
            - manual
        productId:
          type:
            - string
            - "null"
        strengthMg:
          type:
            - number
            - "null"
        unitCost:
          type:
            - string
            - "null"
        currency:
          type:
            - string
            - "null"
        createdAt:
          type: string
        updatedAt:
          type: string
        deletedAt:
          type:
            - string
            - "null"
      required:
        - id
        - loggedAt
        - day
        - hour
        - timezone
        - source
        - productId
        - strengthMg
        - unitCost
        - currency
        - createdAt
        - updatedAt
        - deletedAt
      additionalProperties: false
    Insight:
      type: object
      properties:
        id:
          type: string
        kind:
          type: string
          enum:
            - trend
            - peak_time
            - suggestion
            - milestone
        title:
          type: string
        text:
          type: string
          description: Times of day, here and in the title, are written as 13:00.
        periodStart:
          type: string
          description: The first day that its figures cover.
        createdAt:
          type: string
        disclaimer:
          type: string
      required:
        - id
        - kind
        - title
        - text
        - periodStart
        - createdAt
        - disclaimer
      additionalProperties: false
    Coach:
      type: object
      properties:
        daysMissing:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
          description: How many more days need an entry before there are insights.
        insights:
          type: array
          items:
            $ref: "#/components/schemas/Insight"
        day:
          type: string
          description: The user's day, to which `refreshesLeft` applies.
        refreshesLeft:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - daysMissing
        - insights
        - day
        - refreshesLeft
      additionalProperties: false
    Person:
      type: object
      properties:
        handle:
          type: string
        displayName:
          type: string
      required:
        - handle
        - displayName
      additionalProperties: false
    Circle:
      type: object
      properties:
        friends:
          type: array
          items:
            type: object
            properties:
              handle:
                type: string
              displayName:
                type: string
              shares:
                type: boolean
              todayCount:
                anyOf:
                  - type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  - type: "null"
                description: Null unless they share and have been heard from today.
            required:
              - handle
              - displayName
              - shares
              - todayCount
            additionalProperties: false
        incoming:
          type: array
          items:
            $ref: "#/components/schemas/Person"
          description: Requests that wait for your answer.
        sent:
          type: array
          items:
            $ref: "#/components/schemas/Person"
          description: Your requests that have not been accepted.
        blocked:
          type: array
          items:
            $ref: "#/components/schemas/Person"
      required:
        - friends
        - incoming
        - sent
        - blocked
      additionalProperties: false
    LeaderboardRow:
      type: object
      properties:
        handle:
          type: string
        displayName:
          type: string
        isYou:
          type: boolean
        rank:
          anyOf:
            - type: integer
              minimum: -9007199254740991
              maximum: 9007199254740991
            - type: "null"
          description: Null for someone who has not synced in the period.
        figures:
          anyOf:
            - type: object
              properties:
                count:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                  description: Pouches on the days that count.
                hasGoal:
                  type: boolean
                percentUnder:
                  anyOf:
                    - type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                    - type: "null"
                  description: Negative when over the limit. Null without a goal, or when over a
                    limit of 0.
              required:
                - count
                - hasGoal
                - percentUnder
              additionalProperties: false
            - type: "null"
          description: Null without a rank, or unless they share.
      required:
        - handle
        - displayName
        - isYou
        - rank
        - figures
      additionalProperties: false
    Leaderboards:
      type: object
      properties:
        daily:
          type: array
          items:
            $ref: "#/components/schemas/LeaderboardRow"
        weekly:
          type: array
          items:
            $ref: "#/components/schemas/LeaderboardRow"
      required:
        - daily
        - weekly
      additionalProperties: false
    RatedProduct:
      type: object
      properties:
        product:
          $ref: "#/components/schemas/Product"
        average:
          description: Null until somebody rates the product.
          type:
            - number
            - "null"
        count:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - product
        - average
        - count
      additionalProperties: false
    ProductRatings:
      type: object
      properties:
        product:
          $ref: "#/components/schemas/Product"
        average:
          description: Null until somebody rates the product.
          type:
            - number
            - "null"
        count:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        own:
          anyOf:
            - type: object
              properties:
                stars:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                note:
                  type: string
                noteStatus:
                  type: string
                  enum:
                    - shown
                    - in_review
                    - removed
              required:
                - stars
                - note
                - noteStatus
              additionalProperties: false
            - type: "null"
        notes:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
              stars:
                type: integer
                minimum: -9007199254740991
                maximum: 9007199254740991
              note:
                type: string
              day:
                type: string
                description: In the reader's zone.
              author:
                anyOf:
                  - type: object
                    properties:
                      handle:
                        type: string
                      displayName:
                        type: string
                    required:
                      - handle
                      - displayName
                    additionalProperties: false
                  - type: "null"
                description: Null unless the author is the reader's friend.
            required:
              - id
              - stars
              - note
              - day
              - author
            additionalProperties: false
          description: Other people's 30 latest, newest first.
      required:
        - product
        - average
        - count
        - own
        - notes
      additionalProperties: false
paths:
  /health:
    get:
      summary: "Tell whether the server can serve: 503 while its database is down"
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sign-in/send-code:
    post:
      summary: Email a one-time code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                deviceKey:
                  description: A random value that the device keeps. Once it has signed in, it has
                    its own limits.
                  type: string
                  pattern: ^[\w-]{43,128}$
              required:
                - email
      security: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sign-in/code:
    post:
      summary: Sign in or sign up with a code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                code:
                  type: string
                  minLength: 6
                  maxLength: 6
                password:
                  description: Becomes the password, and signs every other device out.
                  type: string
                googleTicket:
                  description: Joins a Google identity to the account.
                  type: string
                  pattern: ^[\w-]{43,128}$
                deviceKey:
                  description: A random value that the device keeps. Once it has signed in, it has
                    its own limits.
                  type: string
                  pattern: ^[\w-]{43,128}$
              required:
                - email
                - code
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                required:
                  - token
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sign-in/password:
    post:
      summary: Sign in with a password
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                password:
                  type: string
                  minLength: 1
                deviceKey:
                  description: A random value that the device keeps. Once it has signed in, it has
                    its own limits.
                  type: string
                  pattern: ^[\w-]{43,128}$
              required:
                - email
                - password
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                required:
                  - token
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me/password:
    put:
      summary: Set the password with an emailed code, and sign every other device out
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                code:
                  type: string
                  minLength: 6
                  maxLength: 6
                password:
                  type: string
                deviceKey:
                  description: A random value that the device keeps. Once it has signed in, it has
                    its own limits.
                  type: string
                  pattern: ^[\w-]{43,128}$
              required:
                - code
                - password
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sign-in/google/start:
    post:
      summary: Get the address of Google's sign-in page
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                challenge:
                  type: string
                  pattern: ^[\w-]{43,128}$
                  description: SHA-256, in base64url, of a verifier the app keeps.
                returnTo:
                  type: string
                  maxLength: 2048
              required:
                - challenge
                - returnTo
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sign-in/google/callback:
    get:
      summary: Where Google sends the browser, which goes on to the app with a
        single-use code
      parameters:
        - schema:
            default: ""
            type: string
            pattern: ^[\w-]{43,128}$
          in: query
          name: state
          required: true
      security: []
      responses:
        "302":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sign-in/google/finish:
    post:
      summary: Trade the single-use code and its verifier for a session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                code:
                  type: string
                  pattern: ^[\w-]{43,128}$
                verifier:
                  type: string
                  pattern: ^[\w-]{43,128}$
                deviceKey:
                  description: A random value that the device keeps. Once it has signed in, it has
                    its own limits.
                  type: string
                  pattern: ^[\w-]{43,128}$
              required:
                - code
                - verifier
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - type: object
                    properties:
                      token:
                        type: string
                    required:
                      - token
                    additionalProperties: false
                  - type: object
                    properties:
                      email:
                        type: string
                      googleTicket:
                        type: string
                    required:
                      - email
                      - googleTicket
                    additionalProperties: false
                    description: Google does not vouch for this address. Sign in to it by code, with
                      the ticket.
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sessions/current:
    delete:
      summary: Sign this device out
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /sessions:
    delete:
      summary: Sign every device out
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me:
    get:
      summary: Read the account
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    put:
      summary: Create or rewrite the profile; an omitted optional field keeps its value
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  pattern: "[^\\s\\p{Cf}]"
                handle:
                  type: string
                  minLength: 3
                  maxLength: 20
                  pattern: ^[a-z0-9_]*$
                currency:
                  type: string
                  pattern: ^[A-Z]{3}$
                timezone:
                  type: string
                timezonePinned:
                  type: boolean
                shareWithFriends:
                  type: boolean
                showOnLeaderboard:
                  type: boolean
                defaultProductId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - type: "null"
              required:
                - displayName
                - handle
                - currency
                - timezone
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    patch:
      summary: Change fields of the profile
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  pattern: "[^\\s\\p{Cf}]"
                handle:
                  type: string
                  minLength: 3
                  maxLength: 20
                  pattern: ^[a-z0-9_]*$
                currency:
                  type: string
                  pattern: ^[A-Z]{3}$
                timezone:
                  type: string
                timezonePinned:
                  type: boolean
                shareWithFriends:
                  type: boolean
                showOnLeaderboard:
                  type: boolean
                defaultProductId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - type: "null"
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      summary: Delete the account and everything in it
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me/handle-check:
    get:
      summary: Tell whether the user could take a handle
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: query
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  handle:
                    type: string
                  available:
                    type: boolean
                required:
                  - handle
                  - available
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /log-entries/{id}:
    put:
      summary: Write an entry, and get the version that won
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                loggedAt:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                updatedAt:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                source:
                  type: string
                  enum:
                    - app
                    - widget
                    - manual
                productId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - type: "null"
                strengthMg:
                  anyOf:
                    - type: number
                      minimum: 0
                      maximum: 200
                    - type: "null"
                unitCost:
                  anyOf:
                    - type: string
                      pattern: ^\d{1,7}(\.\d{1,6})?$
                    - type: "null"
                currency:
                  anyOf:
                    - type: string
                      pattern: ^[A-Z]{3}$
                    - type: "null"
                timezone:
                  type:
                    - string
                    - "null"
                createdAt:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: "null"
                deletedAt:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: "null"
              required:
                - loggedAt
                - updatedAt
                - source
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LogEntry"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /log-entries/batch:
    post:
      summary: Write many entries, each with its own result
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                entries:
                  maxItems: 500
                  type: array
                  items:
                    type: object
                    properties:
                      loggedAt:
                        type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      updatedAt:
                        type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      source:
                        type: string
                        enum:
                          - app
                          - widget
                          - manual
                      productId:
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                          - type: "null"
                      strengthMg:
                        anyOf:
                          - type: number
                            minimum: 0
                            maximum: 200
                          - type: "null"
                      unitCost:
                        anyOf:
                          - type: string
                            pattern: ^\d{1,7}(\.\d{1,6})?$
                          - type: "null"
                      currency:
                        anyOf:
                          - type: string
                            pattern: ^[A-Z]{3}$
                          - type: "null"
                      timezone:
                        type:
                          - string
                          - "null"
                      createdAt:
                        anyOf:
                          - type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          - type: "null"
                      deletedAt:
                        anyOf:
                          - type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          - type: "null"
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    required:
                      - loggedAt
                      - updatedAt
                      - source
                      - id
              required:
                - entries
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      anyOf:
                        - type: object
                          properties:
                            id:
                              type: string
                            entry:
                              $ref: "#/components/schemas/LogEntry"
                          required:
                            - id
                            - entry
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            error:
                              $ref: "#/components/schemas/Problem"
                          required:
                            - id
                            - error
                          additionalProperties: false
                required:
                  - results
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /log-entries:
    get:
      summary: List the entries of a range of local days
      parameters:
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: from
          required: true
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: to
          required: true
        - schema:
            type: string
          in: query
          name: after
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  entries:
                    type: array
                    items:
                      $ref: "#/components/schemas/LogEntry"
                  next:
                    description: "Present when more follow: pass it as `after`."
                    type: string
                required:
                  - entries
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /log-entries/changes:
    get:
      summary: List what changed since a cursor, tombstones included
      parameters:
        - schema:
            anyOf:
              - type: string
                enum:
                  - ""
              - type: string
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  entries:
                    type: array
                    items:
                      $ref: "#/components/schemas/LogEntry"
                  cursor:
                    type: string
                  hasMore:
                    type: boolean
                  epoch:
                    type: string
                    description: Changes when the server is restored from a backup.
                  progress:
                    type: number
                    description: How much of the change history the cursor covers, 0 to 1.
                required:
                  - entries
                  - cursor
                  - hasMore
                  - epoch
                  - progress
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /products:
    get:
      summary: Search the catalogue by brand, name, flavour and strength
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: q
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  products:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  more:
                    type: boolean
                    description: "True when more match than are listed: narrow the search."
                required:
                  - products
                  - more
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      summary: "Add a product: usable at once, and listed for others once approved"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                brand:
                  type: string
                  minLength: 1
                name:
                  type: string
                  minLength: 1
                flavour:
                  description: Defaults to the name.
                  type: string
                strengthMg:
                  type: number
                  minimum: 0
                  maximum: 200
                pouchesPerCan:
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 50
                    - type: "null"
              required:
                - brand
                - name
                - strengthMg
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  productId:
                    type: string
                  alreadyListed:
                    type: boolean
                    description: True when the catalogue had it, and nothing was added.
                  me:
                    $ref: "#/components/schemas/Me"
                required:
                  - productId
                  - alreadyListed
                  - me
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /products/brands:
    get:
      summary: List the brands with the most products
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  brands:
                    type: array
                    items:
                      type: string
                required:
                  - brands
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me/products/{id}:
    delete:
      summary: Take a product that was never logged out of the user's own
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /products/{id}/price:
    put:
      summary: Set what the user pays for a product
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                pricePerCan:
                  type: string
                  pattern: ^\d{1,7}(\.\d{1,6})?$
                pouchesPerCan:
                  type: integer
                  minimum: 1
                  maximum: 50
                currency:
                  description: Defaults to the user's.
                  type: string
                  pattern: ^[A-Z]{3}$
              required:
                - pricePerCan
                - pouchesPerCan
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      summary: Clear a product's price
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /goals:
    post:
      summary: Start a goal, ending the running one today
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                target:
                  type: integer
                  minimum: 0
                  maximum: 100
                startDate:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                stepDown:
                  default: null
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 100
                    - type: "null"
                stepEveryDays:
                  default: null
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 365
                    - type: "null"
              required:
                - target
                - startDate
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /goals/{id}:
    put:
      summary: Change the running goal's limit from a start date on
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                target:
                  type: integer
                  minimum: 0
                  maximum: 100
                startDate:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                stepDown:
                  default: null
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 100
                    - type: "null"
                stepEveryDays:
                  default: null
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 365
                    - type: "null"
              required:
                - target
                - startDate
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      summary: End the running goal; past days keep their limits
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /push-token:
    put:
      summary: Save this phone's push token, taking it from any account that had it
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                  maxLength: 1024
                  pattern: ^[!-~]+$
                platform:
                  type: string
                  enum:
                    - ios
                    - android
                    - web
              required:
                - token
                - platform
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      summary: Forget this phone's push token
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /billing/offers:
    get:
      summary: List the trial and plans that this account can take
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  offers:
                    type: array
                    items:
                      $ref: "#/components/schemas/Offer"
                    description: Empty when nothing is on sale.
                required:
                  - offers
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /billing/sandbox/purchase:
    post:
      summary: Take an offer without paying, where the sandbox is on
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                offerId:
                  type: string
                  maxLength: 64
              required:
                - offerId
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /billing/sandbox/state:
    put:
      summary: Set the entitlement's state, where the sandbox is on
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                state:
                  type: string
                  enum:
                    - none
                    - trial
                    - active
                    - grace
                    - expired
              required:
                - state
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /friends:
    get:
      summary: List friends, requests and blocks
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /people:
    get:
      summary: Find a user by their whole handle, so that nobody can list who uses the
        app
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: query
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  person:
                    anyOf:
                      - $ref: "#/components/schemas/Person"
                      - type: "null"
                required:
                  - person
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /friends/{handle}/request:
    put:
      summary: Send a friend request
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: path
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /friends/{handle}/accept:
    post:
      summary: Accept a friend request
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: path
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /friends/{handle}/decline:
    post:
      summary: Decline a request, unknown to its sender
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: path
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /friends/{handle}:
    delete:
      summary: Remove a friend, or withdraw a request
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: path
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /blocks/{handle}:
    put:
      summary: Block a user, which ends any friendship or request
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: path
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      summary: Lift your block of a user
      parameters:
        - schema:
            type: string
            minLength: 3
            maxLength: 20
            pattern: ^[a-z0-9_]*$
          in: path
          name: handle
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /leaderboards:
    get:
      summary: Rank yourself and the friends who appear, for today and for the last 7
        days
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboards"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /ratings:
    get:
      summary: Search the catalogue, with the average of each product
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: q
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  products:
                    type: array
                    items:
                      $ref: "#/components/schemas/RatedProduct"
                  more:
                    type: boolean
                    description: "True when more match than are listed: narrow the search."
                required:
                  - products
                  - more
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /ratings/{productId}:
    get:
      summary: Get a product's average and recent notes
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: productId
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductRatings"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    put:
      summary: Rate a product, replacing the user's earlier rating
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                stars:
                  type: integer
                  minimum: 1
                  maximum: 5
                note:
                  type:
                    - string
                    - "null"
              required:
                - stars
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: productId
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductRatings"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      summary: Remove the user's rating
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: productId
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductRatings"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /ratings/{productId}/reports:
    post:
      summary: Report a note to the operator, and stop seeing it
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                noteId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              required:
                - noteId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: productId
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductRatings"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /coach:
    get:
      summary: Get the day's insights
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Coach"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
  /coach/refresh:
    post:
      summary: Make the insights anew, at most 3 times a day
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Coach"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Problem"
security:
  - session: []
