export const SELF_SERVICE_ROUTES = [
  'PUT /devices',
  'GET /notification-settings',
  'PUT /notification-settings',
];

export const CASES = [];
