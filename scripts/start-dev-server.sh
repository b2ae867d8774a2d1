#!/usr/bin/env bash
# Builds the server's binaries and runs the development one.
set -euo pipefail
cd "$(dirname "$0")"
echo 'Building the server. The first build takes 5 to 10 minutes; wait for "API ready".'
./run-cargo.sh build
exec ./run-cargo.sh run --quiet --bin eavemark-dev -- "$@"
