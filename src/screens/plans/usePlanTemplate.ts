import { createHeading, createRichText, type RichText } from '@kvist/contract/richText';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { useScope } from '../../hooks/scope';

const QUESTION_KEYS = {
  preschool: ['baseline', 'aim', 'method'],
  school: ['purpose', 'content', 'teaching', 'assessment'],
} as const;

// A colleague may have started the plan in the other language.
const TEMPLATE_LANGUAGES = ['sv', 'en'];

interface PlanTemplate {
  /** The headings of every template, in every language. */
  questions: string[];
  guidanceByQuestion: Record<string, string>;
  /** `baseline` answers "Where are we?", which a school plan has only when it is given. */
  createBody(baseline?: string): RichText;
}

export function usePlanTemplate(): PlanTemplate {
  const { t } = useTranslation();
  const { school } = useScope();
  const guidanceByQuestion = Object.fromEntries(
    [...QUESTION_KEYS.preschool, ...QUESTION_KEYS.school].flatMap(key =>
      TEMPLATE_LANGUAGES.map(lng => [
        t(`plans.questions.${key}`, { lng }),
        t(`plans.guidance.${key}`),
      ])
    )
  );

  function createBody(baseline: string = ''): RichText {
    const schoolKeys = QUESTION_KEYS[school.kind];
    const keys = baseline ? uniq(['baseline', ...schoolKeys] as const) : schoolKeys;
    const content = keys.flatMap(key => [
      createHeading(t(`plans.questions.${key}`)),
      ...createRichText(key === 'baseline' ? baseline : '').content,
    ]);
    return { type: 'doc', content };
  }

  return { questions: Object.keys(guidanceByQuestion), guidanceByQuestion, createBody };
}
