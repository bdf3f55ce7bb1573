import type { CommandName } from '../../src/companion/createCommands';
import type {
  PanelModel,
  PanelRow,
} from '../../src/companion/panel/panelSchema';
import type { MacAction } from './requestMac';
import './macPanel.css';

type OnAction = (action: MacAction) => void;

function MacControl({ row, onAction }: { row: PanelRow; onAction: OnAction }) {
  const { kind, label, value, command, target } = row;
  const run = (newValue?: string) =>
    onAction({
      command: { name: command as CommandName, target, value: newValue },
    });
  switch (kind) {
    case 'text':
      return <span>{label}</span>;
    case 'button':
    case 'primaryButton':
      return (
        <button disabled={command === null} onClick={() => run()}>
          {label}
        </button>
      );
    case 'code':
    case 'snippet':
      return <code aria-label={label}>{value}</code>;
    case 'toggle':
      return (
        <label>
          {label}
          <input
            type="checkbox"
            checked={value === 'true'}
            onChange={event => run(String(event.target.checked))}
          />
        </label>
      );
    case 'field':
      return (
        <label>
          {label}
          <input
            defaultValue={value}
            onChange={event => run(event.target.value)}
          />
        </label>
      );
    case 'picker':
      return (
        <label>
          {label}
          <select value={value} onChange={event => run(event.target.value)}>
            {row.options.map(option => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
        </label>
      );
    case 'value':
    case 'meter':
    case 'progress':
      return (
        <>
          <span>{label}</span>
          <b>{value}</b>
          {kind !== 'value' && <progress value={row.fraction} />}
        </>
      );
  }
}

/** Draws the model that the SwiftUI panel draws, in plain HTML. */
export function MacPanelView({
  panel,
  onAction,
}: {
  panel: PanelModel;
  onAction: OnAction;
}) {
  return (
    <div className="mac-panel">
      {panel.sections.map(({ id, title, hero, rows }) => (
        <div key={id}>
          {title && <h3>{title}</h3>}
          {hero && (
            <p className="mac-hero">
              <b>{hero.title}</b>
              {hero.caption}
            </p>
          )}
          {rows.map(row => (
            <div key={row.id} className={`mac-row ${row.kind} ${row.tone}`}>
              <MacControl row={row} onAction={onAction} />
              {row.caption && <small>{row.caption}</small>}
            </div>
          ))}
        </div>
      ))}
      {panel.navigation && (
        <MacControl row={panel.navigation} onAction={onAction} />
      )}
    </div>
  );
}
