import { logEntryPageSchema, type LogEntry, type LogPeriod } from '@kvist/contract/learningLog';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import BookOpen from 'lucide-react-native/icons/book-open';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodFields } from './PeriodFields';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSendRequest } from '../../hooks/api';
import { useFormatters } from '../../hooks/format';
import { useGoalText } from '../../hooks/goals';
import { usePrintMutation } from '../../hooks/print';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';
import { AppError } from '../../utils/errors';
import { createPortfolioDocument } from '../../utils/print/portfolio';
import type { PrintDocument } from '../../utils/print/printDocument';

export function PortfolioScreen({ route }: ScreenProps<'Portfolio'>): ReactElement {
  const { t } = useTranslation();
  const { ownerUserId, ownerName } = route.params;
  const { school } = useScope();
  const { formatPattern } = useFormatters();
  const { getAreaName, getGoalLabel } = useGoalText();
  const sendRequest = useSendRequest();
  const [period, setPeriod] = useState<LogPeriod>({});

  async function fetchEntries(cursor?: string): Promise<LogEntry[]> {
    const params = { ...period, ownerUserId, cursor, limit: MAX_PAGE_SIZE };
    const page = await sendRequest({ path: '/portfolio', params, schema: logEntryPageSchema });
    return page.nextCursor ? [...page.items, ...(await fetchEntries(page.nextCursor))] : page.items;
  }

  async function loadDocument(): Promise<PrintDocument> {
    const entries = await fetchEntries();
    if (entries.length === 0) throw new AppError('empty_portfolio', 'The period has no entries');
    return createPortfolioDocument(entries.reverse(), {
      heading: t('learningLog.title'),
      schoolName: school.name,
      formatDate: date => formatPattern(date, 'd MMMM yyyy'),
      formatGoal: goal => `${getAreaName(goal)}: ${getGoalLabel(goal)}`,
      formatAttachment: fileName => t('portfolio.attachment', { fileName }),
    });
  }

  const { mutate: outputDocument, isPending, variables: output } = usePrintMutation(loadDocument);

  return (
    <>
      <ScreenHeader title={t('portfolio.title')} subtitle={ownerName} />
      <ScrollContent>
        <Notice tone="primary" icon={BookOpen} message={t('portfolio.notice')} />
        <PeriodFields period={period} onChange={setPeriod} />
        <Button
          icon={Printer}
          label={t('print.print')}
          isLoading={isPending && output === 'print'}
          isDisabled={isPending}
          onPress={() => outputDocument('print')}
          className="mt-2"
        />
        <Button
          variant="outline"
          icon={Share}
          label={t('print.sharePdf')}
          isLoading={isPending && output === 'sharePdf'}
          isDisabled={isPending}
          onPress={() => outputDocument('sharePdf')}
        />
      </ScrollContent>
    </>
  );
}
