import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseDecimal } from '../../utils/parseNumbers';
import { IconButton, Text } from '../Common';
import { TextField } from './TextField';

/**
 * A TextField for `buildNumberSchema`. A stepper's value can also be typed.
 *
 * @param {object} props Also accepts the props of TextField.
 * @param {'decimal' | 'stepper'} [props.variant]
 * @param {number} [props.minimum] With `maximum`, applies to the stepper's buttons.
 */
export function NumberField({
  control,
  name,
  variant = 'decimal',
  unit,
  minimum = 0,
  maximum = Infinity,
  ...fieldProps
}) {
  const { t } = useTranslation('form');
  const { field } = useController({ control, name });
  const unitText = unit ? <Text color="textSecondary">{unit}</Text> : null;
  const sharedProps = { control, name, inputMode: 'decimal', ...fieldProps };
  if (variant === 'decimal') return <TextField trailing={unitText} {...sharedProps} />;

  const { value = null } = parseDecimal(String(field.value ?? ''));
  const changeValue = (difference) =>
    field.onChange(String(Math.min(maximum, Math.max(minimum, (value ?? 0) + difference))));

  return (
    <TextField
      variant="heading"
      placeholder={t('numberPlaceholder')}
      selectTextOnFocus
      style={styles.input}
      leading={
        <View style={styles.decrease}>
          <IconButton
            icon="minus"
            shape="square"
            label={t('decrease')}
            isDisabled={value === null || value <= minimum}
            onPress={() => changeValue(-1)}
          />
        </View>
      }
      trailing={
        <>
          {unitText}
          <View style={styles.increase}>
            <IconButton
              icon="plus"
              shape="square"
              label={t('increase')}
              isDisabled={value !== null && value >= maximum}
              onPress={() => changeValue(1)}
            />
          </View>
        </>
      }
      {...sharedProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
  decrease: { marginLeft: -9, marginVertical: 5 },
  increase: { marginRight: -9, marginVertical: 5 },
});
