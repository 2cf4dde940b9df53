/** The keys are the values of the Legal route's `document` param, and keys of `legal.json`. */
export const DOCUMENT_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  credits: 'hand-heart-outline',
};

/** The version of `terms` in `legal.json`. Increment it when that text changes. */
export const TERMS_VERSION = '1';
