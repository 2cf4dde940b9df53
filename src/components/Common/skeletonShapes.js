import { View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Row } from './Row';
import { SkeletonBlock } from './SkeletonBlock';
import { Stack } from './Stack';

function IdentityShape({ size = 48, radius = radii.control }) {
  return (
    <Row gap="md">
      <SkeletonBlock width={size} height={size} radius={radius} />
      <Stack gap="sm" grow>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="80%" />
      </Stack>
    </Row>
  );
}

function CardShape() {
  return (
    <Card>
      <IdentityShape />
      <SkeletonBlock />
      <Row justify="between">
        <SkeletonBlock width="30%" height={22} radius={radii.tag} />
        <SkeletonBlock width="20%" height={14} />
      </Row>
    </Card>
  );
}

function CardsShape({ count = 4 }) {
  return Array.from({ length: count }, (_, index) => <CardShape key={index} />);
}

function RowsShape({ count = 6 }) {
  return (
    <Card gap="xl">
      {Array.from({ length: count }, (_, index) => (
        <IdentityShape key={index} size={44} radius={radii.pill} />
      ))}
    </Card>
  );
}

function ListShape({ count = 6 }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={{ paddingTop: spacing.md }}>
      <IdentityShape radius={radii.pill} />
    </View>
  ));
}

function DetailShape() {
  return (
    <>
      <IdentityShape size={56} />
      <Card>
        <SkeletonBlock />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="60%" />
      </Card>
      <SkeletonBlock width="35%" height={18} />
      <CardsShape count={2} />
    </>
  );
}

export const skeletonShapes = {
  cards: CardsShape,
  rows: RowsShape,
  list: ListShape,
  detail: DetailShape,
};
