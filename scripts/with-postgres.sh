#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL on loopback.
# TEST_PG_CTL is that server's pg_ctl command, for tests that stop and start it.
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

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
as_owner=(env -C "$dir" "${owner[@]}")
pg_ctl=("${as_owner[@]}" "$bin/pg_ctl" --silent -D "$dir/data" --log="$dir/log"
  -o "-h 127.0.0.1 -p $port -k $dir -c max_connections=300")

clean_up() {
  "${pg_ctl[@]}" stop -m immediate 2>/dev/null || true
  rm -rf "$dir"
}
trap clean_up EXIT

"${as_owner[@]}" "$bin/initdb" -D "$dir/data" \
  --username=test --auth=trust --encoding=UTF8 --locale=C --no-sync >/dev/null
"${pg_ctl[@]}" start || {
  cat "$dir/log" >&2
  exit 1
}

TEST_PG_CTL=$(printf '%q ' "${pg_ctl[@]}") \
  TEST_DATABASE_URL="postgres://test@127.0.0.1:$port/postgres" "$@"
