#!/bin/sh
# Lets a Debug build reach Metro and the dev server over HTTP. Only the built Info.plist is edited,
# so a Release build has no App Transport Security exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Debug builds connect to Metro and the dev server.' "$plist_path"
fi
