export const enPassword = {
  greeting: 'Hello {{name}},',
  reset: {
    subject: 'Reset your Frostline password',
    title: 'Choose a new password',
    body: 'We received a request to reset the password for {{email}}.',
    action: 'Reset password',
    note: 'The link works once, for one hour. If you did not ask for it, ignore this e-mail: your password stays the same.',
    instruction: 'You will then sign in again on each of your phones.',
  },
  invitation: {
    subject: 'Your Frostline account is ready',
    title: 'Welcome to Frostline',
    body: 'Your organisation has created a Frostline account for you, to watch its temperatures and receive alarms. Choose a password, then sign in to the app as {{email}}.',
    action: 'Choose a password',
    note: 'The link works once, for 7 days.',
    instruction: 'Choose a password to finish setting up your account.',
  },
  form: {
    email: 'E-mail',
    password: 'New password',
    showPassword: 'Show password',
    hint: 'At least {{minLength}} characters.',
    tooShort: 'Use at least {{minLength}} characters.',
    tooLong: 'Use at most {{maxLength}} characters.',
    submit: 'Save password',
  },
  saved: {
    title: 'Password saved',
    message: 'Open the Frostline app and sign in with your new password.',
  },
  invalidLink: {
    title: 'This link no longer works',
    message:
      'It has expired or was already used. To get a new one, open the Frostline app and tap “Forgot password”.',
  },
  failure: {
    title: 'Something went wrong',
    message: 'Wait a moment, then open the link again.',
  },
} as const;
