#!/bin/sh
# Fails when the OpenAPI file or the generated client differs from what the server's code produces.
set -eu

compute_checksums() {
  cksum server/openapi.yaml src/api/generated.ts
}

previous_checksums=$(compute_checksums)
npm run --silent generate:api
if [ "$(compute_checksums)" != "$previous_checksums" ]; then
  echo 'server/openapi.yaml or src/api/generated.ts was stale. Commit the regenerated files.' >&2
  exit 1
fi
