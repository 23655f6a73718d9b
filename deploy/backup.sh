#!/usr/bin/env bash
# Saves the database and the photos in a new folder of BACKUP_DIR, and prints its path. The app may keep running.
set -euo pipefail
: "${DATABASE_URL:?}" "${DATA_DIR:?}" "${BACKUP_DIR:?}"
keep_days=${BACKUP_KEEP_DAYS:-7}
if [[ ! $keep_days =~ ^[1-9][0-9]*$ ]]; then
  echo "BACKUP_KEEP_DAYS must be a whole number, 1 or more." >&2
  exit 2
fi
umask 077

mkdir -p "$BACKUP_DIR"
started=$(date +%s)
backup=$BACKUP_DIR/$(date --utc --date="@$started" +%Y-%m-%dT%H%M%SZ)
mkdir "$backup.partial"
trap 'rm -rf "$backup.partial"' EXIT

# Status 1 means that a photo came or went while tar was reading.
add_photos() { tar --append --file="$backup.partial/photos.tar" --directory="$DATA_DIR" "$@" photos || (($? == 1)); }

# Photos are taken before and after the dump, so that it names none that was deleted or added meanwhile.
add_photos
pg_dump --format=custom --file="$backup.partial/database.dump" "$DATABASE_URL"
add_photos --newer-mtime="@$((started - 1))" --warning=no-file-unchanged
sync "$backup.partial"/*
mv "$backup.partial" "$backup"

# Only after a success, so that a run of failures never leaves no backup at all.
find "$BACKUP_DIR" -mindepth 1 -maxdepth 1 -name '????-??-??T??????Z*' -mtime "+$((keep_days - 1))" -exec rm -rf {} +
echo "$backup"
