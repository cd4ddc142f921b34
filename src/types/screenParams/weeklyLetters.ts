import type { ListParams } from './common';

export type WeeklyLetterScreenParams = {
  HomeworkAndLetters: ListParams;
};
