import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import type { Theme } from '../../constants/theme';
import type { OnboardingScreenProps } from '../../types/navigation';
import { useThemedStyles } from '../../utils/theme';
import { LegalNotice } from './components/LegalNotice';
import { WelcomeStage } from './components/WelcomeStage';

export const WelcomeScreen: React.FC<OnboardingScreenProps<'Welcome'>> = ({ navigation }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Screen isScrollable isPadded={false} hasTopInset={false} background="surface">
      <WelcomeStage />
      <View style={styles.introduction}>
        <Wordmark />
        <AppText variant="headline" color="textSecondary" align="center" style={styles.tagline}>
          Your real clothes,{'\n'}on a little pixel you.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button label="Get started" onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="text"
          label="I already have an account"
          onPress={() => navigation.navigate('SignIn')}
        />
        <LegalNotice onOpenPage={(page) => navigation.navigate('Legal', { page })} />
      </View>
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    introduction: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
    },
    tagline: { fontWeight: '400' },
    actions: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  });
