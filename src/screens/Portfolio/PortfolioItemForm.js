import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Notice, Screen, ScreenHeader } from '../../components/Common';
import { FormFooter, useApiForm, useDiscardGuard } from '../../components/Form';
import { getItemStatus, STATUS_APPEARANCES } from '../../components/Portfolio/itemStatus';
import { useSnackbar } from '../../context/FeedbackContext';
import {
  useCreatePortfolioItem,
  useDeletePortfolioItem,
  useUpdatePortfolioItem,
} from '../../hooks/usePortfolio';
import { useRunAction } from '../../hooks/useRunAction';
import { ItemFields } from './ItemFields';
import { itemSchema, toFormValues } from './itemForm';

/**
 * Edits `item`, or adds one without it. `isCertification` is a new item's initial flag. `notice` is
 * shown above the fields.
 */
export function PortfolioItemForm({ item, isCertification, notice }) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const createItem = useCreatePortfolioItem();
  const updateItem = useUpdatePortfolioItem();
  const deleteItem = useDeletePortfolioItem();
  const [clientId] = useState(randomUUID);
  const status = item && getItemStatus(item);
  const context = item?.isCertification ? 'certification' : undefined;

  const form = useApiForm({
    schema: itemSchema,
    defaultValues: toFormValues(item ?? { isCertification }),
    fieldNames: { documentUrl: 'documentUrls' },
    onSubmit: async (body) => {
      if (item) await updateItem.mutateAsync({ ...body, id: item.id });
      else await createItem.mutateAsync({ ...body, clientId });
      showSnackbar(t('saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form, { isEnabled: !deleteItem.isPending && !deleteItem.isSuccess });

  async function confirmDeletion() {
    const isDeleted = await runAction(() => deleteItem.mutateAsync(item.id), {
      confirmation: {
        title: t('deletion.title', { context }),
        message: t(item.certVerified ? 'deletion.verifiedMessage' : 'deletion.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      },
      successMessage: t('deletion.done', { context }),
    });
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  const deleteButton = item && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t('common:delete')}
      isBusy={deleteItem.isPending}
      onPress={confirmDeletion}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={item ? t('form.editTitle', { context }) : t('add')}
          actions={deleteButton}
        />
      }
      footer={<FormFooter form={form} submitLabel={t('common:save')} />}
    >
      {notice}
      {status && <Notice message={t(`notice.${status}`)} {...STATUS_APPEARANCES[status]} />}
      <ItemFields control={form.control} />
    </Screen>
  );
}
