const EVENT_NAMES = ['online', 'offline'];

export const browserConnectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};
