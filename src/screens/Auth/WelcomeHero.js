import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Gradient,
  Icon,
  Illustration,
  Logo,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components/Common';
import { useAdapters } from '../../context/AdaptersContext';
import { useStyles } from '../../context/ThemeContext';
import { setLanguage } from '../../i18n/language';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const MAX_ILLUSTRATION_SIZE = 228;
// The height that the header and the form need. The illustration shrinks on shorter screens.
const RESERVED_HEIGHT = 540;
const MIN_ILLUSTRATION_SIZE = 96;

export function WelcomeHero() {
  const { t, i18n } = useTranslation('auth');
  const { SignInShortcuts } = useAdapters();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const illustrationSize = Math.min(
    Math.max(freeHeight, MIN_ILLUSTRATION_SIZE),
    MAX_ILLUSTRATION_SIZE,
  );

  return (
    <Gradient style={[styles.hero, { paddingTop: insets.top }]}>
      <Row justify="between" style={styles.header}>
        <Logo color="onGradient" />
        <Touchable
          aria-label={t('welcome.otherLanguage')}
          style={styles.languageButton}
          onPress={() => setLanguage(i18n.language === 'tr' ? 'en' : 'tr')}
        >
          <Icon name="earth" size={16} color="onGradient" />
          <Text variant="label" color="onGradient">
            {t('welcome.otherLanguage')}
          </Text>
        </Touchable>
      </Row>
      <Stack justify="center" style={styles.illustration}>
        <Illustration onGradient artwork={['houses', 'pin', 'toolbox']} size={illustrationSize} />
      </Stack>
      {SignInShortcuts && <SignInShortcuts />}
    </Gradient>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  hero: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: radii.sheet + spacing.sm },
  header: { marginTop: spacing.md },
  illustration: { flexGrow: 1, paddingVertical: spacing.sm },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientOverlay,
  },
});
