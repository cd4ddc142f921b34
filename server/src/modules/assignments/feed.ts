export async function getAssignmentFeed(): Promise<object> {
  return {};
}
