import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text } from '../../components/Common';
import { getReviewStatus } from '../../components/Jobs/getReviewStatus';
import { useStyles } from '../../context/ThemeContext';

const MARKER_SIZE = 32;
const STEP_ICONS = { inProgress: 'wrench', review: 'star' };

/** By review status. The steps before `currentIndex` are done; `stage` is for screen readers. */
const PROGRESS = {
  notCompleted: { steps: ['hired', 'inProgress', 'review'], currentIndex: 1, stage: 'inProgress' },
  awaited: { steps: ['hired', 'completed', 'review'], currentIndex: 2, stage: 'review' },
  reviewed: { steps: ['hired', 'completed', 'review'], currentIndex: 3, stage: 'reviewed' },
  periodOver: { steps: ['hired', 'completed'], currentIndex: 2, stage: 'completed' },
};

export function JobTracker({ job }) {
  const { t } = useTranslation('jobs');
  const styles = useStyles(createStyles);
  const { steps, currentIndex, stage } = PROGRESS[getReviewStatus(job)];

  return (
    <Row
      gap="none"
      align="start"
      accessible
      role="img"
      aria-label={t('tracker.label', { step: t(`tracker.${stage}`) })}
    >
      {steps.map((step, index) => {
        const isReached = index <= currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <View key={step} style={styles.step}>
            {index > 0 && <View style={[styles.line, isReached && styles.reached]} />}
            <View style={[styles.marker, isReached && styles.reached]}>
              <Icon
                name={index < currentIndex ? 'check' : STEP_ICONS[step]}
                size={18}
                color={isReached ? 'onAccent' : 'placeholder'}
              />
            </View>
            <Text
              variant={isCurrent ? 'label' : 'caption'}
              color={isCurrent ? 'text' : 'textSecondary'}
              align="center"
            >
              {t(`tracker.${step}`)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  // Spans the gap between the previous step's marker and this one's.
  line: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1.5,
    left: '-50%',
    right: '50%',
    height: 3,
    marginHorizontal: MARKER_SIZE / 2,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
});
