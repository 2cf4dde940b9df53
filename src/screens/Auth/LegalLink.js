import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

/** `document` is 'terms' or 'privacy'. */
export function LegalLink({ document }) {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => navigation.navigate(Routes.Legal, { document })}
    >
      <Text variant="label" color="accent">
        {t(`${document}.title`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
