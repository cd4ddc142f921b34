export async function seedHomework(): Promise<void> {}
