import React, { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetEntry {
  id: string;
  frameProps: SheetFrameProps;
  isOpen: boolean;
}

interface SheetRegistry {
  /** Adds the sheet on top, or updates the props of a sheet that is already open. */
  showSheet: (id: string, frameProps: SheetFrameProps) => void;
  /** Starts the exit animation, during which the sheet keeps its last props. */
  hideSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

const SheetRegistryContext = createContext<SheetRegistry | null>(null);

export function useSheetRegistry(): SheetRegistry {
  const sheetRegistry = useContext(SheetRegistryContext);
  if (!sheetRegistry) {
    throw new Error('Sheet requires a SheetHost ancestor');
  }
  return sheetRegistry;
}

interface SheetHostProps {
  children: React.ReactNode;
}

/**
 * Renders every sheet above `children`. Sheet content receives the contexts above the host, not
 * those above its `Sheet`.
 *
 * The alternatives do not fit:
 * - @gorhom/bottom-sheet 5.2.14 is not modal for screen readers: it leaves the screen under a sheet
 *   focusable (gorhom/react-native-bottom-sheet#2110) and ignores VoiceOver's escape gesture. With
 *   `accessible={false}`, which exposes the content, VoiceOver is reported not to scroll it (#1994).
 * - React Native's Modal and the sheet of @expo/ui are native modals. iOS presents only one at a
 *   time and cannot open an image picker while one closes.
 */
export const SheetHost: React.FC<SheetHostProps> = ({ children }) => {
  const [entries, setEntries] = useState<SheetEntry[]>([]);

  const sheetRegistry = useMemo<SheetRegistry>(
    () => ({
      showSheet: (id, frameProps) =>
        setEntries((current) => {
          const shownEntry = { id, frameProps, isOpen: true };
          return current.some((entry) => entry.id === id)
            ? current.map((entry) => (entry.id === id ? shownEntry : entry))
            : [...current, shownEntry];
        }),
      hideSheet: (id) =>
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
      removeSheet: (id) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    }),
    [],
  );

  const activeId = entries.filter((entry) => entry.isOpen).pop()?.id;

  return (
    <SheetRegistryContext value={sheetRegistry}>
      <GestureHandlerRootView style={styles.host}>
        <View collapsable={false} aria-hidden={activeId !== undefined} style={styles.content}>
          {children}
        </View>
        {entries.map(({ id, frameProps, isOpen }) => (
          <SheetFrame
            key={id}
            {...frameProps}
            isOpen={isOpen}
            isActive={id === activeId}
            onExited={() => sheetRegistry.removeSheet(id)}
          />
        ))}
      </GestureHandlerRootView>
    </SheetRegistryContext>
  );
};

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
