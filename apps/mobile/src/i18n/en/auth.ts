export const auth = {
  email: 'E-mail',
  password: 'Password',
  welcome: {
    tagline: 'See today’s focus add up\nto the goals that take months.',
    createAccount: 'Create an account',
    expired: 'You were signed out. Sign in again, and anything you changed here will sync.',
  },
  signUp: {
    title: 'Create your account',
    description: 'It keeps your phone, watch and widgets in step.',
    passwordHint: 'At least 8 characters',
    country: 'Country',
    chooseCountry: 'Choose your country',
    age: 'I am at least %{age}',
    submit: 'Create account',
    hasAccount: 'Already have one?',
  },
  signIn: {
    title: 'Welcome back',
    description: 'Pick up where you left off.',
    submit: 'Sign in',
    noAccount: 'New here?',
  },
} as const;
