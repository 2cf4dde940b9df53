import { toCalendarDate } from '../../utils/dates';

function getSentStatus(message, history) {
  return message.sequence <= history.counterpartReadSequence ? 'read' : 'sent';
}

function getUnsentStatus(entry, isConnected) {
  if (entry.status !== 'pending') return 'failed';
  return isConnected ? 'sending' : 'waiting';
}

/**
 * Builds the props of each MessageRow: the stored messages, then the unsent ones. A row keeps its
 * `id` when its message is acknowledged. `status` is 'received' for the counterpart's messages.
 */
export function buildMessageRows({ history, entries, accountId, isConnected }) {
  const storedRows = history.messages.map((message) => ({
    id: `${message.senderId}:${message.clientId}`,
    message,
    time: message.sentAt,
    status: message.senderId === accountId ? getSentStatus(message, history) : 'received',
  }));
  const storedIds = new Set(storedRows.map((row) => row.id));
  const unsentRows = entries
    .map((entry) => ({
      id: `${accountId}:${entry.clientId}`,
      message: entry,
      time: entry.createdAt,
      status: getUnsentStatus(entry, isConnected),
    }))
    .filter((row) => !storedIds.has(row.id));

  // An unsent message from an earlier day follows today's messages without a separator.
  let latestDate = '';
  return [...storedRows, ...unsentRows].map((row) => {
    const date = toCalendarDate(row.time);
    const startsDay = date > latestDate;
    if (startsDay) latestDate = date;
    return { ...row, startsDay };
  });
}
