export async function getPlanFeed(): Promise<object> {
  return {};
}
