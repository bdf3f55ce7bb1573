import { Checkbox, PanelSection, type PanelProps } from './controls';

export function DevicePanel({ preview: { services } }: PanelProps) {
  const { appLifecycle, keyValueStore, network, tiltSensor } = services;
  return (
    <PanelSection title="Device">
      <Checkbox
        label="In the foreground"
        isChecked={appLifecycle.isForeground()}
        onChange={appLifecycle.setForeground}
      />
      <Checkbox
        label="Writes fail"
        isChecked={keyValueStore.faults.isWriteFailing}
        onChange={isWriteFailing =>
          Object.assign(keyValueStore.faults, { isWriteFailing })
        }
      />
      <Checkbox
        label="Offline"
        isChecked={network.get().isOffline}
        onChange={isOffline => network.update({ isOffline })}
      />
      <label>
        Tilt
        <input
          type="range"
          min={-0.6}
          max={0.6}
          step={0.01}
          defaultValue={0}
          onChange={event => tiltSensor.emit(event.target.valueAsNumber)}
        />
      </label>
    </PanelSection>
  );
}
