import type { Command } from 'commander';

export function registerPrivacyCommands(_program: Command): void {}
