import com.pentally.sharedstore.core.Session
import com.pentally.sharedstore.core.getNextRefreshTimeMs
import org.junit.Assert.assertEquals
import org.junit.Test

class RefreshTimeTest {
  private val session = Session(id = "session-a", lastChangedAtMs = 0)

  @Test
  fun `refreshes after half of the time to expiry`() {
    assertEquals(400_000L, getNextRefreshTimeMs(session, nowMs = 200_000))
  }

  @Test
  fun `refreshes at the expiry when it is seconds away`() {
    assertEquals(600_000L, getNextRefreshTimeMs(session, nowMs = 591_000))
  }
}
