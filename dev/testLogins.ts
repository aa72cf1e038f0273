export const TEST_LOGIN_PASSWORD = 'longarc-dev';

/** The accounts that `npm run dev` seeds. */
export const TEST_LOGINS = {
  established: {
    email: 'sam@example.com',
    displayName: 'Sam',
    description: 'ten weeks of history',
  },
  empty: { email: 'new@example.com', displayName: 'Alex', description: 'a new account' },
};
