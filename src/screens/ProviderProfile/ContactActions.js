import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton, Row, Sheet } from '../../components/Common';
import { useDial } from '../../hooks/useDial';
import { Routes } from '../../navigation/routeNames';
import { ServiceRows } from './ServiceRows';

// Below this width, at normal text size, two labeled buttons do not fit beside Call.
const MIN_WIDTH_FOR_MESSAGE_LABEL = 375;

/** Call, Message and Request quote. `serviceId` is the service that the customer searched for. */
export function ContactActions({ provider, serviceId, onRequestQuote }) {
  const { t } = useTranslation('providerProfile');
  const navigation = useNavigation();
  const dial = useDial();
  const { width, fontScale } = useWindowDimensions();
  const [isChoosingService, setIsChoosingService] = useState(false);
  const { phone, services } = provider;

  function startRequest() {
    const serviceIds = services.map(({ service }) => service.id);
    if (serviceIds.includes(serviceId)) onRequestQuote(serviceId);
    else if (serviceIds.length === 1) onRequestQuote(serviceIds[0]);
    else setIsChoosingService(true);
  }

  function selectService(selectedId) {
    setIsChoosingService(false);
    onRequestQuote(selectedId);
  }

  const messageProps = {
    icon: 'chat-outline',
    label: t('message'),
    onPress: () => navigation.navigate(Routes.Chat, { providerId: provider.id }),
  };
  const squareProps = { shape: 'square', size: 'large' };

  return (
    <Row>
      {phone && (
        <IconButton
          icon="phone-outline"
          label={t('call')}
          onPress={() => dial(phone)}
          {...squareProps}
        />
      )}
      {phone && width / fontScale < MIN_WIDTH_FOR_MESSAGE_LABEL ? (
        <IconButton {...messageProps} {...squareProps} />
      ) : (
        <Button variant="secondary" {...messageProps} />
      )}
      <Button grow label={t('requestQuote')} onPress={startRequest} />
      <Sheet
        isOpen={isChoosingService}
        onClose={() => setIsChoosingService(false)}
        title={t('chooseService')}
      >
        <ServiceRows services={services} onSelect={selectService} />
      </Sheet>
    </Row>
  );
}
