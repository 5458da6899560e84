import type { LocationAccess, PermissionsPort } from '@/ports/permissions';

export interface FakePermissions extends PermissionsPort {
  /** The names of the prompts shown, and `settings` for each visit to the system settings. */
  requests: string[];
  setLocationAccess(access: LocationAccess): void;
}

export function createFakePermissions(): FakePermissions {
  const requests: string[] = [];
  let locationAccess: LocationAccess = 'always';

  async function answerRequest<Answer>(name: string, answer: Answer): Promise<Answer> {
    requests.push(name);
    return answer;
  }

  return {
    requests,
    setLocationAccess(access) {
      locationAccess = access;
    },
    getLocationAccess: async () => locationAccess,
    requestLocationAccess() {
      if (locationAccess === 'undetermined') locationAccess = 'always';
      return answerRequest('location', locationAccess);
    },
    requestMotionAccess: () => answerRequest('motion', true),
    requestNotificationAccess: () => answerRequest('notifications', true),
    openSettings: () => answerRequest('settings', undefined),
  };
}
