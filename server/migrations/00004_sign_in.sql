-- +goose Up
CREATE TABLE sessions (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  token_hash BINARY(32) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  UNIQUE KEY sessions_token_hash (token_hash),
  KEY sessions_expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- email has no foreign key: a code is sent before its account exists.
CREATE TABLE email_codes (
  email VARCHAR(254) NOT NULL,
  quota_index TINYINT NOT NULL,
  code_hash BINARY(32) NOT NULL,
  is_active BOOLEAN NOT NULL,
  attempt_count TINYINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (email, quota_index)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE identities (
  issuer VARBINARY(255) NOT NULL,
  subject VARBINARY(255) NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (issuer, subject),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE authorization_requests (
  state_hash BINARY(32) NOT NULL PRIMARY KEY,
  provider_id VARCHAR(32) NOT NULL,
  nonce VARCHAR(64) NOT NULL,
  code_verifier VARCHAR(128) NOT NULL,
  app_state VARBINARY(1020) NOT NULL,
  app_code_challenge VARCHAR(43) NOT NULL,
  app_redirect_uri VARCHAR(255) NOT NULL,
  expires_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE authorization_codes (
  code_hash BINARY(32) NOT NULL PRIMARY KEY,
  issuer VARBINARY(255) NOT NULL,
  subject VARBINARY(255) NOT NULL,
  email_owner_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  app_code_challenge VARCHAR(43) NOT NULL,
  app_redirect_uri VARCHAR(255) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  FOREIGN KEY (email_owner_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE link_tokens (
  token_hash BINARY(32) NOT NULL PRIMARY KEY,
  issuer VARBINARY(255) NOT NULL,
  subject VARBINARY(255) NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE link_tokens, authorization_codes, authorization_requests, identities, email_codes, sessions;
