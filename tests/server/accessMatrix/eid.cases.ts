export const SELF_SERVICE_ROUTES = [
  'POST /auth/eid/start',
  'GET /auth/eid/callback',
  'POST /auth/eid/complete',
  'GET /me/password',
];

export const CASES = [];
