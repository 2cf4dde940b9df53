import { SearchCenterProvider } from './SearchCenterContext';

/** The contexts that exist only while an account is signed in. Sign-out unmounts them. */
export function SignedInProviders({ children }) {
  return <SearchCenterProvider>{children}</SearchCenterProvider>;
}
