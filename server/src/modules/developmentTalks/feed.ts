export async function getDevelopmentTalkFeed(): Promise<object> {
  return {};
}
