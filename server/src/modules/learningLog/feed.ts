export async function getLearningLogFeed(): Promise<object> {
  return {};
}
