import React from 'react';
import { useAiPrompt } from '../../../hooks/aiJobs/useAiGate';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { AiConsentSheet } from './AiConsentSheet';
import { AiOfflineSheet } from './AiOfflineSheet';
import { FreeWeekSheet } from './FreeWeekSheet';
import { InsufficientTokensSheet } from './InsufficientTokensSheet';

/** Explains why the AI gate blocked an action. */
export const AiGateSheets: React.FC = () => {
  const navigation = useAppNavigation();
  const { prompt, isOpen, dismiss, agreeToAi, acceptTrial } = useAiPrompt();
  const openBlocker = isOpen ? prompt?.blocker : null;

  const handleSeePlans = (): void => {
    dismiss();
    navigation.navigate('Plan', { reason: 'tokens' });
  };

  const handleOpenPrivacyPolicy = (): void => {
    dismiss();
    navigation.navigate('Legal', { page: 'privacy' });
  };

  return (
    <>
      <AiOfflineSheet isVisible={openBlocker === 'offline'} onClose={dismiss} />
      <FreeWeekSheet
        isVisible={openBlocker === 'trial'}
        tokenCost={prompt ? prompt.tokenCost - prompt.heldTokens : 0}
        isBusy={acceptTrial.isRunning}
        error={acceptTrial.errorMessage}
        onStart={acceptTrial.run}
        onSeePlans={handleSeePlans}
        onClose={dismiss}
      />
      <InsufficientTokensSheet
        isVisible={openBlocker === 'balance'}
        tokenCost={prompt?.tokenCost ?? 0}
        heldTokens={prompt?.heldTokens ?? 0}
        onSeePlans={handleSeePlans}
        onClose={dismiss}
      />
      <AiConsentSheet
        isVisible={openBlocker === 'consent'}
        isBusy={agreeToAi.isRunning}
        error={agreeToAi.errorMessage}
        onAgree={agreeToAi.run}
        onCancel={dismiss}
        onOpenPrivacyPolicy={handleOpenPrivacyPolicy}
      />
    </>
  );
};
