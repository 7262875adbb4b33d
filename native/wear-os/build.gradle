apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'

// The Data Layer connects two apps only if they share their application id and signing key.
evaluationDependsOn(':app')
def phoneApp = project(':app').android

// Google Play requires a version code that no phone release uses.
def versionCodeOffset = 1000000

android {
  namespace 'app.flarepath.wear'
  compileSdk rootProject.ext.compileSdkVersion

  defaultConfig {
    applicationId phoneApp.defaultConfig.applicationId
    minSdkVersion 30
    targetSdkVersion rootProject.ext.targetSdkVersion
    versionCode phoneApp.defaultConfig.versionCode + versionCodeOffset
    versionName phoneApp.defaultConfig.versionName
  }

  buildTypes {
    debug {
      signingConfig phoneApp.buildTypes.debug.signingConfig
    }
    release {
      signingConfig phoneApp.buildTypes.release.signingConfig
    }
  }

  compileOptions {
    sourceCompatibility JavaVersion.VERSION_17
    targetCompatibility JavaVersion.VERSION_17
  }
}

dependencies {
  implementation 'androidx.core:core:1.17.0'
  implementation 'androidx.wear:wear-ongoing:1.1.0'
  implementation 'com.google.android.gms:play-services-location:21.3.0'
  implementation 'com.google.android.gms:play-services-wearable:20.0.1'
}
