import type { Member } from '@running-club/core';

export function roleName({ roles }: Member): string {
  if (roles.includes('admin')) {
    return 'Admin';
  }
  return roles.includes('manager') ? 'Site manager' : 'Runner';
}
