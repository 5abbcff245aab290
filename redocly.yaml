extends: [recommended-strict]

apis:
  kinpact:
    root: server/openapi.yaml

rules:
  # The API is private.
  info-license: off
  # `by-code` is no UUID, so /rounds/by-code/{code} never overlaps /rounds/{id}/...
  no-ambiguous-paths: off
  # The WebSocket upgrade succeeds with 101.
  operation-2xx-response: off
