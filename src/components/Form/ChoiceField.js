import { useController } from 'react-hook-form';

import { Chip, ChipRow, OptionCard, Stack } from '../Common';
import { FieldFrame } from './FieldFrame';

/**
 * @param {object} props Also accepts the props of FieldFrame. With `isOptional`, pressing the
 *   selected option clears it.
 * @param {{ value: unknown, label: string, description?: string, artwork?: string, icon?: string }[]} props.options
 * @param {'cards' | 'chips'} [props.variant]
 * @param {boolean} [props.isMultiple] The form value is then an array.
 */
export function ChoiceField({
  control,
  name,
  options,
  variant = 'cards',
  isMultiple = false,
  ...frameProps
}) {
  const {
    field: { ref, value: fieldValue, onChange },
    fieldState,
  } = useController({ control, name });
  const selectedValues = isMultiple ? (fieldValue ?? []) : [fieldValue];

  function selectValue(value) {
    const isSelected = selectedValues.includes(value);
    if (!isMultiple) onChange(isSelected && frameProps.isOptional ? null : value);
    else if (!isSelected) onChange([...selectedValues, value]);
    else onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
  }

  const getOptionProps = ({ value, icon }) => ({
    icon,
    role: isMultiple ? 'checkbox' : 'radio',
    isSelected: selectedValues.includes(value),
    onPress: () => selectValue(value),
  });
  const groupProps = { role: isMultiple ? 'group' : 'radiogroup', 'aria-label': frameProps.label };

  return (
    <FieldFrame ref={ref} error={fieldState.error} {...frameProps}>
      {variant === 'chips' ? (
        <ChipRow wrap {...groupProps}>
          {options.map((option) => (
            <Chip key={String(option.value)} label={option.label} {...getOptionProps(option)} />
          ))}
        </ChipRow>
      ) : (
        <Stack gap="sm" {...groupProps}>
          {options.map((option) => (
            <OptionCard
              key={String(option.value)}
              title={option.label}
              description={option.description}
              artwork={option.artwork}
              {...getOptionProps(option)}
            />
          ))}
        </Stack>
      )}
    </FieldFrame>
  );
}
