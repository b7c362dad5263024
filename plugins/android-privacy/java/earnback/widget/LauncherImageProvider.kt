package earnback.widget

import android.Manifest
import android.content.Intent
import android.content.pm.PackageManager
import android.net.Uri
import android.os.ParcelFileDescriptor
import com.reactnativeandroidwidget.RNWidgetImageProvider
import java.io.FileNotFoundException

/**
 * Serves the widget's image only to widget hosts. The superclass serves it to any app, and the
 * provider must stay exported because the library grants no URI permissions.
 */
class LauncherImageProvider : RNWidgetImageProvider() {
  override fun openFile(uri: Uri, mode: String): ParcelFileDescriptor? {
    if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
      throw FileNotFoundException("callingPackage '$callingPackage' is not a widget host")
    }
    return super.openFile(uri, mode)
  }

  private fun isCallerSystemWidgetHost(): Boolean {
    val permission = context?.checkCallingPermission(Manifest.permission.BIND_APPWIDGET)
    return permission == PackageManager.PERMISSION_GRANTED
  }

  /** Any app can declare a home activity, so only the one that the user selected qualifies. */
  private fun isCallerDefaultLauncher(): Boolean {
    val intent = Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME)
    val launcher = context?.packageManager?.resolveActivity(intent, PackageManager.MATCH_DEFAULT_ONLY)
    return launcher != null && launcher.activityInfo.packageName == callingPackage
  }
}
