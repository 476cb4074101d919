import com.pentally.sharedstore.core.Counter
import com.pentally.sharedstore.core.Session
import com.pentally.sharedstore.core.Translator
import com.pentally.sharedstore.core.WidgetState
import com.pentally.sharedstore.core.WidgetStatus
import com.pentally.sharedstore.core.createWidgetContent
import com.pentally.sharedstore.core.decodeSnapshot
import com.pentally.sharedstore.core.parseJsonOrNull
import org.junit.Assert.assertEquals
import org.junit.Test
import java.util.Locale

class WidgetContentTest {
  private val translator = Translator("en", Locale.US)
  private val snapshot = decodeSnapshot(parseJsonOrNull(readSyncFixture("snapshotTarget8.json")))
  private val contentWithoutSnapshot = createWidgetContent(Counter(snapshot = null, session = null), translator)

  private fun createContent(count: Int, warnings: List<String> = emptyList(), hasSaveFailed: Boolean = false) =
    createWidgetContent(Counter(snapshot, Session("session-a", 0, count, warnings)), translator, hasSaveFailed)

  @Test
  fun `asks to open the app before the first snapshot`() {
    assertEquals(WidgetStatus(WidgetState.NO_SNAPSHOT, "Open PenTally to begin"), contentWithoutSnapshot.status)
  }

  @Test
  fun `describes no count before the first snapshot`() {
    assertEquals("Open PenTally to begin", contentWithoutSnapshot.description)
  }

  @Test
  fun `shows the remaining clicks below the target`() {
    assertEquals(WidgetStatus(WidgetState.COUNTING, "5 to go"), createContent(3).status)
  }

  @Test
  fun `shows that the target is reached`() {
    assertEquals(WidgetStatus(WidgetState.REACHED, "Target reached"), createContent(8).status)
  }

  @Test
  fun `shows the clicks over the target`() {
    assertEquals(WidgetStatus(WidgetState.OVER, "+1 over"), createContent(9).status)
  }

  @Test
  fun `shows a count warning instead of the reached state`() {
    val content = createContent(8, listOf("highNoiseLevel"))

    assertEquals(WidgetStatus(WidgetState.WARNING, "Count may be wrong"), content.status)
  }

  @Test
  fun `shows a failed save`() {
    val content = createContent(3, hasSaveFailed = true)

    assertEquals(WidgetStatus(WidgetState.WARNING, "That click could not be saved."), content.status)
  }

  @Test
  fun `describes the count, the warning and the progress`() {
    assertEquals("9 of 8\nCount may be wrong\n+1 over", createContent(9, listOf("interrupted")).description)
  }

  @Test
  fun `enables minus only above 0`() {
    assertEquals(listOf(false, true), listOf(0, 1).map { createContent(it).decrementButton.isEnabled })
  }

  @Test
  fun `enables plus only below 999`() {
    assertEquals(listOf(true, false), listOf(998, 999).map { createContent(it).incrementButton.isEnabled })
  }
}
