export const enMail = {
  linkFallback: 'If the button does not work, copy this address into your browser:',
  footer: 'Frostline sent this message automatically.',
} as const;
