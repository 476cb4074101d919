import com.google.gson.JsonObject
import com.google.gson.JsonParser
import com.pentally.sharedstore.core.Counter
import com.pentally.sharedstore.core.SyncDirectory
import com.pentally.sharedstore.core.getOptional
import com.pentally.sharedstore.core.loadCounter
import com.pentally.sharedstore.core.parseTimestamp
import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import org.junit.runner.RunWith
import org.junit.runners.Parameterized

@RunWith(Parameterized::class)
class MergeVectorTest(private val name: String, private val vector: JsonObject) {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  @Test
  fun `gives the expected counter`() {
    val expected = vector["expected"].asJsonObject

    val counter = loadVector()

    assertEquals(name, expected["count"].asInt, counter.count)
    assertEquals(name, expected["target"].asInt, counter.target)
    assertEquals(name, expected.getOptional("sessionId")?.asString, counter.session?.id)
    assertEquals(name, expected["warnings"].asJsonArray.map { it.asString }, counter.warnings)
  }

  private fun loadVector(): Counter {
    val directory = SyncDirectory(temporaryDirectory.root)
    vector.getOptional("snapshot")?.let { directory.writeSnapshot(it.toString()) }
    directory.writeBatch(vector["operations"].toString())
    return loadCounter(directory, parseTimestamp(vector["now"].asString))
  }

  companion object {
    @JvmStatic
    @Parameterized.Parameters(name = "{0}")
    fun readVectors(): List<Array<Any>> = JsonParser.parseString(readSyncFixture("mergeVectors.json")).asJsonArray
      .map { arrayOf(it.asJsonObject["name"].asString, it) }
  }
}
