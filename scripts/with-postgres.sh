#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL on loopback.
# Usage: scripts/with-postgres.sh npx vitest run --project server
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 <command> [arguments]" >&2
  exit 2
fi

bin=${PG_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)}
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL was not found. Install it (apt-get install postgresql) or set PG_BIN." >&2
  exit 1
fi

dir=$(mktemp -d)
owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$dir"
  owner=(runuser -u postgres --)
fi

run_pg() (
  cd "$dir"
  "${owner[@]}" "$bin/$1" -D "$dir/data" "${@:2}" >/dev/null
)

clean_up() {
  run_pg pg_ctl stop -m immediate 2>/dev/null || true
  rm -rf "$dir"
}
trap clean_up EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

run_pg initdb --username=test --auth=trust --encoding=UTF8 --locale=C --no-sync
run_pg pg_ctl start --wait --log="$dir/log" \
  -o "-h 127.0.0.1 -p $port -k $dir -c max_connections=300" || {
  cat "$dir/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://test@127.0.0.1:$port/postgres" "$@"
