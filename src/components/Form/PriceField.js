import { Text } from '../Common';
import { TextField } from './TextField';

/**
 * A TextField for `buildPriceSchema`. Its default value can be a number.
 *
 * @param {object} props Also accepts the props of TextField.
 * @param {'regular' | 'large'} [props.size]
 */
export function PriceField({ size = 'regular', ...fieldProps }) {
  const variant = size === 'large' ? 'display' : 'bodyStrong';
  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      variant={variant}
      leading={
        <Text variant={variant} color="placeholder" aria-hidden>
          ₺
        </Text>
      }
      {...fieldProps}
    />
  );
}
