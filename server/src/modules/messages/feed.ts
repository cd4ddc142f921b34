export async function getMessageFeed(): Promise<object> {
  return {};
}
