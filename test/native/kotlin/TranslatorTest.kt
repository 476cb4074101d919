import com.pentally.sharedstore.core.Translator
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test
import java.util.Locale

private val STRINGS = mapOf(
  "ar" to mapOf("remaining" to "بقي {{remainingCount}}"),
  "en" to mapOf("remaining" to "{{remainingCount}} to go"),
  "pt-BR" to mapOf("remaining" to "Faltam {{remainingCount}}"),
)

class TranslatorTest {
  private fun createTranslator(appLanguage: String?, systemLanguage: String) =
    Translator(appLanguage, Locale.forLanguageTag(systemLanguage), STRINGS)

  private fun translateRemaining(appLanguage: String?, systemLanguage: String) =
    createTranslator(appLanguage, systemLanguage).translate("remaining", "remainingCount" to 109)

  @Test
  fun `prefers the app language to the system language`() {
    assertEquals("109 to go", translateRemaining(appLanguage = "en", systemLanguage = "ar-EG"))
  }

  @Test
  fun `uses the system language of any region without an app language`() {
    assertEquals("Faltam 109", translateRemaining(appLanguage = null, systemLanguage = "pt-PT"))
  }

  @Test
  fun `falls back to English`() {
    assertEquals("109 to go", translateRemaining(appLanguage = "ko", systemLanguage = "fi-FI"))
  }

  @Test
  fun `uses Arabic-Indic digits in Arabic`() {
    assertEquals("بقي ١٠٩", translateRemaining(appLanguage = "ar", systemLanguage = "en-US"))
  }

  @Test
  fun `is right-to-left in Arabic`() {
    assertTrue(createTranslator(appLanguage = "ar", systemLanguage = "en-US").isRightToLeft)
  }

  @Test
  fun `is left-to-right in English on an Arabic phone`() {
    assertFalse(createTranslator(appLanguage = "en", systemLanguage = "ar-EG").isRightToLeft)
  }
}
