export const DEMO_PASSWORD = 'lift-together';

export function demoEmail(name: string): string {
  return `${name.toLowerCase()}@example.com`;
}

export const DEMO_LOGINS = [
  { name: 'Sam', about: 'has buddies, requests, sessions and points' },
  { name: 'Maya', about: 'is Sam’s buddy, and waits for an answer' },
  { name: 'Jonas', about: 'is new, and Sam’s best match' },
  { name: 'Robin', about: 'is the moderator, with reports to review' },
].map((login) => ({ ...login, email: demoEmail(login.name) }));
