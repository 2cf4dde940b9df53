import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, EmptyState, PagedList } from '../../components/Common';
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
      <ChipRow role="radiogroup" aria-label={t('queue.filterLabel')}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter ?? 'all'}
            role="radio"
            label={t(`filters.${filter ?? 'all'}`)}
            isSelected={filter === targetType}
            onPress={() => setTargetType(filter)}
          />
        ))}
      </ChipRow>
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
          />
        }
      />
    </>
  );
}
