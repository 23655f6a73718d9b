#!/usr/bin/env bash
# Makes a backup whenever the newest is a day old, so that restarts neither skip nor repeat one.
set -u
while true; do
  recent=$(find "${BACKUP_DIR:?}" -mindepth 1 -maxdepth 1 -name '????-??-??T??????Z' -mtime -1)
  [[ -n $recent ]] || bash "$(dirname "$0")/backup.sh" || echo "The backup failed. Trying again in 10 minutes." >&2
  sleep 600
done
