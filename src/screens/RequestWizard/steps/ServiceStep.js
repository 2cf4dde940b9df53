import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ServiceList } from '../../../components/Catalog/ServiceList';
import { ServicePicker } from '../../../components/Catalog/ServicePicker';
import { Section, Text } from '../../../components/Common';
import { useProvider } from '../../../hooks/useProviderProfile';

function OfferedServices({ providerId, ...listProps }) {
  const { t } = useTranslation('wizard');
  const { data: provider } = useProvider(providerId);
  if (!provider) return null;
  return (
    <Section title={t('service.offered', { name: provider.displayName })}>
      <ServiceList services={provider.services.map(({ service }) => service)} {...listProps} />
    </Section>
  );
}

export function ServiceStep({ form, onSelect }) {
  const { t } = useTranslation('wizard');
  const categoryId = useRoute().params?.categoryId;
  const { providerId, serviceId } = form.getValues();
  const listProps = { selectedIds: serviceId ? [serviceId] : [], onSelect };

  return (
    <>
      <Text variant="title" role="heading">
        {t('service.title')}
      </Text>
      {providerId && <OfferedServices providerId={providerId} {...listProps} />}
      <ServicePicker initialCategoryId={categoryId} {...listProps} />
    </>
  );
}
