import { listSourceFiles } from "./listSourceFiles";
import { runCommand } from "./runCommand";

// The tests use XCTest. Without the flag, Swift Testing ends the output with a count of 0 tests.
const TEST_ARGUMENTS = ["test", "--disable-swift-testing"];

export function checkSwift() {
  const filePaths = listSourceFiles("*.swift");

  // The frontend accepts equal file names from different targets; the driver does not.
  runCommand("Swift: syntax", "swiftc", ["-frontend", "-parse", ...filePaths]);
  runCommand("Swift: lint", "swift-format", ["lint", "--strict", ...filePaths]);
  runCommand("Swift: shared store tests", "swift", [
    ...TEST_ARGUMENTS,
    ...["--package-path", "modules/shared-store"],
    ...["--scratch-path", ".build/shared-store"],
  ]);
  runCommand("Swift: companion tests", "swift", TEST_ARGUMENTS);
}
