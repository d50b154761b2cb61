import type { Role } from '@doorproof/domain';

export const TEST_PASSWORD = 'doorproof-dev';

export interface TestLogin {
  name: string;
  email: string;
  role: Role;
  about: string;
}

const login = (
  name: string,
  mailbox: string,
  role: Role,
  about: string,
): TestLogin => ({
  name,
  email: `${mailbox}@agency.example`,
  role,
  about,
});

export const LOGINS = {
  executive: login('Arjun Mehta', 'arjun', 'executive', 'Executive'),
  colleague: login('Farida Khan', 'farida', 'executive', 'Executive'),
  senior: login('Gurpreet Singh', 'gurpreet', 'executive', 'Executive'),
  newcomer: login(
    'Nisha Rawat',
    'nisha',
    'executive',
    'Executive with no cases',
  ),
  supervisor: login('Meera Iyer', 'meera', 'supervisor', 'Supervisor'),
  admin: login('Vikram Rao', 'vikram', 'admin', 'Admin'),
};
