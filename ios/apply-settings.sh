#!/bin/bash
# Copies the version from package.json and the keys from .env into the built Info.plist.
set -euo pipefail

cd "$SRCROOT/.."
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [[ "$CONFIGURATION" == Debug ]]; then
  # Metro and the emulators are served over HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
else
  "$NODE_BINARY" scripts/printNativeSettings.js ios --check-release > /dev/null
fi

settings=$("$NODE_BINARY" scripts/printNativeSettings.js ios)
read_setting() { plutil -extract "$1" raw -o - - <<< "$settings"; }

plutil -replace CFBundleShortVersionString -string "$(read_setting versionName)" "$plist"
plutil -replace CFBundleVersion -string "$(read_setting versionCode)" "$plist"
plutil -replace GoogleMapsAPIKey -string "$(read_setting googleMapsApiKey)" "$plist"
plutil -replace bugsnag -json "{\"apiKey\": \"$(read_setting bugsnagApiKey)\"}" "$plist"
