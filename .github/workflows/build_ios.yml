name: Build for iOS

on: workflow_dispatch

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: pod install
        working-directory: ios
      - name: Build for the simulator, which needs no signing
        working-directory: ios
        run: >-
          xcodebuild -workspace Larch.xcworkspace -scheme Larch -configuration Release
          -destination 'generic/platform=iOS Simulator' -derivedDataPath build/derived_data
          CODE_SIGNING_ALLOWED=NO build
      - run: tar -czf Larch.app.tar.gz -C ios/build/derived_data/Build/Products/Release-iphonesimulator Larch.app
      - uses: actions/upload-artifact@v4
        with:
          name: larch-ios-simulator
          path: Larch.app.tar.gz
