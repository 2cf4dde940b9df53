import { useTranslation } from 'react-i18next';

import { Button, Notice, OverflowMenu, Screen, ScreenHeader } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { Routes } from '../../navigation/routeNames';
import { DOCUMENT_ICONS, TERMS_VERSION } from './documents';
import { DocumentSections } from './DocumentSections';
import { OperatorCard } from './OperatorCard';

/** Replaces the tabs until the account accepts the current terms. */
export function TermsUpdateScreen({ navigation }) {
  const { t } = useTranslation('legal');
  const { confirmSignOut } = useAuth();
  const { mutate: updateAccount, isPending, error } = useUpdateAccount();

  const menuItems = [
    {
      label: t('privacy.title'),
      icon: DOCUMENT_ICONS.privacy,
      onPress: () => navigation.navigate(Routes.Legal, { document: 'privacy' }),
    },
    { label: t('auth:signOut.confirm'), icon: 'logout', onPress: confirmSignOut },
    {
      label: t('settings:deletion.title'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => navigation.navigate(Routes.DeleteAccount),
    },
  ];

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('terms.title')}
          hasBackButton={false}
          actions={<OverflowMenu items={menuItems} />}
        />
      }
      footer={
        <>
          {error && <Notice tone="error" message={error.message} />}
          <Button
            label={t('update.accept')}
            isBusy={isPending}
            onPress={() => updateAccount({ acceptTerms: true, termsVersion: TERMS_VERSION })}
          />
        </>
      }
    >
      <Notice title={t('update.title')} message={t('update.message')} />
      <OperatorCard document="terms" />
      <DocumentSections document="terms" />
    </Screen>
  );
}
