import { useEffect, useState } from 'react';
import { getAlertLinks } from '../src/domain/links/getAlertLinks';
import type { FakeNotification } from './fakes/createFakeNotifier';
import type { FakeServices } from './fakes/createFakeServices';
import './notificationBanner.css';

const BANNER_DURATION_MS = 5000;

/** Shows each delivered notification as the system would, and opens its links. */
export function NotificationBanner({
  services: { linkSource, notifier },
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

  if (notification === null) {
    return null;
  }
  const { tapLink, startLink } = getAlertLinks(notification);

  function handleClick(link: string | null): void {
    setNotification(null);
    if (link !== null) {
      linkSource.open(link);
    }
  }

  return (
    <div className="notification">
      <button data-testid="notification" onClick={() => handleClick(tapLink)}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      {startLink !== null && (
        <button
          className="notification-action"
          aria-label="Start from the alert"
          onClick={() => handleClick(startLink)}
        >
          Start
        </button>
      )}
    </div>
  );
}
