-- +goose Up
CREATE TABLE catalog_revisions (
  id TINYINT NOT NULL PRIMARY KEY,
  revision BIGINT NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Catalog ids are VARBINARY: a text collation would ignore case or trailing spaces.
CREATE TABLE media_items (
  id VARBINARY(128) NOT NULL PRIMARY KEY,
  type ENUM('movie', 'tv', 'album', 'game', 'book') NOT NULL,
  title VARCHAR(500) NOT NULL,
  poster_url VARCHAR(1000) NOT NULL,
  overview TEXT NOT NULL,
  release_date DATE NULL,
  release_date_precision ENUM('day', 'month', 'year', 'unknown') NOT NULL,
  popularity FLOAT NOT NULL,
  external_ids VARCHAR(1000) NOT NULL,
  steam_app_id VARBINARY(20) NULL,
  content_hash BINARY(16) NULL,
  revision BIGINT NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  KEY media_items_steam_app_id (steam_app_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE people (
  id VARBINARY(128) NOT NULL PRIMARY KEY,
  role ENUM('director', 'actor', 'author', 'musician') NOT NULL,
  name VARCHAR(500) NOT NULL,
  normalized_name VARBINARY(255) NOT NULL,
  image_url VARCHAR(1000) NOT NULL,
  popularity FLOAT NOT NULL,
  content_hash BINARY(16) NULL,
  revision BIGINT NOT NULL,
  KEY people_normalized_name (normalized_name)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- person_id has no foreign key: a catalog file may list a title before its people.
CREATE TABLE credits (
  media_item_id VARBINARY(128) NOT NULL,
  position SMALLINT NOT NULL,
  person_id VARBINARY(128) NOT NULL,
  role ENUM('director', 'actor', 'author', 'musician') NOT NULL,
  latest_release_date DATE NOT NULL,
  PRIMARY KEY (media_item_id, position),
  KEY credits_person_works (person_id, latest_release_date)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE releases (
  media_item_id VARBINARY(128) NOT NULL,
  position INT NOT NULL,
  kind ENUM('theatrical', 'digital', 'episode', 'album', 'game', 'book') NOT NULL,
  season INT NULL,
  episode INT NULL,
  region VARCHAR(2) NOT NULL,
  title VARCHAR(500) NOT NULL,
  date DATE NULL,
  date_precision ENUM('day', 'month', 'year', 'unknown') NOT NULL,
  previous_date DATE NULL,
  date_changed_on DATE NULL,
  latest_episode_date DATE NULL,
  PRIMARY KEY (media_item_id, position),
  KEY releases_date (date)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE providers (
  media_item_id VARBINARY(128) NOT NULL,
  region CHAR(2) NOT NULL,
  position INT NOT NULL,
  name VARCHAR(200) NOT NULL,
  offer ENUM('subscription', 'free', 'rent', 'buy') NOT NULL,
  url VARCHAR(1000) NOT NULL,
  PRIMARY KEY (media_item_id, region, position)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The primary key orders the releases as the list of upcoming titles prefers them.
CREATE TABLE upcoming_releases (
  type ENUM('movie', 'tv', 'album', 'game', 'book') NOT NULL,
  is_exact BOOLEAN NOT NULL,
  popularity FLOAT NOT NULL,
  period_end DATE NOT NULL,
  media_item_id VARBINARY(128) NOT NULL,
  PRIMARY KEY (type, is_exact, popularity DESC, period_end, media_item_id),
  KEY upcoming_releases_media_item_id (media_item_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE upcoming_releases, providers, releases, credits, people, media_items, catalog_revisions;
