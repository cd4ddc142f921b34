import type { Period, Plan } from '@kvist/contract/plans';
import { extractPlainText, type RichText, type RichTextBlock } from '@kvist/contract/richText';
import { toSchoolDate } from '@kvist/contract/time';
import { sortBy } from 'es-toolkit/array';

const PLAN_PHASES = ['current', 'upcoming', 'ended'] as const;

export function getPlanPhase({ startDate, endDate }: Period): (typeof PLAN_PHASES)[number] {
  const today = toSchoolDate(new Date());
  if (endDate < today) return 'ended';
  return startDate > today ? 'upcoming' : 'current';
}

/** Sorts by phase and start date. Ended plans keep their order, which is the latest first. */
export function sortPlansByPhase(unsortedPlans: Plan[]): Plan[] {
  return PLAN_PHASES.flatMap(phase => {
    const phasePlans = unsortedPlans.filter(plan => getPlanPhase(plan) === phase);
    return phase === 'ended' ? phasePlans : sortBy(phasePlans, ['startDate']);
  });
}

/** Removes empty blocks, and those of the headings in `questions` that have no text under them. */
export function omitUnansweredQuestions(body: RichText, questions: string[]): RichText {
  const blocks = body.content.filter(block => extractPlainText(block).trim() !== '');
  const isQuestion = (block: RichTextBlock): boolean =>
    block.type === 'heading' && questions.includes(extractPlainText(block));
  const content = blocks.filter((block, index) => {
    const nextBlock = blocks.at(index + 1);
    return !isQuestion(block) || (nextBlock !== undefined && !isQuestion(nextBlock));
  });
  return { type: 'doc', content };
}
