#!/usr/bin/env bash
# Usage: restore.sh BACKUP_FOLDER
# Replaces the database and the photos with a backup. Stop the app first. A damaged backup changes nothing.
set -euo pipefail
backup=${1:?Name the backup folder to restore.}
: "${DATABASE_URL:?}" "${DATA_DIR:?}"

mkdir -p "$DATA_DIR"
aside=$(mktemp --directory "$DATA_DIR/restoring.XXXXXX")
trap 'rm -rf "$aside"' EXIT
tar --extract --file="$backup/photos.tar" --directory="$aside" --numeric-owner
pg_restore --no-owner --no-privileges --file="$aside/database.sql" "$backup/database.dump"

# Whole schemas go, since the database may have tables that are newer than the backup.
PGOPTIONS=--client-min-messages=warning psql "$DATABASE_URL" --no-psqlrc --quiet --output=/dev/null \
  --single-transaction --set=ON_ERROR_STOP=1 \
  --command='drop schema if exists public, drizzle cascade; create schema public' \
  --file="$aside/database.sql" --command=analyze

if [[ -e $DATA_DIR/photos ]]; then mv "$DATA_DIR/photos" "$aside/replaced"; fi
mv "$aside/photos" "$DATA_DIR/photos"
echo "Restored $backup"
