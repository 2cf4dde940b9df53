import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** An accent icon beside a line of text, with an optional small label above it. */
export function InfoRow({ icon, text, label, trailing, isSelectable = false }) {
  return (
    <Row gap="md">
      <Icon name={icon} color="accent" />
      <Stack gap="none" grow>
        {Boolean(label) && (
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        )}
        <Text selectable={isSelectable}>{text}</Text>
      </Stack>
      {trailing}
    </Row>
  );
}
