import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, RadioChips } from '../../components/Common';
import { useOpenCases } from '../../hooks/useModeration';
import { Routes } from '../../navigation/routeNames';
import { CaseCard } from './CaseCard';
import { TARGET_ICONS } from './moderationIcons';

const FILTERS = [null, ...Object.keys(TARGET_ICONS)];

export function CaseQueue() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [targetType, setTargetType] = useState(null);
  const query = useOpenCases(targetType);

  return (
    <>
      <RadioChips
        label={t('queue.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`filters.${value ?? 'all'}`) }))}
        value={targetType}
        onChange={setTargetType}
      />
      <PagedList
        key={targetType}
        query={query}
        renderItem={({ item }) => (
          <CaseCard
            moderationCase={item}
            onPress={() => navigation.navigate(Routes.ModerationCase, { caseId: item.id })}
          />
        )}
        empty={
          <EmptyState
            artwork={['shield', 'check', 'sparkles']}
            title={t(targetType ? 'queue.emptyFilteredTitle' : 'queue.emptyTitle')}
            message={t('queue.emptyMessage')}
            action={targetType && { label: t('queue.showAll'), onPress: () => setTargetType(null) }}
          />
        }
      />
    </>
  );
}
