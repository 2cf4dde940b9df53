import { radii } from '../../theme/tokens';
import { Row, Skeleton, SkeletonBlock, Stack } from '../Common';

const COLUMN_COUNT = 4;

export function CategoryGridSkeleton({ rowCount = 4, hasHeading = true }) {
  return (
    <Skeleton>
      {hasHeading && <SkeletonBlock width="40%" height={24} />}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
            <Stack key={columnIndex} gap="sm" align="center" grow>
              <SkeletonBlock height={68} radius={radii.card} />
              <SkeletonBlock width="70%" height={16} />
            </Stack>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}
