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
  const { prompt, isOpen, dismissPrompt, agreeToAi, acceptTrial } = useAiPrompt();
  const openBlocker = isOpen ? prompt?.blocker : null;

  const handleSeePlans = (): void => {
    dismissPrompt();
    navigation.navigate('Plan', { reason: 'tokens' });
  };

  const handleOpenPrivacyPolicy = (): void => {
    dismissPrompt();
    navigation.navigate('Legal', { page: 'privacy' });
  };

  return (
    <>
      <AiOfflineSheet isVisible={openBlocker === 'offline'} onClose={dismissPrompt} />
      <FreeWeekSheet
        isVisible={openBlocker === 'trial'}
        tokenCost={prompt ? prompt.tokenCost - prompt.heldTokens : 0}
        isBusy={acceptTrial.isRunning}
        error={acceptTrial.errorMessage}
        onStart={acceptTrial.runAction}
        onSeePlans={handleSeePlans}
        onClose={dismissPrompt}
      />
      <InsufficientTokensSheet
        isVisible={openBlocker === 'balance'}
        tokenCost={prompt?.tokenCost ?? 0}
        heldTokens={prompt?.heldTokens ?? 0}
        onSeePlans={handleSeePlans}
        onClose={dismissPrompt}
      />
      <AiConsentSheet
        isVisible={openBlocker === 'consent'}
        isBusy={agreeToAi.isRunning}
        error={agreeToAi.errorMessage}
        onAgree={agreeToAi.runAction}
        onCancel={dismissPrompt}
        onOpenPrivacyPolicy={handleOpenPrivacyPolicy}
      />
    </>
  );
};
