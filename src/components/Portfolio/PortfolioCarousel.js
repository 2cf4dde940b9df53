import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { spacing } from '../../theme/tokens';
import { Card, IconButton, Row, Stack, Text } from '../Common';
import { PortfolioCover } from './PortfolioCover';
import { PortfolioItemSheet } from './PortfolioItemSheet';
import { PortfolioStatusTag } from './PortfolioStatusTag';

const SLIDE_WIDTH = 244;
const SLIDE_HEIGHT = 180;
// A shorter horizontal movement leaves the touch to the page's vertical scroll.
const PAN_THRESHOLD = 10;

function configurePan(gesture) {
  gesture.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]);
}

/** A profile's portfolio section. Renders nothing without items. */
export function PortfolioCarousel({ items, canReport }) {
  const { t } = useTranslation('portfolio');
  const { width } = useWindowDimensions();
  const carouselRef = useRef(null);
  const [openItem, setOpenItem] = useState(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  if (items.length === 0) return null;

  return (
    <Stack>
      <Row gap="none">
        <Text variant="heading" role="heading" grow>
          {t('title')}
        </Text>
        {/* A screen reader reaches only the current slide, so it needs these buttons. */}
        {items.length > 1 && (
          <Row gap="none" style={styles.arrows}>
            <IconButton
              icon="chevron-left"
              variant="plain"
              label={t('previous')}
              isDisabled={currentIndex === 0}
              onPress={() => carouselRef.current.prev()}
            />
            <IconButton
              icon="chevron-right"
              variant="plain"
              label={t('next')}
              isDisabled={currentIndex === items.length - 1}
              onPress={() => carouselRef.current.next()}
            />
          </Row>
        )}
      </Row>
      <Carousel
        ref={carouselRef}
        data={items}
        keyExtractor={(item) => item.id}
        loop={false}
        itemSize={SLIDE_WIDTH}
        style={{ width: width - spacing.gutter, height: SLIDE_HEIGHT }}
        onConfigurePanGesture={configurePan}
        onSnapToItem={setCurrentIndex}
        renderItem={({ item, index }) => (
          <Slide item={item} isCurrent={index === currentIndex} onPress={() => setOpenItem(item)} />
        )}
      />
      {openItem && (
        <PortfolioItemSheet
          item={openItem}
          canReport={canReport}
          onClose={() => setOpenItem(null)}
        />
      )}
    </Stack>
  );
}

/** The carousel hides other slides from screen readers, so they must not take the focus either. */
function Slide({ item, isCurrent, onPress }) {
  return (
    <Card
      padding="none"
      gap="none"
      tabIndex={isCurrent ? 0 : -1}
      style={styles.slide}
      onPress={onPress}
    >
      <PortfolioCover item={item} artworkSize={56} style={styles.cover} />
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {item.title}
      </Text>
      <Row style={styles.tag}>
        <PortfolioStatusTag item={item} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrows: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  slide: { flex: 1, marginRight: spacing.md, marginBottom: spacing.xs },
  cover: { flex: 1 },
  title: { flexShrink: 0, padding: spacing.md },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
