import { useController } from 'react-hook-form';

import { countCodePoints } from '../../utils/text';
import { TextInput } from '../Common';
import { FieldFrame } from './FieldFrame';

/**
 * @param {object} props Also accepts the props of TextInput.
 * @param {number} [props.maxLength] Shows a counter. Longer text is kept, for the schema to refuse.
 */
export function TextField({
  control,
  name,
  label,
  labelVariant,
  isOptional,
  hint,
  maxLength,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');

  return (
    <FieldFrame
      label={label}
      labelVariant={labelVariant}
      isOptional={isOptional}
      hint={hint}
      error={error}
      counter={maxLength && `${countCodePoints(text.trim())}/${maxLength}`}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
