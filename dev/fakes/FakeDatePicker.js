import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../src/components/Common';
import { useTheme } from '../../src/context/ThemeContext';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Shows the browser's own date or time input in a sheet. */
export function FakeDatePicker({ mode, value, minimumDate, onConfirm, onDismiss }) {
  const { t } = useTranslation('navigation');
  const { colors, isDark, radii, spacing, typography } = useTheme();
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));

  const minimumText = minimumDate ? format(minimumDate, inputFormat) : '';
  const selectedDate = parse(text, inputFormat, value);

  return (
    <Sheet
      isOpen
      title={t(`datePicker.${mode}`)}
      onClose={onDismiss}
      footer={
        <Button
          testID="date-picker-confirm"
          label={t('datePicker.confirm')}
          isDisabled={!isValid(selectedDate) || text < minimumText}
          onPress={() => onConfirm(selectedDate)}
        />
      }
    >
      <input
        data-testid="date-picker"
        aria-label={t(`datePicker.${mode}`)}
        type={mode}
        min={minimumText}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.control,
          background: colors.card,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.heading.fontSize,
        }}
      />
    </Sheet>
  );
}
