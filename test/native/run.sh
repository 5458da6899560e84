#!/usr/bin/env bash
# Compiles and tests the Swift and Kotlin that import no platform, and parses every other file.
# KOTLIN_TEST_CLASSPATH lists the JUnit 4, Hamcrest and Gson jars. It defaults to Debian's.
set -euo pipefail
cd "$(dirname "$0")/../.."

DEBIAN_CLASSPATH=/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar:/usr/share/java/gson.jar
classpath=${KOTLIN_TEST_CLASSPATH:-$DEBIAN_CLASSPATH}

exit_with_error() {
  echo "test:native: $1 (see docs/watches.md)" >&2
  exit 1
}

check_prerequisites() {
  local tool jar jars
  for tool in git swift swiftc kotlinc ktlint java; do
    command -v "$tool" >/dev/null || exit_with_error "$tool is not on PATH"
  done
  IFS=: read -ra jars <<<"$classpath"
  for jar in "${jars[@]}"; do
    [ -f "$jar" ] || exit_with_error "$jar does not exist; set KOTLIN_TEST_CLASSPATH"
  done
}

# Prints the NUL-separated paths that match the pattern $1, without ignored files.
list_source_files() {
  git ls-files -z --cached --others --exclude-standard -- "$1"
}

check_syntax() {
  list_source_files '*.swift' | xargs -0 -n 1 swiftc -parse -parse-as-library
  list_source_files '*.kt' |
    xargs -0 ktlint --relative --editorconfig=test/native/syntax-only.editorconfig
}

run_swift_tests() {
  swift test --package-path apps/watchos
}

run_kotlin_tests() (
  output_directory=$(mktemp -d)
  trap 'rm -rf "$output_directory"' EXIT
  cd apps/wearos
  backup_sources=../mobile/modules/database-backup/android/src
  # The generated Gradle project compiles with React Native's version of Kotlin.
  kotlinc -Werror -language-version 2.1 -api-version 2.1 \
    -include-runtime -classpath "$classpath" -d "$output_directory/tests.jar" \
    src/main/kotlin/app/luffline/wear/logic src/test/kotlin \
    "$backup_sources/main/java/app/luffline/databasebackup/DirectoryArchive.kt" \
    "$backup_sources/test"
  java -classpath "$output_directory/tests.jar:$classpath" \
    org.junit.runner.JUnitCore app.luffline.wear.logic.WatchClientTest \
    app.luffline.databasebackup.DirectoryArchiveTest
)

check_prerequisites
echo 'Parsing Swift and Kotlin sources'
check_syntax
echo 'Testing the watchOS logic'
run_swift_tests
echo 'Testing the Wear OS logic and the Android backup archive'
run_kotlin_tests
