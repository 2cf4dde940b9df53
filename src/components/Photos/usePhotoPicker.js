import { useState } from 'react';

import { PhotoSourceSheet } from './PhotoSourceSheet';

/**
 * Render `pickerSheet`, and call `openPicker` to offer the camera and the library.
 *
 * @param {object} options
 * @param {(uris: string[]) => void} options.onPick Receives temporary local files.
 * @param {number} [options.limit]
 * @param {boolean} [options.isSquare] Lets the user crop the photo to a square.
 */
export function usePhotoPicker(options) {
  const [isOpen, setIsOpen] = useState(false);

  return {
    openPicker: () => setIsOpen(true),
    pickerSheet: <PhotoSourceSheet {...options} isOpen={isOpen} onClose={() => setIsOpen(false)} />,
  };
}
