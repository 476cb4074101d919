import com.pentally.sharedstore.core.SyncDirectory
import com.pentally.sharedstore.core.loadCounter
import com.pentally.sharedstore.core.parseTimestamp
import com.pentally.sharedstore.core.sendDelta
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder

class CounterTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val directory by lazy { SyncDirectory(temporaryDirectory.root) }
  private val snapshotJson = readSyncFixture("snapshotCount3.json")
  private val nowMs = parseTimestamp("2027-01-08T08:00:05.000Z")

  @Test
  fun `reads the count from the snapshot that JavaScript wrote`() {
    directory.writeSnapshot(snapshotJson)

    assertEquals(3, loadCounter(directory, nowMs).count)
  }

  @Test
  fun `ignores a truncated snapshot`() {
    directory.writeSnapshot(snapshotJson.take(60))

    assertNull(loadCounter(directory, nowMs).snapshot)
  }

  @Test
  fun `ignores a snapshot of a newer format`() {
    directory.writeSnapshot(snapshotJson.replace("\"formatVersion\": 1", "\"formatVersion\": 2"))

    assertNull(loadCounter(directory, nowMs).snapshot)
  }

  @Test
  fun `ignores a snapshot with a target of 0`() {
    directory.writeSnapshot(snapshotJson.replace("\"target\": 10", "\"target\": 0"))

    assertNull(loadCounter(directory, nowMs).snapshot)
  }

  @Test
  fun `applies a valid batch among malformed ones`() {
    directory.writeSnapshot(snapshotJson)
    listOf("", "[{", "{}", "7").forEach(directory::writeBatch)

    sendDelta(directory, 1, nowMs)

    assertEquals(4, loadCounter(directory, nowMs).count)
  }
}
