import type { Locale } from '@kvist/contract/auth';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/ui/OptionSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SelectRow } from '../../components/ui/SelectRow';
import { useAppRuntime, useSettings } from '../../hooks/runtime';
import type { ThemePreference } from '../../store/settingsStore';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: 'sv', label: 'Svenska' },
  { value: 'en', label: 'English' },
];
const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceSettings(): ReactElement {
  const { t, i18n } = useTranslation();
  const { settingsStore } = useAppRuntime();
  const theme = useSettings(state => state.theme);

  function selectLanguage(language: Locale): void {
    settingsStore.setState({ language });
    void i18n.changeLanguage(language);
  }

  return (
    <Section title={t('settings.appearance')}>
      <RowGroup>
        <SelectRow
          title={t('settings.language')}
          icon={Languages}
          options={LANGUAGE_OPTIONS}
          value={i18n.language as Locale}
          onChange={selectLanguage}
        />
        <SelectRow
          title={t('settings.theme')}
          icon={SunMoon}
          options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={value => settingsStore.setState({ theme: value })}
        />
      </RowGroup>
    </Section>
  );
}
