import { useFormat } from '../../hooks/useFormat';
import { ArtworkTile, ListRow, OptionCard, RowGroup, Stack } from '../Common';

/**
 * Renders radio or checkbox cards when `selectedIds` is given, and navigation rows otherwise.
 *
 * @param {object} [props.categoriesById] Shows each service's category under its name.
 */
export function ServiceList({ services, categoriesById, selectedIds, isMultiple, onSelect }) {
  const { localizeText } = useFormat();

  function getCategoryName(service) {
    const category = categoriesById?.[service.categoryId];
    return category && localizeText(category.name);
  }

  if (selectedIds) {
    return (
      <Stack gap="sm">
        {services.map((service) => (
          <OptionCard
            key={service.id}
            role={isMultiple ? 'checkbox' : 'radio'}
            artwork={service.artwork}
            title={localizeText(service.name)}
            description={getCategoryName(service)}
            isSelected={selectedIds.includes(service.id)}
            onPress={() => onSelect(service)}
          />
        ))}
      </Stack>
    );
  }

  return (
    <RowGroup>
      {services.map((service) => (
        <ListRow
          key={service.id}
          leading={<ArtworkTile name={service.artwork} size={40} />}
          title={localizeText(service.name)}
          subtitle={getCategoryName(service)}
          onPress={() => onSelect(service)}
        />
      ))}
    </RowGroup>
  );
}
