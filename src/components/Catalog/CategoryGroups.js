import { useFormat } from '../../hooks/useFormat';
import { Section, Stack } from '../Common';
import { CategoryGrid } from './CategoryGrid';

/** Every group as a titled grid. Also accepts the props of CategoryGrid. */
export function CategoryGroups({ groups, ...gridProps }) {
  const { localizeText } = useFormat();
  return (
    <Stack gap="xxl">
      {groups.map((group) => (
        <Section key={group.id} title={localizeText(group.name)}>
          <CategoryGrid categories={group.categories} {...gridProps} />
        </Section>
      ))}
    </Stack>
  );
}
