name: Build for Android

on: workflow_dispatch

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Restore the upload key, if the repository has one
        env:
          KEYSTORE_BASE64: ${{ secrets.LARCH_UPLOAD_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/upload.keystore"
            echo "ORG_GRADLE_PROJECT_LARCH_UPLOAD_STORE_FILE=$RUNNER_TEMP/upload.keystore" >>"$GITHUB_ENV"
          fi
      - run: ./gradlew assembleRelease bundleRelease
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_LARCH_UPLOAD_STORE_PASSWORD: ${{ secrets.LARCH_UPLOAD_STORE_PASSWORD }}
          ORG_GRADLE_PROJECT_LARCH_UPLOAD_KEY_ALIAS: ${{ secrets.LARCH_UPLOAD_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_LARCH_UPLOAD_KEY_PASSWORD: ${{ secrets.LARCH_UPLOAD_KEY_PASSWORD }}
      - uses: actions/upload-artifact@v4
        with:
          name: larch-android
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/bundle/release/*.aab
