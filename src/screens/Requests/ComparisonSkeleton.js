import { Card, Row, Skeleton, SkeletonBlock, Stack } from '../../components/Common';
import { radii } from '../../theme/tokens';

const CELL_WIDTHS = ['80%', '60%', '70%', '50%', '70%', '40%'];

export function ComparisonSkeleton({ columnCount }) {
  return (
    <Skeleton>
      <Card>
        <Row>
          {Array.from({ length: columnCount }, (_value, columnIndex) => (
            <Stack key={columnIndex} gap="xxxl" align="center" grow>
              <SkeletonBlock width={52} height={52} radius={radii.pill} />
              {CELL_WIDTHS.map((width, rowIndex) => (
                <SkeletonBlock key={rowIndex} width={width} height={16} />
              ))}
            </Stack>
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}
