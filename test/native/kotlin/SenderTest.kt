import com.google.gson.JsonObject
import com.google.gson.JsonParser
import com.pentally.sharedstore.core.SyncDirectory
import com.pentally.sharedstore.core.loadCounter
import com.pentally.sharedstore.core.parseTimestamp
import com.pentally.sharedstore.core.sendDelta
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNotEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder

class SenderTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val directory by lazy { SyncDirectory(temporaryDirectory.root) }
  private val snapshotAt0 = readSyncFixture("snapshotTarget8.json")
  private val snapshotAt3 = readSyncFixture("snapshotCount3.json")
  private val nowMs = parseTimestamp("2027-01-08T08:00:05.000Z")

  /** Presses + and removes the stored operation, as the app does. */
  private fun sendAndConsumeIncrement(): JsonObject {
    sendDelta(directory, 1, nowMs)
    val batch = directory.readBatches().single()
    directory.deleteBatches(listOf(batch.id))
    return JsonParser.parseString(batch.json).asJsonArray.single().asJsonObject
  }

  @Test
  fun `writes an operation in the wire format`() {
    directory.writeSnapshot(snapshotAt3)
    directory.writeSenderState("""{ "deviceId": "widget-1", "sequenceNumber": 4 }""")

    val expected = """{
      "deviceId": "widget-1", "device": "widget", "sequenceNumber": 5, "createdAt": "2027-01-08T08:00:05.000Z",
      "snapshotUpdatedAt": "2027-01-08T08:00:00.000Z", "target": 10, "type": "delta",
      "sessionId": "3f2b8c1e-7a54-4d09-9c36-5e1d0b7a42f8", "delta": 1, "source": "manual"
    }"""
    assertEquals(JsonParser.parseString(expected), sendAndConsumeIncrement())
  }

  @Test
  fun `adds up presses while the app is closed`() {
    directory.writeSnapshot(snapshotAt0)

    listOf(1, 1, 1, -1).forEach { sendDelta(directory, it, nowMs) }

    assertEquals(2, loadCounter(directory, nowMs).count)
  }

  @Test
  fun `counts from 0 once the session has expired`() {
    val expiryTimeMs = parseTimestamp("2027-01-08T08:10:00.000Z")
    directory.writeSnapshot(snapshotAt3)

    sendDelta(directory, 1, expiryTimeMs)

    assertEquals(1, loadCounter(directory, expiryTimeMs).count)
  }

  @Test
  fun `sends nothing for minus at 0`() {
    directory.writeSnapshot(snapshotAt0)

    sendDelta(directory, -1, nowMs)

    assertEquals(0, directory.readBatches().size)
  }

  @Test
  fun `sends nothing for plus at 999`() {
    directory.writeSnapshot(snapshotAt3.replace("\"count\": 3", "\"count\": 999"))

    sendDelta(directory, 1, nowMs)

    assertEquals(0, directory.readBatches().size)
  }

  @Test
  fun `continues its sequence after the app deleted the batches`() {
    val sequenceNumbers = List(3) { sendAndConsumeIncrement()["sequenceNumber"].asInt }

    assertEquals(listOf(1, 2, 3), sequenceNumbers)
  }

  @Test
  fun `becomes a new device when its state is malformed`() {
    val previousDeviceId = sendAndConsumeIncrement()["deviceId"]

    directory.writeSenderState("{")

    assertNotEquals(previousDeviceId, sendAndConsumeIncrement()["deviceId"])
  }
}
