/** The in-memory counterpart of tables that cascade when their account is deleted. */
export interface AccountMaps {
  /** Returns a new map whose keys are account ids. */
  createMap<Value>(): Map<string, Value>;
  /** Removes `accountId` from every map. */
  deleteAccount(accountId: string): void;
}

export function createAccountMaps(): AccountMaps {
  const maps: Map<string, unknown>[] = [];
  return {
    createMap<Value>() {
      const map = new Map<string, Value>();
      maps.push(map);
      return map;
    },

    deleteAccount(accountId) {
      for (const map of maps) map.delete(accountId);
    },
  };
}
