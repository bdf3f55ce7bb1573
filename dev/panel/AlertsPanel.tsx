import { formatWeekdayTime } from '../../src/domain/time/formatTime';
import type { NotificationPermission } from '../../src/services/Notifier';
import { PanelSection, Select, type PanelProps } from './controls';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function AlertsPanel({ preview: { services } }: PanelProps) {
  const { appLifecycle, clock, notifier } = services;
  const { permission, pending, delivered } = notifier.state.get();

  function changePermission(value: NotificationPermission): void {
    // On a phone the user leaves the app to change a permission.
    appLifecycle.setForeground(false);
    notifier.state.update({ permission: value });
    appLifecycle.setForeground(true);
  }

  return (
    <>
      <PanelSection title="Notifications">
        <Select
          label="Permission"
          value={permission}
          options={PERMISSIONS}
          onChange={changePermission}
        />
      </PanelSection>
      {Object.entries({
        'Pending alerts': pending,
        'Fired alerts': delivered,
      }).map(([title, notifications]) => (
        <PanelSection key={title} title={title}>
          <ul>
            {notifications.map(notification => (
              <li key={`${notification.id}@${notification.fireAt}`}>
                {formatWeekdayTime(notification.fireAt, clock.getTimeFormat())}:{' '}
                <b>{notification.title}</b> {notification.body}
              </li>
            ))}
          </ul>
        </PanelSection>
      ))}
    </>
  );
}
