import { useTranslation } from 'react-i18next';

import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useIsFavorite, useSetFavorite } from '../../hooks/useFavorites';
import { IconButton } from '../Common';

/** Also accepts the props of IconButton. */
export function FavoriteButton({ providerId, variant = 'plain', ...buttonProps }) {
  const { t } = useTranslation('search');
  const showError = useErrorSnackbar();
  const isFavorite = useIsFavorite(providerId);
  const setFavorite = useSetFavorite({ onError: showError });

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      variant={variant}
      color={isFavorite && variant !== 'onMedia' ? 'badge' : undefined}
      onPress={() => setFavorite.mutate({ providerId, isFavorite: !isFavorite })}
      {...buttonProps}
    />
  );
}
