import { useState } from 'react';
import {
  formatClockTime,
  formatCountdown,
  formatWeekdayTime,
  type TimeFormat,
} from '../../src/domain/time/formatTime';
import { getRemainingSeconds } from '../../src/domain/time/durations';
import type { TimedLabel } from '../../src/domain/widgets/displaySchemas';
import type { WidgetEntry } from '../../src/domain/widgets/widgetSnapshotSchema';
import type { FakeServices } from '../fakes/createFakeServices';
import { Checkbox, PanelSection, Select, type PanelProps } from './controls';

const ALARM_PERMISSIONS = [
  'undetermined',
  'granted',
  'denied',
  'unsupported',
] as const;

type SectionProps = { services: FakeServices };

function formatLabel(
  { text, instant, hasWeekday }: TimedLabel,
  timeFormat: TimeFormat,
): string {
  const formatTime = hasWeekday ? formatWeekdayTime : formatClockTime;
  return instant === null ? text : text + formatTime(instant, timeFormat);
}

function describeEntry(entry: WidgetEntry, timeFormat: TimeFormat): string {
  return [
    formatLabel(entry.caption, timeFormat),
    entry.windowMeter?.summary,
    entry.weekMeter.summary,
    entry.bat.imageName,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** On a phone the user leaves the app to change a system setting. */
function changeSystemSetting(
  { appLifecycle }: FakeServices,
  change: () => void,
): void {
  appLifecycle.setForeground(false);
  change();
  appLifecycle.setForeground(true);
}

function TimelineSection({ services }: SectionProps) {
  const { snapshot, publishCount } = services.widgetPublisher.state.get();
  const timeFormat = services.clock.getTimeFormat();
  return (
    <PanelSection title="Widget timeline">
      <p>Snapshots published: {publishCount}</p>
      {snapshot?.accounts.map(({ id, name, entries }) => (
        <div key={id}>
          <p>{name}</p>
          <ul>
            {entries.map(entry => (
              <li key={entry.startsAt}>
                {entry.startsAt === 0
                  ? 'At publication'
                  : formatWeekdayTime(entry.startsAt, timeFormat)}
                : <b>{entry.headline}</b> {describeEntry(entry, timeFormat)}
              </li>
            ))}
          </ul>
        </div>
      ))}
    </PanelSection>
  );
}

function ActivitiesSection({ services }: SectionProps) {
  const { clock, liveActivities } = services;
  const { isEnabled, activities } = liveActivities.state.get();
  const timeFormat = clock.getTimeFormat();
  return (
    <PanelSection title="Live Activities">
      <Checkbox
        label="Allowed by the system"
        isChecked={isEnabled}
        onChange={isChecked =>
          changeSystemSetting(services, () =>
            liveActivities.state.update({ isEnabled: isChecked }),
          )
        }
      />
      <ul>
        {activities.map(activity => {
          const { key } = activity.attributes;
          const { countdown, headline, caption, detail } =
            liveActivities.getVisibleFrame(activity);
          return (
            <li key={key}>
              <b>
                {countdown === null
                  ? headline
                  : formatCountdown(
                      getRemainingSeconds(countdown.end, clock.getNow()),
                    )}
              </b>{' '}
              {formatLabel(caption, timeFormat)} ·{' '}
              {formatLabel(detail, timeFormat)}{' '}
              <button onClick={() => liveActivities.end(key)}>Dismiss</button>
            </li>
          );
        })}
      </ul>
    </PanelSection>
  );
}

function AlarmsSection({ services }: SectionProps) {
  const { alarmScheduler, clock } = services;
  const { permission, alarms } = alarmScheduler.state.get();
  return (
    <PanelSection title="Alarms">
      <Select
        label="Alarm access"
        value={permission}
        options={ALARM_PERMISSIONS}
        onChange={value =>
          changeSystemSetting(services, () =>
            alarmScheduler.state.update({ permission: value }),
          )
        }
      />
      <ul>
        {alarms.map(({ id, fireAt, title }) => (
          <li key={id}>
            {formatWeekdayTime(fireAt, clock.getTimeFormat())}: <b>{title}</b>{' '}
            {fireAt <= clock.getNow() && (
              <button onClick={() => alarmScheduler.cancel(id)}>
                Stop ringing
              </button>
            )}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}

function LinksSection({ services }: SectionProps) {
  const [link, setLink] = useState('batnap://queue/add?text=Fix%20login');
  return (
    <PanelSection title="Links">
      <input
        aria-label="Link"
        size={40}
        value={link}
        onChange={event => setLink(event.target.value)}
      />
      <button onClick={() => services.linkSource.open(link)}>Open link</button>
    </PanelSection>
  );
}

export function GlancePanel({ preview: { services } }: PanelProps) {
  return (
    <>
      <TimelineSection services={services} />
      <ActivitiesSection services={services} />
      <AlarmsSection services={services} />
      <LinksSection services={services} />
    </>
  );
}
