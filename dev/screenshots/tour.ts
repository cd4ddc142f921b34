import type { Page } from '@playwright/test';

/** A walk through some screens, which starts signed out. `capture` saves the current screen. */
export type Tour = (page: Page, capture: (name: string) => Promise<void>) => Promise<void>;
