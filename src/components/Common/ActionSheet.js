import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A Sheet of actions that closes when one is chosen.
 *
 * @param {object} props
 * @param {{ label: string, icon: string, onPress: () => void, isDestructive?: boolean }[]} props.items
 */
export function ActionSheet({ items, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {items.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
