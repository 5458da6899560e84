import bcrypt from 'bcrypt';

/** Hashes passwords and sign-in codes. */
export interface SecretHasher {
  hashSecret(secret: string): Promise<string>;
  /** Takes as long without a `hash` as with one, so timing does not reveal whether one exists. */
  verifySecret(secret: string, hash: string | null | undefined): Promise<boolean>;
}

export function createSecretHasher(bcryptCost: number): SecretHasher {
  return {
    hashSecret: (secret) => bcrypt.hash(secret, bcryptCost),

    async verifySecret(secret, hash) {
      if (hash) return bcrypt.compare(secret, hash);
      await bcrypt.hash(secret, bcryptCost);
      return false;
    },
  };
}
