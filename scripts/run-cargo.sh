#!/usr/bin/env bash
# Runs Cargo in server/, with the local default for DATABASE_URL.
set -euo pipefail
cd "$(dirname "$0")/../server"
export DATABASE_URL=${DATABASE_URL:-postgres://postgres@localhost/eavemark}
exec cargo "$@"
