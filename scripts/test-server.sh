#!/usr/bin/env bash
# Runs the server's tests. They create their own databases through the one at DATABASE_URL.
set -euo pipefail
cd "$(dirname "$0")"
./run-cargo.sh run --bin eavemark-dev -- --create-database-only
./run-cargo.sh test "$@"
