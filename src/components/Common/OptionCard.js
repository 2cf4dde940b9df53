import { useStyles } from '../../context/ThemeContext';
import { CONTROL_HEIGHT } from '../../theme/tokens';
import { ArtworkTile } from './ArtworkTile';
import { Icon } from './Icon';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'check-circle', idle: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', idle: 'checkbox-blank-outline' },
};

/**
 * @param {object} props Also accepts the props of Touchable.
 * @param {'radio' | 'checkbox'} [props.role]
 */
export function OptionCard({
  title,
  description,
  artwork,
  icon,
  isSelected = false,
  role = 'radio',
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...touchableProps}
    >
      {artwork && <ArtworkTile name={artwork} size={description ? 56 : 40} />}
      {icon && <Icon name={icon} size={22} color={isSelected ? 'accent' : 'textSecondary'} />}
      <TitleBlock
        title={title}
        subtitle={description}
        variant={isSelected || description ? 'bodyStrong' : 'body'}
      />
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'idle']}
        size={24}
        color={isSelected ? 'accent' : 'inputBorder'}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    boxShadow: `inset 0px 0px 0px 1px ${colors.accent}`,
  },
});
