import { useState, type ComponentType } from 'react';
import { SheetModal } from '../components/sheet/SheetModal';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { sheetDismissed, type OpenSheet } from '../store/ui/uiSlice';
import { LIST_SHEET_NAMES, SHEET_COMPONENTS } from './sheetComponents';

/** Renders the store's open sheet, and keeps a closed one mounted until it has animated out. */
export function SheetHost() {
  const dispatch = useAppDispatch();
  const openSheet = useAppSelector(state => state.ui.sheet);
  const [mountedSheets, setMountedSheets] = useState<OpenSheet[]>([]);

  if (openSheet !== null && !mountedSheets.includes(openSheet)) {
    setMountedSheets([...mountedSheets, openSheet]);
  }

  function handleDismissed(key: number): void {
    dispatch(sheetDismissed(key));
    setMountedSheets(sheets => sheets.filter(sheet => sheet.key !== key));
  }

  return mountedSheets.map(({ key, request: { name, ...props } }) => {
    const SheetComponent = SHEET_COMPONENTS[name] as ComponentType<object>;
    return (
      <SheetModal
        key={key}
        isOpen={key === openSheet?.key}
        isList={LIST_SHEET_NAMES.includes(name)}
        onDismissed={() => handleDismissed(key)}
      >
        <SheetComponent {...props} />
      </SheetModal>
    );
  });
}
