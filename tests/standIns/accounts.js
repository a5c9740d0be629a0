// A fixed token and a fixed user for each role.
const GYM_ID = '00000000-0000-4000-8000-000000000000';

const signInOf = (role, number) => ({
  accessToken: `${role}-access`,
  refreshToken: `${role}-refresh`,
  user: {
    id: `00000000-0000-4000-8000-00000000000${number}`,
    gymId: GYM_ID,
    role,
    displayName: `Test ${role}`,
    email: `${role}@test.example`,
    goal: null,
    units: 'kg',
    active: true,
    wipes: 0,
  },
});

export const SIGN_INS = {
  member: signInOf('member', 1),
  coach: signInOf('coach', 2),
  admin: signInOf('admin', 3),
};
