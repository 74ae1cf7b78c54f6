import React from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useServices } from '../../hooks/useServices';

interface CrashScreenProps {
  onRestart: () => void;
}

export const CrashScreen: React.FC<CrashScreenProps> = ({ onRestart }) => {
  const { contactEmail } = useServices().appInfo;
  const contactLine = (
    <AppText selectable variant="footnote" color="textSecondary" align="center">
      Keeps happening? Write to {contactEmail}
    </AppText>
  );
  return (
    <Screen isScrollable footer={contactLine}>
      <StateView
        isAlert
        illustration="state-failed"
        title="Something came unstitched"
        message="Pixdrobe hit a problem. Everything you saved is still on this phone."
      >
        <Button icon="refresh" label="Restart Pixdrobe" onPress={onRestart} />
      </StateView>
    </Screen>
  );
};
