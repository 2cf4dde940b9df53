import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/**
 * Chips of which one is selected. In a form, use ChoiceField.
 *
 * @param {object} props Also accepts the props of ChipRow.
 * @param {string} props.label The accessible name of the group.
 * @param {{ value: unknown, label: string }[]} props.options Further fields are props of Chip.
 */
export function RadioChips({ label, options, value, onChange, ...rowProps }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} {...rowProps}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}
