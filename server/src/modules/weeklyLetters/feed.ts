export async function getWeeklyLetterFeed(): Promise<object> {
  return {};
}
