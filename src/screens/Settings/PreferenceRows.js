import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionCard, Sheet, Stack } from '../../components/Common';
import { THEME_PREFERENCES, useThemePreference } from '../../context/ThemeContext';
import { LANGUAGES } from '../../i18n';
import { setLanguage } from '../../i18n/language';

const THEME_ICONS = {
  system: 'cellphone-cog',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

/** A row that shows the selected option and opens a sheet with all `options`. */
function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        title={title}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Stack role="radiogroup" aria-label={title} gap="sm">
          {options.map((option) => (
            <OptionCard
              key={option.value}
              icon={option.icon}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

export function LanguageRow() {
  const { t, i18n } = useTranslation('settings');

  return (
    <ChoiceRow
      icon="translate"
      title={t('language.title')}
      options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
      value={i18n.language}
      onChange={setLanguage}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation('settings');
  const { preference, setPreference } = useThemePreference();

  return (
    <ChoiceRow
      icon="circle-half-full"
      title={t('theme.title')}
      options={THEME_PREFERENCES.map((value) => ({
        value,
        label: t(`theme.${value}`),
        icon: THEME_ICONS[value],
      }))}
      value={preference}
      onChange={setPreference}
    />
  );
}
