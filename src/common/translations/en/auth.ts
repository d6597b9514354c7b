export const enAuth = {
  tagline: 'Sign in with your organisation’s account',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password',
  validation: {
    emailRequired: 'Enter your e-mail address.',
    emailInvalid: 'Enter an address like name@example.com.',
    passwordRequired: 'Enter your password.',
  },
  signOutPending: {
    title: 'This phone may still get alarms',
    message: 'Your sign-out finishes once the app is back online.',
  },
  reset: {
    intro: 'Enter the e-mail address of your account. We will send a link to set a new password.',
    submit: 'Send reset link',
    sentTitle: 'Check your e-mail',
    sentMessage:
      'If {{email}} has an account, a link is on its way. It works once, for an hour. Look in your spam folder too.',
    backToSignIn: 'Back to sign in',
  },
} as const;
