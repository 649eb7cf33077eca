#!/bin/bash
# Xcode build phase: writes the PDF viewer page and, for a release, the JavaScript bundle.
set -e

# Sets NODE_BINARY and EXPO_PUBLIC_API_URL from ios/.xcode.env and ios/.xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

export PROJECT_ROOT="$PROJECT_DIR/.."
cd "$PROJECT_ROOT"

"$NODE_BINARY" --import tsx scripts/buildPdfViewer.ts \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" --import tsx scripts/checkReleaseApiUrl.ts
fi

export ENTRY_FILE="$PWD/index.js"
export CLI_PATH="$PWD/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
