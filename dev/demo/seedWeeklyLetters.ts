export async function seedWeeklyLetters(): Promise<void> {}
