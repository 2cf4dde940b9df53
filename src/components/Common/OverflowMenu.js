import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/**
 * A "more" button that opens an ActionSheet. Falsy items are skipped; with none, it renders nothing.
 *
 * @param {object} props
 * @param {'outlined' | 'plain'} [props.variant]
 */
export function OverflowMenu({ items, title, label, variant }) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const presentItems = items.filter(Boolean);
  if (presentItems.length === 0) return null;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('moreActions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title ?? t('options')}
        items={presentItems}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
