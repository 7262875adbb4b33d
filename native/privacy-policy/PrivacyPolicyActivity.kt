package app.flarepath

import android.content.res.Configuration
import android.os.Bundle
import android.text.Html
import android.widget.ScrollView
import android.widget.TextView
import androidx.appcompat.app.AppCompatActivity
import androidx.core.view.WindowCompat

private const val PAGE_MARGIN_DP = 20

/**
 * Shows the privacy policy for Health Connect. It runs no JavaScript, so it works before onboarding.
 * The main activity would not do: it is `singleTask`, so opening it closes the permission prompt.
 * plugins/withPrivacyPolicyActivity.js adds this file and the policy to the Android project.
 */
class PrivacyPolicyActivity : AppCompatActivity() {
    override fun onCreate(savedInstanceState: Bundle?) {
        super.onCreate(savedInstanceState)
        val scrollView = ScrollView(this)
        scrollView.fitsSystemWindows = true
        scrollView.addView(createPolicyView())
        setContentView(scrollView)
        configureSystemBars()
    }

    private fun createPolicyView(): TextView {
        val html = resources.openRawResource(R.raw.privacy_policy).bufferedReader().use { it.readText() }
        val marginPx = (PAGE_MARGIN_DP * resources.displayMetrics.density).toInt()
        val policyView = TextView(this)
        policyView.setTextAppearance(android.R.style.TextAppearance_Material_Subhead)
        policyView.setPadding(marginPx, marginPx, marginPx, marginPx)
        policyView.text = Html.fromHtml(html, Html.FROM_HTML_MODE_LEGACY)
        return policyView
    }

    /** The app's theme makes the bars transparent, so their icons must contrast with the page. */
    private fun configureSystemBars() {
        val nightMode = resources.configuration.uiMode and Configuration.UI_MODE_NIGHT_MASK
        val isDay = nightMode != Configuration.UI_MODE_NIGHT_YES
        val controller = WindowCompat.getInsetsController(window, window.decorView)
        controller.isAppearanceLightStatusBars = isDay
        controller.isAppearanceLightNavigationBars = isDay
    }
}
