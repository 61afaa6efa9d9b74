#!/bin/sh
# Xcode build phase. A release build needs an HTTPS pack host and allows no cleartext HTTP.
set -eu

if [ "$CONFIGURATION" != "Release" ]; then
  exit 0
fi

if ! grep -Eqs "^(export +)?PACK_BASE_URL *= *[\"']?https://[A-Za-z0-9]" "$SRCROOT/../.env.production"; then
  echo "error: PACK_BASE_URL in .env.production must be an https:// URL" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
