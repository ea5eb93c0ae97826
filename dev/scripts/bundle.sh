#!/bin/sh
# Builds the release bundle of one platform (ios or android) and compiles it to Hermes bytecode,
# with the options that Xcode and Gradle use.
set -eu

platform=$1
output_directory=build/$platform
bundle_path=$output_directory/index.bundle

mkdir -p "$output_directory"
react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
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
case $platform in
  # The value of `hermesFlags` in android/app/build.gradle.
  android) hermes_flags='-O -output-source-map -fstrip-function-names' ;;
  *) hermes_flags='-O' ;;
esac
"node_modules/hermes-compiler/hermesc/$hermesc_directory/hermesc" -w -emit-binary $hermes_flags \
  -out "$output_directory/index.hbc" "$bundle_path"
wc -c "$output_directory/index.hbc"
