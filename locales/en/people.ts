export const people = {
  audit: {},
  signIn: {
    titleLead: 'Sign in to',
    email: 'Email',
    password: 'Password',
    submit: 'Sign in',
    incorrect: 'Incorrect credentials',
    unreachable: "Can't reach sign-in, retry",
    tooManyTries: 'Too many tries. Wait a few minutes, or reset your password.',
  },
  errors: {
    lastAdministrator:
      '{{board}} needs an administrator. Name another one first.',
  },
  switcher: {
    title: 'Your boards',
    empty: 'You are not on any board yet. Ask your secretary for an invite.',
  },
};
