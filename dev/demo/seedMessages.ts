export async function seedMessages(): Promise<void> {}
