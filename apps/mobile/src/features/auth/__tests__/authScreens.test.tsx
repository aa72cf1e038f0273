import { createErrorReply, TEST_LOGIN } from '@test/inMemoryServer';
import { renderScreen } from '@test/renderScreen';
import { createSignedOutApp } from '@test/testApp';
import { pressButton, pressControl } from '@test/userActions';
import { screen, userEvent } from '@testing-library/react-native';

import { SignInScreen } from '../SignInScreen';
import { SignUpScreen } from '../SignUpScreen';

async function renderFilledForm(Screen, password = TEST_LOGIN.password) {
  const app = createSignedOutApp();
  await renderScreen(app, Screen);
  await userEvent.paste(screen.getByLabelText('E-mail'), TEST_LOGIN.email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  return app;
}

describe('Sign up', () => {
  it('sends nothing while the age box is unticked', async () => {
    const { server } = await renderFilledForm(SignUpScreen);

    await pressButton('Create account');

    expect(await screen.findByText('Confirm your age to create an account.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('adds a second age box for a country with a higher minimum', async () => {
    await renderFilledForm(SignUpScreen);

    await pressButton(/^Country/);
    await userEvent.paste(await screen.findByLabelText('Search'), 'germ');
    await pressControl('radio', 'Germany');

    expect(await screen.findByRole('checkbox', { name: 'I am at least 16' })).not.toBeChecked();
  });
});

describe('Sign in', () => {
  it.each([
    { cause: 'a wrong password', arrange: () => {}, expectedMessage: /don’t match/ },
    {
      cause: 'no connection',
      arrange: ({ dependencies }) => dependencies.network.setConnected(false),
      expectedMessage: /can’t connect/,
    },
    {
      cause: 'a server error',
      arrange: ({ server }) =>
        (server.routes['POST /auth/signin'] = () =>
          createErrorReply(500, 'server_error', 'Server trouble.')),
      expectedMessage: 'Server trouble.',
    },
  ])('explains $cause and keeps what was typed', async ({ arrange, expectedMessage }) => {
    arrange(await renderFilledForm(SignInScreen, 'wrong password'));

    await pressButton('Sign in');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
  });
});
