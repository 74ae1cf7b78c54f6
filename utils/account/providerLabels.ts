export const PROVIDER_LABELS = {
  'apple.com': { name: 'Apple', icon: 'logo-apple' },
  'google.com': { name: 'Google', icon: 'logo-google' },
} as const;
