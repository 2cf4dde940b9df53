/** The keys are the values of the Legal route's `document` param, and keys of `legal.json`. */
export const DOCUMENT_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  credits: 'hand-heart-outline',
};
