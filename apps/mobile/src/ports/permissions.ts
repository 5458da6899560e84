/** Only `always` and `whileInUse` deliver fixes that are accurate enough to record. */
export type LocationAccess =
  'always' | 'whileInUse' | 'approximate' | 'servicesOff' | 'denied' | 'undetermined';

/** The text that Google Play requires before a request for background location. */
export interface LocationDisclosure {
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
}

export interface PermissionsPort {
  getLocationAccess(): Promise<LocationAccess>;
  /**
   * Shows the system prompts, for while-in-use and then for always, where they are still due. On
   * Android they follow only if the user accepts `disclosure`.
   */
  requestLocationAccess(disclosure: LocationDisclosure): Promise<LocationAccess>;
  requestMotionAccess(): Promise<boolean>;
  requestNotificationAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
