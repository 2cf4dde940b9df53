import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../context/ThemeContext';

/**
 * @param {object} props
 * @param {string} props.name A MaterialCommunityIcons glyph.
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {string} [props.label] Without it, the icon is hidden from screen readers.
 */
export function Icon({ name, size = 20, color = 'text', label }) {
  const { colors } = useTheme();
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color]} {...accessibilityProps} />
  );
}
