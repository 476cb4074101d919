import com.pentally.audioframesource.core.OverrunDetector
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test

class OverrunDetectorTest {
  /** Reads 20 ms of audio from a buffer of 1 s at each of [readTimesMs]. */
  private fun hasOverrun(readTimesMs: List<Long>): Boolean {
    val detector = OverrunDetector(sampleRate = 48_000, bufferSampleCount = 48_000)
    return readTimesMs.any { detector.detectOverrun(sampleCount = 960, readTimeNs = it * 1_000_000) }
  }

  @Test
  fun `accepts reads at the rate of the audio`() {
    assertFalse(hasOverrun(List(30_000) { 5_000 + it * 20L }))
  }

  @Test
  fun `accepts repeated stalls when the reader drains the buffer after each`() {
    assertFalse(hasOverrun(listOf(0L, 800L, 1_600L, 2_400L).flatMap { timeMs -> List(40) { timeMs } }))
  }

  @Test
  fun `detects a stall longer than the buffer`() {
    assertTrue(hasOverrun(listOf(0, 20, 1_100)))
  }

  @Test
  fun `detects short stalls that add up`() {
    assertTrue(hasOverrun(listOf(0, 400, 800, 1_200)))
  }
}
