import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Routes } from '../../navigation/routeNames';
import { radii } from '../../theme/tokens';
import { Button, Row, Sheet, Text } from '../Common';
import { PhotoStrip } from '../Photos/PhotoStrip';
import { PortfolioCover } from './PortfolioCover';
import { PortfolioStatusTag } from './PortfolioStatusTag';

const PHOTO_SIZE = 220;

export function PortfolioItemSheet({ item, canReport, onClose }) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();

  function reportItem() {
    onClose();
    navigation.navigate(Routes.Report, { targetType: 'portfolio', targetId: item.id });
  }

  return (
    <Sheet isOpen onClose={onClose} title={item.title}>
      {item.photoUrls.length > 0 ? (
        <PhotoStrip urls={item.photoUrls} size={PHOTO_SIZE} />
      ) : (
        <PortfolioCover item={item} artworkSize={72} style={styles.cover} />
      )}
      {item.isCertification && (
        <>
          <Row>
            <PortfolioStatusTag item={item} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t(item.certVerified ? 'explanation.verified' : 'explanation.unverified')}
          </Text>
        </>
      )}
      {item.description !== '' && <Text>{item.description}</Text>}
      {canReport && (
        <Button
          variant="destructiveText"
          size="small"
          icon="flag-outline"
          label={t('report')}
          onPress={reportItem}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { height: 140, borderRadius: radii.card },
});
