#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a private PostgreSQL cluster, which is then removed.
set -euo pipefail

# Debian keeps the server's programs off the PATH.
for programs in /usr/lib/postgresql/*/bin; do
  PATH="$programs:$PATH"
done
if ! command -v initdb >/dev/null; then
  echo "PostgreSQL's initdb was not found. Install the PostgreSQL server." >&2
  exit 1
fi

# A short path, since it holds the cluster's only socket.
cluster=$(mktemp -d /tmp/gym-training-pg.XXXXXX)

# PostgreSQL refuses to run as root.
as_owner() (
  cd "$cluster"
  if ((EUID == 0)); then setpriv --reuid postgres --regid postgres --init-groups "$@"; else "$@"; fi
)
if ((EUID == 0)); then chown postgres "$cluster"; fi

remove_cluster() {
  trap '' INT TERM
  as_owner pg_ctl stop --pgdata data --mode immediate --silent || true
  rm -rf "$cluster"
}
trap remove_cluster EXIT
trap 'exit 1' INT TERM

as_owner initdb data --username postgres --auth trust --encoding UTF8 --no-locale --no-sync >/dev/null
as_owner pg_ctl start --pgdata data --log log --silent \
  --options "-c listen_addresses='' -c unix_socket_directories=$cluster -c port=5432 -c max_connections=300"

TEST_DATABASE_URL="postgres:///postgres?host=$cluster&port=5432&user=postgres" "$@"
