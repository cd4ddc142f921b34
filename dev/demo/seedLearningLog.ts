export async function seedLearningLog(): Promise<void> {}
