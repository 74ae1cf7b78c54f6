import React from 'react';
import { useStore } from 'zustand';
import { devUpdateAccountCallable, type AiMode } from '../functions/devCallables';
import { PanelButton } from './PanelButton';
import { PanelSection, type PanelSectionProps } from './PanelSection';
import { useSignedInUser } from './useSignedInUser';

const AI_MODES: { aiMode: AiMode; label: string }[] = [
  { aiMode: 'real', label: 'Real' },
  { aiMode: 'succeed', label: 'Succeed' },
  { aiMode: 'fail', label: 'Fail' },
  { aiMode: 'stall', label: 'Stall' },
];

export const AiSection: React.FC<PanelSectionProps> = ({ environment }) => {
  const { services, settings } = environment;
  const uid = useSignedInUser(environment)?.uid;
  const { aiModesByUid, networkMode } = useStore(settings);
  const selectedAiMode = (uid && aiModesByUid[uid]) ?? 'real';

  const selectAiMode = async (aiMode: AiMode): Promise<void> => {
    if (!uid) return;
    await services.functions.callFunction(devUpdateAccountCallable, { aiMode });
    settings.setState({ aiModesByUid: { ...aiModesByUid, [uid]: aiMode } });
  };

  return (
    <PanelSection title="AI" hint="Real runs the models. The other three use a fake.">
      {AI_MODES.map(({ aiMode, label }) => (
        <PanelButton
          key={aiMode}
          label={label}
          isSelected={aiMode === selectedAiMode}
          isDisabled={!uid || networkMode === 'offline'}
          onPress={() => selectAiMode(aiMode)}
        />
      ))}
    </PanelSection>
  );
};
