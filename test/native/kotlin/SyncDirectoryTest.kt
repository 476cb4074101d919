import com.pentally.sharedstore.core.SyncDirectory
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Assert.assertThrows
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.File
import java.io.IOException

class SyncDirectoryTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val root by lazy { File(temporaryDirectory.root, "sync") }
  private val directory by lazy { SyncDirectory(root) }

  @Test
  fun `has no snapshot before the first write`() {
    assertNull(directory.readSnapshot())
  }

  @Test
  fun `replaces the snapshot`() {
    directory.writeSnapshot("first")
    directory.writeSnapshot("second")

    assertEquals("second", directory.readSnapshot())
  }

  @Test
  fun `keeps a batch that arrived after the deleted ones were read`() {
    directory.writeBatch("first")
    val ids = directory.readBatches().map { it.id }
    directory.writeBatch("second")

    directory.deleteBatches(ids)

    assertEquals(listOf("second"), directory.readBatches().map { it.json })
  }

  @Test
  fun `omits a partly written batch`() {
    directory.writeBatch("complete")
    File(root, "batches/partial.json.tmp").writeText("[{")

    assertEquals(listOf("complete"), directory.readBatches().map { it.json })
  }

  @Test
  fun `throws when a batch cannot be written`() {
    root.writeText("a file at the path of the directory")

    assertThrows(IOException::class.java) { directory.writeBatch("[]") }
  }
}
