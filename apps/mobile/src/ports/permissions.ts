/** Only `always` and `whileInUse` deliver fixes that are accurate enough to record. */
export type LocationAccess =
  'always' | 'whileInUse' | 'approximate' | 'servicesOff' | 'denied' | 'undetermined';

export interface PermissionsPort {
  getLocationAccess(): Promise<LocationAccess>;
  /** Shows the system prompts, for while-in-use and then for always, where they are still due. */
  requestLocationAccess(): Promise<LocationAccess>;
  requestMotionAccess(): Promise<boolean>;
  requestNotificationAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
