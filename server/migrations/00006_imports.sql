-- +goose Up
CREATE TABLE import_jobs (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('library', 'playlist', 'wishlist') NOT NULL,
  is_daily_sync BOOLEAN NOT NULL,
  status ENUM('pending', 'running', 'done', 'failed') NOT NULL,
  input MEDIUMTEXT NOT NULL,
  candidates MEDIUMTEXT NULL,
  selected_ids MEDIUMTEXT NULL,
  found INT NOT NULL,
  added INT NOT NULL,
  skipped INT NOT NULL,
  error VARCHAR(64) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  lease_expires_at DATETIME(3) NULL,
  KEY import_jobs_queue (status, created_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE wishlists (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  steam_id VARCHAR(17) NOT NULL,
  is_daily_sync_enabled BOOLEAN NOT NULL,
  game_count INT NOT NULL,
  synced_at DATETIME(3) NULL,
  next_sync_at DATETIME(3) NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE offered_games (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  steam_app_id VARBINARY(20) NOT NULL,
  is_declined BOOLEAN NOT NULL,
  PRIMARY KEY (user_id, steam_app_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE offered_games, wishlists, import_jobs;
