package: openapi
output: openapi.gen.go
generate:
  models: true
  gin-server: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [OIDC, IMDB, TMDB]
  prefer-skip-optional-pointer: true
additional-imports:
  - package: dueout.app/server/internal/apperror
  - package: dueout.app/server/internal/model
