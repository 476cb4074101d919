import com.pentally.audioframesource.core.encodeFloat32
import org.junit.Assert.assertEquals
import org.junit.Test
import java.nio.ByteBuffer
import java.nio.ByteOrder

class SampleEncodingTest {
  private fun decodeFloat32(bytes: ByteArray): List<Float> {
    val buffer = ByteBuffer.wrap(bytes).order(ByteOrder.LITTLE_ENDIAN).asFloatBuffer()
    return List(buffer.remaining()) { buffer[it] }
  }

  @Test
  fun `scales full-scale samples to 1`() {
    val bytes = encodeFloat32(shortArrayOf(-32_768, 0, 16_384), sampleCount = 3)

    assertEquals(listOf(-1f, 0f, 0.5f), decodeFloat32(bytes))
  }

  @Test
  fun `omits the samples after a short read`() {
    val bytes = encodeFloat32(shortArrayOf(8_192, 1, 1), sampleCount = 1)

    assertEquals(listOf(0.25f), decodeFloat32(bytes))
  }
}
