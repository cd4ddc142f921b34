export async function getHomeworkFeed(): Promise<object> {
  return {};
}
