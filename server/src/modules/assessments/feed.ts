export async function getAssessmentFeed(): Promise<object> {
  return {};
}
