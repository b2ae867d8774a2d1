#!/usr/bin/env bash
# Rewrites server/.sqlx/ by compiling the server against a temporary, migrated database.
set -euo pipefail
cd "$(dirname "$0")/../server"

database_url=${DATABASE_URL:-postgres://postgres@localhost/eavemark}
server_url=${database_url%/*}
database_name=eavemark_prepare_$$

psql --quiet "$server_url/postgres" --command "create database $database_name"
trap 'psql --quiet "$server_url/postgres" --command "drop database $database_name with (force)"' EXIT
cat migrations/*.sql | psql --quiet --set ON_ERROR_STOP=1 "$server_url/$database_name"

output_directory=$(mktemp -d)
touch src/lib.rs
DATABASE_URL=$server_url/$database_name SQLX_OFFLINE=false SQLX_OFFLINE_DIR=$output_directory \
  cargo check --lib
rm -rf .sqlx
mv "$output_directory" .sqlx
