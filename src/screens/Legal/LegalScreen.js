import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../components/Common';
import { DOCUMENT_ICONS } from './documents';
import { DocumentSections } from './DocumentSections';
import { OperatorCard } from './OperatorCard';

export function LegalScreen({ route }) {
  const { t } = useTranslation('legal');
  const document =
    Object.keys(DOCUMENT_ICONS).find((name) => name === route.params.document) ?? 'terms';

  return (
    <Screen header={<ScreenHeader title={t(`${document}.title`)} />}>
      {document !== 'credits' && <OperatorCard document={document} />}
      <DocumentSections document={document} />
    </Screen>
  );
}
