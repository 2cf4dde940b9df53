import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicePicker } from '../../../components/Catalog/ServicePicker';
import {
  ArtworkTile,
  Button,
  Card,
  IconButton,
  QueryView,
  Row,
  Sheet,
  Text,
} from '../../../components/Common';
import { FieldFrame, TextField } from '../../../components/Form';
import { useCatalog } from '../../../hooks/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useServiceSelection } from './useServiceSelection';

export function ServiceFields({ form }) {
  const { t } = useTranslation('providerSetup');
  const catalogQuery = useCatalog();
  const { serviceIds, toggleService, error, fieldRef } = useServiceSelection(form);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  return (
    <>
      <Text color="textSecondary">{t('services.explanation')}</Text>
      <QueryView query={catalogQuery} skeleton="cards" isCompact>
        {({ servicesById }) =>
          serviceIds
            .map((id) => servicesById[id])
            // The cached catalog may predate a service that was added on another phone.
            .filter(Boolean)
            .map((service) => (
              <ServiceCard
                key={service.id}
                control={form.control}
                service={service}
                onRemove={() => toggleService(service)}
              />
            ))
        }
      </QueryView>
      <FieldFrame ref={fieldRef} error={error}>
        <Button
          variant="secondary"
          icon="plus"
          label={t('services.add')}
          onPress={() => setIsPickerOpen(true)}
        />
      </FieldFrame>
      <Sheet
        isOpen={isPickerOpen}
        onClose={closePicker}
        title={t('services.add')}
        footer={<Button label={t('common:done')} onPress={closePicker} />}
      >
        <ServicePicker isMultiple selectedIds={serviceIds} onSelect={toggleService} />
      </Sheet>
    </>
  );
}

function ServiceCard({ control, service, onRemove }) {
  const { t } = useTranslation('providerSetup');
  const name = useFormat().localizeText(service.name);

  return (
    <Card padding="md" gap="sm">
      <Row gap="md">
        <ArtworkTile name={service.artwork} size={40} />
        <Text variant="bodyStrong" grow>
          {name}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          label={t('services.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <TextField
        control={control}
        name={`priceHints.${service.id}`}
        aria-label={t('services.priceHint', { name })}
        placeholder={t('services.pricePlaceholder')}
        icon="tag-outline"
      />
    </Card>
  );
}
