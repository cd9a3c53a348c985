openapi: 3.0.3
info:
  title: Kitproof API
  version: 1.2.0
paths:
  /analytics:
    get:
      operationId: analytics_retrieve
      description: '`teamId` selects the inspections of the team''s members and the
        assets it is responsible for.'
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Analytics'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/assets:
    get:
      operationId: analytics_assets_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: readiness
        schema:
          type: string
          enum:
          - blocked
          - check_required
          - ready
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/assignments:
    get:
      operationId: analytics_assignments_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: isDone
        schema:
          type: boolean
      - in: query
        name: outcome
        schema:
          type: string
          enum:
          - cancelled
          - late
          - missed
          - not_yet_due
          - on_time
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCountedAssignmentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/idle-assets:
    get:
      operationId: analytics_idle_assets_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/inspections:
    get:
      operationId: analytics_inspections_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: failedItemLabel
        schema:
          type: string
      - in: query
        name: hasFailedItems
        schema:
          type: boolean
      - in: query
        name: hasMeterHours
        schema:
          type: boolean
      - in: query
        name: locationVerified
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: result
        schema:
          type: string
          x-spec-enum-id: b6a4d68321b9dbff
          enum:
          - fail
          - pass
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInspectionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/loans:
    get:
      operationId: analytics_loans_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLoanList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/outages:
    get:
      operationId: analytics_outages_list
      description: List the assets that were out of service in the period, each with
        those times.
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetOutagesList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/resolved-issues:
    get:
      operationId: analytics_resolved_issues_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: severity
        schema:
          type: string
          x-spec-enum-id: e88e28221543c897
          enum:
          - critical
          - high
          - low
          - medium
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIssueList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/sites:
    get:
      operationId: analytics_sites_retrieve
      description: Return the figures of each site, ordered by name.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteComparison'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/write-offs:
    get:
      operationId: analytics_write_offs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: outcome
        schema:
          type: string
          x-spec-enum-id: 25b88e7cc4ad27f7
          enum:
          - destroyed
          - lost
          - stolen
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - analytics
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLoanList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /annotations:
    get:
      operationId: annotations_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: inspectionId
        schema:
          type: string
          format: uuid
      - in: query
        name: issueId
        schema:
          type: string
          format: uuid
      - in: query
        name: loanId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - annotations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnnotationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: annotations_create
      tags:
      - annotations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnotationInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api-keys:
    get:
      operationId: api_keys_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - api-keys
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedApiKeyList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: api_keys_create
      description: '`Authorization: Api-Key <key>` reads `/reports/*` while the key''s
        creator is an active Admin.'
      tags:
      - api-keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewApiKeyRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedApiKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api-keys/{id}/revoke:
    post:
      operationId: api_keys_revoke_create
      description: The key stops working at once and for good. Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - api-keys
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assess:
    post:
      operationId: assess_create
      description: Suggest a condition score. The suggestion is advisory and is not
        stored. An unusable photo gives 422 `photo_dark`, `photo_blurred` or `photo_unrelated`,
        with the key `photos.<index>` in `fieldErrors`.
      tags:
      - assess
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AssessmentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assessment'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets:
    get:
      operationId: assets_list
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
        description: One of `barcodes`, exactly.
      - in: query
        name: category
        schema:
          type: string
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: readiness
        schema:
          type: string
          enum:
          - blocked
          - check_required
          - ready
      - in: query
        name: search
        schema:
          type: string
        description: Every word must occur in the name, tag, serial number, category,
          make, model or location. For Supervisors and Admins, `GET /assets` also
          searches the borrower's name.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 18acab1f9e9b52fa
          enum:
          - archived
          - available
          - on_loan
          - out_of_service
      - in: query
        name: templateId
        schema:
          type: string
          format: uuid
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: assets_create
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAssetRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}:
    get:
      operationId: assets_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: assets_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAssetEditRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: assets_destroy
      description: Delete an asset that has no history (204). An asset with history
        is archived instead (200).
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/archive:
    post:
      operationId: assets_archive_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssetArchiveRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/barcodes:
    post:
      operationId: assets_barcodes_create
      description: Link one barcode. An asset that already has 10 gives 409 `barcodes_full`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BarcodeInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/evidence.pdf:
    get:
      operationId: assets_evidence.pdf_retrieve
      description: Return the asset's records and documents. Too many give 422 `evidence_pack_too_large`.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/found:
    post:
      operationId: assets_found_create
      description: Clear `missingSince`, and make a reinspection due.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/lifecycle:
    get:
      operationId: assets_lifecycle_retrieve
      description: Return the asset's latest condition scores and its hours on loan
        by week.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssetLifecycle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/reference-photos:
    post:
      operationId: assets_reference_photos_create
      description: Add one reference photo. An asset that already has five gives 409
        `reference_photos_full`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReferencePhotoInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/restore:
    post:
      operationId: assets_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/restrictions:
    get:
      operationId: assets_restrictions_retrieve
      description: Return every reason not to use the asset, or to take care, as its
        records stand now.
      parameters:
      - in: query
        name: at
        schema:
          type: string
          format: date-time
        description: Due times are compared with it. Defaults to now.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: until
        schema:
          type: string
          format: date-time
        description: The end of the intended period of use.
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: Staff may name only themselves.
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssetRestrictions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/state.pdf:
    get:
      operationId: assets_state.pdf_retrieve
      description: Return the asset's restrictions, certificates, checks, issues and
        holder as they stood at `at`.
      parameters:
      - in: query
        name: at
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/bulk-archive:
    post:
      operationId: assets_bulk_archive_create
      description: Archive each asset that is not on loan. A repeat changes nothing.
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkAssetArchiveRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkAssetResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/bulk-edit:
    post:
      operationId: assets_bulk_edit_create
      description: Apply `changes` to each asset that is not refused. A repeat changes
        nothing.
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkAssetEditRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkAssetResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/import:
    post:
      operationId: assets_import_create
      description: Import a CSV, .xlsx or .xls asset register. Nothing is stored unless
        `errors` is empty.
      tags:
      - assets
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AssetImportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssetImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/import/sample.csv:
    get:
      operationId: assets_import_sample.csv_retrieve
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/labels.pdf:
    get:
      operationId: assets_labels.pdf_retrieve
      description: 'Return A4 sheets of QR labels for the unarchived assets: all of
        them, one site''s, or one.'
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: size
        schema:
          enum:
          - standard
          - small
          type: string
          x-spec-enum-id: dc1fbd6b0fb403fc
          default: standard
          minLength: 1
      - in: query
        name: startPosition
        schema:
          type: integer
          minimum: 1
          default: 1
        description: On the first sheet, counted along the rows from the top left.
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: assets_labels.pdf_create
      description: Return A4 sheets of QR labels for the unarchived assets in `assetIds`.
        It stores nothing.
      tags:
      - assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LabelSelectionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments:
    get:
      operationId: assignments_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: assigneeUserId
        schema:
          type: string
          format: uuid
      - in: query
        name: creditedTeamId
        schema:
          type: string
          format: uuid
        description: Assigned to the team, or matches `userId` for a current member.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: isCancelled
        schema:
          type: boolean
      - in: query
        name: isCompletedLate
        schema:
          type: boolean
      - in: query
        name: isOpen
        schema:
          type: boolean
      - in: query
        name: isRecurring
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 0f5c560cc772ab8b
            enum:
            - cancelled
            - done
            - in_progress
            - overdue
            - pending
        explode: true
        style: form
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      - in: query
        name: templateId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: Assigned to the user, or assigned to no user and completed by
          them.
      tags:
      - assignments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssignmentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: assignments_create
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/{id}:
    get:
      operationId: assignments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assignments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: assignments_partial_update
      description: Reassign or reschedule an open assignment.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAssignmentChangeRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/{id}/cancel:
    post:
      operationId: assignments_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assignments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/{id}/release:
    post:
      operationId: assignments_release_create
      description: Undo the caller's start. An assignment that is closed or not started
        by them is unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assignments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/{id}/start:
    post:
      operationId: assignments_start_create
      description: Pin the template version. An assignment that is already started
        or closed is returned unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentStartRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/assign:
    post:
      operationId: assignments_assign_create
      description: Assign each of `assignmentIds` that is still open and unassigned
        to a user or a team.
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnassignedSelectionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/bulk:
    post:
      operationId: assignments_bulk_create
      description: Create one assignment for each asset, or none if any is refused.
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkAssignmentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentCount'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments/reassign:
    post:
      operationId: assignments_reassign_create
      description: Move every open assignment of `fromUserId` to another user or to
        a team.
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReassignmentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /audit-entries:
    get:
      operationId: audit_entries_list
      parameters:
      - in: query
        name: actorId
        schema:
          type: string
          format: uuid
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: entity
        schema:
          type: array
          items:
            type: string
        description: Multiple values may be separated by commas.
        explode: false
        style: form
      - in: query
        name: entityId
        schema:
          type: string
          format: uuid
      - in: query
        name: isSecondary
        schema:
          type: boolean
        description: Only accompanies another entry, as an upload does.
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - audit-entries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /audit-entries/verify:
    get:
      operationId: audit_entries_verify_retrieve
      description: Verify the hash chain and compare every record and file with it,
        whole or in steps.
      parameters:
      - in: query
        name: afterSequence
        schema:
          type: integer
          minimum: 0
        description: '`nextAfterSequence` of the previous step.'
      - in: query
        name: printedHash
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: At least the first 16 digits of the hash in that footer.
      - in: query
        name: printedSequence
        schema:
          type: integer
          minimum: 1
        description: The entry number in a PDF's footer.
      - in: query
        name: stepSize
        schema:
          type: integer
          minimum: 1
        description: Verify at most this many entries, and their records. The default
          is all.
      tags:
      - audit-entries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChainVerification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: auth_password_create
      description: Change the password, invalidate every token of the user and return
        new ones.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/register:
    get:
      operationId: auth_register_retrieve
      description: Report whether this server accepts a new organisation.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegistrationStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: auth_register_create
      description: Create an organisation with its first site, first Admin and starter
        templates.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset:
    post:
      operationId: auth_reset_create
      description: Email a reset link. The response is the same whether or not a user
        has the address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session-status:
    post:
      operationId: auth_session_status_create
      description: Return which sessions of a shared device have ended. An unknown
        id counts as ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionIdsRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/shared-mode:
    post:
      operationId: auth_shared_mode_create
      description: Record in the audit trail that the user turned shared mode on or
        off on the session's device.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SharedModeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionId'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /available-assets:
    get:
      operationId: available_assets_list
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
        description: One of `barcodes`, exactly.
      - in: query
        name: category
        schema:
          type: string
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: dueAt
        schema:
          type: string
          format: date-time
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: readiness
        schema:
          type: string
          enum:
          - blocked
          - check_required
          - ready
      - in: query
        name: search
        schema:
          type: string
        description: Every word must occur in the name, tag, serial number, category,
          make, model or location. For Supervisors and Admins, `GET /assets` also
          searches the borrower's name.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startAt
        schema:
          type: string
          format: date-time
        description: Defaults to now.
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 18acab1f9e9b52fa
          enum:
          - archived
          - available
          - on_loan
          - out_of_service
      - in: query
        name: templateId
        schema:
          type: string
          format: uuid
      tags:
      - available-assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /backups:
    post:
      operationId: backups_create
      description: Queue a backup, or return the one that is already queued or running.
      tags:
      - backups
      security:
      - accessToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupRun'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /backups/status:
    get:
      operationId: backups_status_retrieve
      tags:
      - backups
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /borrowers:
    post:
      operationId: borrowers_create
      description: Add a user who can borrow but not sign in. `GET /users?canSignIn=false`
        lists them.
      tags:
      - borrowers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBorrowerRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /borrowers/{id}:
    patch:
      operationId: borrowers_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - borrowers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBorrowerInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories:
    get:
      operationId: categories_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - categories
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCategoryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: categories_create
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCategoryRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/{id}:
    get:
      operationId: categories_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: categories_partial_update
      description: New `schedules` apply to its assets at once. What was changed on
        an asset itself is kept.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCategoryEditRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: categories_destroy
      description: Gives 409 while the category has an asset, even an archived one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/{id}/merge:
    post:
      operationId: categories_merge_create
      description: Move the assets and requirements of this category to the target,
        and return the target.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryMergeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/{id}/merge-preview:
    get:
      operationId: categories_merge_preview_retrieve
      description: Count the unarchived assets that a merge would affect.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: targetCategoryId
        schema:
          type: string
          format: uuid
        description: The category that remains.
        required: true
      tags:
      - categories
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MergePreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/{id}/preview:
    post:
      operationId: categories_preview_create
      description: Count the unarchived assets that new default schedules would affect.
        Nothing is stored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryPreviewInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CategoryPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/starters:
    get:
      operationId: categories_starters_list
      description: Return the starters whose category is absent or has no default
        schedules.
      tags:
      - categories
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StarterCategory'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: categories_starters_create
      description: Add starter categories and the templates that they lack. No asset
        or stored template changes.
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StarterSelectionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificate-expiries:
    get:
      operationId: certificate_expiries_retrieve
      description: Return the current certificates that have expired, or expire within
        30, 60 and 90 days.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 640
          minimum: 1
          default: 10
        description: Groups per window.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - certificate-expiries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateExpiries'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificate-types:
    get:
      operationId: certificate_types_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - certificate-types
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCertificateTypeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: certificate_types_create
      tags:
      - certificate-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRecordTypeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateType'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificate-types/{id}:
    get:
      operationId: certificate_types_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificate-types
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: certificate_types_partial_update
      description: Archiving a type that a category requires gives 409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificate-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecordTypeInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificate-visits:
    post:
      operationId: certificate_visits_create
      description: Record one certificate for each asset of an examiner's visit, or
        none if any is invalid.
      tags:
      - certificate-visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificates:
    get:
      operationId: certificates_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: certificateTypeId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isCurrent
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: visitId
        schema:
          type: string
          format: uuid
      tags:
      - certificates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCertificateList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: certificates_create
      tags:
      - certificates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CertificateInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificates/{id}:
    get:
      operationId: certificates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /certificates/{id}/void:
    post:
      operationId: certificates_void_create
      description: The previous certificate counts again, and the issues of this one
        stay open. Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoidRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-requests:
    get:
      operationId: data_requests_list
      description: With `isOpen=true` the nearest deadline is first; otherwise the
        newest request.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isOpen
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 69c4058e7e4a1e26
          enum:
          - access
          - erasure
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - data-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDataRequestList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: data_requests_create
      tags:
      - data-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DataRequestInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-requests/{id}:
    get:
      operationId: data_requests_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - data-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-requests/{id}/complete:
    post:
      operationId: data_requests_complete_create
      description: Record that the user of an `access` request has been sent their
        export.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - data-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-requests/{id}/decline:
    post:
      operationId: data_requests_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - data-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DataRequestDeclineRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-requests/{id}/erase:
    post:
      operationId: data_requests_erase_create
      description: Anonymise the user of an `erasure` request. This cannot be undone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - data-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-requests/{id}/withdraw:
    post:
      operationId: data_requests_withdraw_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - data-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Report each component. The status is 503 only if PostgreSQL is
        unavailable.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hr-connection:
    get:
      operationId: hr_connection_retrieve
      tags:
      - hr-connection
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: hr_connection_update
      tags:
      - hr-connection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HrConnectionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrConnection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: hr_connection_partial_update
      tags:
      - hr-connection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHrOptionsRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrConnection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: hr_connection_destroy
      description: Delete the connection and the HR shifts that have not started.
      tags:
      - hr-connection
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hr-connection/sync:
    post:
      operationId: hr_connection_sync_create
      description: Sync now. A failed read is reported in `lastResult.failureCode`
        and changes no shift.
      tags:
      - hr-connection
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrConnection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hr-connection/test:
    post:
      operationId: hr_connection_test_create
      description: Read the HR system and store nothing. A failed read is reported
        in `failureCode`.
      tags:
      - hr-connection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HrTestRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrSyncResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/progress:
    get:
      operationId: imports_progress_retrieve
      description: Return the progress of the caller's own import that was sent with
        `progressId`.
      parameters:
      - in: query
        name: progressId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportProgress'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inspections:
    get:
      operationId: inspections_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: assignmentId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: hasFailedItems
        schema:
          type: boolean
      - in: query
        name: locationVerified
        schema:
          type: boolean
      - in: query
        name: needsReview
        schema:
          type: boolean
        description: Failed, scored 1 or flagged, and not reviewed.
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: result
        schema:
          type: string
          x-spec-enum-id: b6a4d68321b9dbff
          enum:
          - fail
          - pass
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
        description: Checks by the team's current members.
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - inspections
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInspectionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: inspections_create
      description: Store an inspection. The server computes `result` and `locationVerified`.
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InspectionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inspections/{id}:
    get:
      operationId: inspections_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inspections/{id}/accept-reading:
    post:
      operationId: inspections_accept_reading_create
      description: Make a flagged meter reading the asset's. Any other reason to review
        the inspection remains.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadingAcceptanceRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inspections/{id}/evidence.pdf:
    get:
      operationId: inspections_evidence.pdf_retrieve
      description: Staff may export only their own inspections.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inspections/{id}/review:
    post:
      operationId: inspections_review_create
      description: Remove the inspection from the review list. Its result and its
        issues are unaffected. One flagged `critical_items_skipped` now renews its
        schedule, unless `isRejected` is true.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InspectionReviewRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /issues:
    get:
      operationId: issues_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: inspectionId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
        description: Every word must occur in the description, or in the asset's name,
          tag or serial number.
      - in: query
        name: severity
        schema:
          type: string
          x-spec-enum-id: e88e28221543c897
          enum:
          - critical
          - high
          - low
          - medium
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 7f537da763d25c2c
          enum:
          - acknowledged
          - open
          - resolved
      tags:
      - issues
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIssueList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: issues_create
      tags:
      - issues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IssueInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Issue'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Issue'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /issues/{id}:
    get:
      operationId: issues_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - issues
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Issue'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /issues/{id}/acknowledge:
    post:
      operationId: issues_acknowledge_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - issues
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Issue'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /issues/{id}/resolve:
    post:
      operationId: issues_resolve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - issues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Issue'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loan-requests:
    get:
      operationId: loan_requests_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: bookingId
        schema:
          type: string
          format: uuid
      - in: query
        name: borrowerUserId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
        description: Every word must occur in the borrower's name or the asset's name,
          tag or serial number.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 0d72a392dce7b509
          enum:
          - approved
          - cancelled
          - declined
          - expired
          - fulfilled
          - requested
      tags:
      - loan-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLoanRequestList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: loan_requests_create
      description: Request or book assets, all or none. The response is the request
        for the first asset.
      tags:
      - loan-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanRequestInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loan-requests/{id}:
    get:
      operationId: loan_requests_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loan-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loan-requests/{id}/approve:
    post:
      operationId: loan_requests_approve_create
      description: Reserve the asset. An overlap with another approved request gives
        409 `asset_reserved`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loan-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanApprovalRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loan-requests/{id}/cancel:
    post:
      operationId: loan_requests_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loan-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanRequestActionRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loan-requests/{id}/decline:
    post:
      operationId: loan_requests_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loan-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanDeclineRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans:
    get:
      operationId: loans_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: borrowerUserId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: hasConflict
        schema:
          type: boolean
      - in: query
        name: needsReview
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
        description: Every word must occur in the borrower's name or the asset's name,
          tag or serial number.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 225884202490eaca
          enum:
          - active
          - overdue
          - returned
      tags:
      - loans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLoanList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: loans_create
      description: Store a handover. An unavailable asset gives 409, or `hasConflict`
        with `recordedOffline`.
      tags:
      - loans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}:
    get:
      operationId: loans_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/conflict:
    get:
      operationId: loans_conflict_retrieve
      description: Return the loans that a settlement would cover, including closed
        ones.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoanConflict'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/evidence.pdf:
    get:
      operationId: loans_evidence.pdf_retrieve
      description: Staff may export only a loan on which every signature is their
        own.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/extend:
    post:
      operationId: loans_extend_create
      description: Move `dueAt` later. `signedDueAt` does not change.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanExtensionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/return:
    post:
      operationId: loans_return_create
      description: Store a return. A closed loan gives 409, unless the return has
        `recordedOffline`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanReturnInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/review:
    post:
      operationId: loans_review_create
      description: Clear `needsReview`, which a return with a lower score or an unrelated
        photo sets.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/settle:
    post:
      operationId: loans_settle_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanSettlementRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loans/{id}/write-off:
    post:
      operationId: loans_write_off_create
      description: Close an open loan without a return. Its `status` becomes `returned`,
        and `writeOff` is set.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanWriteOffInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Loan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/export:
    get:
      operationId: me_export_retrieve
      description: Stream everything held about the current user. The export is audited.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notification-settings:
    get:
      operationId: me_notification_settings_retrieve
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: me_notification_settings_create
      description: Mute or unmute one kind, and keep the others as they are stored.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KindSettingRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: me_notification_settings_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettingsRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/push-token:
    put:
      operationId: me_push_token_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_push_token_destroy
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: media_create
      description: Store a JPEG, PNG or WebP image of at most 25 MB. Too many pixels
        give 413 `image_too_large`. A `document` may also be a PDF of at most 200
        pages that needs no password.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaKey'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{key}:
    get:
      operationId: media_retrieve
      description: Return a signed, expiring URL. A key that is still uploading gives
        404 `media_pending`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 1934a75761ee1e9f
          default: full
          minLength: 1
      tags:
      - media
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaUrl'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /missing-reports:
    get:
      operationId: missing_reports_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - missing-reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMissingReportList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: missing_reports_create
      description: Mark assets as missing, except one that was marked found after
        the report was made.
      tags:
      - missing-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MissingReportInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MissingReport'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MissingReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isUnread
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 9b014f795f69dd04
          enum:
          - assignment
          - due_soon
          - expiry
          - issue
          - loan_due
          - overdue
          - weekly_summary
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: refId
        schema:
          type: string
          format: uuid
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}:
    get:
      operationId: notifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadAllRequest'
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation:
    get:
      operationId: organisation_retrieve
      tags:
      - organisation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: organisation_partial_update
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation/retention-preview:
    get:
      operationId: organisation_retention_preview_retrieve
      description: Count what a purge with `retentionYears` would remove now. `PATCH
        /organisation` sets it.
      parameters:
      - in: query
        name: retentionYears
        schema:
          type: integer
          maximum: 50
          minimum: 1
        required: true
      tags:
      - organisation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RetentionPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /performance:
    get:
      operationId: performance_retrieve
      description: Return the rates and counts of each user and team, ordered by name.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: In each site's time zone.
        required: true
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - performance
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Performance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /qualification-types:
    get:
      operationId: qualification_types_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - qualification-types
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQualificationTypeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: qualification_types_create
      tags:
      - qualification-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRecordTypeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QualificationType'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QualificationType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /qualification-types/{id}:
    get:
      operationId: qualification_types_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - qualification-types
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QualificationType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: qualification_types_partial_update
      description: Archiving a type that a category requires gives 409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - qualification-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecordTypeInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QualificationType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /qualifications:
    get:
      operationId: qualifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: qualificationTypeId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: Staff get 403 for another user's id.
      tags:
      - qualifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQualificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: qualifications_create
      description: 'A qualification is never edited: void it and record it again.'
      tags:
      - qualifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QualificationInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Qualification'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Qualification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /qualifications/{id}:
    get:
      operationId: qualifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - qualifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Qualification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /qualifications/{id}/void:
    post:
      operationId: qualifications_void_create
      description: It stops counting at once. Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - qualifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoidRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Qualification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recognise:
    post:
      operationId: recognise_create
      description: Return up to three assets that the photo may show, best first.
        The photo is not stored.
      tags:
      - recognise
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecognitionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Candidate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{type}.csv:
    get:
      operationId: reports_csv_retrieve
      description: Stream every matching row. The export is audited.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: path
        name: type
        schema:
          type: string
          enum:
          - answers
          - assets
          - assignments
          - audit
          - certificates
          - certificates-due
          - inspections
          - issues
          - loans
          - qualifications
          - qualifications-due
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      - apiKey: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{type}.pdf:
    get:
      operationId: reports_pdf_retrieve
      description: More than `maxPdfRowCount` rows give 422 `report_too_large`. The
        export is audited.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: path
        name: type
        schema:
          type: string
          enum:
          - answers
          - assets
          - assignments
          - audit
          - certificates
          - certificates-due
          - inspections
          - issues
          - loans
          - qualifications
          - qualifications-due
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      - apiKey: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{type}.xlsx:
    get:
      operationId: reports_xlsx_retrieve
      description: More than `maxXlsxRowCount` rows give 422 `report_too_large`. The
        export is audited.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: path
        name: type
        schema:
          type: string
          enum:
          - answers
          - assets
          - assignments
          - audit
          - certificates
          - certificates-due
          - inspections
          - issues
          - loans
          - qualifications
          - qualifications-due
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      - apiKey: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{type}/count:
    get:
      operationId: reports_count_retrieve
      description: Count the rows that the report would hold.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Inclusive, in each site's time zone. Required for every type
          except `assets`.
      - in: path
        name: type
        schema:
          type: string
          enum:
          - answers
          - assets
          - assignments
          - audit
          - certificates
          - certificates-due
          - inspections
          - issues
          - loans
          - qualifications
          - qualifications-due
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSize'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /restores/{id}/acknowledge:
    post:
      operationId: restores_acknowledge_create
      description: Mark the notice of a restore as read by this Admin.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - restores
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestoreNotice'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schedules:
    get:
      operationId: schedules_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: templateId
        schema:
          type: string
          format: uuid
      tags:
      - schedules
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScheduleList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: schedules_create
      description: Add a schedule to an asset. The asset's last pass with the template
        counts for it.
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewScheduleRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schedules/{id}:
    get:
      operationId: schedules_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: schedules_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedScheduleSettingsRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: schedules_destroy
      description: Remove a schedule and cancel its assignment. The primary schedule
        gives 409 `schedule_primary`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts:
    get:
      operationId: shifts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endsAfter
        schema:
          type: string
          format: date-time
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: startsBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: Staff get 403 for another user's id.
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShiftList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: shifts_create
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewShiftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/{id}:
    get:
      operationId: shifts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: shifts_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShiftInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: shifts_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/import:
    post:
      operationId: shifts_import_create
      description: Import a CSV, .xlsx or .xls rota. Nothing is stored unless `errors`
        is empty.
      tags:
      - shifts
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ShiftImportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/import/sample.csv:
    get:
      operationId: shifts_import_sample.csv_retrieve
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites:
    get:
      operationId: sites_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - sites
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sites_create
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSiteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{id}:
    get:
      operationId: sites_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: sites_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: sites_destroy
      description: Delete a site that no record refers to and that is not the only
        one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stocktakes:
    get:
      operationId: stocktakes_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - stocktakes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStocktakeSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: stocktakes_create
      description: Compare the scanned assets with the register. No asset is moved
        or marked as missing.
      tags:
      - stocktakes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StocktakeInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stocktake'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stocktake'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stocktakes/{id}:
    get:
      operationId: stocktakes_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stocktakes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stocktake'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stocktakes/{id}.csv:
    get:
      operationId: stocktakes_export
      description: Return one row for each asset of the stocktake.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stocktakes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: sync_retrieve
      description: Return the changes to the user's working set since `cursor`.
      parameters:
      - in: query
        name: byScope
        schema:
          type: boolean
          default: false
        description: Divides the working set into scopes that the users of a device
          can share.
      - in: query
        name: cursor
        schema:
          type: string
          nullable: true
          default: ''
          maxLength: 4000
        description: The `cursor` of the last page, or the cursors of `scopes` separated
          by commas.
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /teams:
    get:
      operationId: teams_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - teams
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTeamList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: teams_create
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTeamRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /teams/{id}:
    get:
      operationId: teams_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: teams_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTeamEditRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: teams_destroy
      description: Delete a team that no asset or assignment refers to.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates:
    get:
      operationId: templates_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTemplateList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: templates_create
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}:
    get:
      operationId: templates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: templates_partial_update
      description: Save a new version. `items` replaces the whole list. A stale `version`
        gives 409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTemplateEditRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}/archive:
    post:
      operationId: templates_archive_create
      description: Gives 409 while an asset that is not archived uses the template.
        Categories drop it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}/restore:
    post:
      operationId: templates_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}/review:
    post:
      operationId: templates_review_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers:
    get:
      operationId: transfers_list
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - transfers
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTransferList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: transfers_create
      description: Move assets to a site, except one that was moved after this transfer
        was made.
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers/{id}:
    get:
      operationId: transfers_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users:
    get:
      operationId: users_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - in: query
        name: canSignIn
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          type: string
          x-spec-enum-id: a87dd848e206cc98
          enum:
          - admin
          - staff
          - supervisor
      - in: query
        name: teamId
        schema:
          type: string
          format: uuid
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: users_create
      description: Add a user. Without `temporaryPassword`, the user is invited by
        email.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUserRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}:
    get:
      operationId: users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: users_partial_update
      description: An `email` for a borrower without `canSignIn` gives them a sign-in,
        and invites them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/export:
    get:
      operationId: users_export_retrieve
      description: Stream what `GET /me/export` gives that user. The export is audited.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/invitation:
    post:
      operationId: users_invitation_create
      description: Email a new invitation. Earlier links and a temporary password
        stop working.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/temporary-password:
    post:
      operationId: users_temporary_password_create
      description: Replace another user's password and end their sessions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemporaryPasswordRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/import:
    post:
      operationId: users_import_create
      description: Import a CSV, .xlsx or .xls staff list. Unless `dryRun` is set,
        new addresses are invited.
      tags:
      - users
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UserImportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/import/sample.csv:
    get:
      operationId: users_import_sample.csv_retrieve
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccessToken:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        access:
          type: string
      required:
      - access
    Analytics:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        compliance:
          $ref: '#/components/schemas/Compliance'
        inspections:
          $ref: '#/components/schemas/InspectionMetrics'
        downtime:
          $ref: '#/components/schemas/AssetDuration'
        resolution:
          $ref: '#/components/schemas/ResolutionTimes'
        utilisation:
          $ref: '#/components/schemas/Utilisation'
        writeOffs:
          type: array
          items:
            $ref: '#/components/schemas/WriteOffCount'
          description: Most frequent first. A count is never 0.
      required:
      - compliance
      - downtime
      - inspections
      - resolution
      - utilisation
      - writeOffs
    Annotation:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        inspectionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        issueId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        loanId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          readOnly: true
        writtenAt:
          type: string
          format: date-time
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authorId
      - id
      - inspectionId
      - issueId
      - loanId
      - receivedAt
      - text
      - writtenAt
    AnnotationInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        inspectionId:
          type: string
          format: uuid
        issueId:
          type: string
          format: uuid
        loanId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        writtenAt:
          type: string
          format: date-time
          description: Device time. Defaults to the time of receipt.
      required:
      - clientId
      - text
    Answer:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        itemId:
          type: string
          format: uuid
        value:
          oneOf:
          - type: string
          - type: number
          nullable: true
          description: '`pass`, `fail`, `na`, a number or text. Null for a photo item.'
        note:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
      required:
      - itemId
    AnswerRequest:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        itemId:
          type: string
          format: uuid
        value:
          oneOf:
          - type: string
          - type: number
          nullable: true
          description: '`pass`, `fail`, `na`, a number or text. Null for a photo item.'
        note:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
      required:
      - itemId
    ApiKey:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        prefix:
          type: string
          readOnly: true
        status:
          enum:
          - active
          - expired
          - revoked
          type: string
          x-spec-enum-id: 74653d8455011918
          readOnly: true
        createdById:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        expiresOn:
          type: string
          format: date
          readOnly: true
          nullable: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        revokedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        revokedById:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - createdAt
      - createdById
      - expiresOn
      - id
      - lastUsedAt
      - name
      - prefix
      - revokedAt
      - revokedById
      - status
    Assessment:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        score:
          type: integer
          maximum: 5
          minimum: 1
        notes:
          type: string
          readOnly: true
          description: What was seen and where, in words for the user.
        isConclusive:
          type: boolean
          description: If false, do not preselect `score`.
        suspectRegions:
          type: array
          items:
            $ref: '#/components/schemas/SuspectRegion'
          description: At most one for each photo.
      required:
      - isConclusive
      - notes
      - score
      - suspectRegions
    AssessmentInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        photos:
          type: array
          items:
            type: string
            format: binary
          maxItems: 5
          minItems: 1
        assetId:
          type: string
          format: uuid
        loanId:
          type: string
          format: uuid
          description: 'At a return: a loan of `assetId`, whose handover photos are
            compared too.'
      required:
      - photos
    Asset:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        category:
          type: string
          readOnly: true
        categoryId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        serial:
          type: string
          readOnly: true
        assetTag:
          type: string
          readOnly: true
        barcodes:
          type: array
          items:
            type: string
            maxLength: 500
          readOnly: true
        location:
          type: string
          readOnly: true
        movedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastSeen:
          allOf:
          - $ref: '#/components/schemas/Sighting'
          readOnly: true
          nullable: true
        customFields:
          type: array
          items:
            $ref: '#/components/schemas/CustomField'
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
            title: Photo keys
          readOnly: true
        intervalDays:
          type: integer
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        responsibleTeamId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        status:
          enum:
          - available
          - on_loan
          - out_of_service
          - archived
          type: string
          x-spec-enum-id: 18acab1f9e9b52fa
          readOnly: true
        statusChangedAt:
          type: string
          format: date-time
          readOnly: true
        readiness:
          enum:
          - blocked
          - check_required
          - ready
          type: string
          x-spec-enum-id: 7697a26f97693051
          readOnly: true
          description: At the time of the response.
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSummary'
          readOnly: true
          description: The primary schedule is first.
        openIssues:
          type: array
          items:
            $ref: '#/components/schemas/OpenIssue'
          readOnly: true
          description: Unresolved, oldest first.
        oneOffAssignments:
          type: array
          items:
            $ref: '#/components/schemas/OneOffAssignment'
          readOnly: true
          description: Open, earliest due first.
        certificates:
          type: array
          items:
            $ref: '#/components/schemas/CertificateSummary'
          readOnly: true
          description: Each type that it needs or has.
        bookedPeriods:
          type: array
          items:
            $ref: '#/components/schemas/BookedPeriod'
          readOnly: true
          description: Those of its approved loan requests, earliest first.
        loanDueAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastCheckAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastCheck:
          allOf:
          - $ref: '#/components/schemas/LastCheck'
          readOnly: true
          nullable: true
        nextDueAt:
          type: string
          format: date-time
          readOnly: true
        returnedToServiceAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        conditionScore:
          type: integer
          readOnly: true
          nullable: true
        meterReading:
          type: number
          format: double
          readOnly: true
          nullable: true
        meterReadAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        meterUnit:
          type: string
          readOnly: true
        missingSince:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        archiveReason:
          enum:
          - scrapped
          - sold
          - off_hired
          - lost
          - stolen
          - null
          type: string
          x-spec-enum-id: 66a8edc5fd2aeaf0
          readOnly: true
          nullable: true
        hasHistory:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - archiveReason
      - assetTag
      - barcodes
      - bookedPeriods
      - category
      - categoryId
      - certificates
      - conditionScore
      - createdAt
      - customFields
      - hasHistory
      - id
      - intervalDays
      - lastCheck
      - lastCheckAt
      - lastSeen
      - loanDueAt
      - location
      - make
      - meterReadAt
      - meterReading
      - meterUnit
      - missingSince
      - model
      - movedAt
      - name
      - nextDueAt
      - oneOffAssignments
      - openIssues
      - orgId
      - photoKeys
      - readiness
      - responsibleTeamId
      - returnedToServiceAt
      - schedules
      - serial
      - siteId
      - status
      - statusChangedAt
      - templateId
    AssetArchiveRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        reason:
          enum:
          - scrapped
          - sold
          - off_hired
          - lost
          - stolen
          type: string
          x-spec-enum-id: 66a8edc5fd2aeaf0
    AssetChangesRequest:
      type: object
      description: An absent field keeps each asset's own value.
      properties:
        category:
          type: string
          maxLength: 120
        make:
          type: string
          maxLength: 120
        model:
          type: string
          maxLength: 120
        templateId:
          type: string
          format: uuid
        intervalDays:
          type: integer
          maximum: 3650
          minimum: 1
        responsibleTeamId:
          type: string
          format: uuid
          nullable: true
    AssetDuration:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        hours:
          type: number
          format: double
        assetCount:
          type: integer
        mostFrequentAssets:
          type: array
          items:
            $ref: '#/components/schemas/AssetFrequency'
      required:
      - assetCount
      - hours
      - mostFrequentAssets
    AssetFrequency:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assetId:
          type: string
          format: uuid
        count:
          type: integer
      required:
      - assetId
      - count
    AssetIdentity:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
        assetTag:
          type: string
        category:
          type: string
        make:
          type: string
        model:
          type: string
        serial:
          type: string
        siteId:
          type: string
          format: uuid
          nullable: true
        location:
          type: string
      required:
      - assetTag
      - category
      - location
      - make
      - model
      - name
      - serial
      - siteId
    AssetImportRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          default: day_first
          description: Applies if the file fits both orders.
        sheetName:
          type: string
          minLength: 1
        encoding:
          type: string
          minLength: 1
          default: windows-1252
          description: 'For text that has no byte order mark and is not UTF-8: windows-1250,
            windows-1251, windows-1252, windows-1253, windows-1254, windows-1255,
            windows-1256, windows-1257, windows-1258, iso-8859-1, iso-8859-2, iso-8859-15,
            macintosh, cp850, gb18030, shift_jis, utf-8, utf-16.'
        hasHeader:
          type: boolean
          nullable: true
          description: Detected by default.
        columnMapping:
          type: string
          minLength: 1
          description: A JSON object from field name to column index (from 0), header
            or null. A repeatable field also takes a list.
        statusMapping:
          type: string
          minLength: 1
          description: A JSON object from cell text to `usable` or `unusable`.
        siteMapping:
          type: string
          minLength: 1
          description: A JSON object from cell text to a site id, or null for a location
            in the default site.
        skipInvalidRows:
          type: boolean
          default: false
          description: Import the other rows, if `canSkipInvalidRows` is true.
        siteId:
          type: string
          format: uuid
        progressId:
          type: string
          format: uuid
          description: A new UUID, for `GET /imports/progress`.
        templateId:
          type: string
          format: uuid
        intervalDays:
          type: integer
          maximum: 3650
          minimum: 1
          default: 7
        duplicateDecisions:
          type: string
          minLength: 1
          description: A JSON object from the `row` of one of `duplicates` to `same`
            or `different`.
      required:
      - file
    AssetImportResult:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isImported:
          type: boolean
          description: False for a dry run, or if errors refused the file.
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        unappliedCount:
          type: integer
          description: Cells whose value the import does not apply.
        errorCount:
          type: integer
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
        invalidRows:
          type: array
          items:
            $ref: '#/components/schemas/InvalidRow'
        canSkipInvalidRows:
          type: boolean
        skippedCount:
          type: integer
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
        statusValues:
          type: array
          items:
            $ref: '#/components/schemas/StatusValue'
        siteValues:
          type: array
          items:
            $ref: '#/components/schemas/SiteValue'
          description: Site and location cells that name no site.
        hasHeader:
          type: boolean
        assumedEncoding:
          type: string
          nullable: true
          description: Null unless `encoding` applied.
        encodingExample:
          type: string
          nullable: true
          description: A cell that depends on it.
        importFields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
        sheetName:
          type: string
          nullable: true
        sheetNames:
          type: array
          items:
            type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        columnMapping:
          type: object
          additionalProperties:
            type: integer
            nullable: true
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
        ambiguousDate:
          type: string
          nullable: true
          description: An example, if every date in the file fits both orders.
        preview:
          type: array
          items:
            $ref: '#/components/schemas/AssetPreviewRow'
        duplicateCount:
          type: integer
        duplicates:
          type: array
          items:
            $ref: '#/components/schemas/Duplicate'
          description: The undecided ones come first.
        blockedCount:
          type: integer
          description: Assets that get a blocking issue.
        unenforcedExpiryCount:
          type: integer
          description: Expired certificates that block nothing, because the category
            does not require their type.
      required:
      - ambiguousDate
      - assumedEncoding
      - blockedCount
      - canSkipInvalidRows
      - columnMapping
      - columns
      - createdCount
      - dateOrder
      - duplicateCount
      - duplicates
      - encodingExample
      - errorCount
      - errors
      - hasHeader
      - importFields
      - invalidRows
      - isImported
      - preview
      - rowCount
      - sheetName
      - sheetNames
      - siteValues
      - skippedCount
      - skippedRows
      - statusValues
      - unappliedCount
      - unchangedCount
      - unenforcedExpiryCount
      - updatedCount
    AssetLifecycle:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionPoint'
        usageWeeks:
          type: array
          items:
            $ref: '#/components/schemas/UsageWeek'
      required:
      - conditions
      - usageWeeks
    AssetOutages:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        id:
          type: string
          format: uuid
          description: The id of the asset.
        outages:
          type: array
          items:
            $ref: '#/components/schemas/Outage'
          description: Clipped to the elapsed part of the period.
      required:
      - id
      - outages
    AssetPreview:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        name:
          type: string
          readOnly: true
        assetTag:
          type: string
          readOnly: true
        category:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        serial:
          type: string
          readOnly: true
        barcodes:
          type: array
          items:
            type: string
            maxLength: 500
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        location:
          type: string
          readOnly: true
        customFields:
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        intervalDays:
          type: integer
          readOnly: true
        lastCheckAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        status:
          enum:
          - available
          - on_loan
          - out_of_service
          - archived
          type: string
          x-spec-enum-id: 18acab1f9e9b52fa
          readOnly: true
      required:
      - assetTag
      - barcodes
      - category
      - customFields
      - intervalDays
      - lastCheckAt
      - location
      - make
      - model
      - name
      - serial
      - siteId
      - status
      - templateId
    AssetPreviewRow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        action:
          enum:
          - create
          - update
          - keep
          - remove
          type: string
          x-spec-enum-id: db3406dbf6783823
        differences:
          type: array
          items:
            $ref: '#/components/schemas/Difference'
        record:
          $ref: '#/components/schemas/AssetPreview'
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/SchedulePreview'
          description: Those that the import adds or changes.
        readiness:
          enum:
          - blocked
          - check_required
          - ready
          - null
          type: string
          x-spec-enum-id: 7697a26f97693051
          nullable: true
          readOnly: true
          description: After the import. Null if it depends on a changed schedule,
            category or certificate.
      required:
      - action
      - differences
      - readiness
      - record
      - row
      - schedules
    AssetRefusal:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        code:
          type: string
          description: '`asset_archived`, `asset_on_loan` or `interval_not_in_days`.'
        assetIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - assetIds
      - code
    AssetRestrictions:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        readiness:
          enum:
          - blocked
          - check_required
          - ready
          type: string
          x-spec-enum-id: 7697a26f97693051
        restrictions:
          type: array
          items:
            $ref: '#/components/schemas/Restriction'
      required:
      - readiness
      - restrictions
    Assignment:
      type: object
      description: While the assignment of a meter schedule waits for `dueReading`,
        its `dueAt` is 2199-12-31.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        templateVersion:
          type: integer
          readOnly: true
        assigneeUserId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        teamId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        dueAt:
          type: string
          format: date-time
          readOnly: true
        dueReading:
          type: number
          format: double
          readOnly: true
          nullable: true
        remindAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        status:
          enum:
          - pending
          - in_progress
          - done
          - overdue
          - cancelled
          type: string
          x-spec-enum-id: 0f5c560cc772ab8b
          readOnly: true
          default: pending
        isRecurring:
          type: boolean
          readOnly: true
        scheduleId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        startedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        inspectionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - assetId
      - assigneeUserId
      - completedAt
      - completedBy
      - createdAt
      - dueAt
      - dueReading
      - id
      - inspectionId
      - isRecurring
      - remindAt
      - scheduleId
      - siteId
      - startedAt
      - startedBy
      - status
      - teamId
      - templateId
      - templateVersion
    AssignmentCount:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assignmentCount:
          type: integer
      required:
      - assignmentCount
    AssignmentDetail:
      type: object
      description: '`assetName` and `assetTag` identify an asset that has since been
        deleted.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        templateVersion:
          type: integer
          readOnly: true
        assigneeUserId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        teamId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        dueAt:
          type: string
          format: date-time
          readOnly: true
        dueReading:
          type: number
          format: double
          readOnly: true
          nullable: true
        remindAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        status:
          enum:
          - pending
          - in_progress
          - done
          - overdue
          - cancelled
          type: string
          x-spec-enum-id: 0f5c560cc772ab8b
          readOnly: true
          default: pending
        isRecurring:
          type: boolean
          readOnly: true
        scheduleId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        startedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        inspectionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        assetName:
          type: string
          readOnly: true
        assetTag:
          type: string
          readOnly: true
      required:
      - assetId
      - assetName
      - assetTag
      - assigneeUserId
      - completedAt
      - completedBy
      - createdAt
      - dueAt
      - dueReading
      - id
      - inspectionId
      - isRecurring
      - remindAt
      - scheduleId
      - siteId
      - startedAt
      - startedBy
      - status
      - teamId
      - templateId
      - templateVersion
    AssignmentInputRequest:
      type: object
      description: Takes exactly one of `assigneeUserId` and `teamId`.
      properties:
        assigneeUserId:
          type: string
          format: uuid
          nullable: true
        teamId:
          type: string
          format: uuid
          nullable: true
        dueAt:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
        templateId:
          type: string
          format: uuid
        assetId:
          type: string
          format: uuid
      required:
      - assetId
      - dueAt
      - templateId
    AssignmentStartRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        templateVersion:
          type: integer
          maximum: 1000000
          minimum: 1
          description: Defaults to the newest version.
        startedAt:
          type: string
          format: date-time
          description: Device time. Defaults to the time of receipt.
    AuditChange:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        label:
          type: string
        before:
          type: string
          nullable: true
          description: Null for an addition.
        after:
          type: string
          nullable: true
          description: Null for a removal.
      required:
      - after
      - before
      - label
    AuditEntry:
      type: object
      description: '`before` and `after` hold the stored values. `sentence` and `changes`
        are in users'' words.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        sequence:
          type: integer
        actorId:
          type: string
          format: uuid
          nullable: true
        isAutomatic:
          type: boolean
          description: Kitproof made the change. `actorId` only caused it.
        entity:
          type: string
        entityId:
          type: string
          format: uuid
        action:
          type: string
        assetId:
          type: string
          format: uuid
          nullable: true
        at:
          type: string
          format: date-time
        hash:
          type: string
        before:
          type: object
          additionalProperties: {}
          nullable: true
        after:
          type: object
          additionalProperties: {}
          nullable: true
        isErased:
          type: boolean
        timeZone:
          type: string
        sentence:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditChange'
      required:
      - action
      - actorId
      - after
      - assetId
      - at
      - before
      - changes
      - entity
      - entityId
      - hash
      - id
      - isAutomatic
      - isErased
      - orgId
      - sentence
      - sequence
      - timeZone
    BackupRun:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - queued
          - running
          - succeeded
          - failed
          type: string
          x-spec-enum-id: f6eb95efbb794950
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - startedAt
      - status
    BackupStatus:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        state:
          enum:
          - not_configured
          - awaiting_first
          - current
          - media_damaged
          - incomplete
          - ledger_late
          - failed
          - late
          type: string
          x-spec-enum-id: 34cd4c7f3021e10e
        lastSuccessAt:
          type: string
          format: date-time
          nullable: true
        nextBackupAt:
          type: string
          format: date-time
          nullable: true
        recentRuns:
          type: array
          items:
            $ref: '#/components/schemas/BackupRun'
        restores:
          type: array
          items:
            $ref: '#/components/schemas/RestoreNotice'
          description: Newest first.
      required:
      - lastSuccessAt
      - nextBackupAt
      - recentRuns
      - restores
      - state
    BarcodeInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        barcode:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - barcode
    BookedPeriod:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        startAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
      required:
      - dueAt
      - startAt
    BulkAssetArchiveRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        reason:
          enum:
          - scrapped
          - sold
          - off_hired
          - lost
          - stolen
          type: string
          x-spec-enum-id: 66a8edc5fd2aeaf0
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          minItems: 1
      required:
      - assetIds
    BulkAssetEditRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          minItems: 1
        changes:
          $ref: '#/components/schemas/AssetChangesRequest'
      required:
      - assetIds
      - changes
    BulkAssetResult:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        acceptedCount:
          type: integer
          description: Includes assets that were already as requested.
        refusals:
          type: array
          items:
            $ref: '#/components/schemas/AssetRefusal'
          description: These assets are unchanged.
      required:
      - acceptedCount
      - refusals
    BulkAssignmentInputRequest:
      type: object
      description: Takes exactly one of `assigneeUserId` and `teamId`.
      properties:
        assigneeUserId:
          type: string
          format: uuid
          nullable: true
        teamId:
          type: string
          format: uuid
          nullable: true
        dueAt:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
          description: Identifies the request. A repeat creates nothing and gives
            200.
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        templateId:
          type: string
          format: uuid
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          minItems: 1
      required:
      - assetIds
      - dueAt
      - templateId
    Candidate:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assetId:
          type: string
          format: uuid
        confidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
          description: 1 only when a code in the photo matches the asset.
        isOnLoanToUser:
          type: boolean
        isAtUserSite:
          type: boolean
        isAssignedToUser:
          type: boolean
      required:
      - assetId
      - confidence
      - isAssignedToUser
      - isAtUserSite
      - isOnLoanToUser
    Category:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        formerNames:
          type: array
          items:
            type: string
            title: Former names
            maxLength: 120
          readOnly: true
        icon:
          type: string
          readOnly: true
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/DefaultSchedule'
          readOnly: true
          description: The primary schedule is first.
        certificateRequirements:
          type: array
          items:
            $ref: '#/components/schemas/CertificateRequirement'
          readOnly: true
        qualificationTypeIds:
          type: array
          items:
            type: string
            format: uuid
            title: Qualification type ids
          readOnly: true
        isStarter:
          type: boolean
          readOnly: true
      required:
      - certificateRequirements
      - formerNames
      - icon
      - id
      - isStarter
      - name
      - orgId
      - qualificationTypeIds
      - schedules
    CategoryMergeRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        targetCategoryId:
          type: string
          format: uuid
          description: The category that remains.
      required:
      - targetCategoryId
    CategoryPreview:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        affectedAssetCount:
          type: integer
          description: Those whose schedules would change.
        differingAssetCount:
          type: integer
          description: Those that would then differ from the defaults.
        resetAssetCount:
          type: integer
          description: Those that would change with `resetsAssets`.
      required:
      - affectedAssetCount
      - differingAssetCount
      - resetAssetCount
    CategoryPreviewInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSettingsRequest'
          description: Defaults to the stored ones.
          maxItems: 10
    Certificate:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
        documentKeys:
          type: array
          items:
            type: string
            format: uuid
            title: Document keys
          readOnly: true
        recordedBy:
          type: string
          format: uuid
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        voidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        voidedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        voidReason:
          type: string
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        certificateTypeId:
          type: string
          format: uuid
          readOnly: true
        examinedOn:
          type: string
          format: date
          readOnly: true
        expiresOn:
          type: string
          format: date
          readOnly: true
        examinerName:
          type: string
          readOnly: true
        examinerCompany:
          type: string
          readOnly: true
        defects:
          type: array
          items:
            $ref: '#/components/schemas/Defect'
          readOnly: true
        visitId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - assetId
      - certificateTypeId
      - clientId
      - defects
      - documentKeys
      - examinedOn
      - examinerCompany
      - examinerName
      - expiresOn
      - id
      - isCurrent
      - receivedAt
      - recordedBy
      - reference
      - siteId
      - visitId
      - voidReason
      - voidedAt
      - voidedBy
    CertificateExpiries:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        windows:
          type: array
          items:
            $ref: '#/components/schemas/ExpiryWindow'
      required:
      - windows
    CertificateGroup:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        expiresOn:
          type: string
          format: date
        certificateTypeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
          nullable: true
        assetIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - assetIds
      - categoryId
      - certificateTypeId
      - expiresOn
      - siteId
    CertificateInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeat stores nothing and gives 200.
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        reference:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        documentKeys:
          type: array
          items:
            type: string
            format: uuid
          description: Uploaded media of the kind `document`.
          maxItems: 10
        certificateTypeId:
          type: string
          format: uuid
        examinedOn:
          type: string
          format: date
        expiresOn:
          type: string
          format: date
          description: It is valid to the end of this day at the asset's site.
        examinerName:
          type: string
          minLength: 1
          maxLength: 120
        examinerCompany:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        assetId:
          type: string
          format: uuid
        defects:
          type: array
          items:
            $ref: '#/components/schemas/DefectInputRequest'
          maxItems: 20
      required:
      - assetId
      - certificateTypeId
      - clientId
      - examinedOn
      - examinerName
      - expiresOn
    CertificateRequirement:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        certificateTypeId:
          type: string
          format: uuid
        requiredFrom:
          type: string
          format: date
      required:
      - certificateTypeId
      - requiredFrom
    CertificateRequirementInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        certificateTypeId:
          type: string
          format: uuid
        requiredFrom:
          type: string
          format: date
          nullable: true
          description: Defaults to the type's stored date, or else to today.
      required:
      - certificateTypeId
    CertificateSummary:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        certificateTypeId:
          type: string
          format: uuid
        typeName:
          type: string
        requiredAt:
          type: string
          format: date-time
          nullable: true
          description: Null if the type is not required.
        certificateId:
          type: string
          format: uuid
          nullable: true
          description: The certificate that counts.
        expiresOn:
          type: string
          format: date
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: The midnight that ends `expiresOn`.
      required:
      - certificateId
      - certificateTypeId
      - expiresAt
      - expiresOn
      - requiredAt
      - typeName
    CertificateType:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        intervalMonths:
          type: integer
          readOnly: true
          nullable: true
        basis:
          type: string
          readOnly: true
        starterKey:
          type: string
          readOnly: true
        isArchived:
          type: boolean
          readOnly: true
      required:
      - basis
      - id
      - intervalMonths
      - isArchived
      - name
      - starterKey
    ChainVerification:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isChainValid:
          type: boolean
          description: For a step, it covers only that step's entries.
        areRecordsValid:
          type: boolean
          description: For a step, it covers only that step's records.
        mismatches:
          type: array
          items:
            $ref: '#/components/schemas/Mismatch'
          description: The first 1000.
        entryCount:
          type: integer
        headSequence:
          type: integer
        headHash:
          type: string
        firstInvalidSequence:
          type: integer
          nullable: true
        nextAfterSequence:
          type: integer
          nullable: true
          description: Null after the last step.
        isCheckpointValid:
          type: boolean
          description: False if the oldest entries were removed by anything other
            than retention.
        storedHeadStatus:
          enum:
          - matches
          - differs
          - after_head
          - none_stored
          - unavailable
          - null
          type: string
          x-spec-enum-id: d0ec72377003acdb
          nullable: true
          description: The comparison with the heads in the backup storage. Null before
            the last step.
        printedHeadStatus:
          enum:
          - matches
          - differs
          - after_head
          - before_checkpoint
          - null
          type: string
          x-spec-enum-id: eb54ee5a0f6d46b7
          nullable: true
      required:
      - areRecordsValid
      - entryCount
      - firstInvalidSequence
      - headHash
      - headSequence
      - isChainValid
      - isCheckpointValid
      - mismatches
      - nextAfterSequence
      - printedHeadStatus
      - storedHeadStatus
    Change:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        scope:
          type: string
        entity:
          type: string
        id:
          type: string
          format: uuid
        version:
          type: integer
        record:
          type: object
          additionalProperties: {}
          nullable: true
          readOnly: true
          description: Null when the row has left the scope.
      required:
      - entity
      - id
      - record
      - scope
      - version
    Compliance:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assetCount:
          type: integer
        inDateCount:
          type: integer
        awaitingCheckCount:
          type: integer
        overdueCount:
          type: integer
        outOfServiceCount:
          type: integer
        inDateRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
      required:
      - assetCount
      - awaitingCheckCount
      - inDateCount
      - inDateRate
      - outOfServiceCount
      - overdueCount
    Condition:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        score:
          type: integer
          maximum: 5
          minimum: 1
          description: The user's final value.
        aiScore:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        notes:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        refusalReason:
          enum:
          - photo_dark
          - photo_blurred
          - photo_unrelated
          type: string
          x-spec-enum-id: 69d46191b748cae3
          description: The code of a 422 from `POST /assess`.
      required:
      - score
    ConditionPoint:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assessedAt:
          type: string
          format: date-time
        score:
          type: integer
      required:
      - assessedAt
      - score
    ConditionRequest:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        score:
          type: integer
          maximum: 5
          minimum: 1
          description: The user's final value.
        aiScore:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        notes:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        refusalReason:
          enum:
          - photo_dark
          - photo_blurred
          - photo_unrelated
          type: string
          x-spec-enum-id: 69d46191b748cae3
          description: The code of a 422 from `POST /assess`.
      required:
      - score
    CountedAssignment:
      type: object
      description: '`outcome` is as of the end of the period. The `counted` fields
        are as of when it fell due.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        templateVersion:
          type: integer
          readOnly: true
        assigneeUserId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        teamId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        dueAt:
          type: string
          format: date-time
          readOnly: true
        dueReading:
          type: number
          format: double
          readOnly: true
          nullable: true
        remindAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        status:
          enum:
          - pending
          - in_progress
          - done
          - overdue
          - cancelled
          type: string
          x-spec-enum-id: 0f5c560cc772ab8b
          readOnly: true
          default: pending
        isRecurring:
          type: boolean
          readOnly: true
        scheduleId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        startedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        inspectionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        outcome:
          enum:
          - on_time
          - late
          - missed
          - not_yet_due
          - cancelled
          type: string
          x-spec-enum-id: 8c32caffbd17f7cc
          readOnly: true
        countedDueAt:
          type: string
          format: date-time
          readOnly: true
        countedSiteId:
          type: string
          format: uuid
          readOnly: true
        countedUserId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        countedTeamId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - assetId
      - assigneeUserId
      - completedAt
      - completedBy
      - countedDueAt
      - countedSiteId
      - countedTeamId
      - countedUserId
      - createdAt
      - dueAt
      - dueReading
      - id
      - inspectionId
      - isRecurring
      - outcome
      - remindAt
      - scheduleId
      - siteId
      - startedAt
      - startedBy
      - status
      - teamId
      - templateId
      - templateVersion
    CredentialsRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        userId:
          type: string
          format: uuid
          description: In place of `email`, which may have changed since a device
            stored it.
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 256
      required:
      - password
    CurrentUser:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        role:
          enum:
          - staff
          - supervisor
          - admin
          type: string
          x-spec-enum-id: a87dd848e206cc98
          readOnly: true
        teamIds:
          type: array
          items:
            type: string
            format: uuid
            title: Team ids
          readOnly: true
        active:
          type: boolean
          readOnly: true
        company:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        canSignIn:
          type: boolean
          readOnly: true
        biometricEnabled:
          type: boolean
          readOnly: true
        mustChangePassword:
          type: boolean
          readOnly: true
        pushTokens:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - active
      - biometricEnabled
      - canSignIn
      - company
      - email
      - id
      - mustChangePassword
      - name
      - orgId
      - phone
      - pushTokens
      - role
      - teamIds
    CustomField:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        label:
          type: string
          maxLength: 120
        value:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
      required:
      - label
    CustomFieldRequest:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 120
        value:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
      required:
      - label
    DataRequest:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - erasure
          - access
          type: string
          x-spec-enum-id: 69c4058e7e4a1e26
          readOnly: true
        status:
          enum:
          - open
          - completed
          - declined
          - withdrawn
          type: string
          x-spec-enum-id: 7d50eb8455939294
          readOnly: true
        note:
          type: string
          readOnly: true
        recordedById:
          type: string
          format: uuid
          readOnly: true
        requestedAt:
          type: string
          format: date-time
          readOnly: true
        dueAt:
          type: string
          format: date-time
          readOnly: true
        decidedById:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        decisionReason:
          type: string
          readOnly: true
      required:
      - decidedAt
      - decidedById
      - decisionReason
      - dueAt
      - id
      - kind
      - note
      - recordedById
      - requestedAt
      - status
      - userId
    DataRequestDeclineRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    DataRequestInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        kind:
          enum:
          - erasure
          - access
          type: string
          x-spec-enum-id: 69c4058e7e4a1e26
          default: erasure
        userId:
          type: string
          format: uuid
          description: Admin only. Defaults to the current user.
        requestedAt:
          type: string
          format: date-time
          description: Admin only. The deadline runs from this time.
        note:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
    DefaultSchedule:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        templateId:
          type: string
          format: uuid
        intervalCount:
          type: integer
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
        isUseBased:
          type: boolean
        teamId:
          type: string
          format: uuid
          nullable: true
      required:
      - intervalCount
      - intervalUnit
      - isUseBased
      - teamId
      - templateId
    Defect:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        description:
          type: string
        kind:
          enum:
          - dangerous
          - timed
          - observation
          type: string
          x-spec-enum-id: 64cc174b51cbf76d
        fixBy:
          type: string
          format: date
          nullable: true
        issueId:
          type: string
          format: uuid
      required:
      - description
      - fixBy
      - issueId
      - kind
    DefectInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 2000
        kind:
          enum:
          - dangerous
          - timed
          - observation
          type: string
          x-spec-enum-id: 64cc174b51cbf76d
        fixBy:
          type: string
          format: date
          description: Required for the kind `timed`, and otherwise ignored.
      required:
      - description
      - kind
    Difference:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        column:
          type: string
        oldValue:
          type: string
        newValue:
          type: string
        unappliedReason:
          enum:
          - asset_archived
          - asset_unidentified
          - inspection_required
          - issue_open
          - issue_resolved
          - requirement_removed
          - due_date_later
          - certificate_stored
          - role_unknown
          - promotion_not_allowed
          - admin_kept
          - email_required
          - later_expiry_stored
          - qualification_voided
          - null
          type: string
          x-spec-enum-id: 501ab5a1f0effd0d
          nullable: true
      required:
      - column
      - newValue
      - oldValue
      - unappliedReason
    Duplicate:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        code:
          type: string
          description: The error that the row has until it is decided.
        decision:
          enum:
          - same
          - different
          - null
          type: string
          x-spec-enum-id: 4750e8cf4041e547
          nullable: true
        record:
          $ref: '#/components/schemas/AssetIdentity'
        otherRecord:
          $ref: '#/components/schemas/AssetIdentity'
        otherRow:
          type: integer
          nullable: true
          description: Null if `otherRecord` is a stored asset.
      required:
      - code
      - decision
      - otherRecord
      - otherRow
      - record
      - row
    Error:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fieldErrors
      - message
    ExpiryWindow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        maxDayCount:
          type: integer
          description: The days from today to its last date. It starts after the previous
            window; -1 has expired.
        count:
          type: integer
        groups:
          type: array
          items:
            $ref: '#/components/schemas/CertificateGroup'
        hasMore:
          type: boolean
      required:
      - count
      - groups
      - hasMore
      - maxDayCount
    FailedItem:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        itemLabel:
          type: string
        count:
          type: integer
      required:
      - count
      - itemLabel
    Health:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        status:
          enum:
          - ok
          - degraded
          - unavailable
          type: string
          x-spec-enum-id: c8ae2ad8ca710878
        database:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: dba573bdaa04317e
        redis:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: dba573bdaa04317e
        storage:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: dba573bdaa04317e
        beat:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: dba573bdaa04317e
        lastBeatAt:
          type: string
          format: date-time
          nullable: true
      required:
      - beat
      - database
      - lastBeatAt
      - redis
      - status
      - storage
    HrConnection:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          enum:
          - frappe
          - csv_url
          type: string
          x-spec-enum-id: b92448abe6b571c8
          readOnly: true
        host:
          type: string
          readOnly: true
        defaultSiteId:
          type: string
          format: uuid
          readOnly: true
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          readOnly: true
        isHourly:
          type: boolean
          readOnly: true
        lastSyncAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastSuccessAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastResult:
          allOf:
          - $ref: '#/components/schemas/HrSyncResult'
          readOnly: true
          nullable: true
      required:
      - dateOrder
      - defaultSiteId
      - host
      - id
      - isHourly
      - lastResult
      - lastSuccessAt
      - lastSyncAt
      - source
    HrConnectionInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        defaultSiteId:
          type: string
          format: uuid
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          default: day_first
        isHourly:
          type: boolean
          default: true
        source:
          enum:
          - frappe
          - csv_url
          type: string
          x-spec-enum-id: b92448abe6b571c8
        url:
          type: string
          minLength: 1
          maxLength: 2000
        apiKey:
          nullable: true
          description: For Frappe HR.
          oneOf:
          - type: string
            default: ''
            pattern: ^[!-~]*$
            maxLength: 2000
          - type: string
            maxLength: 0
        apiSecret:
          nullable: true
          description: For Frappe HR.
          oneOf:
          - type: string
            default: ''
            pattern: ^[!-~]*$
            maxLength: 2000
          - type: string
            maxLength: 0
        token:
          nullable: true
          description: The bearer token of a CSV URL.
          oneOf:
          - type: string
            default: ''
            pattern: ^[!-~]*$
            maxLength: 2000
          - type: string
            maxLength: 0
      required:
      - defaultSiteId
      - source
      - url
    HrStatus:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        connection:
          allOf:
          - $ref: '#/components/schemas/HrConnection'
          nullable: true
      required:
      - connection
    HrSyncResult:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        failureCode:
          enum:
          - hr_address_blocked
          - hr_unreachable
          - hr_timeout
          - hr_redirected
          - hr_unauthorised
          - hr_forbidden
          - hr_not_found
          - hr_rate_limited
          - hr_server_error
          - hr_response_too_large
          - hr_response_invalid
          - hr_row_invalid
          - hr_credentials_unreadable
          - null
          type: string
          x-spec-enum-id: 84f65fb9189bf246
          nullable: true
        failureRow:
          type: integer
          nullable: true
        shiftCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        removedCount:
          type: integer
        unmatchedPersonCount:
          type: integer
        unmatchedPeople:
          type: array
          items:
            type: string
        unmatchedSites:
          type: array
          items:
            type: string
      required:
      - createdCount
      - failureCode
      - failureRow
      - removedCount
      - shiftCount
      - unmatchedPeople
      - unmatchedPersonCount
      - unmatchedSites
      - updatedCount
    HrTestRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        connection:
          allOf:
          - $ref: '#/components/schemas/HrConnectionInputRequest'
          description: The default is the stored connection.
    ImportColumn:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        header:
          type: string
        example:
          type: string
        field:
          type: string
          description: '`ignored` if the column is left out.'
        isPersonal:
          type: boolean
          description: It appears to hold names or contact details.
      required:
      - example
      - field
      - header
      - isPersonal
    ImportField:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
        label:
          type: string
          description: For a field named `<kind>:<id>`, the name of the record with
            that id.
        isRepeatable:
          type: boolean
      required:
      - isRepeatable
      - label
      - name
    ImportProblem:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        column:
          type: string
        code:
          enum:
          - column_missing
          - value_missing
          - value_too_long
          - extra_cells
          - formula_error
          - number_rounded
          - interval_invalid
          - date_invalid
          - date_missing
          - date_in_future
          - time_invalid
          - time_missing
          - time_ambiguous
          - time_range_invalid
          - week_start_missing
          - email_invalid
          - email_in_use
          - qualification_unnamed
          - user_repeated
          - user_unknown
          - user_ambiguous
          - site_unknown
          - site_ambiguous
          - template_unknown
          - template_ambiguous
          - tag_repeated
          - tag_conflict
          - tag_archived
          - serial_repeated
          - likely_duplicate
          - quantity_invalid
          - too_many_barcodes
          - too_many_custom_fields
          - certificate_dates_invalid
          - faulty_asset_unidentified
          - shift_repeated
          - shift_period_invalid
          - shift_managed_by_hr
          type: string
          x-spec-enum-id: 2d012ce616c5e5b3
        value:
          type: string
        message:
          type: string
      required:
      - code
      - column
      - message
      - row
      - value
    ImportProgress:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        stage:
          enum:
          - reading
          - checking
          - saving
          type: string
          x-spec-enum-id: 834161bc5924f9fa
        rowCount:
          type: integer
          nullable: true
          description: Null while the file is being read.
        completedRowCount:
          type: integer
      required:
      - completedRowCount
      - rowCount
      - stage
    Inspection:
      type: object
      description: '`lat`, `lng`, `accuracyM` and `distanceM` are null when Staff
        read a colleague''s inspection.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        assignmentId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        userId:
          type: string
          format: uuid
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        templateVersion:
          type: integer
          readOnly: true
        answers:
          type: array
          items:
            $ref: '#/components/schemas/Answer'
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
            title: Photo keys
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        accuracyM:
          type: number
          format: double
          readOnly: true
          nullable: true
        distanceM:
          type: number
          format: double
          readOnly: true
          nullable: true
        locationVerified:
          type: boolean
          readOnly: true
        locationReason:
          type: string
          readOnly: true
        result:
          enum:
          - pass
          - fail
          type: string
          x-spec-enum-id: b6a4d68321b9dbff
          readOnly: true
        aiCondition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        submittedAt:
          type: string
          format: date-time
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        checkedAt:
          type: string
          format: date-time
          readOnly: true
        recordedOffline:
          type: boolean
          readOnly: true
        flags:
          type: array
          items:
            enum:
            - location_unverified
            - critical_item_not_applicable
            - device_clock_ahead
            - asset_archived
            - assignment_closed
            - template_outdated
            - media_missing
            - nothing_inspected
            - critical_items_skipped
            - started_before_repair
            - answers_stale
            - duration_implausible
            - meter_reading_lower
            - meter_reading_high
            - signature_blank
            - photo_unrelated
            type: string
            x-spec-enum-id: ee0d58dd384bb886
          readOnly: true
        failedItemLabels:
          type: array
          items:
            type: string
            title: Failed item labels
          readOnly: true
        meterReading:
          type: number
          format: double
          readOnly: true
          nullable: true
        previousMeterReading:
          type: number
          format: double
          readOnly: true
          nullable: true
        meterUnit:
          type: string
          readOnly: true
        readingAcceptance:
          enum:
          - correction
          - replacement
          - null
          type: string
          x-spec-enum-id: 702e27e5a89a7d1d
          readOnly: true
          nullable: true
        issueId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
          description: The blocking issue.
        itemIssues:
          type: array
          items:
            $ref: '#/components/schemas/ItemIssue'
          readOnly: true
          description: The issue of each failed item that does not block the asset.
        needsReview:
          type: boolean
          readOnly: true
        reviewedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        reviewedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isRejected:
          type: boolean
          readOnly: true
      required:
      - accuracyM
      - aiCondition
      - answers
      - assetId
      - assignmentId
      - checkedAt
      - clientId
      - distanceM
      - failedItemLabels
      - flags
      - id
      - isRejected
      - issueId
      - itemIssues
      - lat
      - lng
      - locationReason
      - locationVerified
      - meterReading
      - meterUnit
      - needsReview
      - photoKeys
      - previousMeterReading
      - readingAcceptance
      - receivedAt
      - recordedOffline
      - result
      - reviewedAt
      - reviewedBy
      - siteId
      - startedAt
      - submittedAt
      - templateId
      - templateVersion
      - userId
    InspectionInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        assetId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        templateVersion:
          type: integer
          maximum: 1000000
          minimum: 1
        assignmentId:
          type: string
          format: uuid
          nullable: true
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnswerRequest'
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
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
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isPositionMocked:
          type: boolean
          default: false
        locationReason:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        aiCondition:
          $ref: '#/components/schemas/ConditionRequest'
        startedAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
      required:
      - aiCondition
      - answers
      - assetId
      - clientId
      - startedAt
      - submittedAt
      - templateId
      - templateVersion
    InspectionMetrics:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        totalCount:
          type: integer
        failedCount:
          type: integer
        verifiedCount:
          type: integer
        verifiedRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/InspectionWeek'
        mostFailedItems:
          type: array
          items:
            $ref: '#/components/schemas/FailedItem'
      required:
      - failedCount
      - mostFailedItems
      - totalCount
      - verifiedCount
      - verifiedRate
      - weeks
    InspectionReviewRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isRejected:
          type: boolean
          default: false
          description: Only for an unreviewed inspection flagged `critical_items_skipped`.
    InspectionWeek:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        startDate:
          type: string
          format: date
          description: A Monday. It may precede the period.
        passedCount:
          type: integer
        failedCount:
          type: integer
      required:
      - failedCount
      - passedCount
      - startDate
    InvalidRow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        cells:
          type: array
          items:
            type: string
      required:
      - cells
      - row
    Issue:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        inspectionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        itemId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        certificateId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        fixBy:
          type: string
          format: date
          readOnly: true
          nullable: true
        severity:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          x-spec-enum-id: e88e28221543c897
          readOnly: true
        isBlocking:
          type: boolean
          readOnly: true
        description:
          type: string
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
            title: Photo keys
          readOnly: true
        status:
          enum:
          - open
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: 7f537da763d25c2c
          readOnly: true
        reportedBy:
          type: string
          format: uuid
          readOnly: true
        reportedAt:
          type: string
          format: date-time
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        recordedOffline:
          type: boolean
          readOnly: true
        flags:
          type: array
          items:
            enum:
            - location_unverified
            - critical_item_not_applicable
            - device_clock_ahead
            - asset_archived
            - assignment_closed
            - template_outdated
            - media_missing
            - nothing_inspected
            - critical_items_skipped
            - started_before_repair
            - answers_stale
            - duration_implausible
            - meter_reading_lower
            - meter_reading_high
            - signature_blank
            - photo_unrelated
            type: string
            x-spec-enum-id: ee0d58dd384bb886
          readOnly: true
        acknowledgedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        resolvedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        resolutionNote:
          type: string
          readOnly: true
        resolutionPhotoKeys:
          type: array
          items:
            type: string
            format: uuid
            title: Resolution photo keys
          readOnly: true
        repairedBy:
          type: string
          readOnly: true
        repairCostPence:
          type: integer
          nullable: true
          readOnly: true
          description: Null for Staff.
        jobSheetKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: Empty for Staff.
      required:
      - acknowledgedAt
      - acknowledgedBy
      - assetId
      - certificateId
      - clientId
      - description
      - fixBy
      - flags
      - id
      - inspectionId
      - isBlocking
      - itemId
      - jobSheetKeys
      - photoKeys
      - receivedAt
      - recordedOffline
      - repairCostPence
      - repairedBy
      - reportedAt
      - reportedBy
      - resolutionNote
      - resolutionPhotoKeys
      - resolvedAt
      - resolvedBy
      - severity
      - siteId
      - status
    IssueInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        assetId:
          type: string
          format: uuid
        severity:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          x-spec-enum-id: e88e28221543c897
        description:
          type: string
          minLength: 1
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        reportedAt:
          type: string
          format: date-time
          description: Device time. Defaults to the time of receipt.
      required:
      - assetId
      - clientId
      - description
      - severity
    IssuedApiKey:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        prefix:
          type: string
          readOnly: true
        status:
          enum:
          - active
          - expired
          - revoked
          type: string
          x-spec-enum-id: 74653d8455011918
          readOnly: true
        createdById:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        expiresOn:
          type: string
          format: date
          readOnly: true
          nullable: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        revokedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        revokedById:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        key:
          type: string
          readOnly: true
          description: No other response has it.
      required:
      - createdAt
      - createdById
      - expiresOn
      - id
      - key
      - lastUsedAt
      - name
      - prefix
      - revokedAt
      - revokedById
      - status
    ItemIssue:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        itemId:
          type: string
          format: uuid
        issueId:
          type: string
          format: uuid
      required:
      - issueId
      - itemId
    KindSettingRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        kind:
          enum:
          - assignment
          - due_soon
          - overdue
          - issue
          - loan_due
          - expiry
          - weekly_summary
          type: string
          x-spec-enum-id: 9b014f795f69dd04
        isMuted:
          type: boolean
      required:
      - isMuted
      - kind
    LabelSelectionRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        size:
          enum:
          - standard
          - small
          type: string
          x-spec-enum-id: dc1fbd6b0fb403fc
          default: standard
        startPosition:
          type: integer
          minimum: 1
          default: 1
          description: On the first sheet, counted along the rows from the top left.
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
          minItems: 1
      required:
      - assetIds
    LastCheck:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        inspectionId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        templateName:
          type: string
        result:
          enum:
          - pass
          - fail
          type: string
          x-spec-enum-id: 50e0cdd623e74afe
        locationVerified:
          type: boolean
        conditionScore:
          type: integer
          maximum: 5
          minimum: 1
        failedItemLabels:
          type: array
          items:
            type: string
        reviewedAt:
          type: string
          format: date-time
          description: Once it is accepted or rejected.
        isRejected:
          type: boolean
        flags:
          type: array
          items:
            enum:
            - location_unverified
            - critical_item_not_applicable
            - device_clock_ahead
            - asset_archived
            - assignment_closed
            - template_outdated
            - media_missing
            - nothing_inspected
            - critical_items_skipped
            - started_before_repair
            - answers_stale
            - duration_implausible
            - meter_reading_lower
            - meter_reading_high
            - signature_blank
            - photo_unrelated
            type: string
            x-spec-enum-id: ee0d58dd384bb886
          description: As they were when it was stored.
      required:
      - conditionScore
      - failedItemLabels
      - flags
      - inspectionId
      - locationVerified
      - result
      - templateName
      - userId
    Loan:
      type: object
      description: A signature key is null when Staff read a return that someone else
        signed.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        borrowerUserId:
          type: string
          format: uuid
          readOnly: true
        issuedBy:
          type: string
          format: uuid
          readOnly: true
        loanRequestId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        status:
          enum:
          - active
          - overdue
          - returned
          type: string
          x-spec-enum-id: 225884202490eaca
          readOnly: true
        outAt:
          type: string
          format: date-time
          readOnly: true
        signedDueAt:
          type: string
          format: date-time
          readOnly: true
        dueAt:
          type: string
          format: date-time
          readOnly: true
        extensions:
          type: array
          items:
            $ref: '#/components/schemas/LoanExtension'
          readOnly: true
        outCondition:
          allOf:
          - $ref: '#/components/schemas/LoanCondition'
          readOnly: true
        outSignatureKey:
          type: string
          format: uuid
          readOnly: true
        restrictions:
          type: array
          items:
            $ref: '#/components/schemas/LoanRestriction'
          readOnly: true
        returnedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        returnCondition:
          allOf:
          - $ref: '#/components/schemas/LoanCondition'
          readOnly: true
          nullable: true
        returnSignatureKey:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        returnSignerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        duplicateReturns:
          type: array
          items:
            $ref: '#/components/schemas/LoanReturn'
          readOnly: true
        needsReview:
          type: boolean
          readOnly: true
        reviewedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        reviewedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        writeOff:
          allOf:
          - $ref: '#/components/schemas/LoanWriteOff'
          nullable: true
          readOnly: true
        hasConflict:
          type: boolean
          readOnly: true
        conflictReason:
          enum:
          - asset_on_loan
          - asset_out_of_service
          - asset_archived
          - borrower_inactive
          - qualification_missing
          - qualification_expired
          - loan_request_closed
          - loan_request_used
          - issuer_demoted
          - null
          type: string
          x-spec-enum-id: 0783f9b0fcd25d77
          nullable: true
          readOnly: true
        settledBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        settledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        settlementNote:
          type: string
          readOnly: true
          description: Blank for Staff.
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        recordedOffline:
          type: boolean
          readOnly: true
        flags:
          type: array
          items:
            enum:
            - location_unverified
            - critical_item_not_applicable
            - device_clock_ahead
            - asset_archived
            - assignment_closed
            - template_outdated
            - media_missing
            - nothing_inspected
            - critical_items_skipped
            - started_before_repair
            - answers_stale
            - duration_implausible
            - meter_reading_lower
            - meter_reading_high
            - signature_blank
            - photo_unrelated
            type: string
            x-spec-enum-id: ee0d58dd384bb886
          readOnly: true
      required:
      - assetId
      - borrowerUserId
      - clientId
      - conflictReason
      - dueAt
      - duplicateReturns
      - extensions
      - flags
      - hasConflict
      - id
      - issuedBy
      - loanRequestId
      - needsReview
      - outAt
      - outCondition
      - outSignatureKey
      - receivedAt
      - recordedOffline
      - restrictions
      - returnCondition
      - returnSignatureKey
      - returnSignerId
      - returnedAt
      - reviewedAt
      - reviewedBy
      - settledAt
      - settledBy
      - settlementNote
      - signedDueAt
      - siteId
      - status
      - writeOff
    LoanApprovalRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        appliesToBooking:
          type: boolean
          default: false
          description: Also applies to the other requests of the booking that have
            the same status.
        reason:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
    LoanCondition:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        score:
          type: integer
          maximum: 5
          minimum: 1
          description: The user's final value.
        aiScore:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        notes:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        refusalReason:
          enum:
          - photo_dark
          - photo_blurred
          - photo_unrelated
          type: string
          x-spec-enum-id: 69d46191b748cae3
          description: The code of a 422 from `POST /assess`.
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
          minItems: 1
      required:
      - photoKeys
      - score
    LoanConditionRequest:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        score:
          type: integer
          maximum: 5
          minimum: 1
          description: The user's final value.
        aiScore:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        notes:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        refusalReason:
          enum:
          - photo_dark
          - photo_blurred
          - photo_unrelated
          type: string
          x-spec-enum-id: 69d46191b748cae3
          description: The code of a 422 from `POST /assess`.
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
          minItems: 1
      required:
      - photoKeys
      - score
    LoanConflict:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        loans:
          type: array
          items:
            $ref: '#/components/schemas/Loan'
          description: Earliest first. Empty if the asset has no open conflict.
      required:
      - loans
    LoanDeclineRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        appliesToBooking:
          type: boolean
          default: false
          description: Also applies to the other requests of the booking that have
            the same status.
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    LoanExtension:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        userId:
          type: string
          format: uuid
        extendedAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
        reason:
          type: string
      required:
      - dueAt
      - extendedAt
      - reason
      - userId
    LoanExtensionInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        dueAt:
          type: string
          format: date-time
        reason:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        overrideReservation:
          type: boolean
          default: false
          description: A Supervisor accepts an overlap with another user's booking,
            who is then told.
      required:
      - dueAt
    LoanInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        signaturePointCount:
          type: integer
          description: At least 10.
        assetId:
          type: string
          format: uuid
        borrowerUserId:
          type: string
          format: uuid
        loanRequestId:
          type: string
          format: uuid
          nullable: true
        outAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
        outCondition:
          $ref: '#/components/schemas/LoanConditionRequest'
        outSignatureKey:
          type: string
          format: uuid
        overrideReservation:
          type: boolean
          default: false
          description: A Supervisor accepts an overlap with another user's booking,
            who is then told.
        shownRestrictions:
          type: array
          items:
            $ref: '#/components/schemas/ShownRestrictionRequest'
          description: The restrictions that the borrower saw above the signature.
          maxItems: 1000
        isReturnQueued:
          type: boolean
          description: The device sends the return next, so no overlap is reported
            before that.
      required:
      - assetId
      - borrowerUserId
      - clientId
      - dueAt
      - outAt
      - outCondition
      - outSignatureKey
      - signaturePointCount
    LoanRequest:
      type: object
      description: '`assetName` and `assetTag` identify an asset that has since been
        deleted.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bookingId:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        assetName:
          type: string
          readOnly: true
        assetTag:
          type: string
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        borrowerUserId:
          type: string
          format: uuid
          readOnly: true
        startAt:
          type: string
          format: date-time
          readOnly: true
        dueAt:
          type: string
          format: date-time
          readOnly: true
        note:
          type: string
          readOnly: true
        status:
          enum:
          - requested
          - approved
          - declined
          - cancelled
          - fulfilled
          - expired
          type: string
          x-spec-enum-id: 0d72a392dce7b509
          readOnly: true
        requestedAt:
          type: string
          format: date-time
          readOnly: true
        decidedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        decisionReason:
          type: string
          readOnly: true
        cancelledBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - assetId
      - assetName
      - assetTag
      - bookingId
      - borrowerUserId
      - cancelledAt
      - cancelledBy
      - decidedAt
      - decidedBy
      - decisionReason
      - dueAt
      - id
      - note
      - requestedAt
      - siteId
      - startAt
      - status
    LoanRequestActionRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        appliesToBooking:
          type: boolean
          default: false
          description: Also applies to the other requests of the booking that have
            the same status.
    LoanRequestInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        assetId:
          type: string
          format: uuid
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          description: In place of `assetId`. Each asset gets a request, and all have
            the same `bookingId`.
          maxItems: 50
          minItems: 1
        startAt:
          type: string
          format: date-time
          description: An absent or past value means now.
        dueAt:
          type: string
          format: date-time
        note:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        borrowerUserId:
          type: string
          format: uuid
          description: Supervisors only. Approves the request.
      required:
      - dueAt
    LoanRestriction:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        code:
          enum:
          - archived
          - blocking_issue
          - asset_missing
          - certificate_missing
          - certificate_expired
          - qualification_missing
          - qualification_expired
          - never_inspected
          - inspection_overdue
          - reinspection_due
          - open_issue
          - certificate_due
          - qualification_due
          - reserved
          type: string
          x-spec-enum-id: da7bf6fbd4732dbd
        level:
          enum:
          - blocking
          - check_required
          - advisory
          type: string
          x-spec-enum-id: 691ce2164f445c7c
        refId:
          type: string
          format: uuid
        description:
          type: string
          description: That of the issue that `refId` names.
        wasShown:
          type: boolean
          description: The loan was sent with it in `shownRestrictions`.
      required:
      - code
      - level
      - wasShown
    LoanReturn:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        signerId:
          type: string
          format: uuid
          readOnly: true
        returnedAt:
          type: string
          format: date-time
          readOnly: true
        condition:
          allOf:
          - $ref: '#/components/schemas/LoanCondition'
          readOnly: true
        signatureKey:
          type: string
          format: uuid
          nullable: true
          readOnly: true
      required:
      - condition
      - id
      - returnedAt
      - signatureKey
      - signerId
    LoanReturnInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        signaturePointCount:
          type: integer
          description: At least 10.
        returnedAt:
          type: string
          format: date-time
        returnCondition:
          $ref: '#/components/schemas/LoanConditionRequest'
        returnSignatureKey:
          type: string
          format: uuid
        isSignedByBorrower:
          type: boolean
          default: false
          description: The borrower signed on a Supervisor's device. Otherwise the
            sender signed.
      required:
      - clientId
      - returnCondition
      - returnSignatureKey
      - returnedAt
      - signaturePointCount
    LoanSettlementRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        keptLoanId:
          type: string
          format: uuid
          nullable: true
          description: The loan of the user who has the asset. Every other open loan
            of the asset is closed.
        loanIds:
          type: array
          items:
            type: string
            format: uuid
          description: Limits the settlement to these loans. Any other stays as it
            is.
          maxItems: 1000
        note:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - keptLoanId
      - note
    LoanWriteOff:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        outcome:
          enum:
          - lost
          - stolen
          - destroyed
          type: string
          x-spec-enum-id: 25b88e7cc4ad27f7
        note:
          type: string
        reference:
          type: string
        userId:
          type: string
          format: uuid
        writtenOffAt:
          type: string
          format: date-time
      required:
      - note
      - outcome
      - reference
      - userId
      - writtenOffAt
    LoanWriteOffInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        outcome:
          enum:
          - lost
          - stolen
          - destroyed
          type: string
          x-spec-enum-id: 25b88e7cc4ad27f7
        note:
          type: string
          minLength: 1
          maxLength: 2000
        reference:
          type: string
          nullable: true
          default: ''
          description: Such as a crime reference.
          maxLength: 120
      required:
      - clientId
      - note
      - outcome
    MediaKey:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    MediaUploadRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        file:
          type: string
          format: binary
        kind:
          enum:
          - reference
          - evidence
          - signature
          - document
          type: string
          x-spec-enum-id: a2d1de5371444fc2
        clientId:
          type: string
          format: uuid
      required:
      - file
      - kind
    MediaUrl:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        url:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
        contentType:
          enum:
          - image/jpeg
          - application/pdf
          type: string
          x-spec-enum-id: b5761500fe6b4971
        isShared:
          type: boolean
          description: Every member of the organisation may read it.
      required:
      - contentType
      - expiresAt
      - isShared
      - url
    MergePreview:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        movedAssetCount:
          type: integer
        affectedAssetCount:
          type: integer
          description: Those of either category that gain a schedule.
        blockedAssetCount:
          type: integer
          description: Those of either category that a gained certificate requirement
            blocks at once.
      required:
      - affectedAssetCount
      - blockedAssetCount
      - movedAssetCount
    Mismatch:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        entity:
          type: string
        entityId:
          type: string
          format: uuid
        reason:
          enum:
          - changed
          - deleted
          - inserted
          - inconsistent
          - file_changed
          - file_missing
          type: string
          x-spec-enum-id: 6462d5afef431c0a
        assetId:
          type: string
          format: uuid
          nullable: true
        recordedAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the record's first entry.
      required:
      - assetId
      - entity
      - entityId
      - reason
      - recordedAt
    MissingReport:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        assetIds:
          type: array
          items:
            type: string
            format: uuid
            title: Asset ids
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        note:
          type: string
          readOnly: true
        reportedAt:
          type: string
          format: date-time
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - assetIds
      - authorId
      - id
      - note
      - receivedAt
      - reportedAt
    MissingReportInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          description: With `recordedOffline`, an unknown id is omitted.
          maxItems: 10000
          minItems: 1
        note:
          type: string
          nullable: true
          default: ''
          maxLength: 2000
        reportedAt:
          type: string
          format: date-time
          description: Device time. Used only with `recordedOffline`.
      required:
      - assetIds
      - clientId
    NewApiKeyRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat replaces `name`, `expiresOn` and `key`
            of an unused key.
        name:
          type: string
          minLength: 1
          maxLength: 120
        expiresOn:
          type: string
          format: date
          description: The last valid day, in Europe/London.
      required:
      - name
    NewAssetRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        category:
          type: string
          nullable: true
          default: ''
          description: A current or former name, in any letter case. An unknown name
            creates a category.
          maxLength: 120
        make:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        model:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        serial:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        assetTag:
          type: string
          nullable: true
          default: ''
          description: Generated when blank.
          maxLength: 40
        siteId:
          type: string
          format: uuid
        location:
          type: string
          nullable: true
          default: ''
          description: Within the site.
          maxLength: 120
        barcodes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 10
        customFields:
          type: array
          items:
            $ref: '#/components/schemas/CustomFieldRequest'
          maxItems: 50
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
        intervalDays:
          type: integer
          maximum: 3650
          minimum: 1
          description: Of the primary schedule. A new asset needs it unless its category
            has default schedules.
        templateId:
          type: string
          format: uuid
          description: Of the primary schedule. A new asset needs it unless its category
            has default schedules.
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSettingsRequest'
          description: All its schedules, in place of `templateId` and `intervalDays`.
          maxItems: 10
        responsibleTeamId:
          type: string
          format: uuid
          nullable: true
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - name
      - photoKeys
      - siteId
    NewBorrowerRequest:
      type: object
      description: '`recordedOffline` may be sent, and changes nothing.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        company:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        phone:
          type: string
          nullable: true
          default: ''
          maxLength: 40
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - name
    NewCategoryRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSettingsRequest'
          description: The defaults of its assets, primary first.
          maxItems: 10
        icon:
          type: string
          nullable: true
          default: ''
          description: A Material Design icon name. The app shows a generic icon for
            one that it does not offer.
          maxLength: 120
        certificateRequirements:
          type: array
          items:
            $ref: '#/components/schemas/CertificateRequirementInputRequest'
          maxItems: 10
        qualificationTypeIds:
          type: array
          items:
            type: string
            format: uuid
          description: Any one suffices.
          maxItems: 10
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - name
    NewRecordTypeRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        intervalMonths:
          type: integer
          maximum: 240
          minimum: 1
          nullable: true
        basis:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        isArchived:
          type: boolean
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - name
    NewScheduleRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        templateId:
          type: string
          format: uuid
        intervalCount:
          type: integer
          minimum: 1
          description: 1 for the unit `shift`.
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
        isUseBased:
          type: boolean
          description: Required before use, but never assigned. Defaults to false.
        teamId:
          type: string
          format: uuid
          nullable: true
          description: Null means the asset's responsible team.
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
        assetId:
          type: string
          format: uuid
      required:
      - assetId
      - intervalCount
      - intervalUnit
      - templateId
    NewShiftRequest:
      type: object
      description: A shift with the same user, site, start and end as a stored one
        returns that shift.
      properties:
        userId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - end
      - siteId
      - start
      - userId
    NewSiteRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          nullable: true
          default: ''
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 50000
          minimum: 10
          default: 150
        timeZone:
          type: string
          minLength: 1
          default: Europe/London
          maxLength: 64
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - lat
      - lng
      - name
    NewTeamRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          description: Replaces the members.
          maxItems: 5000
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
      required:
      - name
    NewUserRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        company:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        phone:
          type: string
          nullable: true
          default: ''
          maxLength: 40
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - staff
          - supervisor
          - admin
          type: string
          x-spec-enum-id: a87dd848e206cc98
        teamIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
        temporaryPassword:
          type: string
          writeOnly: true
          nullable: true
          minLength: 1
          maxLength: 256
      required:
      - email
      - name
      - role
    Notification:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - assignment
          - due_soon
          - overdue
          - issue
          - loan_due
          - expiry
          - weekly_summary
          type: string
          x-spec-enum-id: 9b014f795f69dd04
          readOnly: true
        refEntity:
          type: string
          readOnly: true
        refId:
          type: string
          format: uuid
          readOnly: true
        refCount:
          type: integer
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        isUrgent:
          type: boolean
          readOnly: true
        deduplicationKey:
          type: string
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - body
      - deduplicationKey
      - id
      - isUrgent
      - kind
      - readAt
      - refCount
      - refEntity
      - refId
      - sentAt
      - title
      - userId
    NotificationSettings:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mutedKinds:
          type: array
          items:
            enum:
            - assignment
            - due_soon
            - overdue
            - issue
            - loan_due
            - expiry
            - weekly_summary
            type: string
            x-spec-enum-id: 9b014f795f69dd04
          maxItems: 7
      required:
      - id
      - mutedKinds
    NotificationSettingsRequest:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        mutedKinds:
          type: array
          items:
            enum:
            - assignment
            - due_soon
            - overdue
            - issue
            - loan_due
            - expiry
            - weekly_summary
            type: string
            x-spec-enum-id: 9b014f795f69dd04
          maxItems: 7
      required:
      - mutedKinds
    OneOffAssignment:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        id:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        dueAt:
          type: string
          format: date-time
      required:
      - dueAt
      - id
      - templateId
    OpenIssue:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        id:
          type: string
          format: uuid
        isBlocking:
          type: boolean
        blocksAt:
          type: string
          format: date-time
          description: A timed defect blocks from this instant.
      required:
      - id
      - isBlocking
    Organisation:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        retentionYears:
          type: integer
          readOnly: true
        isStatusPublic:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - isStatusPublic
      - name
      - retentionYears
    Outage:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
      required:
      - endedAt
      - startedAt
    PaginatedAnnotationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Annotation'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedApiKeyList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiKey'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAssetList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Asset'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAssetOutagesList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssetOutages'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAssignmentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAuditEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCategoryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCertificateList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Certificate'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCertificateTypeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CertificateType'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCountedAssignmentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CountedAssignment'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDataRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DataRequest'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedInspectionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Inspection'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedIssueList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Issue'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLoanList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Loan'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLoanRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LoanRequest'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMissingReportList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MissingReport'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedQualificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Qualification'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedQualificationTypeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QualificationType'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedScheduleList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Schedule'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedShiftList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSiteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStocktakeSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StocktakeSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTeamList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Team'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTemplateList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTransferList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedUserList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        next:
          type: string
          format: uri
          nullable: true
    PasswordChangeRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        currentPassword:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PasswordResetRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedAssetEditRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        category:
          type: string
          nullable: true
          default: ''
          description: A current or former name, in any letter case. An unknown name
            creates a category.
          maxLength: 120
        make:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        model:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        serial:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        assetTag:
          type: string
          nullable: true
          default: ''
          description: Generated when blank.
          maxLength: 40
        siteId:
          type: string
          format: uuid
        location:
          type: string
          nullable: true
          default: ''
          description: Within the site.
          maxLength: 120
        barcodes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 10
        customFields:
          type: array
          items:
            $ref: '#/components/schemas/CustomFieldRequest'
          maxItems: 50
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          description: May be empty only if the asset has no photo.
          maxItems: 5
        intervalDays:
          type: integer
          maximum: 3650
          minimum: 1
          description: Of the primary schedule. A new asset needs it unless its category
            has default schedules.
        templateId:
          type: string
          format: uuid
          description: Of the primary schedule. A new asset needs it unless its category
            has default schedules.
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSettingsRequest'
          description: All its schedules, in place of `templateId` and `intervalDays`.
          maxItems: 10
        responsibleTeamId:
          type: string
          format: uuid
          nullable: true
        expectedLists:
          type: object
          additionalProperties:
            type: array
            items: {}
          description: Lists as the client last read them, by field name, with `memberIds`
            sorted. One that has changed since gives 409 `list_stale`.
    PatchedAssignmentChangeRequest:
      type: object
      description: Takes exactly one of `assigneeUserId` and `teamId`.
      properties:
        assigneeUserId:
          type: string
          format: uuid
          nullable: true
        teamId:
          type: string
          format: uuid
          nullable: true
        dueAt:
          type: string
          format: date-time
    PatchedBorrowerInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        company:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        phone:
          type: string
          nullable: true
          default: ''
          maxLength: 40
    PatchedCategoryEditRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSettingsRequest'
          description: The defaults of its assets, primary first.
          maxItems: 10
        icon:
          type: string
          nullable: true
          default: ''
          description: A Material Design icon name. The app shows a generic icon for
            one that it does not offer.
          maxLength: 120
        certificateRequirements:
          type: array
          items:
            $ref: '#/components/schemas/CertificateRequirementInputRequest'
          maxItems: 10
        qualificationTypeIds:
          type: array
          items:
            type: string
            format: uuid
          description: Any one suffices.
          maxItems: 10
        expectedLists:
          type: object
          additionalProperties:
            type: array
            items: {}
          description: Lists as the client last read them, by field name, with `memberIds`
            sorted. One that has changed since gives 409 `list_stale`.
        resetsAssets:
          type: boolean
          description: Gives every asset exactly the default schedules.
    PatchedHrOptionsRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        defaultSiteId:
          type: string
          format: uuid
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          default: day_first
        isHourly:
          type: boolean
          default: true
    PatchedOrganisationInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        retentionYears:
          type: integer
          maximum: 50
          minimum: 1
        isStatusPublic:
          type: boolean
          description: Shows each asset's readiness at `/a/{id}`.
    PatchedProfileRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        biometricEnabled:
          type: boolean
    PatchedRecordTypeInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        intervalMonths:
          type: integer
          maximum: 240
          minimum: 1
          nullable: true
        basis:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        isArchived:
          type: boolean
    PatchedScheduleSettingsRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        templateId:
          type: string
          format: uuid
        intervalCount:
          type: integer
          minimum: 1
          description: 1 for the unit `shift`.
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
        isUseBased:
          type: boolean
          description: Required before use, but never assigned. Defaults to false.
        teamId:
          type: string
          format: uuid
          nullable: true
          description: Null means the asset's responsible team.
    PatchedShiftInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        userId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
    PatchedSiteInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          nullable: true
          default: ''
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 50000
          minimum: 10
          default: 150
        timeZone:
          type: string
          minLength: 1
          default: Europe/London
          maxLength: 64
    PatchedTeamEditRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          description: Replaces the members.
          maxItems: 5000
        expectedLists:
          type: object
          additionalProperties:
            type: array
            items: {}
          description: Lists as the client last read them, by field name, with `memberIds`
            sorted. One that has changed since gives 409 `list_stale`.
    PatchedTemplateEditRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItemRequest'
        version:
          type: integer
          minimum: 1
          description: The version that the edit started from. Without it the save
            is unconditional.
    PatchedUserInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        company:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        phone:
          type: string
          nullable: true
          default: ''
          maxLength: 40
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - staff
          - supervisor
          - admin
          type: string
          x-spec-enum-id: a87dd848e206cc98
        teamIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        expectedLists:
          type: object
          additionalProperties:
            type: array
            items: {}
          description: Lists as the client last read them, by field name, with `memberIds`
            sorted. One that has changed since gives 409 `list_stale`.
        active:
          type: boolean
          description: False ends the user's sessions.
    Performance:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        total:
          $ref: '#/components/schemas/PerformanceMetrics'
        teams:
          type: array
          items:
            $ref: '#/components/schemas/PerformanceRow'
        users:
          type: array
          items:
            $ref: '#/components/schemas/PerformanceRow'
      required:
      - teams
      - total
      - users
    PerformanceMetrics:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assignedCount:
          type: integer
          description: Fell due, or was done early, in the period.
        doneCount:
          type: integer
        onTimeCount:
          type: integer
        notYetDueCount:
          type: integer
        inspectionCount:
          type: integer
        inspectionWithFailedItemCount:
          type: integer
        assessedItemCount:
          type: integer
        failedItemCount:
          type: integer
        completionRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        onTimeRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        failedItemRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
      required:
      - assessedItemCount
      - assignedCount
      - completionRate
      - doneCount
      - failedItemCount
      - failedItemRate
      - inspectionCount
      - inspectionWithFailedItemCount
      - notYetDueCount
      - onTimeCount
      - onTimeRate
    PerformanceRow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        assignedCount:
          type: integer
          description: Fell due, or was done early, in the period.
        doneCount:
          type: integer
        onTimeCount:
          type: integer
        notYetDueCount:
          type: integer
        inspectionCount:
          type: integer
        inspectionWithFailedItemCount:
          type: integer
        assessedItemCount:
          type: integer
        failedItemCount:
          type: integer
        completionRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        onTimeRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        failedItemRate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        id:
          type: string
          format: uuid
          description: The id of the user or team.
      required:
      - assessedItemCount
      - assignedCount
      - completionRate
      - doneCount
      - failedItemCount
      - failedItemRate
      - id
      - inspectionCount
      - inspectionWithFailedItemCount
      - notYetDueCount
      - onTimeCount
      - onTimeRate
    PushTokenRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - token
    Qualification:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
        documentKeys:
          type: array
          items:
            type: string
            format: uuid
            title: Document keys
          readOnly: true
        recordedBy:
          type: string
          format: uuid
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        voidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        voidedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        voidReason:
          type: string
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        qualificationTypeId:
          type: string
          format: uuid
          readOnly: true
        expiresOn:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - clientId
      - documentKeys
      - expiresOn
      - id
      - qualificationTypeId
      - receivedAt
      - recordedBy
      - reference
      - userId
      - voidReason
      - voidedAt
      - voidedBy
    QualificationInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeat stores nothing and gives 200.
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        reference:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        documentKeys:
          type: array
          items:
            type: string
            format: uuid
          description: Uploaded media of the kind `document`.
          maxItems: 10
        userId:
          type: string
          format: uuid
        qualificationTypeId:
          type: string
          format: uuid
        expiresOn:
          type: string
          format: date
          nullable: true
          description: Its last valid day. Without one it never expires.
      required:
      - clientId
      - qualificationTypeId
      - userId
    QualificationPreview:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        typeName:
          type: string
        expiresOn:
          type: string
          format: date
          nullable: true
      required:
      - expiresOn
      - typeName
    QualificationType:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        intervalMonths:
          type: integer
          readOnly: true
          nullable: true
        basis:
          type: string
          readOnly: true
        starterKey:
          type: string
          readOnly: true
        isArchived:
          type: boolean
          readOnly: true
      required:
      - basis
      - id
      - intervalMonths
      - isArchived
      - name
      - starterKey
    ReadAllRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        refId:
          type: string
          format: uuid
          description: Limits the request to one record's notifications.
        deduplicationKeys:
          type: array
          items:
            type: string
            minLength: 1
          description: Limits the request to the notifications with these keys. An
            unknown key is ignored.
          maxItems: 500
    ReadingAcceptanceRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        acceptance:
          enum:
          - correction
          - replacement
          type: string
          x-spec-enum-id: 702e27e5a89a7d1d
          description: With `replacement`, meter schedules keep their remaining units.
      required:
      - acceptance
    ReassignmentRequest:
      type: object
      description: Takes exactly one of `assigneeUserId` and `teamId`.
      properties:
        assigneeUserId:
          type: string
          format: uuid
          nullable: true
        teamId:
          type: string
          format: uuid
          nullable: true
        fromUserId:
          type: string
          format: uuid
      required:
      - fromUserId
    RecognitionInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        photo:
          type: string
          format: binary
        siteId:
          type: string
          format: uuid
          description: Where the user is. The default is the site of their last inspection.
      required:
      - photo
    ReferencePhotoInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        photoKey:
          type: string
          format: uuid
      required:
      - photoKey
    RefreshTokenRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
    RegistrationRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        organisationName:
          type: string
          minLength: 1
          maxLength: 120
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 256
        site:
          $ref: '#/components/schemas/SiteInputRequest'
        setupCode:
          type: string
          nullable: true
          default: ''
          description: Needed while `isSetupCodeRequired` is true.
          maxLength: 120
        retrySecret:
          type: string
          format: uuid
          description: A random UUID. A repeat corrects the registration for an hour,
            or until a user is added.
      required:
      - email
      - name
      - organisationName
      - password
      - site
    RegistrationStatus:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isOpen:
          type: boolean
        isSetupCodeRequired:
          type: boolean
          description: True until the first organisation exists.
      required:
      - isOpen
      - isSetupCodeRequired
    ReportSize:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        rowCount:
          type: integer
        maxPdfRowCount:
          type: integer
        maxXlsxRowCount:
          type: integer
      required:
      - maxPdfRowCount
      - maxXlsxRowCount
      - rowCount
    ResolutionRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        repairedBy:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        repairCostPence:
          type: integer
          maximum: 100000000
          minimum: 0
        jobSheetKeys:
          type: array
          items:
            type: string
            format: uuid
          description: Uploaded media of the kind `document`.
          maxItems: 10
      required:
      - note
    ResolutionTimes:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        resolvedCount:
          type: integer
        meanHours:
          type: number
          format: double
          nullable: true
        severities:
          type: array
          items:
            $ref: '#/components/schemas/SeverityResolution'
      required:
      - meanHours
      - resolvedCount
      - severities
    RestoreNotice:
      type: object
      description: What the server stored between `backupStartedAt` and `restoredAt`
        was lost.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        backupStartedAt:
          type: string
          format: date-time
          readOnly: true
        restoredAt:
          type: string
          format: date-time
          readOnly: true
        lostBlockedAssetNames:
          type: array
          items:
            type: string
            title: Lost blocked asset names
          readOnly: true
        isAcknowledged:
          type: boolean
          readOnly: true
          description: By the Admin who reads it.
      required:
      - backupStartedAt
      - id
      - isAcknowledged
      - lostBlockedAssetNames
      - restoredAt
    Restriction:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        code:
          enum:
          - archived
          - blocking_issue
          - asset_missing
          - certificate_missing
          - certificate_expired
          - qualification_missing
          - qualification_expired
          - never_inspected
          - inspection_overdue
          - reinspection_due
          - open_issue
          - certificate_due
          - qualification_due
          - reserved
          type: string
          x-spec-enum-id: da7bf6fbd4732dbd
        level:
          enum:
          - blocking
          - check_required
          - advisory
          type: string
          x-spec-enum-id: 691ce2164f445c7c
        refId:
          type: string
          format: uuid
          description: The record that causes it, or the type of one that is missing.
      required:
      - code
      - level
    RetentionPreview:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        cutoffAt:
          type: string
          format: date-time
        missingReportCount:
          type: integer
        qualificationCount:
          type: integer
        certificateCount:
          type: integer
        shiftCount:
          type: integer
        transferCount:
          type: integer
        stocktakeCount:
          type: integer
        dataRequestCount:
          type: integer
        issueCount:
          type: integer
        loanCount:
          type: integer
        inspectionCount:
          type: integer
        loanRequestCount:
          type: integer
        assignmentCount:
          type: integer
        borrowerCount:
          type: integer
        auditEntryCount:
          type: integer
      required:
      - assignmentCount
      - auditEntryCount
      - borrowerCount
      - certificateCount
      - cutoffAt
      - dataRequestCount
      - inspectionCount
      - issueCount
      - loanCount
      - loanRequestCount
      - missingReportCount
      - qualificationCount
      - shiftCount
      - stocktakeCount
      - transferCount
    Schedule:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        assetId:
          type: string
          format: uuid
          readOnly: true
        isPrimary:
          type: boolean
          readOnly: true
        templateId:
          type: string
          format: uuid
          readOnly: true
        intervalCount:
          type: integer
          readOnly: true
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
          readOnly: true
        isUseBased:
          type: boolean
          readOnly: true
        teamId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        lastPassedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        nextDueAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        nextDueReading:
          type: number
          format: double
          nullable: true
          readOnly: true
          description: Only for a meter schedule that has a pass and a reading.
        dueReason:
          enum:
          - first_check
          - interval
          - rescheduled
          - lapsed
          - reinspection
          - meter_reached
          type: string
          x-spec-enum-id: 0a6b798b5227cc98
          readOnly: true
      required:
      - assetId
      - dueReason
      - id
      - intervalCount
      - intervalUnit
      - isPrimary
      - isUseBased
      - lastPassedAt
      - nextDueAt
      - nextDueReading
      - teamId
      - templateId
    SchedulePreview:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        templateId:
          type: string
          format: uuid
        intervalCount:
          type: integer
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
      required:
      - intervalCount
      - intervalUnit
      - templateId
    ScheduleSettingsRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        templateId:
          type: string
          format: uuid
        intervalCount:
          type: integer
          minimum: 1
          description: 1 for the unit `shift`.
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
        isUseBased:
          type: boolean
          description: Required before use, but never assigned. Defaults to false.
        teamId:
          type: string
          format: uuid
          nullable: true
          description: Null means the asset's responsible team.
      required:
      - intervalCount
      - intervalUnit
      - templateId
    ScheduleSummary:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        id:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        intervalCount:
          type: integer
        intervalUnit:
          enum:
          - shift
          - day
          - month
          - meter
          type: string
          x-spec-enum-id: efe7c306b7a90c06
        isUseBased:
          type: boolean
        teamId:
          type: string
          format: uuid
          nullable: true
        lastPassedAt:
          type: string
          format: date-time
          nullable: true
        nextDueAt:
          type: string
          format: date-time
          nullable: true
          description: Null while a meter schedule waits for `nextDueReading`.
        nextDueReading:
          type: number
          format: double
          nullable: true
          description: Only for a meter schedule that has a pass and a reading.
        dueReason:
          enum:
          - first_check
          - interval
          - rescheduled
          - lapsed
          - reinspection
          - meter_reached
          type: string
          x-spec-enum-id: 0a6b798b5227cc98
      required:
      - dueReason
      - id
      - intervalCount
      - intervalUnit
      - isUseBased
      - lastPassedAt
      - nextDueAt
      - nextDueReading
      - teamId
      - templateId
    SessionId:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        sessionId:
          type: string
          format: uuid
          description: For `POST /auth/session-status`. It grants no access.
      required:
      - sessionId
    SessionIdsRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        sessionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - sessionIds
    SessionStatus:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        endedSessionIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - endedSessionIds
    SessionTokens:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        access:
          type: string
        sessionId:
          type: string
          format: uuid
          description: For `POST /auth/session-status`. It grants no access.
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - access
      - refresh
      - sessionId
      - user
    SeverityResolution:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        severity:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          x-spec-enum-id: e88e28221543c897
        resolvedCount:
          type: integer
        meanHours:
          type: number
          format: double
      required:
      - meanHours
      - resolvedCount
      - severity
    SharedModeRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isEnabled:
          type: boolean
      required:
      - isEnabled
    Shift:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        start:
          type: string
          format: date-time
          readOnly: true
        end:
          type: string
          format: date-time
          readOnly: true
        source:
          enum:
          - manual
          - csv
          - hr
          type: string
          x-spec-enum-id: d5eed222ab5ba855
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
      required:
      - end
      - externalId
      - id
      - siteId
      - source
      - start
      - userId
    ShiftCode:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        value:
          type: string
        rowCount:
          type: integer
      required:
      - rowCount
      - value
    ShiftImportRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          default: day_first
          description: Applies if the file fits both orders.
        sheetName:
          type: string
          minLength: 1
        encoding:
          type: string
          minLength: 1
          default: windows-1252
          description: 'For text that has no byte order mark and is not UTF-8: windows-1250,
            windows-1251, windows-1252, windows-1253, windows-1254, windows-1255,
            windows-1256, windows-1257, windows-1258, iso-8859-1, iso-8859-2, iso-8859-15,
            macintosh, cp850, gb18030, shift_jis, utf-8, utf-16.'
        hasHeader:
          type: boolean
          nullable: true
          description: Detected by default.
        columnMapping:
          type: string
          minLength: 1
          description: A JSON object from field name to column index (from 0), header
            or null. A repeatable field also takes a list.
        statusMapping:
          type: string
          minLength: 1
          description: A JSON object from cell text to `usable` or `unusable`.
        siteMapping:
          type: string
          minLength: 1
          description: A JSON object from cell text to a site id, or null for a location
            in the default site.
        skipInvalidRows:
          type: boolean
          default: false
          description: Import the other rows, if `canSkipInvalidRows` is true.
        siteId:
          type: string
          format: uuid
        progressId:
          type: string
          format: uuid
          description: A new UUID, for `GET /imports/progress`.
        weekStart:
          type: string
          format: date
          description: 'For a grid whose headers are not full dates: the first day
            of its week.'
        clockFormat:
          enum:
          - 12_hour
          - 24_hour
          type: string
          x-spec-enum-id: a6eddfc63fbeb7b6
          description: Without it, 9:00 to 5:00 gives `time_ambiguous`.
        shiftCodeMapping:
          type: string
          minLength: 1
          description: A JSON object from each of `shiftCodes` to a time range or
            `off`.
      required:
      - file
    ShiftImportResult:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isImported:
          type: boolean
          description: False for a dry run, or if errors refused the file.
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        unappliedCount:
          type: integer
          description: Cells whose value the import does not apply.
        errorCount:
          type: integer
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
        invalidRows:
          type: array
          items:
            $ref: '#/components/schemas/InvalidRow'
        canSkipInvalidRows:
          type: boolean
        skippedCount:
          type: integer
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
        statusValues:
          type: array
          items:
            $ref: '#/components/schemas/StatusValue'
        siteValues:
          type: array
          items:
            $ref: '#/components/schemas/SiteValue'
          description: Site and location cells that name no site.
        hasHeader:
          type: boolean
        assumedEncoding:
          type: string
          nullable: true
          description: Null unless `encoding` applied.
        encodingExample:
          type: string
          nullable: true
          description: A cell that depends on it.
        importFields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
        sheetName:
          type: string
          nullable: true
        sheetNames:
          type: array
          items:
            type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        columnMapping:
          type: object
          additionalProperties:
            type: integer
            nullable: true
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
        ambiguousDate:
          type: string
          nullable: true
          description: An example, if every date in the file fits both orders.
        preview:
          type: array
          items:
            $ref: '#/components/schemas/ShiftPreviewRow'
        removedCount:
          type: integer
          description: Imported shifts on a day that is now off or leave.
        shiftCodes:
          type: array
          items:
            $ref: '#/components/schemas/ShiftCode'
          description: Cells such as Early, where times were expected.
      required:
      - ambiguousDate
      - assumedEncoding
      - canSkipInvalidRows
      - columnMapping
      - columns
      - createdCount
      - dateOrder
      - encodingExample
      - errorCount
      - errors
      - hasHeader
      - importFields
      - invalidRows
      - isImported
      - preview
      - removedCount
      - rowCount
      - sheetName
      - sheetNames
      - shiftCodes
      - siteValues
      - skippedCount
      - skippedRows
      - statusValues
      - unappliedCount
      - unchangedCount
      - updatedCount
    ShiftPreview:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        userId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        start:
          type: string
          format: date-time
          readOnly: true
        end:
          type: string
          format: date-time
          readOnly: true
      required:
      - end
      - siteId
      - start
      - userId
    ShiftPreviewRow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        action:
          enum:
          - create
          - update
          - keep
          - remove
          type: string
          x-spec-enum-id: db3406dbf6783823
        differences:
          type: array
          items:
            $ref: '#/components/schemas/Difference'
        record:
          $ref: '#/components/schemas/ShiftPreview'
        replacedShifts:
          type: array
          items:
            $ref: '#/components/schemas/ShiftPreview'
      required:
      - action
      - differences
      - record
      - replacedShifts
      - row
    ShownRestrictionRequest:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        code:
          enum:
          - archived
          - blocking_issue
          - asset_missing
          - certificate_missing
          - certificate_expired
          - qualification_missing
          - qualification_expired
          - never_inspected
          - inspection_overdue
          - reinspection_due
          - open_issue
          - certificate_due
          - qualification_due
          - reserved
          type: string
          x-spec-enum-id: da7bf6fbd4732dbd
        level:
          enum:
          - blocking
          - check_required
          - advisory
          type: string
          x-spec-enum-id: 691ce2164f445c7c
        refId:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          description: That of the issue that `refId` names.
      required:
      - code
      - level
    Sighting:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        seenAt:
          type: string
          format: date-time
        seenIn:
          enum:
          - inspection
          - loan
          - transfer
          - stocktake
          type: string
          x-spec-enum-id: 86e2cb8f9b0c8423
        siteId:
          type: string
          format: uuid
          nullable: true
          description: Null for an unverified inspection.
        location:
          type: string
      required:
      - location
      - seenAt
      - seenIn
      - siteId
    Site:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        radiusM:
          type: integer
          readOnly: true
        timeZone:
          type: string
          readOnly: true
      required:
      - address
      - id
      - lat
      - lng
      - name
      - orgId
      - radiusM
      - timeZone
    SiteComparison:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        sites:
          type: array
          items:
            $ref: '#/components/schemas/SiteMetrics'
      required:
      - sites
    SiteInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          nullable: true
          default: ''
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 50000
          minimum: 10
          default: 150
        timeZone:
          type: string
          minLength: 1
          default: Europe/London
          maxLength: 64
      required:
      - lat
      - lng
      - name
    SiteMetrics:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        id:
          type: string
          format: uuid
        assetCount:
          type: integer
          description: Unarchived now, as are those of the next two counts.
        checkRequiredCount:
          type: integer
        blockedCount:
          type: integer
        assignedCount:
          type: integer
        missedCount:
          type: integer
        inspectionCount:
          type: integer
        failedCount:
          type: integer
        downtime:
          $ref: '#/components/schemas/AssetDuration'
      required:
      - assetCount
      - assignedCount
      - blockedCount
      - checkRequiredCount
      - downtime
      - failedCount
      - id
      - inspectionCount
      - missedCount
    SiteValue:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        value:
          type: string
        rowCount:
          type: integer
        siteId:
          type: string
          format: uuid
          nullable: true
          description: The site that a user has mapped it to.
      required:
      - rowCount
      - siteId
      - value
    SkippedRow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        reason:
          enum:
          - repeated_header
          - total
          - heading
          - repeated_row
          - zero_quantity
          - day_off
          - leave
          - break
          - cancelled
          - unassigned
          - user_cannot_sign_in
          - user_deactivated
          - user_erased
          - former_employee
          - invalid
          type: string
          x-spec-enum-id: 443ab7bc0c5df441
        text:
          type: string
      required:
      - reason
      - row
      - text
    StarterCategory:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
        icon:
          type: string
        templateNames:
          type: array
          items:
            type: string
      required:
      - icon
      - name
      - templateNames
    StarterSelectionRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        names:
          type: array
          items:
            enum:
            - Access platforms
            - Excavators and dumpers
            - Fire extinguishers
            - Gas detectors
            - Harnesses
            - Ladders
            - Lift trucks
            - Lifting accessories
            - Pallet trucks
            - Power tools
            - Telehandlers
            - Tower scaffolds
            - Vans
            type: string
            x-spec-enum-id: 881fbe7fd6d6c288
          maxItems: 13
          minItems: 1
      required:
      - names
    StatusValue:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        value:
          type: string
        rowCount:
          type: integer
        meaning:
          enum:
          - usable
          - unusable
          type: string
          x-spec-enum-id: b3322ba922b27cef
        isRecognised:
          type: boolean
          description: It is a known usable value, or a user has mapped it.
      required:
      - isRecognised
      - meaning
      - rowCount
      - value
    Stocktake:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        location:
          type: string
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        recordedOffline:
          type: boolean
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        submittedAt:
          type: string
          format: date-time
          readOnly: true
        foundCount:
          type: integer
          readOnly: true
          description: Scanned and listed there.
        missingAssetIds:
          type: array
          items:
            type: string
            format: uuid
            title: Missing asset ids
          readOnly: true
        unexpectedAssetIds:
          type: array
          items:
            type: string
            format: uuid
            title: Unexpected asset ids
          readOnly: true
        onLoanCount:
          type: integer
          readOnly: true
          description: Listed there, not scanned, and on loan.
      required:
      - authorId
      - clientId
      - foundCount
      - id
      - location
      - missingAssetIds
      - onLoanCount
      - receivedAt
      - recordedOffline
      - siteId
      - startedAt
      - submittedAt
      - unexpectedAssetIds
    StocktakeInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        siteId:
          type: string
          format: uuid
        location:
          type: string
          nullable: true
          default: ''
          description: Within the site.
          maxLength: 120
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          description: Those scanned. With `recordedOffline`, an unknown id is omitted.
          maxItems: 20000
        startedAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
      required:
      - assetIds
      - clientId
      - siteId
      - startedAt
      - submittedAt
    StocktakeSummary:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        location:
          type: string
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        recordedOffline:
          type: boolean
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        submittedAt:
          type: string
          format: date-time
          readOnly: true
        foundCount:
          type: integer
          readOnly: true
        missingCount:
          type: integer
          readOnly: true
        unexpectedCount:
          type: integer
          readOnly: true
      required:
      - authorId
      - clientId
      - foundCount
      - id
      - location
      - missingCount
      - receivedAt
      - recordedOffline
      - siteId
      - startedAt
      - submittedAt
      - unexpectedCount
    SuspectRegion:
      type: object
      description: A rectangle in fractions of the width and height of the upright
        photo.
      properties:
        photoIndex:
          type: integer
        photoAspectRatio:
          type: number
          format: double
          description: The photo's width divided by its height.
        left:
          type: number
          format: double
        top:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - left
      - photoAspectRatio
      - photoIndex
      - top
      - width
    SyncPage:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        cursor:
          type: string
          readOnly: true
        scopes:
          type: array
          items:
            $ref: '#/components/schemas/SyncScope'
        user:
          allOf:
          - $ref: '#/components/schemas/SyncUser'
          description: The requesting user, whose role and teams determine `scopes`.
        hasMore:
          type: boolean
        epoch:
          type: string
          format: uuid
          description: Changes when the database is restored from a backup.
        fullPullRowCount:
          type: integer
          nullable: true
          description: Set on the first page of a full pull. Rows that it does not
            resend are obsolete.
        serverTime:
          type: string
          format: date-time
          readOnly: true
          description: Devices expire sent records by this clock.
      required:
      - changes
      - cursor
      - epoch
      - fullPullRowCount
      - hasMore
      - scopes
      - serverTime
      - user
    SyncScope:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
        cursor:
          type: string
          readOnly: true
        startsFullPull:
          type: boolean
          description: The stored rows of the scope that this pull does not resend
            are obsolete.
      required:
      - cursor
      - name
      - startsFullPull
    SyncUser:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        name:
          type: string
        email:
          type: string
          format: email
        role:
          enum:
          - staff
          - supervisor
          - admin
          type: string
          x-spec-enum-id: a87dd848e206cc98
        teamIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - email
      - name
      - role
      - teamIds
    Team:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
      - orgId
    Template:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        version:
          type: integer
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItem'
          readOnly: true
        needsReview:
          type: boolean
          readOnly: true
        archivedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - archivedAt
      - id
      - items
      - name
      - needsReview
      - orgId
      - version
    TemplateInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes `id`. A repeat returns the stored row with 200.
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItemRequest'
      required:
      - items
      - name
    TemplateItem:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 300
        type:
          enum:
          - pass_fail
          - number
          - text
          - photo
          type: string
          x-spec-enum-id: 48dbb81619b75128
        critical:
          type: boolean
          default: false
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          nullable: true
          default: ''
          maxLength: 20
        isMeter:
          type: boolean
          default: false
          description: The answer is the asset's meter reading. At most one number
            item has it.
        guidance:
          type: string
          nullable: true
          default: ''
          description: Shown while the item is answered.
          maxLength: 2000
      required:
      - id
      - label
      - type
    TemplateItemRequest:
      type: object
      description: Describes the content of a JSON column, which is stored exactly
        as the API returns it.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 300
        type:
          enum:
          - pass_fail
          - number
          - text
          - photo
          type: string
          x-spec-enum-id: 48dbb81619b75128
        critical:
          type: boolean
          default: false
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          nullable: true
          default: ''
          maxLength: 20
        isMeter:
          type: boolean
          default: false
          description: The answer is the asset's meter reading. At most one number
            item has it.
        guidance:
          type: string
          nullable: true
          default: ''
          description: Shown while the item is answered.
          maxLength: 2000
      required:
      - id
      - label
      - type
    TemporaryPasswordRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        temporaryPassword:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 256
      required:
      - temporaryPassword
    Transfer:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        location:
          type: string
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        recordedOffline:
          type: boolean
          readOnly: true
        assetIds:
          type: array
          items:
            type: string
            format: uuid
            title: Asset ids
          readOnly: true
        supersededAssetIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: Not moved, because a later move is stored.
        movedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - assetIds
      - authorId
      - clientId
      - id
      - location
      - movedAt
      - receivedAt
      - recordedOffline
      - siteId
      - supersededAssetIds
    TransferInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
        recordedOffline:
          type: boolean
          default: false
        siteId:
          type: string
          format: uuid
        location:
          type: string
          nullable: true
          default: ''
          description: Within the site.
          maxLength: 120
        assetIds:
          type: array
          items:
            type: string
            format: uuid
          description: With `recordedOffline`, an unknown id is omitted.
          maxItems: 5000
          minItems: 1
        movedAt:
          type: string
          format: date-time
          description: Device time. Used only with `recordedOffline`.
      required:
      - assetIds
      - clientId
      - siteId
    UnassignedSelectionRequest:
      type: object
      description: Takes exactly one of `assigneeUserId` and `teamId`.
      properties:
        assigneeUserId:
          type: string
          format: uuid
          nullable: true
        teamId:
          type: string
          format: uuid
          nullable: true
        assignmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
      required:
      - assignmentIds
    UsageWeek:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        startDate:
          type: string
          format: date
        loanHours:
          type: number
          format: double
        meterUsage:
          type: number
          format: double
          description: What that week's readings added, in the asset's unit.
      required:
      - loanHours
      - meterUsage
      - startDate
    User:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        email:
          type: string
          nullable: true
          readOnly: true
          description: Null when Staff read a colleague.
        role:
          enum:
          - staff
          - supervisor
          - admin
          type: string
          x-spec-enum-id: a87dd848e206cc98
          readOnly: true
        teamIds:
          type: array
          items:
            type: string
            format: uuid
            title: Team ids
          readOnly: true
        active:
          type: boolean
          readOnly: true
        company:
          type: string
          readOnly: true
        phone:
          type: string
          nullable: true
          readOnly: true
          description: Null when Staff read a colleague.
        canSignIn:
          type: boolean
          readOnly: true
        status:
          enum:
          - invited
          - temporary_password
          - active
          - no_sign_in
          - deactivated
          - erased
          - null
          type: string
          x-spec-enum-id: d167ef1f082421a7
          nullable: true
          readOnly: true
          description: Null unless an Admin reads it.
        invitationExpiresAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: Null unless an Admin reads it.
        hasInvitationFailed:
          type: boolean
          nullable: true
          readOnly: true
          description: Whether the last attempt to email their invitation failed.
            Null unless an Admin reads it.
        biometricEnabled:
          type: boolean
          nullable: true
          readOnly: true
          description: Null unless an Admin or the user reads it.
        pushTokens:
          type: array
          items:
            type: string
          nullable: true
          readOnly: true
          description: Null unless the user reads it.
      required:
      - active
      - biometricEnabled
      - canSignIn
      - company
      - email
      - hasInvitationFailed
      - id
      - invitationExpiresAt
      - name
      - orgId
      - phone
      - pushTokens
      - role
      - status
      - teamIds
    UserImportRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          default: day_first
          description: Applies if the file fits both orders.
        sheetName:
          type: string
          minLength: 1
        encoding:
          type: string
          minLength: 1
          default: windows-1252
          description: 'For text that has no byte order mark and is not UTF-8: windows-1250,
            windows-1251, windows-1252, windows-1253, windows-1254, windows-1255,
            windows-1256, windows-1257, windows-1258, iso-8859-1, iso-8859-2, iso-8859-15,
            macintosh, cp850, gb18030, shift_jis, utf-8, utf-16.'
        hasHeader:
          type: boolean
          nullable: true
          description: Detected by default.
        columnMapping:
          type: string
          minLength: 1
          description: A JSON object from field name to column index (from 0), header
            or null. A repeatable field also takes a list.
        statusMapping:
          type: string
          minLength: 1
          description: A JSON object from cell text to `usable` or `unusable`.
        siteMapping:
          type: string
          minLength: 1
          description: A JSON object from cell text to a site id, or null for a location
            in the default site.
        skipInvalidRows:
          type: boolean
          default: false
          description: Import the other rows, if `canSkipInvalidRows` is true.
        siteId:
          type: string
          format: uuid
        progressId:
          type: string
          format: uuid
          description: A new UUID, for `GET /imports/progress`.
        allowPromotions:
          type: boolean
          default: false
          description: Let the file raise a stored user's role.
      required:
      - file
    UserImportResult:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        isImported:
          type: boolean
          description: False for a dry run, or if errors refused the file.
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        unappliedCount:
          type: integer
          description: Cells whose value the import does not apply.
        errorCount:
          type: integer
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
        invalidRows:
          type: array
          items:
            $ref: '#/components/schemas/InvalidRow'
        canSkipInvalidRows:
          type: boolean
        skippedCount:
          type: integer
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
        statusValues:
          type: array
          items:
            $ref: '#/components/schemas/StatusValue'
        siteValues:
          type: array
          items:
            $ref: '#/components/schemas/SiteValue'
          description: Site and location cells that name no site.
        hasHeader:
          type: boolean
        assumedEncoding:
          type: string
          nullable: true
          description: Null unless `encoding` applied.
        encodingExample:
          type: string
          nullable: true
          description: A cell that depends on it.
        importFields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
        sheetName:
          type: string
          nullable: true
        sheetNames:
          type: array
          items:
            type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        columnMapping:
          type: object
          additionalProperties:
            type: integer
            nullable: true
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
        ambiguousDate:
          type: string
          nullable: true
          description: An example, if every date in the file fits both orders.
        preview:
          type: array
          items:
            $ref: '#/components/schemas/UserPreviewRow'
        invitationCount:
          type: integer
          description: A dry run sends none of them.
        newBorrowerCount:
          type: integer
        withheldPromotionCount:
          type: integer
          description: Roles that `allowPromotions` would raise.
        elevatedUsers:
          type: array
          items:
            $ref: '#/components/schemas/UserPreview'
          description: Everyone who becomes a Supervisor or Admin.
        namesakeNames:
          type: array
          items:
            type: string
          description: New users whose name a stored user has, with another address.
        newTeamNames:
          type: array
          items:
            type: string
        newQualificationTypeNames:
          type: array
          items:
            type: string
      required:
      - ambiguousDate
      - assumedEncoding
      - canSkipInvalidRows
      - columnMapping
      - columns
      - createdCount
      - dateOrder
      - elevatedUsers
      - encodingExample
      - errorCount
      - errors
      - hasHeader
      - importFields
      - invalidRows
      - invitationCount
      - isImported
      - namesakeNames
      - newBorrowerCount
      - newQualificationTypeNames
      - newTeamNames
      - preview
      - rowCount
      - sheetName
      - sheetNames
      - siteValues
      - skippedCount
      - skippedRows
      - statusValues
      - unappliedCount
      - unchangedCount
      - updatedCount
      - withheldPromotionCount
    UserPreview:
      type: object
      description: A read-only model representation. List a foreign key in `Meta.fields`
        as `<name>_id`.
      properties:
        name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        role:
          enum:
          - staff
          - supervisor
          - admin
          type: string
          x-spec-enum-id: a87dd848e206cc98
          readOnly: true
        company:
          type: string
          readOnly: true
        canSignIn:
          type: boolean
          readOnly: true
      required:
      - canSignIn
      - company
      - email
      - name
      - role
    UserPreviewRow:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        row:
          type: integer
        action:
          enum:
          - create
          - update
          - keep
          - remove
          type: string
          x-spec-enum-id: db3406dbf6783823
        differences:
          type: array
          items:
            $ref: '#/components/schemas/Difference'
        record:
          $ref: '#/components/schemas/UserPreview'
        teamNames:
          type: array
          items:
            type: string
        qualifications:
          type: array
          items:
            $ref: '#/components/schemas/QualificationPreview'
      required:
      - action
      - differences
      - qualifications
      - record
      - row
      - teamNames
    Utilisation:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        hours:
          type: number
          format: double
        assetCount:
          type: integer
        mostFrequentAssets:
          type: array
          items:
            $ref: '#/components/schemas/AssetFrequency'
        rate:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null if the denominator is zero.
        idleAssetCount:
          type: integer
          description: Neither lent nor run on a meter in the period.
        meterHours:
          type: number
          format: double
          description: Run on hour meters. `hours` is the time on loan.
        meteredAssetCount:
          type: integer
          description: For these, `rate` counts only `meterHours`.
      required:
      - assetCount
      - hours
      - idleAssetCount
      - meterHours
      - meteredAssetCount
      - mostFrequentAssets
      - rate
    Visit:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        id:
          type: string
          format: uuid
          description: '`GET /certificates?visitId=` lists its certificates.'
        certificateCount:
          type: integer
      required:
      - certificateCount
      - id
    VisitAssetRequest:
      type: object
      description: '`expiresOn` and `reference` replace those of the visit.'
      properties:
        assetId:
          type: string
          format: uuid
        expiresOn:
          type: string
          format: date
        reference:
          type: string
          minLength: 1
          maxLength: 120
        defects:
          type: array
          items:
            $ref: '#/components/schemas/DefectInputRequest'
          maxItems: 20
      required:
      - assetId
    VisitInputRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeat stores nothing and gives 200.
        replacedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `clientId`s of earlier attempts. What they stored is withdrawn
            or corrected.
          maxItems: 50
        reference:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        documentKeys:
          type: array
          items:
            type: string
            format: uuid
          description: Uploaded media of the kind `document`.
          maxItems: 10
        certificateTypeId:
          type: string
          format: uuid
        examinedOn:
          type: string
          format: date
        expiresOn:
          type: string
          format: date
          description: It is valid to the end of this day at the asset's site.
        examinerName:
          type: string
          minLength: 1
          maxLength: 120
        examinerCompany:
          type: string
          nullable: true
          default: ''
          maxLength: 120
        assets:
          type: array
          items:
            $ref: '#/components/schemas/VisitAssetRequest'
          maxItems: 500
          minItems: 1
      required:
      - assets
      - certificateTypeId
      - clientId
      - examinedOn
      - examinerName
      - expiresOn
    VoidRequest:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    WriteOffCount:
      type: object
      description: '`validated_data` keeps snake_case keys. Use `validators=` in place
        of `validate_<field>` methods.'
      properties:
        outcome:
          enum:
          - lost
          - stolen
          - destroyed
          type: string
          x-spec-enum-id: 25b88e7cc4ad27f7
        count:
          type: integer
      required:
      - count
      - outcome
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    apiKey:
      type: apiKey
      in: header
      name: Authorization
      description: '`Api-Key <key>`'
