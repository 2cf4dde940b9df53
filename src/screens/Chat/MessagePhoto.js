import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo, Touchable } from '../../components/Common';
import { useAdapters } from '../../context/AdaptersContext';

/** Returns the URI of the local copy named `name`, or null. */
function useCopyUri(name) {
  const { photos } = useAdapters();
  const [copy, setCopy] = useState(null);

  useEffect(() => {
    if (name) photos.getCopyUri(name).then((uri) => setCopy({ name, uri }));
  }, [name, photos]);

  // The list reuses this component for other messages.
  return copy?.name === name ? copy.uri : null;
}

export function MessagePhoto({ message, onOpen, style, ...touchableProps }) {
  const { t } = useTranslation('chat');
  const isStored = message.id !== undefined;
  const copyUri = useCopyUri(isStored ? null : message.clientId);
  const url = isStored ? message.photoUrl : copyUri;

  return (
    <Touchable
      aria-label={t('message.openPhoto')}
      onPress={() => onOpen(url)}
      style={[style, styles.frame]}
      {...touchableProps}
    >
      {url && <Photo url={url} isThumbnail={isStored} style={styles.photo} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { width: 220, height: 176 },
  photo: { flex: 1 },
});
