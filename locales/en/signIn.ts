/** The part of the `people` text that is read before signing in. */
export const signInText = {
  signIn: {
    title: 'Sign in to Gavelbook',
    subtitle: 'One account for all of your boards.',
    email: 'Email',
    password: 'Password',
    submit: 'Sign in',
    forgot: 'Forgot password?',
    invited: 'I have an invitation',
    incorrect: 'Incorrect credentials',
    unreachable: "Can't reach sign-in, retry",
    tooManyTries: 'Too many tries. Wait a few minutes, or reset your password.',
  },
  signOn: {
    title: 'Single sign-on',
    use: 'Use single sign-on',
    refused: 'Your company’s sign-on did not let you in.',
    unverified:
      'The answer from your company’s sign-on could not be verified. Try again.',
    needsPassword:
      'This address already has an account. Sign in with its password once, and single sign-on will be connected to it.',
    otherAddress:
      'That sign-on is for another address. Sign on as {{email}}, or use a password.',
    taken: 'That sign-on already belongs to another account.',
    connectHint: 'Connect your company’s sign-on to this account',
    connected: 'Connected',
    done: 'Single sign-on is connected',
  },
  code: {
    label: 'Code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: {
      join: 'If that address has an open invitation, a new code is on its way.',
      reset: 'If that address has an account, a new code is on its way.',
    },
  },
  join: {
    title: 'Join your board',
    subtitle:
      'Enter the address that was invited, and the code from the email.',
    sentTo: 'Enter the code from the invitation sent to {{email}}.',
    continue: 'Continue',
    joined: 'You have joined {{board}}. Sign in to open it.',
    accountTitle: 'Set up your account',
    accountSubtitle: 'You are joining {{board}} at {{company}} as {{role}}.',
    fullName: 'Full name',
    fullNameHint: 'As your colleagues will see it.',
    password: 'Choose a password',
    passwordHint: 'At least {{min}} characters.',
    submit: 'Join the board',
  },
  reset: {
    title: 'Reset your password',
    subtitle: 'We will email you a code.',
    send: 'Send the code',
    codeTitle: 'Check your email',
    codeSubtitle:
      'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    password: 'New password',
    passwordHint:
      'At least {{min}} characters. Saving it signs you out on every other device.',
    submit: 'Save and sign in',
  },
  mail: {
    invitationSubject: 'You are invited to {{board}}',
    invitation:
      'You are invited to join {{board}} at {{company}} as {{role}}. Its meetings and papers are in Gavelbook.',
    howToJoin: `Your code: {{code}}

Open the Gavelbook app, tap "I have an invitation", and enter {{email}} and this code. If you are already signed in, tap your board's name and then "Join a board".

The code works once, until {{until}}. Do not pass it on. If you did not expect this email, ignore it.`,
    resetSubject: 'Reset your Gavelbook password',
    reset: `Your code: {{code}}

Enter it in the Gavelbook app to choose a new password. It works once, for {{minutes}} minutes.

Do not pass it on. If you did not ask for it, ignore this email: your password stays as it is.`,
  },
};
