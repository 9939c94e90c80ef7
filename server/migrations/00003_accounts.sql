-- +goose Up
-- Every table with a user's data references users with ON DELETE CASCADE.
CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  email VARCHAR(254) NULL,
  premium_expires_at DATETIME(3) NULL,
  follow_revision BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY users_email (email)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE preferences (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  region CHAR(2) NOT NULL,
  feed_types VARCHAR(64) NOT NULL,
  notify_types VARCHAR(64) NOT NULL,
  notify_hour_local TINYINT NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  next_notify_at DATETIME(3) NULL,
  updated_at DATETIME(3) NOT NULL,
  KEY preferences_next_notify_at (next_notify_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE follows (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  target_kind ENUM('item', 'person') NOT NULL,
  target_id VARBINARY(128) NOT NULL,
  category ENUM('movie', 'tv', 'music', 'game', 'book') NOT NULL,
  state ENUM('active', 'completed', 'hidden') NOT NULL,
  origin ENUM('manual', 'import_library', 'import_playlist', 'import_wishlist') NOT NULL,
  notify BOOLEAN NOT NULL,
  revision BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3) NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE feedback (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  text TEXT NOT NULL,
  app_version VARCHAR(32) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE feedback, follows, preferences, users;
