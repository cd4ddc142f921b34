import type { LinkedChild } from '@kvist/contract/people';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useLogDownload } from '../../hooks/logDownload';
import { findUpcomingLeavingDate } from '../../utils/leavingDates';
import { getFirstName } from '../../utils/names';

export function LogDownloadSection({ child }: { child: LinkedChild }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { isDownloading, startDownload, cancelDownload } = useLogDownload(child);
  const leavingDate = findUpcomingLeavingDate(child);

  return (
    <Section title={t('logDownload.title')}>
      {leavingDate && (
        <Notice
          icon={CalendarClock}
          message={t('logDownload.leavingNotice', {
            name: getFirstName(child.displayName),
            date: formatPattern(leavingDate, 'd MMMM'),
          })}
        />
      )}
      <AppText>{t('logDownload.description')}</AppText>
      <Button
        label={t('logDownload.start')}
        icon={Download}
        variant={leavingDate ? 'primary' : 'outline'}
        isLoading={isDownloading}
        onPress={startDownload}
      />
      {isDownloading && (
        <Button label={t('logDownload.cancel')} variant="text" onPress={cancelDownload} />
      )}
      <AppText variant="small" color="muted">
        {t('logDownload.hint')}
      </AppText>
    </Section>
  );
}
