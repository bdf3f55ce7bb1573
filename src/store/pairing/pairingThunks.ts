import {
  parsePairedMacs,
  type PairedMac,
} from '../../domain/pairing/pairedMacs';
import { t } from '../../i18n/i18n';
import { requirePro } from '../pro/requirePro';
import type { AppThunk } from '../storeTypes';
import { sheetOpened, toastShown } from '../ui/uiSlice';
import {
  pairedMacsChanged,
  pairingErrorDismissed,
  pairingRequested,
} from './pairingSlice';

export function openPairing(): AppThunk {
  return requirePro(dispatch => {
    dispatch(pairingErrorDismissed());
    dispatch(sheetOpened({ name: 'pairing' }));
  });
}

/** `code` is the result of `parsePairingCode`. */
export function pairMac(code: string): AppThunk {
  return requirePro((dispatch, getState) => {
    if (!getState().pairing.isPairing) {
      dispatch(pairingRequested({ code }));
    }
  });
}

export function loadPairedMacs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, logger }) => {
    try {
      const text = await keychain.getSecret('pairingSecret');
      dispatch(pairedMacsChanged(parsePairedMacs(text)));
    } catch (error) {
      logger.logError('Reading pairingSecret failed', error);
    }
  };
}

/** Replaces the pairing of `macId` with `mac`, or removes it if `mac` is null. Resolves to false if the keychain fails. */
export function savePairing(
  macId: string,
  mac: PairedMac | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { keychain, logger }) => {
    try {
      const storedMacs = parsePairedMacs(
        await keychain.getSecret('pairingSecret'),
      );
      const otherMacs = storedMacs.filter(other => other.macId !== macId);
      const macs = mac === null ? otherMacs : [...otherMacs, mac];
      await (macs.length === 0
        ? keychain.deleteSecret('pairingSecret')
        : keychain.setSecret('pairingSecret', JSON.stringify(macs)));
      dispatch(pairedMacsChanged(macs));
      return true;
    } catch (error) {
      logger.logError('Writing pairingSecret failed', error);
      return false;
    }
  };
}

/** Unpairing needs no Pro, and keeps the readings that the Mac has sent. */
export function unpairMac(macId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const isSaved = await dispatch(savePairing(macId, null));
    const message = t(
      isSaved ? 'pairing.unpair.done' : 'pairing.unpair.failed',
    );
    dispatch(toastShown({ message }));
  };
}
