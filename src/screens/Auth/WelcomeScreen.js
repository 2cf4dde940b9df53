import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Row, Stack, Text } from '../../components/Common';
import { FormError, TextField, useApiForm } from '../../components/Form';
import { useStyles } from '../../context/ThemeContext';
import { useRequestCode } from '../../hooks/useSignIn';
import { Routes } from '../../navigation/routeNames';
import { CONTROL_HEIGHT } from '../../theme/tokens';
import { LegalLink } from './LegalLink';
import { emailSchema } from './schemas';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const requestCode = useRequestCode();

  const form = useApiForm({
    schema: emailSchema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      const { resendAvailableAt } = await requestCode.mutateAsync(email);
      navigation.navigate(Routes.CodeEntry, { email, resendAvailableAt });
    },
  });

  return (
    <KeyboardAwareScrollView
      style={styles.screen}
      contentContainerStyle={styles.content}
      bottomOffset={CONTROL_HEIGHT * 2}
      bounces={false}
      keyboardShouldPersistTaps="handled"
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <View style={[styles.sheet, { marginBottom: insets.bottom }]}>
        <Stack gap="sm">
          <Text variant="display" role="heading">
            {t('welcome.title')}
          </Text>
          <Text color="textSecondary">{t('welcome.description')}</Text>
        </Stack>
        <TextField
          control={form.control}
          name="email"
          label={t('welcome.emailLabel')}
          placeholder={t('welcome.emailPlaceholder')}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
        <Stack gap="none">
          <Button label={t('welcome.submit')} isBusy={form.isSubmitting} onPress={form.submit} />
          <Row wrap gap="xs" justify="center">
            <Text variant="caption" color="textSecondary">
              {t('welcome.noPassword')} ·
            </Text>
            <LegalLink document="privacy" />
          </Row>
        </Stack>
      </View>
    </KeyboardAwareScrollView>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  screen: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
