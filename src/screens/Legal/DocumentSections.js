import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../components/Common';

export function DocumentSections({ document }) {
  const { t } = useTranslation('legal');
  const sections = t(`${document}.sections`, { returnObjects: true });

  return sections.map(({ heading, paragraphs }) => (
    <Stack key={heading} gap="sm">
      <Text variant="heading" role="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary" selectable>
          {paragraph}
        </Text>
      ))}
    </Stack>
  ));
}
