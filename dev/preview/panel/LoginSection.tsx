import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '@longarc/dev/testLogins';

import type { AuthService } from '@/services/auth/authService';

export function LoginSection({ auth }: { auth: AuthService }) {
  async function switchAccount(email: string) {
    await auth.signOut();
    await auth.signIn({ email, password: TEST_LOGIN_PASSWORD });
  }

  return (
    <section>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <p key={email}>
          <button onClick={() => switchAccount(email)}>{email}</button> {description}
        </p>
      ))}
    </section>
  );
}
