export const TEST_LOGIN_PASSWORD = 'longarc-dev';

/** The accounts that `npm run dev` seeds. */
export const TEST_LOGINS = {
  established: {
    email: 'sam@example.com',
    displayName: 'Sam',
    description: 'ten weeks of history and a team',
  },
  teammate: {
    email: 'noor@example.com',
    displayName: 'Noor',
    description: 'in Sam’s team, in Basic mode',
  },
  empty: { email: 'new@example.com', displayName: 'Alex', description: 'a new account' },
};
