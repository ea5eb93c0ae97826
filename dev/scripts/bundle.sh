#!/bin/sh
# Builds the release bundle of one platform (ios or android) and compiles it to Hermes bytecode.
set -eu

platform=$1
output_directory=build/$platform
bundle_path=$output_directory/index.bundle

mkdir -p "$output_directory"
react-native bundle --platform "$platform" --dev false --entry-file index.js \
  --bundle-output "$bundle_path" --assets-dest "$output_directory" \
  --sourcemap-output "$bundle_path.map"

# The source map lists the absolute path of every bundled module.
if grep -qF "$(pwd -P)/dev/" "$bundle_path.map"; then
  echo "The $platform release bundle contains a module from dev/." >&2
  exit 1
fi

case $(uname) in
  Darwin) hermesc_directory=osx-bin ;;
  *) hermesc_directory=linux64-bin ;;
esac
"node_modules/hermes-compiler/hermesc/$hermesc_directory/hermesc" -O -w -emit-binary \
  -output-source-map -out "$output_directory/index.hbc" "$bundle_path"
wc -c "$output_directory/index.hbc"
