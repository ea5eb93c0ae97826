#!/bin/sh
# Xcode build phase. Adds the version, the debug network settings and the Firebase file to the app.
set -eu

info_plist_path=$TARGET_BUILD_DIR/$INFOPLIST_PATH
resources_directory=$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH
cd "$SRCROOT"

version=$("$NODE_BINARY" --print 'require("../package.json").version')
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist_path"

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'Debug builds connect to Metro and the dev server.' "$info_plist_path"
fi

# The Resources phase cannot list this file, because it fails on a missing one.
if [ -f GoogleService-Info.plist ]; then
  cp GoogleService-Info.plist "$resources_directory"
else
  rm -f "$resources_directory/GoogleService-Info.plist"
fi
