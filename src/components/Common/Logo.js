import { Image } from 'react-native';

import logoMark from '../../../assets/logo-mark.png';
import { useTheme } from '../../context/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';

const MARK_SIZE = 28;

/** The mark and the name. `color` is a key of `theme.colors`. */
export function Logo({ color = 'accent' }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" accessible role="img" aria-label="Civar">
      <Image
        source={logoMark}
        tintColor={colors[color]}
        style={{ width: MARK_SIZE, height: MARK_SIZE }}
      />
      <Text variant="title" color={color}>
        civar
      </Text>
    </Row>
  );
}
