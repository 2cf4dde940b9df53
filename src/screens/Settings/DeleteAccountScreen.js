import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Screen, ScreenHeader, Text } from '../../components/Common';
import { useRequestDeletion } from '../../hooks/useAccount';
import { useRunAction } from '../../hooks/useRunAction';
import { DownloadDataRow } from './DownloadDataRow';

const CONSEQUENCE_ICONS = {
  immediate: { hidden: 'eye-off-outline', cancelled: 'briefcase-off-outline' },
  delayed: { erased: 'delete-clock-outline', reviews: 'star-outline' },
};

/** After a success, `RootNavigator` replaces this screen with DeletionPending. */
export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const runAction = useRunAction();
  const { mutateAsync: requestDeletion, isPending } = useRequestDeletion();

  function confirmDeletion() {
    runAction(requestDeletion, {
      confirmation: {
        title: t('deletion.confirmation.title'),
        message: t('deletion.confirmation.message'),
        confirmLabel: t('deletion.confirmation.confirm'),
        isDestructive: true,
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.submit')}
          isBusy={isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      {Object.entries(CONSEQUENCE_ICONS).map(([period, icons]) => (
        <RowGroup key={period} title={t(`deletion.${period}`)}>
          {Object.entries(icons).map(([consequence, icon]) => (
            <ListRow
              key={consequence}
              icon={icon}
              tone={period === 'immediate' ? 'warning' : 'error'}
              title={t(`deletion.${consequence}.title`)}
              subtitle={t(`deletion.${consequence}.subtitle`)}
            />
          ))}
        </RowGroup>
      ))}
      <RowGroup title={t('deletion.beforeLeaving')}>
        <DownloadDataRow />
      </RowGroup>
    </Screen>
  );
}
