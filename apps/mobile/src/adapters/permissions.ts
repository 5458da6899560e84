import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { DeviceMotion } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import type { LocationAccess, PermissionsPort } from '@/ports/permissions';

/** An approximate permission also reports `granted`. */
function isApproximate({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

async function getLocationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.canAskAgain ? 'undetermined' : 'denied';
  if (isApproximate(foreground)) return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

export function createPermissionsAdapter(): PermissionsPort {
  return {
    getLocationAccess,

    async requestLocationAccess() {
      const foreground = await Location.requestForegroundPermissionsAsync();
      if (foreground.granted && !isApproximate(foreground)) {
        await Location.requestBackgroundPermissionsAsync();
      }
      return getLocationAccess();
    },

    // Android's rotation vector needs no permission. The library would ask for step counting.
    requestMotionAccess: async () =>
      Platform.OS === 'android' || (await DeviceMotion.requestPermissionsAsync()).granted,

    async requestNotificationAccess() {
      // On Android, a request that can show no prompt still pauses the activity.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async openSettings() {
      if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
        await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      } else {
        await Linking.openSettings();
      }
    },
  };
}
