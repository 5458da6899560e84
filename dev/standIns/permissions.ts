import type { LocationAccess, PermissionsPort } from '@/ports/permissions';

export interface FakePermissions extends PermissionsPort {
  /** The names of the prompts shown, and `settings` for each visit to the system settings. */
  requests: string[];
  setLocationAccess(access: LocationAccess): void;
}

export function createFakePermissions(): FakePermissions {
  const requests: string[] = [];
  let locationAccess: LocationAccess = 'always';

  async function recordRequest<Result>(name: string, result: Result): Promise<Result> {
    requests.push(name);
    return result;
  }

  return {
    requests,
    setLocationAccess(access) {
      locationAccess = access;
    },
    getLocationAccess: async () => locationAccess,
    requestLocationAccess() {
      if (locationAccess === 'undetermined') locationAccess = 'always';
      return recordRequest('location', locationAccess);
    },
    requestMotionAccess: () => recordRequest('motion', true),
    requestNotificationAccess: () => recordRequest('notifications', true),
    openSettings: () => recordRequest('settings', undefined),
  };
}
