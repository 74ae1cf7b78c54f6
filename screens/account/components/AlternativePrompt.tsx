import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

interface AlternativePromptProps {
  question: string;
  actionLabel: string;
  onPress: () => void;
}

/** A link to the alternative of an onboarding step, at the bottom of the screen. */
export const AlternativePrompt: React.FC<AlternativePromptProps> = ({
  question,
  actionLabel,
  onPress,
}) => (
  <View style={styles.container}>
    <AppText color="textSecondary">{question}</AppText>
    <Button variant="text" label={actionLabel} onPress={onPress} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
