export async function seedDevelopmentTalks(): Promise<void> {}
