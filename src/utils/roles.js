/** In ascending order: each role has every permission of the previous one. */
export const ROLES = ['staff', 'supervisor', 'admin'];

export const hasRole = (user, minimumRole = 'staff') =>
  ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
