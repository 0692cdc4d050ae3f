#!/bin/bash
# An Xcode build phase. Only a debug build may use cleartext HTTP, and only on the local network.
set -euo pipefail

if [[ $CONFIGURATION == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts
fi
