export type DriveProviders = Partial<Record<'google' | 'microsoft', object>>;
