import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  OverflowMenu,
  ProviderIdentity,
  Row,
  Stack,
  Tag,
  Text,
} from '../../components/Common';
import { MaterialsTag } from '../../components/Pricing/MaterialsTag';
import { useFormat } from '../../hooks/useFormat';
import { useUserSafetyActions } from '../../hooks/useSafetyActions';
import { Routes } from '../../navigation/routeNames';
import { QuoteLabels } from './QuoteLabels';
import { QuoteMessage } from './QuoteMessage';

function QuoteTags({ quote: { state, version, durationText, includesMaterials, labels } }) {
  const { t } = useTranslation('requests');
  const { formatDuration } = useFormat();
  return (
    <Row wrap grow gap="xs">
      {state === 'accepted' && (
        <Tag label={t('quote.states.accepted')} tone="success" icon="check" />
      )}
      {state === 'declined' && <Tag label={t('quote.states.declined')} tone="error" />}
      {state === 'sent' && version > 1 && <Tag label={t('quote.updated')} tone="warning" hasDot />}
      <Tag label={formatDuration(durationText)} icon="clock-outline" />
      <MaterialsTag includesMaterials={includesMaterials} />
      <QuoteLabels labels={labels} />
    </Row>
  );
}

/** `decisions` is the result of `useQuoteDecisions`. */
export function QuoteCard({ quote, decisions }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { formatDisplayName, formatDistance, formatPrice } = useFormat();
  const { id, requestId, provider, priceType, distanceKm, allowedActions } = quote;
  const safetyItems = useUserSafetyActions(provider);
  const isDeclined = quote.state === 'declined';
  const isDeleted = provider.displayName === null;
  const textColor = isDeclined ? 'textSecondary' : 'text';

  const openProfile = () =>
    navigation.navigate(Routes.ProviderProfile, { providerId: provider.id });
  const openChat = () => navigation.navigate(Routes.Chat, { providerId: provider.id, requestId });

  const price = (
    <Stack gap="none" align="end">
      <Text variant="title" color={textColor}>
        {formatPrice(quote.priceTry)}
      </Text>
      {priceType && (
        <Text variant="tiny" color="textSecondary">
          {t(`pricing:priceTypes.${priceType}`)}
        </Text>
      )}
    </Stack>
  );

  return (
    <Card role="group" aria-label={t('quote.label', { name: formatDisplayName(provider) })}>
      <ProviderIdentity
        provider={provider}
        detail={distanceKm !== null && formatDistance(distanceKm)}
        onPress={isDeleted ? undefined : openProfile}
        trailing={price}
      />
      {Boolean(quote.message) && (
        <QuoteMessage key={id} message={quote.message} color={textColor} />
      )}
      <Row>
        <QuoteTags quote={quote} />
        <View style={styles.menu}>
          <OverflowMenu
            variant="plain"
            label={t('safety:menuLabel')}
            title={formatDisplayName(provider)}
            items={safetyItems}
          />
        </View>
      </Row>
      {!isDeclined && !isDeleted && (
        <Row wrap>
          {allowedActions.includes('decline') && (
            <Button
              grow
              label={t('decline.action')}
              variant="secondary"
              size="small"
              isBusy={decisions.decliningId === id}
              disabled={decisions.isPending}
              onPress={() => decisions.confirmDecline(quote)}
            />
          )}
          <Button
            grow
            label={t('quote.chat')}
            variant="secondary"
            size="small"
            icon="chat-outline"
            onPress={openChat}
          />
          {allowedActions.includes('accept') && (
            <Button
              grow
              label={t('accept.action')}
              size="small"
              isBusy={decisions.acceptingId === id}
              disabled={decisions.isPending}
              onPress={() => decisions.confirmAccept(quote)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target must not make the row of tags higher.
  menu: { margin: -10 },
});
