import { useTranslation } from 'react-i18next';

import { Tag } from '../Common';

const TONES = { active: 'info', completed: 'success', cancelled: 'neutral' };

export function JobStateTag({ state }) {
  const { t } = useTranslation('jobs');
  return <Tag label={t(`state.${state}`)} tone={TONES[state]} />;
}
