import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { DeviceMotion } from 'expo-sensors';
import { Alert, Linking, Platform, type AlertButton } from 'react-native';

import type { LocationAccess, LocationDisclosure, PermissionsPort } from '@/ports/permissions';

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

/** Resolves to false, without a dialog, when no system prompt could improve the access. */
async function requestConsent(disclosure: LocationDisclosure): Promise<boolean> {
  const access = await getLocationAccess();
  if (access === 'always' || access === 'denied' || access === 'servicesOff') return false;
  return new Promise((resolve) => {
    const buttons: AlertButton[] = [
      { text: disclosure.declineLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: disclosure.acceptLabel, onPress: () => resolve(true) },
    ];
    const options = { cancelable: true, onDismiss: () => resolve(false) };
    Alert.alert(disclosure.title, disclosure.message, buttons, options);
  });
}

async function showLocationPrompts(): Promise<void> {
  const foreground = await Location.requestForegroundPermissionsAsync();
  if (foreground.granted && !isApproximate(foreground)) {
    await Location.requestBackgroundPermissionsAsync();
  }
}

export function createPermissionsAdapter(): PermissionsPort {
  return {
    getLocationAccess,

    async requestLocationAccess(disclosure) {
      if (Platform.OS !== 'android' || (await requestConsent(disclosure)))
        await showLocationPrompts();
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
