import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { Avatar, IconTile } from '../Common';

const SIZE = 48;
const BADGE_SIZE = 20;
const DEFAULT_APPEARANCE = { icon: 'bell-outline', tone: 'neutral' };

const APPEARANCE_BY_TYPE = {
  leadReceived: { icon: 'radar', tone: 'accent' },
  urgentLeadReceived: { icon: 'lightning-bolt-outline', tone: 'error' },
  quoteReceived: { icon: 'tag-outline', tone: 'accent' },
  quoteUpdated: { icon: 'tag-edit-outline', tone: 'info' },
  quoteWithdrawn: { icon: 'tag-off-outline', tone: 'neutral' },
  quoteDeclined: { icon: 'tag-off-outline', tone: 'neutral' },
  otherQuoteChosen: { icon: 'tag-off-outline', tone: 'neutral' },
  requestCancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  requestExpired: { icon: 'timer-sand-complete', tone: 'neutral' },
  requestWithoutQuotes: { icon: 'account-search-outline', tone: 'info' },
  requestStillNeeded: { icon: 'help-circle-outline', tone: 'warning' },
  quoteAccepted: { icon: 'handshake-outline', tone: 'success' },
  directlyHired: { icon: 'handshake-outline', tone: 'success' },
  appointmentSet: { icon: 'calendar-clock-outline', tone: 'info' },
  jobCompleted: { icon: 'check-circle-outline', tone: 'success' },
  jobCancelled: { icon: 'close-circle-outline', tone: 'error' },
  counterpartSuspended: { icon: 'alert-outline', tone: 'warning' },
  priceChangeRequested: { icon: 'cash-sync', tone: 'warning' },
  priceChangeApproved: { icon: 'cash-check', tone: 'success' },
  priceChangeDeclined: { icon: 'cash-remove', tone: 'neutral' },
  reviewReceived: { icon: 'star-outline', tone: 'warning' },
  reviewReplied: { icon: 'reply-outline', tone: 'info' },
  certificationVerified: { icon: 'check-decagram-outline', tone: 'success' },
  certificationRejected: { icon: 'certificate-outline', tone: 'error' },
  reportActioned: { icon: 'shield-check-outline', tone: 'success' },
  reportDismissed: { icon: 'shield-outline', tone: 'neutral' },
};

/** The icon of the notification's type, on the avatar of its actor if it has one. */
export function NotificationIcon({ notification: { type, actor } }) {
  const styles = useStyles(createStyles);
  const appearance = APPEARANCE_BY_TYPE[type] ?? DEFAULT_APPEARANCE;
  if (!actor) return <IconTile size={SIZE} {...appearance} />;

  return (
    <View>
      <Avatar user={actor} size={SIZE} />
      <View style={styles.badge}>
        <IconTile size={BADGE_SIZE} {...appearance} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    padding: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.background,
  },
});
