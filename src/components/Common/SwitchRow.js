import { ListRow } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

/** A ListRow that is one switch: the whole row toggles `value`. */
export function SwitchRow({ title, value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}
