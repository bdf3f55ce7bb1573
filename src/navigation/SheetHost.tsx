import { useState, type ComponentType } from 'react';
import { SheetPresentationContext } from '../components/sheet/SheetPresentationContext';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { sheetDismissed, type OpenSheet } from '../store/ui/uiSlice';
import { SHEET_COMPONENTS } from './sheetComponents';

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
      <SheetPresentationContext
        key={key}
        value={{
          isOpen: key === openSheet?.key,
          onDismissed: () => handleDismissed(key),
        }}
      >
        <SheetComponent {...props} />
      </SheetPresentationContext>
    );
  });
}
