import com.pentally.sharedstore.core.RingArcs
import com.pentally.sharedstore.core.getRingArcs
import org.junit.Assert.assertEquals
import org.junit.Test

class RingArcsTest {
  @Test
  fun `fills in proportion to the count`() {
    assertEquals(RingArcs(progressDegrees = 108f, overDegrees = 0f), getRingArcs(count = 3, target = 10))
  }

  @Test
  fun `leaves a gap one click before a large target`() {
    assertEquals(RingArcs(progressDegrees = 340f, overDegrees = 0f), getRingArcs(count = 998, target = 999))
  }

  @Test
  fun `closes at the target`() {
    assertEquals(RingArcs(progressDegrees = 360f, overDegrees = 0f), getRingArcs(count = 8, target = 8))
  }

  @Test
  fun `adds a second arc over the target`() {
    assertEquals(RingArcs(progressDegrees = 360f, overDegrees = 45f), getRingArcs(count = 9, target = 8))
  }
}
