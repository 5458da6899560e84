/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'LufflineWatch',
  displayName: 'Luffline',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../mobile/assets/icon.png',
  frameworks: ['HealthKit', 'SwiftUI', 'WatchConnectivity', 'WatchKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
