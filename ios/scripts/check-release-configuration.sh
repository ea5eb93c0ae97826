#!/bin/sh
# Xcode build phase. Stops a release build before compilation when .env is wrong.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_path=${ENVFILE:-.env}

if ! grep -qsE "^API_URL=[\"']?https://" "$env_path"; then
  echo "error: API_URL in $env_path must be an https:// URL. See docs/building.md." >&2
  exit 1
fi

if grep -qvE '^(API_URL=|#|[[:space:]]*$)' "$env_path"; then
  echo "error: $env_path must define only API_URL, because the app embeds every variable in it." >&2
  exit 1
fi
