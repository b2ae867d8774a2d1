#!/usr/bin/env bash
# Builds the release bundle of each platform, and checks its sources and its bytecode size.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly max_bytecode_bytes=5500000
readonly output_directory=build/bundles
case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

# Reads an indexed source map, and prints its sources relative to the repository.
list_sources() {
  node --print 'JSON.parse(fs.readFileSync(0)).sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(".", source))
    .join("\n")'
}

mkdir -p "$output_directory"
# One platform at a time: each load of metro.config.js empties NativeWind's compiled CSS.
for platform in ios android; do
  bundle=$output_directory/$platform.jsbundle
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"

  sources=$(list_sources <"$bundle.map")
  grep --quiet '^src/app/App.tsx$' <<<"$sources"
  if grep -E '^(dev|test|e2e)/|^src/.*/tests/' <<<"$sources"; then
    echo "The release bundle contains the development files above: platform=$platform" >&2
    exit 1
  fi

  if ! grep --quiet --fixed-strings '"bg-primary":' "$bundle"; then
    echo "The release bundle lacks NativeWind's compiled styles: platform=$platform" >&2
    exit 1
  fi

  "$hermesc" -O -w -emit-binary -output-source-map -out "$bundle.hbc" "$bundle"
  bytecode_bytes=$(wc -c <"$bundle.hbc")
  echo "platform=$platform bytecode_bytes=$bytecode_bytes max_bytecode_bytes=$max_bytecode_bytes"
  ((bytecode_bytes <= max_bytecode_bytes))
done
