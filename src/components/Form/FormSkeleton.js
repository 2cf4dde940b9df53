import { CONTROL_HEIGHT, radii } from '../../theme/tokens';
import { Skeleton, SkeletonBlock, Stack } from '../Common';

const INPUT_HEIGHTS = [CONTROL_HEIGHT, CONTROL_HEIGHT, 2 * CONTROL_HEIGHT];

/** The loading state of a screen that is a form: labels over inputs. */
export function FormSkeleton() {
  return (
    <Skeleton>
      <Stack gap="xl">
        {INPUT_HEIGHTS.map((height, index) => (
          <Stack key={index} gap="sm">
            <SkeletonBlock width="30%" height={14} />
            <SkeletonBlock height={height} radius={radii.control} />
          </Stack>
        ))}
      </Stack>
    </Skeleton>
  );
}
