import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { Button, Notice, Sheet, Stack } from '../Common';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' };

export function PhotoSourceSheet({ isOpen, onClose, onPick, limit, isSquare }) {
  const { t } = useTranslation('photos');
  const { photos, systemLinks } = useAdapters();

  // The sheet stays open under the picker: iOS cannot present one while a modal is closing.
  const picking = useMutation({
    mutationFn: (source) => photos.pickPhotos({ source, limit, isSquare }),
    onSuccess: ({ isDenied, uris }) => {
      if (uris.length > 0) onPick(uris);
      if (!isDenied) onClose();
    },
  });

  function close() {
    picking.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={close} title={t('source.title')}>
      <Stack>
        {picking.data?.isDenied && (
          <Notice
            tone="warning"
            title={t('cameraDenied.title')}
            message={t('cameraDenied.message')}
            action={{ label: t('cameraDenied.openSettings'), onPress: systemLinks.openSettings }}
          />
        )}
        {picking.isError && <Notice tone="error" message={t('errors.unreadable')} />}
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`source.${source}`)}
            isBusy={picking.isPending && picking.variables === source}
            isDisabled={picking.isPending && picking.variables !== source}
            onPress={() => picking.mutate(source)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
