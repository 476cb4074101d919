import { listSourceFiles } from "./listSourceFiles";
import { runCommand } from "./runCommand";

export function checkSwift() {
  const filePaths = listSourceFiles("*.swift");

  // The frontend accepts equal file names from different targets; the driver does not.
  runCommand("Swift: syntax", "swiftc", ["-frontend", "-parse", ...filePaths]);
  runCommand("Swift: lint", "swift-format", ["lint", "--strict", ...filePaths]);
  runCommand("Swift: core tests", "swift", ["test", "--disable-swift-testing"]);
}
