# shellcheck shell=bash
# Runs the steps of .ci/run side by side, and prints the output of each in one piece.

logs=$(mktemp -d)
declare -A running=()

heading() { printf '\n== %s (at %d s)\n' "$*" "$SECONDS"; }

# Job control gives the step a process group, so that all of it can be stopped.
launch() {
  set -m
  "$@" </dev/null &
  set +m
  running[$!]=$*
}

# Starts a step whose output waits for `finish`.
start() {
  launch "$@" &>"$logs/next"
  mv "$logs/next" "$logs/$!"
}

# Starts a step whose output shows as it comes.
start_aloud() {
  heading "$@"
  launch "$@"
  aloud=$!
}

# Waits for every step that was started. If any failed, it names them and exits.
finish() {
  local pid failed=()
  for pid in ${aloud:-} "${!running[@]}"; do
    [[ -v running[$pid] ]] || continue
    wait "$pid" || failed+=("${running[$pid]}")
    kill -- "-$pid" 2>/dev/null || true
    if [[ -f $logs/$pid ]]; then
      heading "${running[$pid]}"
      cat "$logs/$pid"
    fi
    unset "running[$pid]"
  done
  ((${#failed[@]} > 0)) || return 0
  printf '\nFailed: %s\n' "${failed[@]}"
  exit 1
}

stop_steps() {
  local pid
  for pid in "${!running[@]}"; do kill -- "-$pid" 2>/dev/null || true; done
  wait
  rm -r "$logs"
}
trap stop_steps EXIT
