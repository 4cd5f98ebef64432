openapi: 3.0.3
info:
  title: Pet breed recognition service
  version: 0.2.0
  description: Tells which cat or dog breeds a photo looks like. The photo is never kept.
paths:
  /identify:
    post:
      operationId: identify
      summary: Name the species and the breeds that a photo looks most like
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo:
                  type: string
                  format: binary
                  description: >-
                    A JPEG, PNG, WebP or AVIF file of at most 15 MB and 60 megapixels (16-bit PNG:
                    45; AVIF: 25, or 18 with over 8 bits), and at most 30,000 pixels on a side.
                    It is read by content, whatever its name or declared type.
      responses:
        '200':
          description: The answer. With species "none" there are no candidates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Identification' }
        default:
          description: The photo was not identified, for the cause that the body names.
          headers:
            Retry-After:
              description: With status 429 or 503, the seconds to wait before the next try.
              schema: { type: integer }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Failure' }
  /health:
    get:
      operationId: health
      summary: Check that the server is up, which implies that its model is ready
      responses:
        '200':
          description: The server is up.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
components:
  schemas:
    Identification:
      type: object
      required: [species, candidates]
      properties:
        species: { type: string, enum: [cat, dog, none] }
        candidates:
          type: array
          items:
            type: object
            required: [name, confidence]
            properties:
              name:
                type: string
                minLength: 1
                maxLength: 80
                description: >-
                  A breed's English name or, for a dog, "Mixed Breed". When that is first, the
                  other candidates are the breeds that the dog resembles, and each scores the
                  chance of a mix times that breed's share of the breeds' scores.
              confidence: { type: number, minimum: 0, maximum: 1 }
    Failure:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code:
              type: string
              enum:
                - missing_photo # 400
                - empty_photo # 400
                - malformed_request # 400
                - origin_not_allowed # 403
                - not_found # 404
                - method_not_allowed # 405
                - upload_timeout # 408
                - photo_too_large # 413
                - too_many_pixels # 413
                - not_multipart # 415
                - not_an_image # 415
                - heic_unsupported # 415
                - unsupported_format # 415
                - damaged_photo # 422
                - rate_limited # 429
                - internal_error # 500
                - busy # 503
            message: { type: string }
