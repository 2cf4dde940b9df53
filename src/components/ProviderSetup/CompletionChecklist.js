import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { useOwnPortfolio } from '../../hooks/usePortfolio';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { ListRow, Row, RowGroup, Stack, Text } from '../Common';
import { listCompletionTasks } from './completionTasks';

const MAX_VISIBLE_TASK_COUNT = 3;

/** The next things missing from the signed-in provider's profile. Renders nothing once complete. */
export function CompletionChecklist() {
  const { t } = useTranslation('providerSetup');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: profile } = useOwnProviderProfile();
  const { data: portfolio } = useOwnPortfolio();
  if (!profile || !portfolio) return null;

  const tasks = listCompletionTasks(profile, portfolio.items);
  const openTasks = tasks.filter((task) => !task.isDone);
  const doneCount = tasks.length - openTasks.length;
  if (openTasks.length === 0) return null;

  return (
    <RowGroup>
      <Stack padding="lg" gap="sm">
        <Row>
          <Text variant="heading" role="heading" grow>
            {t('checklist.title')}
          </Text>
          <Text variant="label" color="accent">{`${doneCount}/${tasks.length}`}</Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * doneCount) / tasks.length}%` }]} />
        </View>
      </Stack>
      {openTasks.slice(0, MAX_VISIBLE_TASK_COUNT).map(({ name, icon, destination }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`checklist.${name}`)}
          onPress={() => navigation.navigate(...destination)}
        />
      ))}
    </RowGroup>
  );
}

const createStyles = ({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  progress: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
