export async function seedAssessments(): Promise<void> {}
