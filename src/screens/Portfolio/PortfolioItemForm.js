import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Notice, Screen, ScreenHeader } from '../../components/Common';
import { FormError, useApiForm, useDiscardGuard } from '../../components/Form';
import { getItemStatus, STATUS_STYLES } from '../../components/Portfolio/PortfolioStatusTag';
import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import {
  useCreatePortfolioItem,
  useDeletePortfolioItem,
  useUpdatePortfolioItem,
} from '../../hooks/usePortfolio';
import { ItemFields } from './ItemFields';
import { itemSchema, toFormValues } from './itemForm';

/** Edits `item`, or adds one without it. `isCertification` is a new item's initial flag. */
export function PortfolioItemForm({ item, isCertification }) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const createItem = useCreatePortfolioItem();
  const updateItem = useUpdatePortfolioItem();
  const deleteItem = useDeletePortfolioItem();
  const [clientId] = useState(randomUUID);
  const status = item && getItemStatus(item);

  function closeWithMessage(message) {
    showSnackbar(message);
    navigation.goBack();
  }

  const form = useApiForm({
    schema: itemSchema,
    defaultValues: toFormValues(item ?? { isCertification }),
    fieldNames: { documentUrl: 'documentUrls' },
    onSubmit: async (body) => {
      if (item) await updateItem.mutateAsync({ ...body, id: item.id });
      else await createItem.mutateAsync({ ...body, clientId });
      closeWithMessage(t('saved'));
    },
  });
  useDiscardGuard(form.hasUnsavedChanges && !deleteItem.isPending);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t(item.certVerified ? 'deletion.verifiedMessage' : 'deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteItem.mutate(item.id, {
      onSuccess: () => closeWithMessage(t('deletion.done')),
      onError: (error) => showSnackbar(error.message, { tone: 'error' }),
    });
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
      header={<ScreenHeader title={t(item ? 'form.editTitle' : 'add')} actions={deleteButton} />}
      footer={<Button label={t('common:save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      {status && <Notice message={t(`notice.${status}`)} {...STATUS_STYLES[status]} />}
      <ItemFields control={form.control} />
      <FormError form={form} />
    </Screen>
  );
}
