import { useEffect, useState } from 'react';
import type { FakeNotification } from './fakes/createFakeNotifier';
import type { FakeServices } from './fakes/createFakeServices';

const BANNER_DURATION_MS = 5000;

/** Shows each delivered notification as the system would. */
export function NotificationBanner({
  services: { notifier },
}: {
  services: FakeServices;
}) {
  const [notification, setNotification] = useState<FakeNotification | null>(
    null,
  );

  useEffect(() => notifier.subscribeToDelivery(setNotification), [notifier]);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setNotification(null),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notification]);

  return (
    notification && (
      <button
        className="notification"
        data-testid="notification"
        onClick={() => setNotification(null)}
      >
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
    )
  );
}
