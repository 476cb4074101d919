import java.io.File

/** Reads a file that the JavaScript and Swift tests use too. */
fun readSyncFixture(fileName: String): String = File("test/fixtures/sync", fileName).readText()
