import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from code outside the navigator, such as a context. Screens use `navigation`. */
export const navigationRef = createNavigationContainerRef();
