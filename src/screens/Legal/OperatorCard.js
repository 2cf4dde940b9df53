import { useTranslation } from 'react-i18next';

import { ListRow, QueryView, RowGroup, Skeleton } from '../../components/Common';
import { useComposeEmail } from '../../hooks/useComposeEmail';
import { useOperator } from '../../hooks/useOperator';

/** Names the party that `document` calls the operator. */
export function OperatorCard({ document }) {
  const { t } = useTranslation('legal');
  const operator = useOperator();
  const composeEmail = useComposeEmail();

  return (
    <QueryView query={operator} skeleton={<Skeleton shape="rows" count={1} />} isCompact>
      {({ name, supportEmail }) => (
        <RowGroup title={t(`${document}.operatorLabel`)}>
          <ListRow
            icon="domain"
            title={name}
            subtitle={supportEmail}
            onPress={() => composeEmail(supportEmail)}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}
