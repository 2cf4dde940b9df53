import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DisplayNameField, displayNameSchema } from '../../components/Account/DisplayNameField';
import { ListRow, RowGroup, Screen, ScreenHeader } from '../../components/Common';
import { FieldFrame, FormFooter, useApiForm, useDiscardGuard } from '../../components/Form';
import { AvatarField } from '../../components/Photos/AvatarField';
import { avatarUrlSchema } from '../../components/Photos/photoSchemas';
import { useAuth } from '../../context/AuthContext';
import { useSnackbar } from '../../context/FeedbackContext';
import { useUpdateIdentity } from '../../hooks/useAccount';

const schema = z.object({
  avatarUrl: avatarUrlSchema,
  displayName: displayNameSchema,
});

export function EditAccountScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { account } = useAuth();
  const showSnackbar = useSnackbar();
  const updateIdentity = useUpdateIdentity();

  const form = useApiForm({
    schema,
    defaultValues: { avatarUrl: account.avatarUrl, displayName: account.displayName },
    async onSubmit(values) {
      await updateIdentity.mutateAsync(values);
      showSnackbar(t('edit.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} />}
      footer={<FormFooter form={form} submitLabel={t('common:save')} />}
    >
      <AvatarField control={form.control} name="avatarUrl" user={account} />
      <DisplayNameField control={form.control} />
      <FieldFrame label={t('auth:welcome.emailLabel')}>
        <RowGroup>
          <ListRow title={account.email} subtitle={t('edit.emailHint')} />
        </RowGroup>
      </FieldFrame>
    </Screen>
  );
}
