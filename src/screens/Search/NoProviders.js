import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Stack, Text } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';
import { RADIUS_OPTIONS_KM } from './searchFilters';

/** @param {boolean} [props.isFloating] A card over the map, which stays free to pan. */
export function NoProviders({ filters, onChangeFilters, isFloating = false }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { radiusKm, categoryId, serviceId } = filters;
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm);

  const title = t('empty.title');
  const message = t(widerRadiusKm ? 'empty.message' : 'empty.widestMessage', { radiusKm });
  const widen = {
    label: t('empty.widen', { radiusKm: widerRadiusKm }),
    onPress: () => onChangeFilters({ radiusKm: widerRadiusKm }),
  };
  const postRequest = {
    label: t('empty.postRequest'),
    onPress: () => navigation.navigate(Routes.RequestWizard, { categoryId, serviceId }),
  };
  const [action, secondaryAction] = widerRadiusKm ? [widen, postRequest] : [postRequest];

  if (!isFloating) {
    return (
      <EmptyState
        artwork={['map', 'pin', 'search']}
        title={title}
        message={message}
        action={action}
        secondaryAction={secondaryAction}
      />
    );
  }

  return (
    <Card isFloating>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button size="small" {...action} />
        {secondaryAction && <Button size="small" variant="secondary" {...secondaryAction} />}
      </Stack>
    </Card>
  );
}
