version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - misspell
    - modernize
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        gin-only-in-httpapi:
          files:
            ['$all', '!**/internal/httpapi/**', '!**/internal/openapi/**', '!${base-path}/dev/**']
          deny: [{ pkg: github.com/gin-gonic/gin, desc: only httpapi handles HTTP requests }]
        no-gorm-in-httpapi:
          files: ['**/internal/httpapi/**', '!$test']
          deny: [{ pkg: gorm.io, desc: queries belong to the feature packages }]
        no-dev-code-in-production:
          files: ['$all', '!$test', '!${base-path}/dev/**']
          deny: [{ pkg: dueout.app/server/dev, desc: only dev/ and tests import dev/ }]
        imports-run-one-way:
          files: ['**/internal/**', '!**/internal/app/**', '!**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: dueout.app/server/internal/httpapi, desc: features do not know HTTP }
            - { pkg: dueout.app/server/internal/openapi, desc: features do not know HTTP }
    forbidigo:
      forbid:
        - pattern: '\.(AutoMigrate|Migrator)$'
          msg: goose owns the schema, and the Migrator of gorm.io/driver/mysql 1.5.7 has CVE-2026-142187
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dueout.app/server]
