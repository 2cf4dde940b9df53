import { View } from 'react-native';

import { spacing } from '../../theme/tokens';

const FLEX_VALUES = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
};

/**
 * A vertical layout.
 *
 * @param {object} props Also accepts the props of View.
 * @param {keyof typeof spacing} [props.gap]
 * @param {keyof typeof spacing} [props.padding]
 * @param {'start' | 'center' | 'end' | 'stretch' | 'baseline'} [props.align]
 * @param {'start' | 'center' | 'end' | 'between'} [props.justify]
 * @param {boolean} [props.grow] Fills the remaining space of its parent.
 */
export function Stack({ gap = 'md', padding, align, justify, grow, style, ...viewProps }) {
  const layoutStyle = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: FLEX_VALUES[align],
    justifyContent: FLEX_VALUES[justify],
  };
  return <View style={[layoutStyle, grow && { flex: 1 }, style]} {...viewProps} />;
}
