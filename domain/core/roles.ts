/** Ordered by privilege: each role includes the permissions of those before it. */
export const STAFF_ROLES = ['instructor', 'manager', 'owner'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export function hasRole(role: StaffRole, minimumRole: StaffRole): boolean {
  return STAFF_ROLES.indexOf(role) >= STAFF_ROLES.indexOf(minimumRole);
}
