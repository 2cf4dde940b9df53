import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../components/Common';
import { useTheme } from '../context/ThemeContext';

// As in the rest of the app, a week starts on Monday and the clock has 24 hours.
const PICKER_LOCALES = { tr: 'tr-TR', en: 'en-GB' };
const ANDROID_MONDAY = 1;

/**
 * The system's date or time picker. It is open while it is mounted.
 *
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {Date} props.value
 * @param {Date} [props.minimumDate]
 * @param {(date: Date) => void} props.onConfirm
 * @param {() => void} props.onDismiss
 */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

function AndroidDialog({ mode, value, minimumDate, onConfirm, onDismiss }) {
  // The library's component reopens the dialog, losing the selection, when a callback changes.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: true,
      firstDayOfWeek: ANDROID_MONDAY,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosSheet({ mode, value, minimumDate, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation('navigation');
  const { colors, isDark } = useTheme();
  // The picker shows `minimumDate` in place of an earlier `value`, without a change event.
  const [selectedDate, setSelectedDate] = useState(minimumDate > value ? minimumDate : value);

  return (
    <Sheet
      isOpen
      title={t(`datePicker.${mode}`)}
      onClose={onDismiss}
      footer={<Button label={t('datePicker.confirm')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        locale={PICKER_LOCALES[i18n.language]}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
