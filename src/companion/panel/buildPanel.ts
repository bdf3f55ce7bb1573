import type { FaceId } from '../../domain/settings/faceIds';
import {
  DEFAULT_SETTINGS,
  getDeviceSettings,
  getSettings,
} from '../../domain/settings/settings';
import { formatDuration } from '../../domain/time/formatTime';
import { getBatImageNames } from '../../domain/widgets/batImageNames';
import { t } from '../../i18n/i18n';
import type { ProState } from '../createProGate';
import { buildSettingsSections } from './buildSettingsSections';
import { buildUsageSection, getDirectoryWait } from './buildUsageSection';
import {
  buildHero,
  buildNote,
  buildRow,
  buildSection,
  type PanelState,
} from './panelParts';
import type { PanelModel, PanelRow, PanelSection } from './panelSchema';

const FREE_FACE_ID = DEFAULT_SETTINGS.faceId;

function buildIdleMenuBar(faceId: FaceId): PanelModel['menuBar'] {
  return {
    glyphName: getBatImageNames(faceId, 'awake').smallGlyphName,
    title: '',
    accessibilityLabel: t('common.appName'),
  };
}

/** Shows the directory whose wait ends first. */
function buildMenuBar(state: PanelState): PanelModel['menuBar'] {
  const { faceId } = getSettings(state.replica);
  const [wait] = state.scans
    .flatMap(({ directory }) => {
      const { pose, usageWindow, blockedUntil } = getDirectoryWait(
        state,
        directory.id,
      );
      const end = blockedUntil ?? usageWindow?.end;
      return end === undefined ? [] : [{ pose, end }];
    })
    .sort((a, b) => a.end - b.end);
  if (wait === undefined) {
    return buildIdleMenuBar(faceId);
  }
  const duration = formatDuration(wait.end - state.now, t);
  return {
    glyphName: getBatImageNames(faceId, wait.pose).smallGlyphName,
    title: duration,
    accessibilityLabel: t('companion.menuBarLabel', { duration }),
  };
}

function buildOutcomeNote({ outcome }: ProState): PanelRow | null {
  if (outcome === null) {
    return null;
  }
  const { action, result } = outcome;
  if (result.status === 'error') {
    return buildNote(
      t(`pro.outcome.error.${action}`, { message: result.message }),
      'danger',
    );
  }
  return result.status === 'cancelled'
    ? null
    : buildNote(t(`pro.outcome.${result.status}`));
}

function buildBuyRow({ displayPrice, runningAction }: ProState): PanelRow {
  if (displayPrice === undefined || runningAction === 'buy') {
    return buildRow(
      'primaryButton',
      t(runningAction === 'buy' ? 'pro.buying' : 'pro.loadingPrice'),
    );
  }
  if (displayPrice === null) {
    return buildRow('button', t('common.retry'), {
      command: 'refresh',
      caption: t('pro.priceUnavailable'),
    });
  }
  return buildRow('primaryButton', t('pro.buy', { price: displayPrice }), {
    command: runningAction === null ? 'buy' : null,
  });
}

function buildPaywallSection(pro: ProState): PanelSection {
  const hero = buildHero(FREE_FACE_ID, 'awake', t('pro.title'), t('pro.terms'));
  return buildSection('paywall', { hero }, [
    buildNote(t('companion.paywall.description'), 'normal'),
    buildBuyRow(pro),
    buildRow(
      'button',
      t(pro.runningAction === 'restore' ? 'pro.restoring' : 'pro.restore'),
      {
        command: pro.runningAction === null ? 'restore' : null,
      },
    ),
    buildOutcomeNote(pro),
  ]);
}

function buildWelcomeSection({ replica }: PanelState): PanelSection {
  const hero = buildHero(
    getSettings(replica).faceId,
    'awake',
    t('companion.welcome.title'),
    '',
  );
  return buildSection('welcome', { hero }, [
    buildNote(t('companion.welcome.description'), 'normal'),
    buildRow('primaryButton', t('companion.welcome.choose'), {
      command: 'addDirectory',
    }),
  ]);
}

function buildProblemSections(state: PanelState): PanelSection[] {
  const { areAlertsDenied, hasWriteError, sharing, view } = state;
  const { headsUp, resetAlert } = getDeviceSettings(state.usage);
  const section = buildSection('problems', {}, [
    view.errorMessage !== null && buildNote(view.errorMessage, 'danger'),
    hasWriteError && buildNote(t('common.storage.writeError'), 'danger'),
    areAlertsDenied &&
      (headsUp || resetAlert) &&
      buildNote(t('companion.alerts.denied'), 'warning'),
    sharing.problem !== null &&
      !view.isSettingsOpen &&
      buildNote(
        t('companion.sharing.problem', {
          reason: t(`sync.problem.${sharing.problem}.title`),
        }),
        'warning',
      ),
  ]);
  return section.rows.length === 0 ? [] : [section];
}

function buildContentSections(state: PanelState): PanelSection[] {
  if (state.view.isSettingsOpen) {
    return buildSettingsSections(state);
  }
  return state.scans.length === 0
    ? [buildWelcomeSection(state)]
    : state.scans.map(scan => buildUsageSection(state, scan));
}

function buildSingleSectionPanel(section: PanelSection): PanelModel {
  return {
    menuBar: buildIdleMenuBar(FREE_FACE_ID),
    sections: [section],
    navigation: null,
    quitLabel: t('companion.quit'),
  };
}

export function buildLoadFailurePanel(
  reason: 'unreadable' | 'newer_version',
): PanelModel {
  const hero = buildHero(
    FREE_FACE_ID,
    'stirring',
    t(`common.storage.${reason}.title`),
    t(`common.storage.${reason}.description`),
  );
  return buildSingleSectionPanel(buildSection('loadFailure', { hero }, []));
}

export function buildPanel(state: PanelState): PanelModel {
  if (!state.pro.isPro) {
    return buildSingleSectionPanel(buildPaywallSection(state.pro));
  }
  return {
    menuBar: buildMenuBar(state),
    sections: [...buildProblemSections(state), ...buildContentSections(state)],
    navigation: buildRow(
      'button',
      t(state.view.isSettingsOpen ? 'companion.back' : 'companion.settings'),
      { command: 'toggleSettings' },
    ),
    quitLabel: t('companion.quit'),
  };
}
