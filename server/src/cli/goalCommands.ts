import type { Command } from 'commander';

export function registerGoalCommands(_program: Command): void {}
