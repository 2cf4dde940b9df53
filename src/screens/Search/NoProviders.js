import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Stack, Text } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';
import { countRestrictions, DEFAULT_FILTERS, RADIUS_OPTIONS_KM } from './searchFilters';

/** @param {boolean} [props.isFloating] A card over the map, which stays free to pan. */
export function NoProviders({ filters, onChangeFilters, isFloating = false }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { radiusKm, categoryId, serviceId } = filters;
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm);
  const isRestricted = countRestrictions(filters) > 0;

  function getMessageKey() {
    if (isRestricted) return 'empty.restrictedMessage';
    return widerRadiusKm ? 'empty.message' : 'empty.widestMessage';
  }

  const title = t('empty.title');
  const message = t(getMessageKey(), { radiusKm });
  const widen = {
    label: t('empty.widen', { radiusKm: widerRadiusKm }),
    onPress: () => onChangeFilters({ radiusKm: widerRadiusKm }),
  };
  const postRequest = {
    label: t('empty.postRequest'),
    onPress: () => navigation.navigate(Routes.RequestWizard, { categoryId, serviceId }),
  };
  const [action, secondaryAction] = widerRadiusKm ? [widen, postRequest] : [postRequest];
  const clearButton = isRestricted && (
    <Button
      variant="text"
      size="small"
      label={t('empty.clearFilters')}
      onPress={() => onChangeFilters({ ...DEFAULT_FILTERS, radiusKm })}
    />
  );

  if (!isFloating) {
    return (
      <>
        <EmptyState
          artwork={['map', 'pin', 'search']}
          title={title}
          message={message}
          action={action}
          secondaryAction={secondaryAction}
        />
        {clearButton}
      </>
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
        {clearButton}
      </Stack>
    </Card>
  );
}
