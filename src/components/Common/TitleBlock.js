import { Stack } from './Stack';
import { Text } from './Text';

/** A title over an optional caption, filling the rest of a Row. Other props go to the title's Text. */
export function TitleBlock({ title, subtitle, ...titleProps }) {
  return (
    <Stack gap="none" grow>
      <Text {...titleProps}>{title}</Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
