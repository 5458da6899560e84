import bcrypt from 'bcrypt';

/** A code expires in minutes, and trying all of them at this cost takes hours of CPU time. */
const MAX_CODE_COST = 8;

/** Hashes passwords and sign-in codes. */
export interface SecretHasher {
  hashSecret(secret: string): Promise<string>;
  /** Faster than `hashSecret`, for a secret that is short-lived. */
  hashCode(code: string): Promise<string>;
  /** Takes as long without a `hash` as with one, so timing does not reveal whether one exists. */
  verifySecret(secret: string, hash: string | null | undefined): Promise<boolean>;
}

export function createSecretHasher(bcryptCost: number): SecretHasher {
  return {
    hashSecret: (secret) => bcrypt.hash(secret, bcryptCost),

    hashCode: (code) => bcrypt.hash(code, Math.min(bcryptCost, MAX_CODE_COST)),

    async verifySecret(secret, hash) {
      if (hash) return bcrypt.compare(secret, hash);
      await bcrypt.hash(secret, bcryptCost);
      return false;
    },
  };
}
