export async function getAttendanceFeed(): Promise<object> {
  return {};
}
