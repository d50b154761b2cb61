import type { Role } from '@doorproof/domain';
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
}
