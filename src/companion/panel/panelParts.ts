import type { FaceId } from '../../domain/settings/faceIds';
import type { Tables } from '../../domain/tables/tables';
import type { TimeFormat } from '../../domain/time/formatTime';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { getBatImageNames } from '../../domain/widgets/batImageNames';
import { t } from '../../i18n/i18n';
import type { ReportInput } from '../buildReports';
import type { CommandName, ViewState } from '../createCommands';
import type { ProState } from '../createProGate';
import type { SharingState } from '../createSharing';
import type {
  PanelHero,
  PanelRow,
  PanelSection,
  PanelTone,
} from './panelSchema';

/** Everything that the panel depends on. */
export type PanelState = ReportInput & {
  replica: Tables;
  timeFormat: TimeFormat;
  pro: ProState;
  sharing: SharingState;
  view: ViewState;
  recorderPath: string;
  areAlertsDenied: boolean;
  hasWriteError: boolean;
};

type RowOptions = Partial<Omit<PanelRow, 'command'>> & {
  command?: CommandName | null;
};

export function buildRow(
  kind: PanelRow['kind'],
  label: string,
  options: RowOptions = {},
): PanelRow {
  const { command = null, target = '' } = options;
  return {
    id: `${kind}/${command ?? label}/${target}`,
    kind,
    label,
    value: '',
    caption: null,
    tone: 'normal',
    fraction: 0,
    options: [],
    ...options,
    command,
    target,
  };
}

export function buildNote(text: string, tone: PanelTone = 'muted'): PanelRow {
  return buildRow('text', text, { tone });
}

export function buildToggle(
  label: string,
  isOn: boolean,
  options: RowOptions,
): PanelRow {
  return buildRow('toggle', label, { ...options, value: String(isOn) });
}

/** Leaves out each of `rows` that is false or null. */
export function buildSection(
  id: string,
  { title = null, hero = null }: Partial<Pick<PanelSection, 'title' | 'hero'>>,
  rows: (PanelRow | false | null)[],
): PanelSection {
  return {
    id,
    title,
    hero,
    rows: rows.filter(row => row !== false && row !== null),
  };
}

export function buildHero(
  faceId: FaceId,
  pose: BatPose,
  title: string,
  caption: string,
): PanelHero {
  return {
    imageName: getBatImageNames(faceId, pose).imageName,
    imageLabel: t('home.bat.label', { pose: t(`home.pose.${pose}`) }),
    countdownStart: null,
    countdownEnd: null,
    title,
    caption,
  };
}
