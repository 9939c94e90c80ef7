openapi: 3.0.3
info:
  title: Dueout API
  version: 1.0.0
  description: |
    Catalog, accounts, follows and notifications of the Dueout app.
    The Go server interface and the app's types are generated from this file by `npm run generate`.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the database is reachable
      security: []
      responses:
        '200':
          description: The database is reachable
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /config:
    get:
      operationId: getConfig
      summary: List the configured sign-in providers
      security: []
      responses:
        '200':
          description: Public configuration
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicConfig' }
        default: { $ref: '#/components/responses/Failure' }

  /search:
    get:
      operationId: searchCatalog
      summary: Find up to 20 titles and people
      security: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 2, maxLength: 200 }
        - name: type
          in: query
          description: A media type also matches the people who work in that type.
          schema: { $ref: '#/components/schemas/EntryType' }
      responses:
        '200': { $ref: '#/components/responses/SummaryList' }
        default: { $ref: '#/components/responses/Failure' }

  /catalog/upcoming:
    get:
      operationId: listUpcoming
      summary: List popular titles with a coming release, soonest first
      description: |
        Returns up to 60 entries of `type`, or up to 12 of each media type without it.
        `releaseDate` is the next release in `region`. `type=person` lists the people credited on those titles.
      security: []
      parameters:
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/EntryType' }
        - name: region
          in: query
          schema: { $ref: '#/components/schemas/Region' }
        - name: from
          in: query
          description: The device's date. Defaults to the current UTC date.
          schema: { $ref: '#/components/schemas/CalendarDate' }
      responses:
        '200': { $ref: '#/components/responses/SummaryList' }
        default: { $ref: '#/components/responses/Failure' }

  /catalog/lookup:
    post:
      operationId: lookUpCatalog
      summary: Load titles and people by id
      description: |
        Unknown ids, and ids unchanged since `sinceRevision`, are absent from the response.
        The works of a returned person are in `items`. Episodes and works more than 90 days old are omitted.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LookupRequest' }
      responses:
        '200':
          description: The requested entries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LookupResult' }
        default: { $ref: '#/components/responses/Failure' }

  /providers:
    get:
      operationId: listProviders
      summary: List the streaming providers of a title in a region
      security: []
      parameters:
        - name: id
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CatalogId' }
        - name: region
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Region' }
      responses:
        '200':
          description: The providers, possibly none
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderList' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/email/code:
    post:
      operationId: sendEmailCode
      summary: Email a one-time sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '204': { description: The code was sent }
        default: { $ref: '#/components/responses/Failure' }

  /auth/email/session:
    post:
      operationId: createEmailSession
      summary: Exchange an emailed code for a session, creating the account if needed
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailSessionRequest' }
      responses:
        '200': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/oidc/{provider}/authorize:
    get:
      operationId: startOidcAuthorization
      summary: Redirect the browser to an OpenID Connect provider
      security: []
      parameters:
        - $ref: '#/components/parameters/OidcProviderId'
        - name: state
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 255 }
        - name: code_challenge
          in: query
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
        - name: redirect_uri
          in: query
          required: true
          schema: { type: string, maxLength: 255 }
      responses:
        '302': { description: Redirect to the provider }
        default: { $ref: '#/components/responses/Failure' }

  /auth/oidc/{provider}/callback:
    parameters:
      - $ref: '#/components/parameters/OidcProviderId'
    get:
      operationId: receiveOidcCallback
      summary: Verify the provider's response and redirect to the app
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 255 } }
        - { name: code, in: query, schema: { type: string, maxLength: 4096 } }
        - { name: error, in: query, schema: { type: string, maxLength: 255 } }
      responses:
        '303': { description: 'Redirect to the app with `state` and either `code` or `error`' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: receiveOidcFormCallback
      summary: The callback for providers that use `response_mode=form_post`
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [state]
              properties:
                state: { type: string, maxLength: 255 }
                code: { type: string, maxLength: 4096 }
                error: { type: string, maxLength: 255 }
      responses:
        '303': { description: 'Redirect to the app with `state` and either `code` or `error`' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/oidc/session:
    post:
      operationId: createOidcSession
      summary: Exchange the callback's code and the PKCE verifier for a session
      description: |
        A new identity whose verified email belongs to an account gets `identity_link_required`, with `email` and
        `linkToken` in `details`. Passing `linkToken` to `/auth/email/session` links the identity.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OidcSessionRequest' }
      responses:
        '200': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke the session and its device token
      responses:
        '204': { description: Signed out }
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: getChanges
      summary: Load the account and the follows changed since a cursor
      parameters:
        - name: since
          in: query
          description: The previous `cursor`. Absent, or ahead of the server, it yields a full response.
          schema: { $ref: '#/components/schemas/Revision' }
      responses:
        '200':
          description: The account's state
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResult' }
        default: { $ref: '#/components/responses/Failure' }

  /follows:
    post:
      operationId: saveFollow
      summary: Create or change a follow; the latest `updatedAt` wins
      description: Fails with 402 at the free limit or for a premium action, and with 422 when `category` does not fit the target.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FollowInput' }
      responses:
        '200': { $ref: '#/components/responses/StoredFollow' }
        default: { $ref: '#/components/responses/Failure' }

  /follows/merge:
    post:
      operationId: mergeFollows
      summary: Add a guest's follows to the account, oldest first
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MergeRequest' }
      responses:
        '200':
          description: The outcome of each follow
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MergeResult' }
        default: { $ref: '#/components/responses/Failure' }

  /follows/{id}:
    delete:
      operationId: deleteFollow
      summary: Set `deletedAt`; the latest `updatedAt` wins
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - name: updatedAt
          in: query
          description: Defaults to the server's time.
          schema: { $ref: '#/components/schemas/OptionalTimestamp' }
      responses:
        '200': { $ref: '#/components/responses/StoredFollow' }
        default: { $ref: '#/components/responses/Failure' }

  /preferences:
    put:
      operationId: savePreferences
      summary: Replace the preferences; the latest `updatedAt` wins
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Preferences' }
      responses:
        '200':
          description: The stored preferences
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preferences' }
        default: { $ref: '#/components/responses/Failure' }

  /device-token:
    put:
      operationId: saveDeviceToken
      summary: Register this session's push token and the user's time zone
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: Registered }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteDeviceToken
      summary: Remove this session's push token
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Failure' }

  /imports:
    post:
      operationId: startImport
      summary: Start an import job (premium)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportRequest' }
      responses:
        '202': { $ref: '#/components/responses/ImportJobState' }
        default: { $ref: '#/components/responses/Failure' }

  /imports/{id}:
    get:
      operationId: getImport
      summary: Load an import job, with its candidates once it is done (premium)
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200': { $ref: '#/components/responses/ImportJobState' }
        default: { $ref: '#/components/responses/Failure' }

  /imports/{id}/follows:
    post:
      operationId: followImportSelection
      summary: Follow the selected candidates in one transaction (premium)
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportSelection' }
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Failure' }

  /wishlist:
    get:
      operationId: getWishlist
      summary: Load the saved wishlist profile (premium)
      responses:
        '200': { $ref: '#/components/responses/WishlistState' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveWishlistSettings
      summary: Turn the daily wishlist sync on or off (premium)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WishlistSettings' }
      responses:
        '200': { $ref: '#/components/responses/WishlistState' }
        default: { $ref: '#/components/responses/Failure' }

  /wishlist/sync:
    post:
      operationId: startWishlistSync
      summary: Follow wishlist games that were not offered before (premium)
      description: Does nothing unless the daily sync is on and due. New follows arrive through `/sync`.
      responses:
        '204': { description: Started or not due }
        default: { $ref: '#/components/responses/Failure' }

  /feedback:
    post:
      operationId: sendFeedback
      summary: Store feedback, with the user's id when a session token is sent
      security: [{}, { sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeedbackRequest' }
      responses:
        '204': { description: Stored }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete every row of the user
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Failure' }

  /account/export:
    get:
      operationId: exportAccount
      summary: Load the account, preferences and follows with their titles
      responses:
        '200':
          description: The user's data
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Failure' }

  /account/calendar-feed:
    get:
      operationId: getCalendarFeed
      summary: Load the calendar subscription URL, if one exists
      responses:
        '200': { $ref: '#/components/responses/CalendarFeedState' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: createCalendarFeed
      summary: Create the calendar subscription URL, or return the existing one
      responses:
        '200': { $ref: '#/components/responses/CalendarFeedState' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCalendarFeed
      summary: Revoke the calendar subscription URL
      responses:
        '204': { description: Revoked }
        default: { $ref: '#/components/responses/Failure' }

  /calendar-feeds/{secret}/dueout.ics:
    get:
      operationId: downloadCalendarFeed
      summary: Serve a user's releases as iCalendar, with ETag support
      security: []
      parameters:
        - { name: secret, in: path, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: The calendar
          content:
            text/calendar:
              schema: { type: string }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }

  parameters:
    OidcProviderId:
      { name: provider, in: path, required: true, schema: { type: string, maxLength: 32 } }
    ResourceId:
      { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }

  responses:
    Failure:
      description: An error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SummaryList:
      description: Titles and people
      content:
        application/json:
          schema: { $ref: '#/components/schemas/EntrySummaryList' }
    NewSession:
      description: Signed in
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    StoredFollow:
      description: The follow as stored, which is the earlier record when the request lost the conflict
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Follow' }
    ImportJobState:
      description: The job
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ImportJob' }
    WishlistState:
      description: The wishlist profile
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Wishlist' }
    CalendarFeedState:
      description: The subscription
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CalendarFeed' }

  schemas:
    # Shared values

    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    CatalogId:
      description: '`source:externalId`. Titles and people share one namespace.'
      type: string
      minLength: 1
      maxLength: 128
    Region:
      description: ISO 3166-1 alpha-2 code
      type: string
      pattern: '^[A-Z]{2}$'
    Revision: { type: integer, format: int64, minimum: 0 }
    CalendarDate: { type: string, format: date, x-go-type: model.Date }
    Timestamp: { type: string, format: date-time }
    OptionalTimestamp: { type: string, format: date-time, x-go-type: '*time.Time' }
    MediaType:
      type: string
      enum: [movie, tv, album, game, book]
      x-go-type: model.MediaType
    EntryType:
      type: string
      enum: [movie, tv, album, game, book, person]
      x-go-type: model.EntryType
    PersonRole:
      type: string
      enum: [director, actor, author, musician]
      x-go-type: model.Role
    DatePrecision:
      description: With `month` or `year`, the date is the first day of that period. With `unknown`, it is absent.
      type: string
      enum: [day, month, year, unknown]
      x-go-type: model.Precision
    ReleaseKind:
      type: string
      enum: [theatrical, digital, episode, album, game, book]
      x-go-type: model.ReleaseKind

    ErrorCode:
      type: string
      x-go-type: apperror.Code
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - not_found
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_email
        - invalid_code
        - code_limit_reached
        - mail_unavailable
        - invalid_redirect_uri
        - sign_in_failed
        - identity_link_required
        - follow_limit_reached
        - premium_required
        - invalid_category
        - unknown_target
        - invalid_time_zone
        - invalid_playlist_link
        - unsupported_playlist_service
        - playlist_not_found
        - playlist_private
        - playlist_service_unavailable
        - invalid_wishlist_profile
        - wishlist_profile_not_found
        - wishlist_private
        - wishlist_empty
        - wishlist_store_unavailable
        - import_too_large
        - import_interrupted
        - import_not_ready
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app translates `code`. }
        details:
          description: Values for the translated text, such as `service` for `unsupported_playlist_service`.
          type: object
          additionalProperties: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    PublicConfig:
      type: object
      required: [signInProviders]
      properties:
        signInProviders: { type: array, items: { $ref: '#/components/schemas/SignInProvider' } }
    SignInProvider:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }

    # Catalog

    EntrySummary:
      description: A title or a person as a list shows it. A person's name is in `title` and portrait in `posterUrl`.
      type: object
      required: [id, type, title]
      properties:
        id: { $ref: '#/components/schemas/CatalogId' }
        type: { $ref: '#/components/schemas/EntryType' }
        title: { type: string }
        posterUrl: { type: string }
        role: { $ref: '#/components/schemas/PersonRole' }
        creatorName: { type: string, description: The first person credited on a title. }
        releaseDate: { $ref: '#/components/schemas/CalendarDate' }
        releaseDatePrecision: { $ref: '#/components/schemas/DatePrecision' }
    EntrySummaryList:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/EntrySummary' } }
    Release:
      description: The date of one kind, season and episode in the requested region.
      type: object
      required: [kind, precision]
      properties:
        kind: { $ref: '#/components/schemas/ReleaseKind' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        precision: { $ref: '#/components/schemas/DatePrecision' }
        season: { type: integer, x-go-type-skip-optional-pointer: false }
        episode: { type: integer, x-go-type-skip-optional-pointer: false }
        title: { type: string }
        fallbackRegion:
          description: The region that `date` belongs to, when the requested region has no date and there is no default.
          type: string
        previousDate: { $ref: '#/components/schemas/CalendarDate' }
        dateChangedOn: { $ref: '#/components/schemas/CalendarDate' }
    Credit:
      type: object
      required: [personId, name, role, primaryRole]
      properties:
        personId: { $ref: '#/components/schemas/CatalogId' }
        name: { type: string }
        role: { $ref: '#/components/schemas/PersonRole' }
        primaryRole: { $ref: '#/components/schemas/PersonRole' }
        imageUrl: { type: string }
    ExternalLinks:
      type: object
      required: [imdb, tmdb]
      properties:
        imdb: { type: string }
        tmdb: { type: string }
        spotify: { type: string }
        appleMusic: { type: string }
        deezer: { type: string }
        steam: { type: string }
        openLibrary: { type: string }
    MediaItem:
      type: object
      required: [id, type, title, releaseDatePrecision, releases, credits, externalLinks, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/CatalogId' }
        type: { $ref: '#/components/schemas/MediaType' }
        title: { type: string }
        posterUrl: { type: string, description: 'Absolute, or relative to the API address.' }
        overview: { type: string }
        releaseDate: { $ref: '#/components/schemas/CalendarDate' }
        releaseDatePrecision: { $ref: '#/components/schemas/DatePrecision' }
        releases:
          description: Ordered by date, with unknown dates last.
          type: array
          items: { $ref: '#/components/schemas/Release' }
        credits:
          description: The first 12 credits.
          type: array
          items: { $ref: '#/components/schemas/Credit' }
        externalLinks: { $ref: '#/components/schemas/ExternalLinks' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Person:
      type: object
      required: [id, name, role, workIds]
      properties:
        id: { $ref: '#/components/schemas/CatalogId' }
        name: { type: string }
        role: { $ref: '#/components/schemas/PersonRole' }
        imageUrl: { type: string }
        workIds: { type: array, items: { $ref: '#/components/schemas/CatalogId' } }
    LookupRequest:
      type: object
      required: [ids, region]
      properties:
        ids: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/CatalogId' } }
        region: { $ref: '#/components/schemas/Region' }
        sinceRevision: { $ref: '#/components/schemas/Revision' }
    LookupResult:
      type: object
      required: [revision, items, people]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
        items: { type: array, items: { $ref: '#/components/schemas/MediaItem' } }
        people: { type: array, items: { $ref: '#/components/schemas/Person' } }
    ProviderOffer:
      type: string
      enum: [subscription, free, rent, buy]
      x-go-type: model.Offer
    Provider:
      type: object
      required: [name, offer]
      properties:
        name: { type: string }
        offer: { $ref: '#/components/schemas/ProviderOffer' }
        url: { type: string }
    ProviderList:
      type: object
      required: [providers]
      properties:
        providers: { type: array, items: { $ref: '#/components/schemas/Provider' } }

    # Accounts

    Tier: { type: string, enum: [free, premium], x-go-type: model.Tier }
    User:
      type: object
      required: [id, createdAt, region, tier]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        region: { $ref: '#/components/schemas/Region' }
        tier: { $ref: '#/components/schemas/Tier' }
        premiumExpiresAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    MediaTypeList:
      type: array
      maxItems: 5
      uniqueItems: true
      items: { $ref: '#/components/schemas/MediaType' }
    Preferences:
      type: object
      required: [region, feedTypes, notifyTypes, notifyHourLocal, updatedAt]
      properties:
        region: { $ref: '#/components/schemas/Region' }
        feedTypes: { $ref: '#/components/schemas/MediaTypeList' }
        notifyTypes: { $ref: '#/components/schemas/MediaTypeList' }
        notifyHourLocal: { type: integer, minimum: 0, maximum: 23 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    EmailSessionRequest:
      description: '`preferences` apply only when the request creates the account.'
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        linkToken: { type: string, maxLength: 64 }
        preferences: { $ref: '#/components/schemas/InitialPreferences' }
    OidcSessionRequest:
      description: '`preferences` apply only when the request creates the account.'
      type: object
      required: [code, codeVerifier, redirectUri]
      properties:
        code: { type: string, maxLength: 64 }
        codeVerifier: { type: string, maxLength: 128 }
        redirectUri: { type: string, maxLength: 255 }
        preferences: { $ref: '#/components/schemas/InitialPreferences' }
    InitialPreferences:
      allOf: [{ $ref: '#/components/schemas/Preferences' }]
      x-go-type: '*Preferences'
    Session:
      type: object
      required: [token, user, serverTime]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    DeviceRegistration:
      type: object
      required: [token, platform, timeZone]
      properties:
        token: { type: string, minLength: 1, maxLength: 512 }
        platform: { type: string, minLength: 1, maxLength: 16 }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: IANA name. }
    FeedbackRequest:
      type: object
      required: [text, appVersion]
      properties:
        text: { type: string, minLength: 10, maxLength: 2000 }
        appVersion: { type: string, maxLength: 32 }
    CalendarFeed:
      type: object
      properties:
        url: { type: string }
    AccountExport:
      type: object
      required: [exportedAt, account, preferences, follows]
      properties:
        exportedAt: { $ref: '#/components/schemas/Timestamp' }
        account: { $ref: '#/components/schemas/User' }
        preferences: { $ref: '#/components/schemas/Preferences' }
        follows: { type: array, items: { $ref: '#/components/schemas/ExportedFollow' } }
    ExportedFollow:
      allOf:
        - $ref: '#/components/schemas/Follow'
        - type: object
          required: [title]
          properties:
            title: { type: string }

    # Follows

    TargetKind: { type: string, enum: [item, person], x-go-type: model.TargetKind }
    Category: { type: string, enum: [movie, tv, music, game, book], x-go-type: model.Category }
    FollowState: { type: string, enum: [active, completed, hidden], x-go-type: model.FollowState }
    FollowOrigin:
      type: string
      enum: [manual, import_library, import_playlist, import_wishlist]
      x-go-type: model.Origin
    FollowInput:
      type: object
      required: [targetKind, targetId, category, state, notify, updatedAt]
      properties:
        targetKind: { $ref: '#/components/schemas/TargetKind' }
        targetId: { $ref: '#/components/schemas/CatalogId' }
        category: { $ref: '#/components/schemas/Category' }
        state: { $ref: '#/components/schemas/FollowState' }
        notify: { type: boolean }
        createdAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Follow:
      type: object
      required: [id, targetKind, targetId, category, state, origin, notify, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        targetKind: { $ref: '#/components/schemas/TargetKind' }
        targetId: { $ref: '#/components/schemas/CatalogId' }
        category: { $ref: '#/components/schemas/Category' }
        state: { $ref: '#/components/schemas/FollowState' }
        origin: { $ref: '#/components/schemas/FollowOrigin' }
        notify: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    MergeRequest:
      type: object
      required: [follows]
      properties:
        follows: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/FollowInput' } }
    MergeResult:
      type: object
      required: [follows, rejectedFollows]
      properties:
        follows:
          description: The account's follows for the submitted targets.
          type: array
          items: { $ref: '#/components/schemas/Follow' }
        rejectedFollows:
          description: The submitted follows that exceed the free limit.
          type: array
          items: { $ref: '#/components/schemas/FollowInput' }
    SyncResult:
      type: object
      required: [cursor, isFullSync, serverTime, isRemotePushActive, user, preferences, follows]
      properties:
        cursor: { $ref: '#/components/schemas/Revision' }
        isFullSync: { type: boolean, description: "`follows` replaces the device's copy." }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        isRemotePushActive:
          description: A push sender is configured and this session has a device token.
          type: boolean
        user: { $ref: '#/components/schemas/User' }
        preferences: { $ref: '#/components/schemas/Preferences' }
        follows: { type: array, items: { $ref: '#/components/schemas/Follow' } }

    # Imports

    ImportKind: { type: string, enum: [library, playlist, wishlist], x-go-type: model.ImportKind }
    ImportStatus:
      { type: string, enum: [pending, running, done, failed], x-go-type: model.ImportStatus }
    ImportRequest:
      description: '`library` takes up to 10,000 `artistNames`, `playlist` takes `playlistUrl`, and `wishlist` takes `profileId`.'
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ImportKind' }
        artistNames: { type: array, items: { type: string, maxLength: 500 } }
        playlistUrl: { type: string, maxLength: 2000 }
        profileId: { type: string, maxLength: 2000 }
    CandidateStatus:
      description: |
        `unfollowed`: followed before and removed. `declined`: a wishlist game offered before and left unchecked.
        `ambiguous`: several people have the name. `unmatched`: not in the catalog.
      type: string
      enum: [new, followed, unfollowed, declined, ambiguous, unmatched]
      x-go-type: model.CandidateStatus
    ImportCandidate:
      type: object
      required: [name, status, matches]
      properties:
        name: { type: string, description: The store id for an unmatched game. }
        status: { $ref: '#/components/schemas/CandidateStatus' }
        matches:
          description: None when `unmatched`, several when `ambiguous`, otherwise one.
          type: array
          items: { $ref: '#/components/schemas/ImportMatch' }
    ImportMatch:
      description: |
        For an artist, `workTitle` is the next work, dated by `releaseDate`; without a next work it is the
        best-known one, with no date. For a game, `releaseDate` is its own.
      type: object
      required: [id, title]
      properties:
        id: { $ref: '#/components/schemas/CatalogId' }
        title: { type: string }
        imageUrl: { type: string }
        workTitle: { type: string }
        releaseDate: { $ref: '#/components/schemas/CalendarDate' }
        releaseDatePrecision: { $ref: '#/components/schemas/DatePrecision' }
    ImportJob:
      type: object
      required: [id, kind, status, found, added, skipped, candidates]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/ImportKind' }
        status: { $ref: '#/components/schemas/ImportStatus' }
        found: { type: integer, description: The number of candidates. }
        added: { type: integer }
        skipped: { type: integer }
        error: { $ref: '#/components/schemas/ErrorCode' }
        candidates: { type: array, items: { $ref: '#/components/schemas/ImportCandidate' } }
    ImportSelection:
      type: object
      required: [targetIds]
      properties:
        targetIds:
          { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/CatalogId' } }
    ImportSummary:
      type: object
      required: [added, skipped]
      properties:
        added: { type: integer }
        skipped: { type: integer, description: Candidates that were already followed. }
    WishlistSettings:
      type: object
      required: [isDailySyncEnabled]
      properties:
        isDailySyncEnabled: { type: boolean }
    Wishlist:
      type: object
      required: [isDailySyncEnabled, gameCount]
      properties:
        profileId: { type: string }
        isDailySyncEnabled: { type: boolean }
        gameCount: { type: integer }
        syncedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
