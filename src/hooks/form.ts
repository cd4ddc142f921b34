import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { translateErrorCode } from '../i18n/translateErrorCode';

/** A refinement selects its message with `params: { errorCode }`. */
function translateIssue(t: TFunction, issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom' && issue.params?.errorCode)
    return translateErrorCode(t, issue.params.errorCode);
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { maximum: issue.maximum });
  }
  if (issue.code === 'too_small' && issue.origin === 'string' && issue.minimum > 1) {
    return t('validation.tooShort', { minimum: issue.minimum });
  }
  const isMissing = issue.code === 'too_small' || issue.code === 'invalid_type';
  return t(isMissing ? 'validation.required' : 'validation.invalid');
}

/** Wraps a contract schema so that its technical messages become the user's language. */
function withTranslatedIssues<Values>(
  t: TFunction,
  schema: z.ZodType<Values>
): z.ZodType<Values, Values> {
  return z.custom<Values>().transform((values, context) => {
    const result = schema.safeParse(values);
    for (const issue of result.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: issue.path, message: translateIssue(t, issue) });
    }
    return result.success ? result.data : z.NEVER;
  });
}

/** A form that validates with the same schema as the server. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: NoInfer<Values>
): UseFormReturn<Values> {
  const { t } = useTranslation();
  return useForm<Values>({
    resolver: zodResolver(withTranslatedIssues(t, schema)),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
