// A module of the Android project that `expo prebuild` generates in apps/mobile/android.

buildscript {
  repositories {
    mavenCentral()
  }
  dependencies {
    classpath "org.jetbrains.kotlin.plugin.compose:org.jetbrains.kotlin.plugin.compose.gradle.plugin:${kotlinVersion}"
  }
}

apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'org.jetbrains.kotlin.plugin.compose'

// The Data Layer connects two apps only if their applicationId and signing key are identical.
evaluationDependsOn ':app'
def phone = project(':app').android

// Google Play needs a distinct versionCode for each bundle of one applicationId.
def versionCodeOffset = 1000000

android {
  namespace 'app.luffline.wear'
  compileSdk rootProject.ext.compileSdkVersion

  defaultConfig {
    applicationId phone.defaultConfig.applicationId
    minSdkVersion 30
    targetSdkVersion rootProject.ext.targetSdkVersion
    versionCode phone.defaultConfig.versionCode + versionCodeOffset
    versionName phone.defaultConfig.versionName
  }
  buildTypes {
    debug {
      signingConfig = phone.buildTypes.debug.signingConfig
    }
    release {
      signingConfig = phone.buildTypes.release.signingConfig
      // R8 can break ambient mode and the Ongoing Activity without keep rules tested on a watch.
      minifyEnabled false
    }
  }
  buildFeatures {
    compose true
  }
  compileOptions {
    sourceCompatibility JavaVersion.VERSION_17
    targetCompatibility JavaVersion.VERSION_17
  }
  sourceSets {
    main.java.srcDir '../mobile/modules/watch-link/android/src/main/java/app/luffline/datalayer'
  }
}

kotlin {
  jvmToolchain(17)
}

dependencies {
  implementation 'androidx.activity:activity-compose:1.10.1'
  implementation 'androidx.core:core-ktx:1.16.0'
  // Play services brings Fragment 1.1, which the Activity Result API's release lint rejects.
  implementation 'androidx.fragment:fragment:1.8.9'
  implementation 'androidx.wear.compose:compose-foundation:1.5.6'
  implementation 'androidx.wear.compose:compose-material3:1.5.6'
  implementation 'androidx.wear:wear:1.3.0'
  implementation 'androidx.wear:wear-ongoing:1.0.0'
  implementation 'com.google.android.gms:play-services-wearable:19.0.0'
  implementation 'com.google.code.gson:gson:2.10.1'

  testImplementation 'junit:junit:4.13.2'
}
