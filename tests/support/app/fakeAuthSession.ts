export function createFakeAuthSession() {
  return {};
}
