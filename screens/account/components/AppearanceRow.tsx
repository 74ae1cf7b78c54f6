import React, { useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet, type SheetOption } from '../../../components/OptionSheet';
import { useAppearance, type Appearance } from '../../../hooks/account/useAppearance';

const OPTIONS: SheetOption<Appearance>[] = [
  { value: 'system', label: 'System', subtitle: 'Same as your phone', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export const AppearanceRow: React.FC = () => {
  const [appearance, saveAppearance] = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        value={OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onSelect={saveAppearance}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
