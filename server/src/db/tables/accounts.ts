import type { Activity, Role } from '@doorproof/domain';
import type { Generated } from 'kysely';

export interface AccountTables {
  organisations: {
    id: Generated<string>;
    name: string;
    timeZone: string;
    createdAt: Generated<string>;
  };
  users: {
    id: Generated<string>;
    orgId: string;
    authSubject: Generated<string>;
    name: string;
    email: string;
    role: Role;
    active: Generated<boolean>;
    passwordHash: string | null;
  };
  /** One for each device that is signed in. */
  signIns: {
    id: Generated<string>;
    userId: string;
    /** These two name the newest refresh token that has been used. */
    generation: Generated<number>;
    usedTokenId: string | null;
    refreshedAt: string;
    codeVerifiedAt: string | null;
    deviceRooted: boolean;
  };
  signInCodes: {
    userId: string;
    codeHash: string;
    tries: number;
    expiresAt: string;
  };
  /** Keyed hashes of an account with a device or an address that has signed in to it. */
  familiarOrigins: { fingerprint: string; seenAt: string };
  rateLimits: { key: string; points: number; expire: number | null };
  activity: {
    id: Generated<string>;
    position: Generated<number>;
    orgId: string;
    kind: Activity['kind'];
    actorId: string | null;
    subjectId: string | null;
    details: Activity['details'];
    at: string;
  };
}
