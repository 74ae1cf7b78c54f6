import React, { useState } from 'react';
import { ITEM_COLOR_NAMES } from '../../../common/itemColors';
import { OptionSheet } from '../../../components/OptionSheet';
import { SelectRow } from '../../../components/SelectRow';
import { ColorDot } from './ColorDot';

const NO_COLOR = 'Not set';

const COLOR_OPTIONS = [NO_COLOR, ...ITEM_COLOR_NAMES].map((colorName) => ({
  value: colorName,
  label: colorName,
  leading: <ColorDot colorName={colorName} />,
}));

interface ColorFieldProps {
  label: string;
  /** A color's name, or other text to show in its place. */
  value: string | null;
  onChange: (colorName: string | null) => void;
}

export const ColorField: React.FC<ColorFieldProps> = ({ label, value, onChange }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectRow
        label={label}
        value={value ?? NO_COLOR}
        leading={<ColorDot colorName={value} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        isVisible={isPickerOpen}
        title={label}
        options={COLOR_OPTIONS}
        value={value ?? NO_COLOR}
        onSelect={(colorName) => onChange(colorName === NO_COLOR ? null : colorName)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};
