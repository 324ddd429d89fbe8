export const friendKeys = {
  overview: ['friends', 'overview'],
  ownLink: ['friends', 'ownLink'],
  linkOwner: (code: string) => ['friends', 'linkOwner', code] as const,
} as const;
